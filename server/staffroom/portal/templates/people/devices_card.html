{% import "macros/devices.html" as device_parts %}
{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

<section class="card">
  {% call ui.card_header("Devices") %}
    {{ forms.action_button("Issue code", url_for("portal.enrollment_codes.issue_code", user_id=user.id), "link", "plus") if user.is_active }}
  {% endcall %}
  {% for device in devices %}
    <div class="card-row device-summary">
      {{ device_parts.model(device) }}
      {{ device_parts.verification_code(device) }}
      {{ device_parts.status(device) }}
      {{ device_parts.admin_actions(device) }}
    </div>
  {% else %}
    <div class="card-body card-summary"><p>No phone yet.</p></div>
  {% endfor %}
</section>
