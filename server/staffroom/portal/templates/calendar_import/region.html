{% extends "layouts/portal.html" %}
{% import "macros/calendars.html" as calendar_ui %}
{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

{% block back_link %}{{ ui.render_back_link(calendar.name, calendar_ui.build_url(calendar)) }}{% endblock %}
{% block title %}Add public holidays{% endblock %}
{% block subtitle %}For {{ years | join(" and ") }}. You check each date before it is saved.{% endblock %}

{% block content %}
  {% call forms.render_form(form, class="card card-narrow") %}
    <div class="card-body">{{ forms.render_field(form.region_code) }}</div>
    {{ forms.render_footer("Preview", calendar_ui.build_url(calendar)) }}
  {% endcall %}
{% endblock %}
