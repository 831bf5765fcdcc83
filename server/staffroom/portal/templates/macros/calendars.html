{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

{% macro build_url(calendar) -%}
  {{ url_for("portal.calendars.edit_calendar", calendar_id=calendar.id) }}
{%- endmacro %}

{% macro render_date_summary(exception, note=none, tone="neutral") %}
  {% set tile %}<time class="date-tile tone-{{ tone }}" datetime="{{ exception.date }}"><small>{{ exception.date.strftime("%b") }}</small> {{ exception.date.day }}</time>{% endset %}
  {{ ui.render_list_item(tile, exception.name, [labels.WEEKDAY_LABELS[exception.date.isoweekday()], note] | join_details) }}
{% endmacro %}

{% macro render_form_fields(form) %}
  <div class="card-body field-stack">
    {{ forms.render_field(form.name, autocomplete="off") }}
    <fieldset class="field">
      <legend class="form-label">{{ form.working_weekdays.label.text }}</legend>
      <div class="weekday-picker">
        {% for option in form.working_weekdays %}
          <label class="toggle">{{ option(aria_label=option.label.text) }}{{ option.label.text[:3] }}</label>
        {% endfor %}
      </div>
      {{ forms.render_field_note(form.working_weekdays) }}
    </fieldset>
  </div>
{% endmacro %}
