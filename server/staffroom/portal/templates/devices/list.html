{% extends "layouts/portal.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/lists.html" as lists %}
{% import "macros/ui.html" as ui %}

{% block title %}All devices{% endblock %}
{% block subtitle %}Approve a phone when its verification code matches the one on its screen.{% endblock %}
{% block actions %}{{ ui.render_link_button("Issue codes", url_for("portal.enrollment_codes.distribute_codes"), "primary", "plus") }}{% endblock %}

{% block content %}
  {% set devices = page.rows | map(attribute="Device") | list %}
  <div class="list-toolbar">
    {{ lists.render_tabs("status", {"": "All", "pending": "Waiting · %d" % pending_count if pending_count else "Waiting", "active": "Active", "removed": "Removed"}) }}
    {% if filters.status.data == "pending" and devices | length > 1 %}
      {% call forms.render_action_button("Approve all %d shown" % devices | length, url_for(".approve_devices"), icon_name="check",
        confirm=("Approve %d phones?" % devices | length, "Each one gets access to its owner’s messages and requests. Approve only phones that you expect.")) %}
        {% for device in devices %}<input type="hidden" name="device_id" value="{{ device.id }}">{% endfor %}
      {% endcall %}
    {% endif %}
  </div>
  <div class="card">
    {{ lists.render_filter_bar(filters) }}
    {% if devices %}
      {% include "devices/table.html" %}
      {{ lists.render_pagination(page) }}
    {% elif filters.query.data or filters.platform.data or filters.security_level.data or filters.cursor.data %}
      {{ lists.render_no_matches() }}
    {% elif filters.status.data == "pending" %}
      {{ ui.render_empty_state("check-circle", "No phones are waiting", "A phone appears here as soon as its code is scanned.") }}
    {% elif filters.status.data == "removed" %}
      {{ ui.render_empty_state("shield", "No removed phones", "Rejected, revoked and signed-out phones are listed here.") }}
    {% else %}
      {{ ui.render_empty_state("smartphone", "No phones yet", "Issue codes so that people can add their phones.") }}
    {% endif %}
  </div>
{% endblock %}
