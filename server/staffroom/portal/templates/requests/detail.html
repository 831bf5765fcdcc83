{% extends "layouts/portal.html" %}
{% import "macros/balances.html" as balance_ui %}
{% import "macros/requests.html" as request_ui %}
{% import "macros/ui.html" as ui %}

{% block back_link %}{{ ui.render_back_link("Requests", url_for(".list_requests")) }}{% endblock %}
{% block header_image %}{{ request_ui.render_type_tile(employee_request.type) }}{% endblock %}
{% block title %}{{ employee_request.type.label }}{% endblock %}
{% block subtitle %}{{ [employee_request.requester.display_name, employee_request.days | format_count("day")] | join_details }}{% endblock %}

{% block actions %}
  {%- if is_editable and employee_request.status == "approved" -%}
    {{ ui.render_link_button("Cancel request", url_for(".cancel_request", request_id=employee_request.id), "outline-danger") }}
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
        {{ ui.render_user(employee_request.requester, "Balances for %d" % employee_request.start.year if balances) }}
        {{ ui.render_link_button("All requests", url_for(".list_requests", user_id=employee_request.requester_id), "link") }}
      </div>
      {% for balance in balances %}{{ balance_ui.render_summary_row(balance) }}{% endfor %}
    </section>
  </div>
{% endblock %}
