{% extends "layouts/portal.html" %}
{% import "macros/calendars.html" as calendar_ui %}
{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

{% block back_link %}{{ ui.render_back_link(calendar.name, calendar_ui.build_url(calendar)) }}{% endblock %}
{% block title %}Add date{% endblock %}
{% block subtitle %}A day that differs from the usual week.{% endblock %}

{% block content %}
  {% call forms.render_form(form, class="card card-narrow") %}
    <div class="card-body field-stack">
      {{ forms.render_field(form.date) }}
      {{ forms.render_field(form.name, autocomplete="off") }}
      {{ forms.render_radio_group(form.kind) }}
    </div>
    {{ forms.render_footer("Add date", calendar_ui.build_url(calendar)) }}
  {% endcall %}
{% endblock %}
