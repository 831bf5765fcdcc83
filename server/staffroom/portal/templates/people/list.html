{% extends "layouts/portal.html" %}
{% import "macros/lists.html" as lists %}
{% import "macros/people.html" as people %}
{% import "macros/ui.html" as ui %}

{% block title %}People{% endblock %}
{% block subtitle %}{{ active_count | format_count("active account") }}{% endblock %}
{% block actions %}
  {{ people.invite_button(invitee_count) if invitee_count and can_deliver_password_links() }}
  {{ ui.link_button("Import", url_for("portal.people_import.preview_people"), icon_name="upload") }}
  {{ ui.link_button("Add person", url_for(".create_person"), "primary", "plus") }}
{% endblock %}

{% block content %}
  {% call(row) lists.filtered_table(filters, page, ["Name", "Job", "Manager", "Role", "Phone", "Portal"]) %}
    {% set user = row.User %}
    <tr class="linked-row">
      <td>{{ ui.person(user, user.email, url=url_for(".edit_person", user_id=user.id)) }}</td>
      <td class="optional-cell text-cell">{{ people.job(user) }}</td>
      <td class="optional-cell text-cell">
        <span class="line-clamp">{{ user.manager.display_name or "–" }}</span>
        {% if user.manager and not user.manager.is_active %}<small class="text-caution">Deactivated</small>{% endif %}
      </td>
      <td data-label="Role">{{ labels.ROLE_LABELS[user.role] if user.role == "employee" else ui.chip(labels.ROLE_LABELS[user.role], "duty") }}</td>
      <td data-label="Phone">{{ ui.chip("Enrolled", "accent") if row.has_active_device else "None" }}</td>
      <td data-label="Portal">{{ people.portal_status(row.portal_status) }}</td>
    </tr>
  {% endcall %}
{% endblock %}
