{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

{% set PORTAL_STATUS_CHIPS = {
  "registered": ("Active", "success"),
  "invited": ("Invited", "warning"),
  "uninvited": ("Not invited", "neutral"),
  "deactivated": ("Deactivated", "danger"),
} %}

{% macro portal_status(status) %}{{ ui.chip(*PORTAL_STATUS_CHIPS[status]) }}{% endmacro %}

{# Empty for HR on a server without mail, where only an administrator may see the links. #}
{% macro invite_button(uninvited_count, style="secondary") %}
  {% if is_mail_configured() or get_portal_user().role == "admin" %}
    {% set label = "Invite " ~ uninvited_count | format_count("person", "people") %}
    {{ forms.action_button(label, url_for("portal.invitations.invite_uninvited_people"), style, "send",
      confirm=(label ~ "?", "Everyone without a password or a valid invitation gets a link to choose their password. It lasts 7 days.")) }}
  {% endif %}
{% endmacro %}

{% macro form_sections(form, departments) %}
  <section class="form-section">
    <h2>Profile</h2>
    {{ forms.field(form.display_name, autocomplete="off") }}
    {{ forms.field(form.email, autocomplete="off") }}
    {{ forms.field(form.job_title) }}
    {{ forms.field(form.department) }}
    <datalist id="departments">
      {% for department in departments %}<option value="{{ department }}"></option>{% endfor %}
    </datalist>
  </section>
  <section class="form-section">
    <h2>Leave and approvals</h2>
    {{ forms.field(form.manager_id) }}
    {{ forms.field(form.calendar_id) }}
    {{ forms.field(form.hire_date) }}
    {{ forms.field(form.annual_days) }}
  </section>
  <section class="form-section">
    <h2>Permissions</h2>
    {{ forms.field(form.role) }}
  </section>
{% endmacro %}
