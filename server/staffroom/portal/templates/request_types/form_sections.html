{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

{% macro section(title, description) %}
  <section class="form-section described-section">
    <div class="page-heading"><h2>{{ title }}</h2><p>{{ description }}</p></div>
    <div class="field-stack">{{ caller() }}</div>
  </section>
{% endmacro %}

{% call section("Name and icon", "Leave is time off, and its type is private. Duty is work somewhere else.") %}
  {{ forms.field(form.label, autocomplete="off") }}
  <div class="field-columns">
    {{ forms.field(form.category) }}
    {{ forms.field(form.code, autocomplete="off", autocapitalize="none") }}
  </div>
  <fieldset class="field">
    <legend class="form-label">{{ form.icon.label.text }}</legend>
    <div class="icon-options">
      {% for option in form.icon %}
        <label>{{ option(aria_label=option.label.text) }}{{ ui.icon(option.data) }}</label>
      {% endfor %}
    </div>
    {{ forms.field_note(form.icon) }}
  </fieldset>
{% endcall %}

{% call section("Rules", "What the request form asks, and how it counts the days.") %}
  {{ forms.checkbox(form.allows_half_day) }}
  {{ forms.checkbox(form.needs_destination) }}
  {{ forms.checkbox(form.counts_calendar_days) }}
{% endcall %}

{% call section("Approval route", "Asked in this order. With no step, a request is approved at once. A change applies to new requests.") %}
  <div class="field">
    <ol class="route-steps">
      {% for step in form.route %}
        <li>
          <div class="route-controls">
            {{ step.role(class="form-select route-role", aria_label="Approver of step %d" % loop.index) }}
            <div class="route-person">
              {{ step.named_user_id.label(class="visually-hidden", text="Person for step %d" % loop.index) }}
              {{ step.named_user_id(class="form-select") }}
            </div>
          </div>
          <button type="button" class="btn btn-icon" data-clear-target="{{ step.role.id }}" aria-label="Remove step {{ loop.index }}">{{ ui.icon("x") }}</button>
        </li>
      {% endfor %}
    </ol>
    {{ forms.field_note(form.route) }}
  </div>
{% endcall %}

{% call section("Balance", "A change applies from this year on, and leaves past years as they were.") %}
  {{ forms.checkbox(form.uses_balance) }}
  <div class="field-columns accrual-fields">
    {{ forms.field(form.annual_days) }}
    {{ forms.field(form.method) }}
    {{ forms.field(form.max_carry_over_days) }}
    {{ forms.field(form.carry_over_expiry_month) }}
    {{ forms.field(form.max_negative_days) }}
  </div>
{% endcall %}
