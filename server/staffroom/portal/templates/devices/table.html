{% import "macros/devices.html" as device_ui %}
{% import "macros/lists.html" as lists %}
{% import "macros/ui.html" as ui %}

{% call lists.render_table(["Person", "Phone and key, as reported", "Verification code", "Status", "Actions"]) %}
  {% for device in devices %}
    <tr>
      <td>{{ ui.render_user(device.user, device.user.department) }}</td>
      <td>{{ device_ui.render_model(device) }}</td>
      <td data-label="Verification code">{{ device_ui.render_verification_code(device) }}</td>
      <td>{{ device_ui.render_status(device) }}</td>
      <td class="actions-cell">{{ device_ui.render_admin_actions(device) }}</td>
    </tr>
  {% endfor %}
{% endcall %}
