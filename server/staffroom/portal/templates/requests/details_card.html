{% import "macros/requests.html" as request_parts %}
{% import "macros/ui.html" as ui %}

{% macro date_fact(label, value, note=none) %}
  <div>
    <dt>{{ label }}</dt>
    <dd class="text-stack">
      <span class="row-title">{{ value.strftime("%a") }} {{ value | format_date }}</span>
      {% if note %}<small>{{ note }}</small>{% endif %}
    </dd>
  </div>
{% endmacro %}

{% macro text_fact(label, text) %}
  {% if text %}<div class="text-fact"><dt>{{ label }}</dt><dd>{{ text }}</dd></div>{% endif %}
{% endmacro %}

<section class="card">
  {% call ui.card_header("Details") %}{{ request_parts.status(employee_request) }}{% endcall %}
  <dl class="facts">
    {% set part = employee_request.half_day_part %}
    {{ date_fact("From", employee_request.start, "Afternoon only" if part == "afternoon" else employee_request.start.strftime("%H:%M")) }}
    {{ date_fact("To", employee_request.end, "Morning only" if part == "morning" else employee_request.end.strftime("%H:%M")) }}
    {{ date_fact("Back at work", employee_request.return_date) if employee_request.status in ["pending", "approved"] }}
    {{ text_fact("Destination", employee_request.destination) }}
    {{ text_fact("Reason", employee_request.reason) }}
  </dl>
  {% for attachment in employee_request.attachments %}
    <div class="card-row linked-row">
      {% set tile = ui.icon_tile("image" if attachment.kind == "image" else "file-text", "neutral") %}
      {{ ui.list_item(tile, attachment.file_name, attachment.size_bytes | filesizeformat, url_for(".download_attachment", request_id=employee_request.id, attachment_id=attachment.id)) }}
      {{ ui.icon("download") }}
    </div>
  {% endfor %}
  {% if is_redacted %}
    <p class="card-row justify-content-start text-secondary">{{ ui.icon("lock") }}The type of leave, reason, attachments and comments are only for the employee, their approvers and HR.</p>
  {% endif %}
</section>
