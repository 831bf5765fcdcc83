{% extends "layouts/portal.html" %}
{% import "macros/calendars.html" as calendar_ui %}
{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

{% block back_link %}{{ ui.render_back_link("Calendars", url_for(".list_calendars")) }}{% endblock %}
{% block title %}New calendar{% endblock %}
{% block subtitle %}For another site or a part-time week. You add its holidays next.{% endblock %}

{% block content %}
  {% call forms.render_form(form, class="card card-narrow") %}
    {{ calendar_ui.render_form_fields(form) }}
    {{ forms.render_footer("Create calendar", url_for(".list_calendars")) }}
  {% endcall %}
{% endblock %}
