{% import "macros/ui.html" as ui %}

{% set DONE = ui.render_chip("Done", "success") %}

<section class="card">
  {{ ui.render_card_header("Set up " ~ get_company().name, "This list goes away when every step is done.") }}
  {% call ui.render_action_row("users", "Add your people", "Import a spreadsheet with their names and emails.") %}
    {{ DONE if setup.has_colleagues else ui.render_link_button("Import people", url_for("portal.user_import.preview_import"), "primary") }}
  {% endcall %}
  {% call ui.render_action_row("calendar", "Add the holidays of %d" % today.year, "They don’t count as days of leave.") %}
    {{ DONE if setup.has_holidays else ui.render_link_button("Add holidays", url_for("portal.calendar_import.preview_public_holidays", calendar_id=get_company().default_calendar_id)) }}
  {% endcall %}
  {% call ui.render_action_row("smartphone", "Add the first phones", "Each person scans a code, and an administrator approves the phone.") %}
    {% if setup.has_devices %}
      {{ DONE }}
    {% elif can_open_endpoint("portal.enrollment_codes.distribute_codes") %}
      {{ ui.render_link_button("Issue codes", url_for("portal.enrollment_codes.distribute_codes")) }}
    {% else %}
      {{ ui.render_chip("Ask an administrator") }}
    {% endif %}
  {% endcall %}
</section>
