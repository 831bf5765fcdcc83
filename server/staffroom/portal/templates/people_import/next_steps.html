{% extends "layouts/portal.html" %}
{% import "macros/people.html" as people %}
{% import "macros/ui.html" as ui %}

{% macro step(icon_name, title, description) %}
  <div class="card-row next-step">
    <span class="media">
      {{ ui.icon_tile(icon_name) }}
      <span class="text-stack"><span class="row-title">{{ title }}</span><small>{{ description }}</small></span>
    </span>
    {{ caller() }}
  </div>
{% endmacro %}

{% block back_link %}{{ ui.back_link("People", url_for("portal.people.list_people")) }}{% endblock %}
{% block title %}Import complete{% endblock %}
{% block subtitle %}New people have their leave balances and are in the default channels.{% endblock %}

{% block content %}
  <div class="detail-layout">
    <section class="card">
      {{ ui.card_header("Next steps") }}
      {% call step("send", "Invite them to the portal", "With a password, people can add their own phones.") %}
        {% if uninvited_count %}
          {{ people.invite_button(uninvited_count, "primary") | trim or ui.chip("Ask an administrator") }}
        {% else %}
          {{ ui.chip("Everyone is invited", "success") }}
        {% endif %}
      {% endcall %}
      {% if can_open_endpoint("portal.enrollment_codes.distribute_codes") %}
        {% call step("smartphone", "Send enrollment codes", "A code adds a phone and needs no password.") %}
          {{ ui.link_button("Issue codes", url_for("portal.enrollment_codes.distribute_codes")) }}
        {% endcall %}
      {% endif %}
      {% call step("calendar", "Check the holidays", "They don’t count as days of leave.") %}
        {{ ui.link_button("Open calendars", url_for("portal.calendars.list_calendars")) }}
      {% endcall %}
    </section>
  </div>
{% endblock %}
