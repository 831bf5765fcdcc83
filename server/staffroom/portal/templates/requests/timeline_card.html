{% import "macros/requests.html" as request_ui %}
{% import "macros/ui.html" as ui %}

{# The body of a `call` block is the entry's action. #}
{% macro render_entry(icon_name, tone, title, detail, comment=none) %}
  <li>
    {{ ui.render_icon_tile(icon_name, tone) }}
    <div class="text-stack">
      <span class="row-title">{{ title }}</span>
      <small>{{ detail }}</small>
      {% if comment %}<p class="timeline-comment">{{ comment }}</p>{% endif %}
    </div>
    {{ caller() if caller }}
  </li>
{% endmacro %}

{% macro render_decided_step(step, role) %}
  {% set icon_name, tone = ("check", "success") if step.state == "approved" else ("x", "danger") %}
  {% set timing = "with their earlier approval" if step.is_automatic else step.decided_at | format_instant %}
  {% set delegation = " for " ~ step.on_behalf_of.display_name if step.on_behalf_of else "" %}
  {{ render_entry(icon_name, tone, step.approver.display_name ~ " " ~ step.state ~ delegation, role ~ " · " ~ timing, step.comment) }}
{% endmacro %}

{% macro render_open_step(step, role) %}
  {% if not step.candidates %}
    {% set values = ("alert-triangle", "danger", "Nobody can decide this step", role) %}
  {% elif step.state == "pending" %}
    {% set values = ("clock", "warning", "Waiting for " ~ request_ui.render_candidates(step), role ~ " · since " ~ step.pending_since | format_instant) %}
  {% else %}
    {% set values = ("more-horizontal", "neutral", "Then " ~ request_ui.render_candidates(step), role) %}
  {% endif %}
  {% call render_entry(*values) %}
    {{ ui.render_link_button("Reassign", url_for(".reassign_step", request_id=employee_request.id, step_order=step.order), "secondary" if step.candidates else "primary") if is_editable }}
  {% endcall %}
{% endmacro %}

<section class="card">
  {{ ui.render_card_header("Timeline") }}
  <ol class="timeline">
    {% set first_step = employee_request.steps | first %}
    {# Only the step of a recorded request is decided without ever being pending. #}
    {% if first_step and not first_step.pending_since %}
      {{ render_entry("check", "success", first_step.approver.display_name ~ " recorded and approved it", employee_request.created_at | format_instant) }}
    {% else %}
      {{ render_entry("send", "accent", employee_request.requester.display_name ~ " sent the request", employee_request.created_at | format_instant) }}
      {% for step in employee_request.steps %}
        {% set role = labels.APPROVER_ROLE_LABELS[step.role] %}
        {% if step.approver %}
          {{ render_decided_step(step, role) }}
        {% elif step.state == "skipped" %}
          {{ render_entry("minus", "neutral", "Skipped", role) }}
        {% else %}
          {{ render_open_step(step, role) }}
        {% endif %}
      {% else %}
        {{ render_entry("check", "success", "Approved at once", "This type needs no approval") }}
      {% endfor %}
    {% endif %}
    {% if employee_request.cancelled_by %}
      {{ render_entry("slash", "neutral", employee_request.cancelled_by.display_name ~ " cancelled it", employee_request.cancelled_at | format_instant, employee_request.cancellation_reason) }}
    {% endif %}
  </ol>
</section>
