{% extends "layouts/portal.html" %}
{% import "macros/lists.html" as lists %}
{% import "macros/ui.html" as ui %}

{% block title %}Calendars{% endblock %}
{% block subtitle %}Working days and holidays decide how many days a request counts.{% endblock %}
{% block actions %}{{ ui.render_link_button("New calendar", url_for(".create_calendar"), "primary", "plus") }}{% endblock %}

{% block content %}
  <div class="card">
    {% call lists.render_table(["Calendar", "Working days", "Holidays in " ~ year, "People"]) %}
      {% for calendar in calendars %}
        <tr class="linked-row">
          <td>
            {{ ui.render_list_item(ui.render_icon_tile("calendar"), calendar.name, "Company default" if calendar.id == get_company().default_calendar_id, url_for(".edit_calendar", calendar_id=calendar.id)) }}
          </td>
          <td data-label="Working days">{% for weekday in calendar.working_weekdays %}{{ labels.WEEKDAY_LABELS[weekday][:3] }}{{ ", " if not loop.last }}{% endfor %}</td>
          <td data-label="Holidays in {{ year }}">{{ holiday_counts[calendar.id] or ui.render_chip("None yet", "warning") }}</td>
          <td data-label="People">{{ "{:,}".format(user_counts[calendar.id]) }}</td>
        </tr>
      {% endfor %}
    {% endcall %}
  </div>
{% endblock %}
