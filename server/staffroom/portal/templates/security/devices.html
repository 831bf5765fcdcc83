{% extends "layouts/portal.html" %}
{% import "macros/devices.html" as device_ui %}
{% import "macros/forms.html" as forms %}
{% import "macros/lists.html" as lists %}
{% import "macros/ui.html" as ui %}

{% block title %}Your devices{% endblock %}
{% block subtitle %}The phones that can open your Staffroom account.{% endblock %}
{% block actions %}{{ forms.render_action_button("Generate code", url_for(".generate_code"), "primary", "plus") }}{% endblock %}

{% block content %}
  <div class="card">
    {% if devices %}
      {% call lists.render_table(["Phone", "Verification code", "Status", "Actions"]) %}
        {% for device in devices %}
          <tr>
            <td><span class="media">{{ ui.render_icon_tile("smartphone") }}{{ device_ui.render_model(device) }}</span></td>
            <td data-label="Verification code">{{ device_ui.render_verification_code(device) }}</td>
            <td>{{ device_ui.render_status(device) }}</td>
            <td class="actions-cell">
              {% if device.status in ["pending", "active"] %}
                {{ forms.render_action_button("Remove", url_for(".remove_device", device_id=device.id), "outline-danger",
                  confirm=("Remove this phone?", "It loses access now, and its Staffroom data is erased when it next connects. This can’t be undone.")) }}
              {% endif %}
            </td>
          </tr>
        {% endfor %}
      {% endcall %}
    {% else %}
      {{ ui.render_empty_state("smartphone", "No phone yet", "Generate a code, then scan it with the Staffroom app.") }}
    {% endif %}
  </div>
{% endblock %}
