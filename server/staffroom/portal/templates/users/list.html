{% extends "layouts/portal.html" %}
{% import "macros/lists.html" as lists %}
{% import "macros/users.html" as user_ui %}
{% import "macros/ui.html" as ui %}

{% block title %}People{% endblock %}
{% block subtitle %}{{ active_count | format_count("active account") }}{% endblock %}
{% block actions %}
  {{ user_ui.render_invite_button(invitee_count) if invitee_count and can_deliver_password_links() }}
  {{ ui.render_link_button("Import", url_for("portal.user_import.preview_import"), icon_name="upload") }}
  {{ ui.render_link_button("Add person", url_for(".create_user"), "primary", "plus") }}
{% endblock %}

{% block content %}
  {% call(row) lists.render_filtered_table(filters, page, ["Name", "Job", "Manager", "Role", "Phone", "Portal"]) %}
    {% set user = row.User %}
    <tr class="linked-row">
      <td>{{ ui.render_user(user, user.email, url=url_for(".edit_user", user_id=user.id)) }}</td>
      <td class="optional-cell text-cell">{{ user_ui.render_job(user) }}</td>
      <td class="optional-cell text-cell">
        <span class="line-clamp">{{ user.manager.display_name or "–" }}</span>
        {% if user.manager and not user.manager.is_active %}<small class="warning-text">Deactivated</small>{% endif %}
      </td>
      <td data-label="Role">{{ labels.ROLE_LABELS[user.role] if user.role == "employee" else ui.render_chip(labels.ROLE_LABELS[user.role], "duty") }}</td>
      <td data-label="Phone">{{ ui.render_chip("Enrolled", "accent") if row.has_active_device else "None" }}</td>
      <td data-label="Portal">{{ user_ui.render_portal_status(row.portal_status) }}</td>
    </tr>
  {% endcall %}
{% endblock %}
