{% import "macros/ui.html" as ui %}

{% set STATUS_TONES = {"pending": "warning", "approved": "success", "rejected": "danger", "cancelled": "neutral"} %}

{% macro render_status(employee_request) %}{{ ui.render_chip(employee_request.status | capitalize, STATUS_TONES[employee_request.status]) }}{% endmacro %}

{% macro render_type_tile(request_type) %}{{ ui.render_icon_tile(request_type.icon, "duty" if request_type.category == "duty" else "accent") }}{% endmacro %}

{% macro build_url(employee_request) %}{{ url_for("portal.employee_requests.show_request", request_id=employee_request.id) }}{% endmacro %}

{% macro render_summary(employee_request) %}
  {% set details = [employee_request.start | format_date_range(employee_request.end), employee_request.days | format_count("day")] %}
  {{ ui.render_list_item(render_type_tile(employee_request.type), employee_request.type.label, details | join(" · "), build_url(employee_request)) }}
{% endmacro %}

{% macro render_summary_row(employee_request) %}
  <div class="card-row linked-row">{{ render_summary(employee_request) }}{{ render_status(employee_request) }}</div>
{% endmacro %}

{% macro render_candidates(step) -%}
  {{ step.candidates | join(" or ", "display_name") if step.candidates | length < 3 else labels.APPROVER_ROLE_LABELS[step.role] }}
{%- endmacro %}

{% macro render_no_approver_notice(request_count) %}
  {% if request_count %}
    {% set message %}
      {{ request_count | format_count("request has", "requests have") }} a step that nobody can decide.
      <a href="{{ url_for('portal.employee_requests.list_requests', status='no_approver') }}">Choose an approver</a>
    {% endset %}
    {{ ui.render_notice(message, "warning") }}
  {% endif %}
{% endmacro %}
