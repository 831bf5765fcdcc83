{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

{% set PORTAL_STATUS_CHIPS = {
  "registered": ("Active", "success"),
  "invited": ("Invited", "warning"),
  "uninvited": ("Not invited", "neutral"),
  "deactivated": ("Deactivated", "danger"),
} %}

{% macro render_portal_status(status) %}{{ ui.render_chip(*PORTAL_STATUS_CHIPS[status]) }}{% endmacro %}

{% macro render_job(user) %}
  <span class="line-clamp">{{ user.job_title or user.department or "–" }}</span>
  {% if user.job_title and user.department %}<small class="line-clamp">{{ user.department }}</small>{% endif %}
{% endmacro %}

{% macro render_invite_button(invitee_count, style="secondary") %}
  {% set label = "Invite " ~ invitee_count | format_count("person", "people") %}
  {% if is_mail_configured() %}
    {% set message = "Everyone without a password or a valid invitation gets an email with a link to choose one. It lasts 7 days." %}
  {% else %}
    {% set message = "This server doesn’t send email. You get a link to hand over for everyone without a password. Each lasts 7 days." %}
  {% endif %}
  {{ forms.render_action_button(label, url_for("portal.invitations.invite_users"), style, "send", confirm=(label ~ "?", message)) }}
{% endmacro %}

{% macro render_form_sections(form, departments) %}
  <section class="form-section">
    <h2>Profile</h2>
    {{ forms.render_field(form.display_name, autocomplete="off") }}
    {{ forms.render_field(form.email, autocomplete="off") }}
    {{ forms.render_field(form.job_title) }}
    {{ forms.render_field(form.department) }}
    <datalist id="departments">
      {% for department in departments %}<option value="{{ department }}"></option>{% endfor %}
    </datalist>
  </section>
  <section class="form-section">
    <h2>Leave and approvals</h2>
    {{ forms.render_field(form.manager_id) }}
    {{ forms.render_field(form.calendar_id) }}
    {{ forms.render_field(form.hire_date) }}
    {{ forms.render_field(form.annual_days) }}
  </section>
  <section class="form-section">
    <h2>Permissions</h2>
    {{ forms.render_field(form.role) }}
  </section>
{% endmacro %}
