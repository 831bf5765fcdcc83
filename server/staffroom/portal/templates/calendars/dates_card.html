{% import "macros/calendars.html" as calendar_ui %}
{% import "macros/forms.html" as forms %}
{% import "macros/lists.html" as lists %}
{% import "macros/ui.html" as ui %}

{% set KIND_TONES = {"holiday": "success", "half_day": "warning", "working_day": "duty"} %}

<section class="card">
  {% call ui.render_card_header("Holidays and special days") %}
    {{ ui.render_link_button("Add date", url_for(".add_date", calendar_id=calendar.id), "link", "plus") }}
  {% endcall %}
  <div class="year-tabs">{{ lists.render_tabs("year", year_tabs, default=year | string) }}</div>
  {% for exception in exceptions %}
    {% set remove_label %}<span class="visually-hidden">Remove {{ exception.date | format_date }}</span>{% endset %}
    <div class="card-row">
      {{ calendar_ui.render_date_summary(exception, labels.EXCEPTION_KIND_LABELS[exception.kind], KIND_TONES[exception.kind]) }}
      {% call forms.render_action_button(remove_label, url_for(".remove_date", calendar_id=calendar.id), "outline-danger btn-icon", "trash-2",
        confirm=("Remove " ~ exception.name ~ "?", "It becomes an ordinary day. Pending and future requests are recounted.")) %}
        <input type="hidden" name="date" value="{{ exception.date }}">
      {% endcall %}
    </div>
  {% else %}
    {{ ui.render_empty_state("sun", "No holidays in " ~ year, "Add your public holidays, so that they don’t count as days of leave.", heading_tag="h3") }}
  {% endfor %}
</section>
