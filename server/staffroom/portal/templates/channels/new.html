{% extends "layouts/portal.html" %}
{% import "macros/channels.html" as channels %}
{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

{% block back_link %}{{ ui.back_link("Channels", url_for(".list_channels")) }}{% endblock %}
{% block title %}New channel{% endblock %}
{% block subtitle %}You are its first member, and can add others next.{% endblock %}

{% block content %}
  {% call forms.post_form(form, class="card card-narrow") %}
    {{ channels.form_fields(form) }}
    {{ forms.footer("Create channel", url_for(".list_channels")) }}
  {% endcall %}
{% endblock %}
