{% extends "layouts/portal.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/people.html" as people %}
{% import "macros/ui.html" as ui %}

{% block back_link %}{{ ui.back_link("People", url_for(".list_people")) }}{% endblock %}
{% block header_image %}{{ ui.avatar(user) }}{% endblock %}
{% block title %}{{ user.display_name }}{% endblock %}
{% block subtitle %}{{ [user.job_title, user.department] | join_details or user.email }}{% endblock %}

{% block content %}
  <div class="detail-layout">
    {% call forms.post_form(form, class="card") %}
      {{ people.form_sections(form, departments) }}
      {{ forms.footer("Save changes") }}
    {% endcall %}
    <div class="card-stack">
      {% include "people/access_card.html" %}
      {% if can_open_endpoint("portal.devices.list_devices") %}{% include "people/devices_card.html" %}{% endif %}
      {% include "people/leave_cards.html" %}
      {% if can_change_status %}{% include "people/status_card.html" %}{% endif %}
    </div>
  </div>
{% endblock %}
