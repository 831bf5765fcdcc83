{% extends "layouts/portal.html" %}
{% import "macros/people.html" as people %}
{% import "macros/ui.html" as ui %}

{% block back_link %}{{ ui.back_link("People", url_for("portal.people.list_people")) }}{% endblock %}
{% block title %}Import complete{% endblock %}
{% block subtitle %}New people have their leave balances and are in the default channels.{% endblock %}

{% block content %}
  <section class="card">
    {{ ui.card_header("Next steps") }}
    {% call ui.action_row("send", "Invite them to the portal", "With a password, people can add their own phones.") %}
      {% if not invitee_count %}
        {{ ui.chip("Everyone is invited", "success") }}
      {% elif can_deliver_password_links() %}
        {{ people.invite_button(invitee_count, "primary") }}
      {% else %}
        {{ ui.chip("Ask an administrator") }}
      {% endif %}
    {% endcall %}
    {% if can_open_endpoint("portal.enrollment_codes.distribute_codes") %}
      {% call ui.action_row("smartphone", "Send enrollment codes", "A code adds a phone and needs no password.") %}
        {{ ui.link_button("Issue codes", url_for("portal.enrollment_codes.distribute_codes")) }}
      {% endcall %}
    {% endif %}
    {% call ui.action_row("calendar", "Check the holidays", "They don’t count as days of leave.") %}
      {{ ui.link_button("Open calendars", url_for("portal.calendars.list_calendars")) }}
    {% endcall %}
  </section>
{% endblock %}
