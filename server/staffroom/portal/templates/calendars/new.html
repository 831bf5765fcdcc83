{% extends "layouts/portal.html" %}
{% import "macros/calendars.html" as calendars %}
{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

{% block back_link %}{{ ui.back_link("Calendars", url_for(".list_calendars")) }}{% endblock %}
{% block title %}New calendar{% endblock %}
{% block subtitle %}For another site or a part-time week. You add its holidays next.{% endblock %}

{% block content %}
  {% call forms.post_form(form, class="card card-narrow") %}
    {{ calendars.form_fields(form) }}
    {{ forms.footer("Create calendar", url_for(".list_calendars")) }}
  {% endcall %}
{% endblock %}
