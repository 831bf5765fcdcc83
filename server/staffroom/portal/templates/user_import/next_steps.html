{% extends "layouts/portal.html" %}
{% import "macros/users.html" as user_ui %}
{% import "macros/ui.html" as ui %}

{% block back_link %}{{ ui.render_back_link("People", url_for("portal.users.list_users")) }}{% endblock %}
{% block title %}Import complete{% endblock %}
{% block subtitle %}New people have their leave balances and are in the default channels.{% endblock %}

{% block content %}
  <section class="card">
    {{ ui.render_card_header("Next steps") }}
    {% call ui.render_action_row("send", "Invite them to the portal", "With a password, people can add their own phones.") %}
      {% if not invitee_count %}
        {{ ui.render_chip("Everyone is invited", "success") }}
      {% elif can_deliver_password_links() %}
        {{ user_ui.render_invite_button(invitee_count, "primary") }}
      {% else %}
        {{ ui.render_chip("Ask an administrator") }}
      {% endif %}
    {% endcall %}
    {% if can_open_endpoint("portal.enrollment_codes.distribute_codes") %}
      {% call ui.render_action_row("smartphone", "Send enrollment codes", "A code adds a phone and needs no password.") %}
        {{ ui.render_link_button("Issue codes", url_for("portal.enrollment_codes.distribute_codes")) }}
      {% endcall %}
    {% endif %}
    {% call ui.render_action_row("calendar", "Check the holidays", "They don’t count as days of leave.") %}
      {{ ui.render_link_button("Open calendars", url_for("portal.calendars.list_calendars")) }}
    {% endcall %}
  </section>
{% endblock %}
