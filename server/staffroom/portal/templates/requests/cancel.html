{% extends "layouts/portal.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/requests.html" as request_ui %}
{% import "macros/ui.html" as ui %}

{% block back_link %}{{ ui.render_back_link(employee_request.type.label, request_ui.build_url(employee_request)) }}{% endblock %}
{% block title %}Cancel request{% endblock %}
{% block subtitle %}{{ employee_request.requester.display_name }} is notified, and any days return to their balance. This can’t be undone.{% endblock %}

{% block content %}
  <div class="card-stack card-narrow">
    <div class="card">{{ request_ui.render_summary_row(employee_request) }}</div>
    {% call forms.render_form(form, class="card") %}
      <div class="card-body">{{ forms.render_field(form.reason, rows=3) }}</div>
      <div class="card-footer button-row justify-content-end">
        {{ ui.render_link_button("Keep request", request_ui.build_url(employee_request)) }}
        <button class="btn btn-danger">Cancel request</button>
      </div>
    {% endcall %}
  </div>
{% endblock %}
