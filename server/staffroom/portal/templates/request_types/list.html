{% extends "layouts/portal.html" %}
{% import "macros/lists.html" as lists %}
{% import "macros/requests.html" as request_ui %}
{% import "macros/ui.html" as ui %}

{% macro render_carry_over(policy) %}
  {% if policy.max_carry_over_days == 0 %}
    No carry-over
  {% else %}
    Carries over {{ "every day" if policy.max_carry_over_days is none else "up to " ~ policy.max_carry_over_days | format_count("day") }}
  {% endif %}
{% endmacro %}

{% block title %}Request types{% endblock %}
{% block subtitle %}What people can ask for, who approves it and how many days they get.{% endblock %}
{% block actions %}{{ ui.render_link_button("Add type", url_for(".create_type"), "primary", "plus") }}{% endblock %}

{% block content %}
  <div class="list-toolbar">
    <nav class="tabs" aria-label="Status">
      {{ lists.render_tab("Active", url_for(".list_types"), not query.is_archived) }}
      {{ lists.render_tab("Archived", url_for(".list_types", is_archived="true"), query.is_archived) }}
    </nav>
  </div>
  <div class="card">
    {% if page.rows %}
      {% call lists.render_table(["Type", "Approval route", "Allowance"]) %}
        {% for request_type in page.rows | map(attribute="RequestType") %}
          <tr class="linked-row">
            <td>
              {% set details = [
                labels.CATEGORY_LABELS[request_type.category],
                "half days" if request_type.allows_half_day,
                "destination" if request_type.needs_destination,
                "calendar days" if request_type.counts_calendar_days,
              ] %}
              {{ ui.render_list_item(request_ui.render_type_tile(request_type), request_type.label, details | join_details, url_for(".edit_type", type_id=request_type.id)) }}
            </td>
            <td data-label="Approval route">
              <span class="status-line">
                {% for step in request_type.route %}
                  {{ ui.render_icon("chevron-right") if not loop.first }}
                  {{ ui.render_chip(step.named_user.display_name if step.named_user else labels.APPROVER_ROLE_LABELS[step.role]) }}
                {% else %}
                  {{ ui.render_chip("Approved at once", "success") }}
                {% endfor %}
              </span>
            </td>
            {% if request_type.accrual %}
              <td data-label="Allowance">
                <span class="text-stack">
                  {{ request_type.accrual.annual_days | format_count("day") }} a year{{ ", month by month" if request_type.accrual.method == "monthly" }}
                  <small>{{ render_carry_over(request_type.accrual) }}</small>
                </span>
              </td>
            {% else %}
              <td class="optional-cell text-secondary">No limit</td>
            {% endif %}
          </tr>
        {% endfor %}
      {% endcall %}
      {{ lists.render_pagination(page) }}
    {% elif query.is_archived %}
      {{ ui.render_empty_state("archive", "No archived types", "Archive a type to stop new requests and keep its history.") }}
    {% else %}
      {{ ui.render_empty_state("tag", "No request types", "Add or restore one, so that people can send requests.") }}
    {% endif %}
  </div>
{% endblock %}
