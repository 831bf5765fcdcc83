{% extends "layouts/portal.html" %}
{% import "macros/devices.html" as device_ui %}
{% import "macros/ui.html" as ui %}

{% block back_link %}{{ ui.render_back_link(issued.user.display_name, url_for("portal.users.edit_user", user_id=issued.user.id)) }}{% endblock %}
{% block title %}Enrollment code{% endblock %}
{% block subtitle %}It adds a phone to {{ issued.user.display_name }}’s account, and is shown only once.{% endblock %}
{% block actions %}{{ ui.render_link_button("See waiting phones", url_for("portal.devices.list_devices", status="pending"), "primary") }}{% endblock %}

{% block content %}
  {{ device_ui.render_enrollment_instructions(issued, "Compare the six digits on the phone with those in All devices.") }}
{% endblock %}
