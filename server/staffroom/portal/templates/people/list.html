{% extends "layouts/portal.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/lists.html" as lists %}
{% import "macros/people.html" as people %}
{% import "macros/ui.html" as ui %}

{% block title %}People{% endblock %}
{% block subtitle %}{{ active_count | format_count("active account") }}{% endblock %}

{% block actions %}
  {{ people.invite_button(uninvited_count) if uninvited_count }}
  {{ ui.link_button("Import", url_for("portal.people_import.preview_people"), icon_name="upload") }}
  {{ ui.link_button("Add person", url_for(".create_person"), "primary", "plus") }}
{% endblock %}

{% block content %}
  <div class="card">
    {{ lists.filter_bar(filters) }}
    {% if page.rows %}
      {% call lists.table(["Name", "Job", "Manager", "Role", "Phone", "Portal"]) %}
        {% for row in page.rows %}
          {% set user = row.User %}
          <tr>
            <td>{{ ui.person(user, user.email) }}</td>
            <td class="optional-cell"><span class="text-stack">{{ user.job_title or "–" }}<small>{{ user.department or "" }}</small></span></td>
            <td class="optional-cell">{{ user.manager.display_name or "–" }}</td>
            <td data-label="Role">{{ labels.ROLE_LABELS[user.role] if user.role == "employee" else ui.chip(labels.ROLE_LABELS[user.role], "duty") }}</td>
            <td data-label="Phone">{{ ui.chip("Enrolled", "accent") if row.has_active_device else "None" }}</td>
            <td data-label="Portal">{{ people.portal_status(row.portal_status) }}</td>
          </tr>
        {% endfor %}
      {% endcall %}
      {{ lists.pagination(page) }}
    {% else %}
      {{ lists.no_matches() }}
    {% endif %}
  </div>
{% endblock %}
