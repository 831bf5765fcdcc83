{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

{% set PORTAL_STATUS_CHIPS = {
  "registered": ("Active", "success"),
  "invited": ("Invited", "warning"),
  "uninvited": ("Not invited", "neutral"),
  "deactivated": ("Deactivated", "danger"),
} %}

{% macro portal_status(status) %}{{ ui.chip(*PORTAL_STATUS_CHIPS[status]) }}{% endmacro %}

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
