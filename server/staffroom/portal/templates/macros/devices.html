{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

{% set STATUS_CHIPS = {
  "pending": ("Waiting for approval", "warning"),
  "active": ("Active", "success"),
  "rejected": ("Rejected", "danger"),
  "revoked": ("Revoked", "danger"),
  "signed_out": ("Signed out", "neutral"),
} %}

{% macro render_model(device) %}
  <span class="text-stack">
    <span class="row-title">{{ device.name or "Unnamed phone" }}</span>
    <small>
      {% if device.platform %}{{ labels.PLATFORM_LABELS[device.platform] }} ·{% endif %}
      <span title="Where the key is kept, as reported by the phone" {% if device.security_level == "software" %}class="warning-text"{% endif %}>
        {{- labels.SECURITY_LEVEL_LABELS.get(device.security_level, "Key not reported") -}}
      </span>
    </small>
  </span>
{% endmacro %}

{% macro render_verification_code(device) -%}
  <span class="verification-code {{ 'is-pending' if device.status == 'pending' }}">{{ device.verification_code[:3] }} {{ device.verification_code[3:] }}</span>
{%- endmacro %}

{% macro render_status(device) %}
  <span class="text-stack gap-1">
    {{ ui.render_chip(*STATUS_CHIPS[device.status]) }}
    <small>
      {% if device.status == "active" and device.last_seen_at %}
        Last seen {{ ui.render_age(device.last_seen_at) }}
      {% elif device.revocation_delivered_at %}
        Phone told {{ ui.render_age(device.revocation_delivered_at) }}
      {% elif device.status == "revoked" %}
        <span class="warning-text">Phone not told yet</span>
      {% else %}
        Added {{ ui.render_age(device.created_at) }}
      {% endif %}
    </small>
  </span>
{% endmacro %}

{% macro render_admin_actions(device) %}
  {% set phone = device.user.display_name ~ "’s phone" %}
  {% if device.status == "pending" %}
    <div class="button-row">
      {{ forms.render_action_button("Reject", url_for("portal.devices.reject_device", device_id=device.id), "danger",
        confirm=("Reject " ~ phone ~ "?", "They will need a new enrollment code to try again.")) }}
      {{ forms.render_action_button("Approve", url_for("portal.devices.approve_device", device_id=device.id), "success") }}
    </div>
  {% elif device.status == "active" %}
    {{ forms.render_action_button("Revoke", url_for("portal.devices.revoke_device", device_id=device.id), "outline-danger",
      confirm=("Revoke " ~ phone ~ "?", "It loses access now, and its Staffroom data is erased when it next connects. This can’t be undone.")) }}
  {% endif %}
{% endmacro %}

{% macro render_enrollment_code(issued) %}
  <div class="enrollment-code">
    <img src="{{ create_qr_code(issued.code).png_data_uri() }}" alt="QR code for {{ issued.user.display_name }}">
    <dl>
      <dt>Code</dt>
      <dd class="enrollment-code-text">{{ issued.formatted_code }}</dd>
      <dt>Server address</dt>
      <dd>{{ get_base_url() }}</dd>
    </dl>
    {{ ui.render_chip("Expires " ~ issued.expires_at | format_instant, "warning") }}
  </div>
{% endmacro %}

{% macro render_enrollment_instructions(issued, approval_instruction) %}
  <div class="card enrollment-instructions">
    {{ render_enrollment_code(issued) }}
    <ol class="steps">
      <li><strong>Open Staffroom on the phone</strong>Tap Add server.</li>
      <li><strong>Scan the QR code</strong>Or tap Type code and enter the server address and the code. It works once.</li>
      <li><strong>Get the phone approved</strong>{{ approval_instruction }}</li>
    </ol>
  </div>
{% endmacro %}
