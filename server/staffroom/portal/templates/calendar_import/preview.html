{% extends "layouts/portal.html" %}
{% import "macros/calendars.html" as calendar_ui %}
{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

{% set KIND_OPTIONS = labels.EXCEPTION_KIND_LABELS.items() | list + [("", "Ignore")] %}

{% macro render_date_row(exception, selected_kind, note=none) %}
  <div class="card-row">
    {{ calendar_ui.render_date_summary(exception, note) }}
    <input type="hidden" name="date" value="{{ exception.date }}">
    <input type="hidden" name="name-{{ exception.date }}" value="{{ exception.name }}">
    <div class="kind-picker" role="radiogroup" aria-label="{{ exception.name }}, {{ exception.date | format_date }}">
      {% for kind, label in KIND_OPTIONS %}
        <label class="toggle"><input type="radio" name="kind-{{ exception.date }}" value="{{ kind }}"{{ " checked" if kind == selected_kind }}>{{ label }}</label>
      {% endfor %}
    </div>
  </div>
{% endmacro %}

{% block back_link %}{{ ui.render_back_link(calendar.name, calendar_ui.build_url(calendar)) }}{% endblock %}
{% block title %}Check {{ exceptions | length | format_count("date") }}{% endblock %}
{% block subtitle %}On a half day, only the morning is worked. A working day counts even on a weekend.{% endblock %}

{% block content %}
  <form method="post" action="{{ url_for('.import_dates', calendar_id=calendar.id) }}" class="card date-preview">
    {{ forms.render_csrf_field() }}
    {% for year, year_exceptions in exceptions | groupby("date.year") %}
      <section>
        {% call ui.render_card_header(year, year_exceptions | length | format_count("date")) %}
          <select class="form-select w-auto" aria-label="Set every date of {{ year }}" data-set-all>
            <option selected disabled>Set all to…</option>
            {% for kind, label in KIND_OPTIONS %}<option value="{{ kind }}">{{ label }}</option>{% endfor %}
          </select>
        {% endcall %}
        {% for exception in year_exceptions %}
          {% if exception.date in stored_kinds %}
            {{ render_date_row(exception, "", "Already saved as a " ~ labels.EXCEPTION_KIND_LABELS[stored_kinds[exception.date]] | lower) }}
          {% elif exception.kind == "half_day" %}
            {{ render_date_row(exception, "", "A half day at some workplaces") }}
          {% else %}
            {{ render_date_row(exception, exception.kind) }}
          {% endif %}
        {% endfor %}
      </section>
    {% endfor %}
    {{ forms.render_footer("Save dates", calendar_ui.build_url(calendar)) }}
  </form>
  <script type="module" src="{{ url_for('static', filename='js/datePreview.js') }}"></script>
{% endblock %}
