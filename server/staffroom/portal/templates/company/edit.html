{% extends "layouts/portal.html" %}
{% import "macros/forms.html" as forms %}

{% block title %}Settings{% endblock %}
{% block subtitle %}These apply to everyone on this server.{% endblock %}

{% block content %}
  {% call forms.render_form(form, class="card card-narrow") %}
    <div class="card-body field-stack">
      {{ forms.render_field(form["name"]) }}
      {{ forms.render_field(form.time_zone) }}
    </div>
    {{ forms.render_footer("Save changes") }}
  {% endcall %}
{% endblock %}
