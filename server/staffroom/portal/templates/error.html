{% extends "layouts/public.html" %}
{% import "macros/ui.html" as ui %}

{% block title %}{{ title }}{% endblock %}

{% block content %}
  {% call ui.empty_state(icon_name, title, advice, heading_tag="h1") %}
    {{ ui.link_button("Back to the portal", url_for("portal.home.open_start_page"), "primary") }}
  {% endcall %}
{% endblock %}
