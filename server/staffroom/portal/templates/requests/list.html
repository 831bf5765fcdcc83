{% extends "layouts/portal.html" %}
{% import "macros/lists.html" as lists %}
{% import "macros/requests.html" as request_parts %}
{% import "macros/ui.html" as ui %}

{% macro progress(employee_request) %}
  {% set open_steps = employee_request.steps | selectattr("state", "in", ["pending", "waiting"]) | list %}
  {% if open_steps | rejectattr("candidates") | list %}
    <small><span class="text-caution">Needs an approver</span></small>
  {% elif open_steps %}
    <small>Waiting for {{ request_parts.candidates(open_steps[0]) }}</small>
  {% endif %}
{% endmacro %}

{% block title %}Requests{% endblock %}
{% block subtitle %}Everyone’s leave and duty, newest first.{% if get_portal_user().role != "hr" %} Only HR and a request’s approvers see the type of leave.{% endif %}{% endblock %}
{% block actions %}{{ ui.link_button("Record request", url_for(".record_request", user_id=filters.user_id.data), "primary", "plus") }}{% endblock %}

{% block content %}
  {% set is_no_approver_tab = filters.status.data == "no_approver" %}
  {% set status_labels = {"": "All", "pending": "Pending", "approved": "Approved", "rejected": "Rejected", "cancelled": "Cancelled"} %}
  {{ request_parts.no_approver_notice(no_approver_count) if not is_no_approver_tab }}
  <div class="list-toolbar">
    {{ lists.tabs("status", dict(status_labels, no_approver="Needs an approver") if no_approver_count or is_no_approver_tab else status_labels) }}
  </div>
  <div class="card">
    {{ lists.filter_bar(filters) }}
    {% if page.items %}
      {% call lists.table(["Person", "Request", "Status", "Sent"]) %}
        {% for employee_request in page.items %}
          <tr class="linked-row">
            <td>{{ ui.person(employee_request.requester, is_linked=false) }}</td>
            <td>{{ request_parts.summary(employee_request) }}</td>
            <td><span class="status-line">{{ request_parts.status(employee_request) }}{{ progress(employee_request) }}</span></td>
            <td class="optional-cell text-secondary text-nowrap">{{ ui.age(employee_request.created_at) }}</td>
          </tr>
        {% endfor %}
      {% endcall %}
      {{ lists.pagination(page) }}
    {% elif request.args.values() | select | list %}
      {{ lists.no_matches("No request fits these filters.") }}
    {% else %}
      {{ ui.empty_state("inbox", "No requests yet", "People send them from the app. You can also record one for them.") }}
    {% endif %}
  </div>
{% endblock %}
