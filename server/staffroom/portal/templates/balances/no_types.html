{% extends "layouts/portal.html" %}
{% import "macros/ui.html" as ui %}

{% block title %}Balances{% endblock %}

{% block content %}
  <div class="card">
    {% call ui.render_empty_state("pie-chart", "No type has a balance", "Give a request type a yearly allowance, and everyone’s days appear here.") %}
      {{ ui.render_link_button("Open request types", url_for("portal.request_types.list_types"), "primary") }}
    {% endcall %}
  </div>
{% endblock %}
