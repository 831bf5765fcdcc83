{% extends "layouts/portal.html" %}
{% import "macros/lists.html" as lists %}
{% import "macros/ui.html" as ui %}

{% block title %}Payroll{% endblock %}
{% block subtitle %}Approved leave and duty as an Excel file, with each day in its own month.{% endblock %}
{% block actions %}{{ ui.render_link_button("Export %d" % year, url_for(".export_payroll", year=year), "primary", "download") }}{% endblock %}

{% block content %}
  {{ ui.render_notice("Your export leaves out the types of leave and the reasons. Someone with the HR role gets them too.") if get_portal_user().role != "hr" }}
  {% if years | list != [year] %}
    <div class="list-toolbar">
      <nav class="tabs" aria-label="Year">
        {% for item in years %}{{ lists.render_tab(item, build_page_url(year=item), item == year) }}{% endfor %}
      </nav>
    </div>
  {% endif %}
  <div class="card">
    {% if summaries %}
      {% call lists.render_table(["Month", "People away", "Leave days", "Duty days", "Not included", "Actions"]) %}
        {% for summary in summaries %}
          {% set period = summary.period %}
          {% set month_name = period.start_date.strftime("%B") %}
          <tr class="payroll-row">
            <td><span class="status-line"><span class="row-title">{{ month_name }}</span>{{ ui.render_chip("This month", "accent") if period.start_date == current_month }}</span></td>
            <td data-label="People away">{{ summary.user_count or "–" }}</td>
            <td data-label="Leave days">{{ summary.leave_days | format_days if summary.leave_days else "–" }}</td>
            <td data-label="Duty days">{{ summary.duty_days | format_days if summary.duty_days else "–" }}</td>
            {% if summary.pending_request_count %}
              <td data-label="Not included">
                <a class="warning-text" href="{{ url_for('portal.employee_requests.list_requests', status='pending', start_date=period.start_date, end_date=period.end_date) }}">{{ summary.pending_request_count | format_count("pending request") }}</a>
              </td>
            {% else %}
              <td class="optional-cell">–</td>
            {% endif %}
            <td class="actions-cell">
              {% if summary.user_count %}
                <a class="btn btn-secondary" href="{{ url_for('.export_payroll', year=year, month=period.month) }}" aria-label="Export {{ month_name }}">{{ ui.render_icon("download") }}Export</a>
              {% endif %}
            </td>
          </tr>
        {% endfor %}
      {% endcall %}
    {% else %}
      {{ ui.render_empty_state("file-text", "Nothing to export for %d" % year, "A month appears here once it has a request.") }}
    {% endif %}
  </div>
{% endblock %}
