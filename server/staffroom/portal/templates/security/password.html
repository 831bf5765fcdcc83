{% extends "layouts/portal.html" %}
{% import "macros/forms.html" as forms %}

{% block title %}Password{% endblock %}
{% block subtitle %}Changing it signs you out of other browsers. Your phones stay signed in.{% endblock %}

{% block content %}
  {% call forms.render_form(form, class="card card-narrow") %}
    <div class="card-body field-stack">
      {{ forms.render_field(form.current_password) }}
      {{ forms.render_field(form.new_password) }}
    </div>
    {{ forms.render_footer("Change password") }}
  {% endcall %}
{% endblock %}
