{% extends "layouts/portal.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/requests.html" as request_ui %}
{% import "macros/ui.html" as ui %}

{% block back_link %}{{ ui.render_back_link(employee_request.type.label, request_ui.build_url(employee_request)) }}{% endblock %}
{% block title %}Reassign step {{ step_order }}{% endblock %}
{% block subtitle %}Choose who decides this step of {{ employee_request.requester.display_name }}’s request.{% endblock %}

{% block content %}
  <div class="card-stack card-narrow">
    <div class="card">{{ request_ui.render_summary_row(employee_request) }}</div>
    {% call forms.render_form(form, class="card") %}
      <div class="card-body">{{ forms.render_field(form.approver_id) }}</div>
      {{ forms.render_footer("Reassign", request_ui.build_url(employee_request)) }}
    {% endcall %}
  </div>
{% endblock %}
