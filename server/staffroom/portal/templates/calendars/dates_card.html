{% import "macros/calendars.html" as calendars %}
{% import "macros/forms.html" as forms %}
{% import "macros/lists.html" as lists %}
{% import "macros/ui.html" as ui %}

<section class="card">
  {% call ui.card_header("Holidays and special days") %}
    {{ ui.link_button("Add date", url_for(".add_date", calendar_id=calendar.id), "link", "plus") }}
  {% endcall %}
  <div class="year-tabs">{{ lists.tabs("year", year_tabs, default=year | string) }}</div>
  {% for exception in exceptions %}
    <div class="card-row date-row">
      {{ calendars.date_summary(exception) }}
      <div class="media">
        {{ calendars.kind_chip(exception.kind) }}
        {% call forms.action_button("Remove", url_for(".remove_date", calendar_id=calendar.id), "outline-danger",
          confirm=("Remove " ~ exception.name ~ "?", exception.date | format_date ~ " becomes an ordinary day. Pending and future requests are recounted.")) %}
          <input type="hidden" name="date" value="{{ exception.date }}">
        {% endcall %}
      </div>
    </div>
  {% else %}
    {{ ui.empty_state("sun", "No holidays in " ~ year, "Add your public holidays, so that they don’t count as days of leave.", heading_tag="h3") }}
  {% endfor %}
</section>
