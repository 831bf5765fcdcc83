{% extends "layouts/public.html" %}
{% import "macros/ui.html" as ui %}

{% block title %}{{ title }}{% endblock %}

{% block content %}
  {% call ui.render_empty_state(icon_name, title, hint, heading_tag="h1") %}
    {{ ui.render_link_button("Back to the portal", url_for("portal.home.redirect_to_start_page"), "primary") }}
  {% endcall %}
{% endblock %}
