{% import "macros/devices.html" as device_ui %}
{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

<section class="card">
  {% call ui.render_card_header("Devices") %}
    {{ forms.render_action_button("Issue code", url_for("portal.enrollment_codes.issue_code", user_id=user.id), "link", "plus") if user.is_active }}
  {% endcall %}
  {% for device in devices %}
    <div class="card-row device-summary">
      {{ device_ui.render_model(device) }}
      {{ device_ui.render_verification_code(device) }}
      {{ device_ui.render_status(device) }}
      {{ device_ui.render_admin_actions(device) }}
    </div>
  {% else %}
    <div class="card-body card-summary"><p>No phone yet.</p></div>
  {% endfor %}
</section>
