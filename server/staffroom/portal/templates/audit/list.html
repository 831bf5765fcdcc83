{% extends "layouts/portal.html" %}
{% import "macros/lists.html" as lists %}
{% import "macros/ui.html" as ui %}

{% block title %}Audit log{% endblock %}
{% block subtitle %}Every administrative action and decision, newest first.{% endblock %}

{% block content %}
  {% call(row) lists.render_filtered_table(filters, page, ["Event", "Concerns", "Done by", "When"]) %}
    {% set event = row.AuditEvent %}
    <tr>
      <td>
        <span class="text-stack">
          {% if event.details.request_id %}
            <a class="row-title" href="{{ url_for('portal.employee_requests.show_request', request_id=event.details.request_id) }}">{{ event.action | describe_action }}</a>
          {% else %}
            <span class="row-title">{{ event.action | describe_action }}</span>
          {% endif %}
          <small>{{ event | describe_details(member_names) | join_details }}</small>
        </span>
      </td>
      <td data-label="Concerns">{{ ui.render_user(event.subject) if event.subject else ui.render_list_item(ui.render_icon_tile("briefcase", "neutral"), "Company") }}</td>
      <td data-label="Done by">{{ event.actor.display_name or "System" }}</td>
      <td data-label="When" class="text-secondary text-nowrap">{{ event.created_at | format_instant }}</td>
    </tr>
  {% endcall %}
{% endblock %}
