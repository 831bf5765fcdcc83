{% extends "layouts/portal.html" %}
{% import "macros/calendars.html" as calendars %}
{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

{% block back_link %}{{ ui.back_link(calendar.name, calendars.calendar_url(calendar)) }}{% endblock %}
{% block title %}Add date{% endblock %}
{% block subtitle %}A day that differs from the usual week.{% endblock %}

{% block content %}
  {% call forms.post_form(form, class="card card-narrow") %}
    <div class="card-body field-stack">
      {{ forms.field(form.date) }}
      {{ forms.field(form.name, autocomplete="off") }}
      {{ forms.radio_group(form.kind) }}
    </div>
    {{ forms.footer("Add date", calendars.calendar_url(calendar)) }}
  {% endcall %}
{% endblock %}
