{% extends "layouts/portal.html" %}
{% import "macros/channels.html" as channel_ui %}
{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

{% block back_link %}{{ ui.render_back_link("Channels", url_for(".list_channels")) }}{% endblock %}
{% block title %}New channel{% endblock %}
{% block subtitle %}You are its first member, and can add others next.{% endblock %}

{% block content %}
  {% call forms.render_form(form, class="card card-narrow") %}
    {{ channel_ui.render_form_fields(form) }}
    {{ forms.render_footer("Create channel", url_for(".list_channels")) }}
  {% endcall %}
{% endblock %}
