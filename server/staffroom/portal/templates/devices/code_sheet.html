{% extends "layouts/portal.html" %}
{% import "macros/devices.html" as device_ui %}
{% import "macros/ui.html" as ui %}

{% block back_link %}{{ ui.render_back_link("All devices", url_for("portal.devices.list_devices")) }}{% endblock %}
{% block title %}{{ issued_codes | length | format_count("enrollment code") }}{% endblock %}
{% block subtitle %}Shown only once. Give each person their own code.{% endblock %}
{% block actions %}<button class="btn btn-primary" data-print>{{ ui.render_icon("printer") }}Print</button>{% endblock %}

{% block content %}
  <div class="code-sheet">
    {% for issued in issued_codes %}
      <div class="card card-body">
        {{ ui.render_user(issued.user, issued.user.email, is_linked=false) }}
        {{ device_ui.render_enrollment_code(issued) }}
      </div>
    {% endfor %}
  </div>
{% endblock %}
