{% extends "layouts/portal.html" %}
{% import "macros/lists.html" as lists %}
{% import "macros/ui.html" as ui %}

{% block title %}Audit log{% endblock %}
{% block subtitle %}Every administrative action and decision, newest first.{% endblock %}

{% block content %}
  <div class="card">
    {{ lists.filter_bar(filters) }}
    {% if page.rows %}
      {% call lists.table(["Event", "Concerns", "Done by", "When"]) %}
        {% for event in page.rows | map(attribute="AuditEvent") %}
          <tr>
            <td>
              <span class="text-stack">
                {% if event.details.request_id %}
                  <a class="row-title" href="{{ url_for('portal.employee_requests.show_request', request_id=event.details.request_id) }}">{{ event.action | describe_action }}</a>
                {% else %}
                  <span class="row-title">{{ event.action | describe_action }}</span>
                {% endif %}
                <small>{{ event | describe_details(member_names) }}</small>
              </span>
            </td>
            <td data-label="Concerns">{{ ui.person(event.subject) if event.subject else "Company" }}</td>
            <td data-label="Done by">{{ event.actor.display_name or "System" }}</td>
            <td class="text-secondary text-nowrap">{{ event.created_at | format_instant }}</td>
          </tr>
        {% endfor %}
      {% endcall %}
      {{ lists.pagination(page) }}
    {% else %}
      {{ lists.no_matches() }}
    {% endif %}
  </div>
{% endblock %}
