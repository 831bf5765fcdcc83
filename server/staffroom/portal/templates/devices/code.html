{% extends "layouts/portal.html" %}
{% import "macros/devices.html" as device_parts %}
{% import "macros/ui.html" as ui %}

{% block back_link %}{{ ui.back_link(issued.user.display_name, url_for("portal.people.edit_person", user_id=issued.user.id)) }}{% endblock %}
{% block title %}Enrollment code{% endblock %}
{% block subtitle %}It adds a phone to {{ issued.user.display_name }}’s account, and is shown only once.{% endblock %}
{% block actions %}{{ ui.link_button("See waiting phones", url_for("portal.devices.list_devices", status="pending"), "primary") }}{% endblock %}

{% block content %}
  {{ device_parts.enrollment_guide(issued, "Compare the six digits on the phone with those in All devices.") }}
{% endblock %}
