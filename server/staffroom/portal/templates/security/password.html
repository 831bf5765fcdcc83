{% extends "layouts/portal.html" %}
{% import "macros/forms.html" as forms %}

{% block title %}Password{% endblock %}
{% block subtitle %}Changing it signs you out of other browsers. Your phones stay signed in.{% endblock %}

{% block content %}
  {% call forms.post_form(form, class="card card-narrow") %}
    <div class="card-body field-stack">
      {{ forms.field(form.current_password) }}
      {{ forms.field(form.new_password) }}
    </div>
    {{ forms.footer("Change password") }}
  {% endcall %}
{% endblock %}
