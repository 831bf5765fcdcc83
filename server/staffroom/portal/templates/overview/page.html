{% extends "layouts/portal.html" %}
{% import "macros/requests.html" as request_ui %}
{% import "macros/ui.html" as ui %}

{% block title %}Overview{% endblock %}
{% block subtitle %}{{ today.strftime("%A") }}, {{ today | format_date }}{% endblock %}

{% block content %}
  {{ request_ui.render_no_approver_notice(no_approver_count) }}
  <div class="card-stack">
    {% if not setup.is_complete %}{% include "overview/setup_card.html" %}{% endif %}
    <ul class="statistics">
      {{ ui.render_statistic("Person" if user_count == 1 else "People", user_count, "users", "accent") }}
      {{ ui.render_statistic("Without a phone", unenrolled_count, "smartphone", "duty") }}
      {{ ui.render_statistic("Away today", absences.total_count, "sun", "success") }}
      {{ ui.render_statistic("Request waiting" if pending_requests.total_count == 1 else "Requests waiting", pending_requests.total_count, "clock", "warning") }}
    </ul>
    {% if setup.has_devices and can_open_endpoint("portal.devices.list_devices") %}
      <section class="card">
        {% call ui.render_card_header("Devices waiting", "Compare each verification code with the one on the phone." if devices else "No phones are waiting for approval.") %}
          {% if devices %}
            {{ ui.render_link_button("See all", url_for("portal.devices.list_devices", status="pending"), "link") }}
          {% else %}
            {{ ui.render_link_button("Issue codes", url_for("portal.enrollment_codes.distribute_codes"), "link") }}
          {% endif %}
        {% endcall %}
        {% if devices %}{% include "devices/table.html" %}{% endif %}
      </section>
    {% endif %}
    <div class="card-columns">{% include "overview/request_cards.html" %}</div>
  </div>
{% endblock %}
