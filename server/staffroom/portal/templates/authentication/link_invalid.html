{% extends "layouts/public.html" %}
{% import "macros/ui.html" as ui %}

{% block title %}Link expired or already used{% endblock %}

{% block content %}
  {% call ui.render_empty_state("link", "Link expired or already used", "Each link works once, for a limited time.", heading_tag="h1") %}
    {{ ui.render_link_button("Get a new link", url_for(".request_password_reset"), "primary") }}
  {% endcall %}
{% endblock %}
