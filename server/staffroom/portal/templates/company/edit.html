{% extends "layouts/portal.html" %}
{% import "macros/forms.html" as forms %}

{% block title %}Settings{% endblock %}
{% block subtitle %}These apply to everyone on this server.{% endblock %}

{% block content %}
  {% call forms.post_form(form, class="card card-narrow") %}
    <div class="card-body field-stack">
      {{ forms.field(form["name"]) }}
      {{ forms.field(form.time_zone) }}
    </div>
    {{ forms.footer("Save changes") }}
  {% endcall %}
{% endblock %}
