{% extends "layouts/portal.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/users.html" as user_ui %}
{% import "macros/user_import.html" as import_ui %}
{% import "macros/ui.html" as ui %}

{% set created_rows = plan.list_rows("create") %}
{% set updated_rows = plan.list_rows("update") %}
{% set unchanged_rows = plan.list_rows("keep") %}
{% set change_count = created_rows | length + updated_rows | length %}

{% block back_link %}{{ ui.render_back_link("Import people", url_for(".preview_import")) }}{% endblock %}
{% block title %}Check the import{% endblock %}
{% block subtitle %}{{ "Nothing is saved yet. Nobody gets an email until you invite them." if change_count else "Everyone in this file is already up to date." }}{% endblock %}

{% block actions %}
  {{ ui.render_link_button("Cancel" if change_count else "Back to People", url_for("portal.users.list_users")) }}
  {% if change_count %}
    {% call forms.render_action_button("Import " ~ change_count | format_count("person", "people"), url_for(".import_users"), "primary", "check") %}
      <input type="hidden" name="content" value="{{ encoded_content }}">
    {% endcall %}
  {% endif %}
{% endblock %}

{% block content %}
  {% for warning in plan.warnings %}{{ ui.render_notice(warning | truncate(400), "warning") }}{% endfor %}
  <div class="card-stack">
    <ul class="statistics import-totals">
      {{ ui.render_statistic("New", created_rows | length, "user-plus", "success") }}
      {{ ui.render_statistic("Updated", updated_rows | length, "edit-2", "accent") }}
      {{ ui.render_statistic("Unchanged", unchanged_rows | length, "check", "neutral") }}
    </ul>

    {% if updated_rows %}
      <section class="card">
        {{ ui.render_card_header("Updated") }}
        {% call(row) import_ui.render_bounded_table(["Person", "Changes"], updated_rows) %}
          <td>{{ ui.render_user(row.user, row.email, is_linked=false) }}</td>
          <td>
            <dl class="change-list">
              {% for name in row.changes %}
                <dt>{{ columns[name].heading }}</dt>
                <dd><del>{{ import_ui.render_cell_value(row.stored_values, name, "Not set") }}</del> → <ins>{{ import_ui.render_cell_value(row.changes, name) }}</ins></dd>
              {% endfor %}
            </dl>
          </td>
        {% endcall %}
      </section>
    {% endif %}

    {% if created_rows %}
      {% set headings = {"hire_date": "Hire date", "annual_days": "Annual leave", "carry_over_days": "Carried over"} %}
      <section class="card">
        {{ ui.render_card_header("New") }}
        {% call(row) import_ui.render_bounded_table(["Person", "Job", "Manager"] + headings.values() | list, created_rows) %}
          <td>{{ ui.render_user({"id": plan.user_ids_by_email[row.email], "display_name": row.changes.display_name}, row.email, is_linked=false) }}</td>
          <td data-label="Job" class="text-cell">{{ user_ui.render_job(row.changes) }}</td>
          <td data-label="Manager" class="email-cell">{{ import_ui.render_cell_value(row.changes, "manager_email") }}</td>
          {% for name, heading in headings.items() %}
            <td data-label="{{ heading }}" class="{{ 'text-nowrap' if name in row.changes else 'optional-cell' }}">{{ import_ui.render_cell_value(row.changes, name) }}</td>
          {% endfor %}
        {% endcall %}
      </section>
    {% endif %}

    {% if unchanged_rows %}
      <section class="card">
        {{ ui.render_card_header("Unchanged", unchanged_rows | join(", ", attribute="user.display_name") | truncate(1000, end=" …")) }}
      </section>
    {% endif %}
  </div>
{% endblock %}
