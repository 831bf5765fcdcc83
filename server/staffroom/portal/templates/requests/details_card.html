{% import "macros/requests.html" as request_ui %}
{% import "macros/ui.html" as ui %}

{% macro render_date_property(label, value, note=none) %}
  <div>
    <dt>{{ label }}</dt>
    <dd class="text-stack">
      <span class="row-title">{{ value.strftime("%a") }} {{ value | format_date }}</span>
      {% if note %}<small>{{ note }}</small>{% endif %}
    </dd>
  </div>
{% endmacro %}

{% macro render_text_property(label, text) %}
  {% if text %}<div class="text-property"><dt>{{ label }}</dt><dd>{{ text }}</dd></div>{% endif %}
{% endmacro %}

<section class="card">
  {% call ui.render_card_header("Details") %}{{ request_ui.render_status(employee_request) }}{% endcall %}
  <dl class="property-list">
    {% set part = employee_request.half_day_part %}
    {{ render_date_property("From", employee_request.start, "Afternoon only" if part == "afternoon" else employee_request.start.strftime("%H:%M")) }}
    {{ render_date_property("To", employee_request.end, "Morning only" if part == "morning" else employee_request.end.strftime("%H:%M")) }}
    {{ render_date_property("Back at work", employee_request.return_date) if employee_request.status in ["pending", "approved"] }}
    {{ render_text_property("Destination", employee_request.destination) }}
    {{ render_text_property("Reason", employee_request.reason) }}
  </dl>
  {% for attachment in employee_request.attachments %}
    <div class="card-row linked-row">
      {% set tile = ui.render_icon_tile("image" if attachment.kind == "image" else "file-text", "neutral") %}
      {{ ui.render_list_item(tile, attachment.file_name, attachment.size_bytes | filesizeformat, url_for(".download_attachment", request_id=employee_request.id, attachment_id=attachment.id)) }}
      {{ ui.render_icon("download") }}
    </div>
  {% endfor %}
  {% if is_redacted %}
    <p class="card-row justify-content-start text-secondary">{{ ui.render_icon("lock") }}The type of leave, reason, attachments and comments are only for the employee, their approvers and HR.</p>
  {% endif %}
</section>
