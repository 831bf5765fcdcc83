{% extends "layouts/portal.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

{% block back_link %}{{ ui.render_back_link("Requests", url_for(".list_requests")) }}{% endblock %}
{% block title %}Record request{% endblock %}
{% block subtitle %}It is approved at once, in your name, and the employee is notified.{% endblock %}

{% block content %}
  <div class="detail-layout">
    {% call forms.render_form(form, class="card") %}
      {{ form.idempotency_key() }}
      <section class="form-section">
        <h2>Absence</h2>
        {{ forms.render_field(form.user_id) }}
        {{ forms.render_field(form.type_id) }}
        {{ forms.render_field(form.start) }}
        {{ forms.render_field(form.end) }}
        {{ forms.render_field(form.half_day) }}
      </section>
      <section class="form-section">
        <h2>Details</h2>
        <div class="field-stack full-width">
          {{ forms.render_field(form.destination) }}
          {{ forms.render_field(form.reason, rows=3) }}
        </div>
      </section>
      {{ forms.render_footer("Record request", url_for(".list_requests")) }}
    {% endcall %}
  </div>
{% endblock %}
