{% extends "layouts/portal.html" %}
{% import "macros/calendars.html" as calendars %}
{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

{% block back_link %}{{ ui.back_link(calendar.name, calendars.calendar_url(calendar)) }}{% endblock %}
{% block title %}Add public holidays{% endblock %}
{% block subtitle %}For {{ years | join(" and ") }}. You check each date before it is saved.{% endblock %}

{% block content %}
  {% call forms.post_form(form, class="card card-narrow") %}
    <div class="card-body">{{ forms.field(form.region_code) }}</div>
    {{ forms.footer("Preview", calendars.calendar_url(calendar)) }}
  {% endcall %}
{% endblock %}
