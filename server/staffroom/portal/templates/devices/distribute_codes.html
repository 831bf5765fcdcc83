{% extends "layouts/portal.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

{% block back_link %}{{ ui.render_back_link("All devices", url_for("portal.devices.list_devices")) }}{% endblock %}
{% block title %}Issue codes{% endblock %}
{% block subtitle %}Each code adds one phone and lasts 72 hours. You still approve every phone.{% endblock %}

{% block content %}
  {% call forms.render_form(form, class="card card-narrow code-distribution") %}
    <div class="card-body field-stack">
      {{ forms.render_radio_group(form.audience) }}
      {{ forms.render_field(form.user_ids) }}
      {{ forms.render_radio_group(form.delivery) }}
    </div>
    {{ forms.render_footer("Issue codes", url_for("portal.devices.list_devices")) }}
  {% endcall %}
{% endblock %}
