{% extends "layouts/public.html" %}
{% import "macros/ui.html" as ui %}

{% block title %}Check your email{% endblock %}

{% block content %}
  {% call ui.render_empty_state("mail", "Check your email", "If " ~ email ~ " has an account, a link is on its way.", heading_tag="h1") %}
    {{ ui.render_link_button("Back to sign in", url_for(".sign_in")) }}
  {% endcall %}
{% endblock %}
