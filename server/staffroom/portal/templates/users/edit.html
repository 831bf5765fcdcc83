{% extends "layouts/portal.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/users.html" as user_ui %}
{% import "macros/ui.html" as ui %}

{% block back_link %}{{ ui.render_back_link("People", url_for(".list_users")) }}{% endblock %}
{% block header_image %}{{ ui.render_avatar(user) }}{% endblock %}
{% block title %}{{ user.display_name }}{% endblock %}
{% block subtitle %}{{ [user.job_title, user.department] | join_details or user.email }}{% endblock %}

{% block content %}
  <div class="detail-layout">
    {% call forms.render_form(form, class="card") %}
      {{ user_ui.render_form_sections(form, departments) }}
      {{ forms.render_footer("Save changes") }}
    {% endcall %}
    <div class="card-stack">
      {% include "users/access_card.html" %}
      {% if can_open_endpoint("portal.devices.list_devices") %}{% include "users/devices_card.html" %}{% endif %}
      {% include "users/leave_cards.html" %}
      {% if can_change_status %}{% include "users/status_card.html" %}{% endif %}
    </div>
  </div>
{% endblock %}
