{% extends "layouts/portal.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

{% set channel_url = url_for(".edit_channel", channel_id=channel.id) %}

{% block back_link %}{{ ui.render_back_link(channel.title, channel_url) }}{% endblock %}
{% block title %}Add members{% endblock %}
{% block subtitle %}New members can read the channel’s earlier messages.{% endblock %}

{% block content %}
  {% call forms.render_form(form, class="card card-narrow") %}
    <div class="card-body">{{ forms.render_field(form.member_ids) }}</div>
    {{ forms.render_footer("Add members", channel_url) }}
  {% endcall %}
{% endblock %}
