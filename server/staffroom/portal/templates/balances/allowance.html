{% extends "layouts/portal.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

{% block back_link %}{{ ui.render_back_link(user.display_name, balance_url) }}{% endblock %}
{% block title %}{{ request_type.label }} allowance{% endblock %}
{% block subtitle %}Applies to {{ user.display_name }} from this year on. The company’s is {{ request_type.accrual.annual_days | format_count("day") }}.{% endblock %}

{% block content %}
  {% call forms.render_form(form, class="card card-narrow") %}
    <div class="card-body">{{ forms.render_field(form.annual_days) }}</div>
    {{ forms.render_footer("Save allowance", balance_url) }}
  {% endcall %}
{% endblock %}
