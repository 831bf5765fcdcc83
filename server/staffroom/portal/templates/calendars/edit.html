{% extends "layouts/portal.html" %}
{% import "macros/calendars.html" as calendar_ui %}
{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

{% set is_default = calendar.id == get_company().default_calendar_id %}

{% block back_link %}{{ ui.render_back_link("Calendars", url_for(".list_calendars")) }}{% endblock %}
{% block header_image %}{{ ui.render_icon_tile("calendar") }}{% endblock %}
{% block title %}{{ calendar.name }}{% endblock %}
{% block subtitle %}{{ "Company default · " if is_default }}{{ user_count | format_count("person", "people") }}{% endblock %}

{% block actions %}
  {{ ui.render_link_button("Import", url_for("portal.calendar_import.preview_file", calendar_id=calendar.id), icon_name="upload") }}
  {{ ui.render_link_button("Add public holidays", url_for("portal.calendar_import.preview_public_holidays", calendar_id=calendar.id), "secondary" if exceptions else "primary", "globe") }}
{% endblock %}

{% block content %}
  <div class="detail-layout">
    {% include "calendars/dates_card.html" %}
    <div class="card-stack">
      {% call forms.render_form(form, class="card") %}
        {{ calendar_ui.render_form_fields(form) }}
        {{ forms.render_footer("Save changes") }}
      {% endcall %}
      <section class="card">
        {{ ui.render_card_header("Who uses it") }}
        <div class="card-body card-summary">
          <p>
            {{ "Everyone who has no other calendar on their page." if is_default else "Choose it on a person’s page, or make it the default." }}
            A change recounts their pending and future requests.
          </p>
          {% if not is_default %}
            <div class="button-row">
              {{ forms.render_action_button("Make default", url_for(".set_default_calendar", calendar_id=calendar.id), icon_name="star",
                confirm=("Make " ~ calendar.name ~ " the default?", "It applies to everyone without a calendar of their own. Their pending and future requests are recounted.")) }}
              {% if not user_count %}
                {{ forms.render_action_button("Delete", url_for(".delete_calendar", calendar_id=calendar.id), "outline-danger", "trash-2",
                  confirm=("Delete " ~ calendar.name ~ "?", "Its dates are deleted with it. This can’t be undone.")) }}
              {% endif %}
            </div>
          {% endif %}
        </div>
      </section>
    </div>
  </div>
{% endblock %}
