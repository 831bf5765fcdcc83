{% import "macros/devices.html" as device_parts %}
{% import "macros/lists.html" as lists %}
{% import "macros/ui.html" as ui %}

{% call lists.table(["Person", "Phone and key, as reported", "Verification code", "Status", "Actions"]) %}
  {% for device in devices %}
    <tr>
      <td>{{ ui.person(device.user, device.user.department) }}</td>
      <td>{{ device_parts.model(device) }}</td>
      <td data-label="Verification code">{{ device_parts.verification_code(device) }}</td>
      <td>{{ device_parts.status(device) }}</td>
      <td class="actions-cell">{{ device_parts.admin_actions(device) }}</td>
    </tr>
  {% endfor %}
{% endcall %}
