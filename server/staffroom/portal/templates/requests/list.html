{% extends "layouts/portal.html" %}
{% import "macros/lists.html" as lists %}
{% import "macros/requests.html" as request_ui %}
{% import "macros/ui.html" as ui %}

{% macro render_progress(employee_request) %}
  {% set open_steps = employee_request.steps | selectattr("state", "in", ["pending", "waiting"]) | list %}
  {% if open_steps | rejectattr("candidates") | list %}
    <small><span class="warning-text">Needs an approver</span></small>
  {% elif open_steps %}
    <small>Waiting for {{ request_ui.render_candidates(open_steps[0]) }}</small>
  {% endif %}
{% endmacro %}

{% block title %}Requests{% endblock %}
{% block subtitle %}Everyone’s leave and duty, newest first.{% if get_portal_user().role != "hr" %} Only HR and a request’s approvers see the type of leave.{% endif %}{% endblock %}
{% block actions %}{{ ui.render_link_button("Record request", url_for(".record_request", user_id=filters.user_id.data), "primary", "plus") }}{% endblock %}

{% block content %}
  {% set is_no_approver_tab = filters.status.data == "no_approver" %}
  {% set status_labels = {"": "All", "pending": "Pending", "approved": "Approved", "rejected": "Rejected", "cancelled": "Cancelled"} %}
  {{ request_ui.render_no_approver_notice(no_approver_count) if not is_no_approver_tab }}
  <div class="list-toolbar">
    {{ lists.render_tabs("status", dict(status_labels, no_approver="Needs an approver") if no_approver_count or is_no_approver_tab else status_labels) }}
  </div>
  <div class="card">
    {{ lists.render_filter_bar(filters) }}
    {% if page.items %}
      {% call lists.render_table(["Person", "Request", "Status", "Sent"]) %}
        {% for employee_request in page.items %}
          <tr class="linked-row">
            <td>{{ ui.render_user(employee_request.requester, is_linked=false) }}</td>
            <td>{{ request_ui.render_summary(employee_request) }}</td>
            <td><span class="status-line">{{ request_ui.render_status(employee_request) }}{{ render_progress(employee_request) }}</span></td>
            <td class="optional-cell text-secondary text-nowrap">{{ ui.render_age(employee_request.created_at) }}</td>
          </tr>
        {% endfor %}
      {% endcall %}
      {{ lists.render_pagination(page) }}
    {% elif request.args.values() | select | list %}
      {{ lists.render_no_matches("No request fits these filters.") }}
    {% else %}
      {{ ui.render_empty_state("inbox", "No requests yet", "People send them from the app. You can also record one for them.") }}
    {% endif %}
  </div>
{% endblock %}
