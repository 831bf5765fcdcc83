{% extends "layouts/portal.html" %}
{% import "macros/calendars.html" as calendars %}
{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

{% block back_link %}{{ ui.back_link(calendar.name, calendars.calendar_url(calendar)) }}{% endblock %}
{% block title %}Import a calendar file{% endblock %}
{% block subtitle %}You check its dates for {{ years | join(" and ") }} before they are saved.{% endblock %}

{% block content %}
  {% call forms.post_form(form, class="card card-narrow", enctype="multipart/form-data") %}
    <div class="card-body">{{ forms.field(form.file) }}</div>
    {{ forms.footer("Preview", calendars.calendar_url(calendar)) }}
  {% endcall %}
{% endblock %}
