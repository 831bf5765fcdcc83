{% extends "layouts/portal.html" %}
{% import "macros/devices.html" as device_ui %}
{% import "macros/ui.html" as ui %}

{% block title %}Add your phone{% endblock %}
{% block subtitle %}This code is for your account only. Don’t share it.{% endblock %}
{% block actions %}{{ ui.render_link_button("Done", url_for(".list_devices"), "primary") }}{% endblock %}

{% block content %}
  {{ device_ui.render_enrollment_instructions(issued, "Your administrator may ask for the six digits that the app shows.") }}
{% endblock %}
