{% extends "layouts/portal.html" %}
{% import "macros/balances.html" as balance_parts %}
{% import "macros/requests.html" as request_parts %}
{% import "macros/ui.html" as ui %}

{% block back_link %}{{ ui.back_link("Requests", url_for(".list_requests")) }}{% endblock %}
{% block header_image %}{{ request_parts.type_tile(employee_request.type) }}{% endblock %}
{% block title %}{{ employee_request.type.label }}{% endblock %}
{% block subtitle %}{{ [employee_request.requester.display_name, employee_request.days | format_count("day")] | join_details }}{% endblock %}

{% block actions %}
  {%- if can_change and employee_request.status == "approved" -%}
    {{ ui.link_button("Cancel request", url_for(".cancel_request", request_id=employee_request.id), "outline-danger") }}
  {%- endif -%}
{% endblock %}

{% block content %}
  <div class="detail-layout">
    <div class="card-stack">
      {% include "requests/details_card.html" %}
      {% include "requests/timeline_card.html" %}
    </div>
    <section class="card">
      <div class="card-header">
        {{ ui.person(employee_request.requester, "Balances for %d" % employee_request.start.year if balances) }}
        {{ ui.link_button("All requests", url_for(".list_requests", user_id=employee_request.requester_id), "link") }}
      </div>
      {% for balance in balances %}{{ balance_parts.summary_row(balance) }}{% endfor %}
    </section>
  </div>
{% endblock %}
