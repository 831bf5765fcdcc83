{% extends "layouts/portal.html" %}
{% import "macros/calendars.html" as calendar_ui %}
{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

{% block back_link %}{{ ui.render_back_link(calendar.name, calendar_ui.build_url(calendar)) }}{% endblock %}
{% block title %}Import a calendar file{% endblock %}
{% block subtitle %}You check its dates for {{ years | join(" and ") }} before they are saved.{% endblock %}

{% block content %}
  {% call forms.render_form(form, class="card card-narrow", enctype="multipart/form-data") %}
    <div class="card-body">{{ forms.render_field(form.file) }}</div>
    {{ forms.render_footer("Preview", calendar_ui.build_url(calendar)) }}
  {% endcall %}
{% endblock %}
