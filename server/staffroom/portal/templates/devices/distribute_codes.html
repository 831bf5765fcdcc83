{% extends "layouts/portal.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

{% block back_link %}{{ ui.back_link("All devices", url_for("portal.devices.list_devices")) }}{% endblock %}
{% block title %}Issue codes{% endblock %}
{% block subtitle %}Each code adds one phone and lasts 72 hours. You still approve every phone.{% endblock %}

{% block content %}
  {% call forms.post_form(form, class="card card-narrow code-distribution") %}
    <div class="card-body field-stack">
      {{ forms.radio_group(form.audience) }}
      {{ forms.field(form.user_ids) }}
      {{ forms.radio_group(form.delivery) }}
    </div>
    {{ forms.footer("Issue codes", url_for("portal.devices.list_devices")) }}
  {% endcall %}
{% endblock %}
