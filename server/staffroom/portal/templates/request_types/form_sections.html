{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

{% macro render_section(title, description) %}
  <section class="form-section described-section">
    <div class="page-heading"><h2>{{ title }}</h2><p>{{ description }}</p></div>
    <div class="field-stack">{{ caller() }}</div>
  </section>
{% endmacro %}

{% call render_section("Name and icon", "Leave is time off, and its type is private. Duty is work somewhere else.") %}
  {{ forms.render_field(form.label, autocomplete="off") }}
  <div class="field-columns">
    {{ forms.render_field(form.category) }}
    {{ forms.render_field(form.code, autocomplete="off", autocapitalize="none") }}
  </div>
  <fieldset class="field">
    <legend class="form-label">{{ form.icon.label.text }}</legend>
    <div class="icon-options">
      {% for option in form.icon %}
        <label>{{ option(aria_label=option.label.text) }}{{ ui.render_icon(option.data) }}</label>
      {% endfor %}
    </div>
    {{ forms.render_field_note(form.icon) }}
  </fieldset>
{% endcall %}

{% call render_section("Rules", "What the request form asks, and how it counts the days.") %}
  {{ forms.render_checkbox(form.allows_half_day) }}
  {{ forms.render_checkbox(form.needs_destination) }}
  {{ forms.render_checkbox(form.counts_calendar_days) }}
{% endcall %}

{% call render_section("Approval route", "Asked in this order. With no step, a request is approved at once. A change applies to new requests.") %}
  <div class="field">
    <ol class="route-steps">
      {% for step in form.route %}
        <li>
          <div class="route-controls">
            {{ step.role(class="form-select route-role", aria_label="Approver of step %d" % loop.index) }}
            <div class="route-user">
              {{ step.named_user_id.label(class="visually-hidden", text="Person for step %d" % loop.index) }}
              {{ step.named_user_id(class="form-select") }}
            </div>
          </div>
          <button type="button" class="btn btn-icon" data-clear-target="{{ step.role.id }}" aria-label="Remove step {{ loop.index }}">{{ ui.render_icon("x") }}</button>
        </li>
      {% endfor %}
    </ol>
    {{ forms.render_field_note(form.route) }}
  </div>
{% endcall %}

{% call render_section("Balance", "A change applies from this year on, and leaves past years as they were.") %}
  {{ forms.render_checkbox(form.uses_balance) }}
  <div class="field-columns accrual-fields">
    {{ forms.render_field(form.annual_days) }}
    {{ forms.render_field(form.method) }}
    {{ forms.render_field(form.max_carry_over_days) }}
    {{ forms.render_field(form.carry_over_expiry_month) }}
    {{ forms.render_field(form.max_negative_days) }}
  </div>
{% endcall %}
