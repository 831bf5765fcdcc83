{% import "macros/balances.html" as balance_ui %}
{% import "macros/requests.html" as request_ui %}
{% import "macros/ui.html" as ui %}

{% if balances %}
  <section class="card">
    {{ ui.render_card_header("Balances") }}
    {% for balance in balances %}{{ balance_ui.render_summary_row(balance) }}{% endfor %}
  </section>
{% endif %}
<section class="card">
  {% call ui.render_card_header("Requests") %}
    {% if recent_requests %}
      {{ ui.render_link_button("See all", url_for("portal.employee_requests.list_requests", user_id=user.id), "link") }}
    {% elif user.is_active and user != get_portal_user() %}
      {{ ui.render_link_button("Record", url_for("portal.employee_requests.record_request", user_id=user.id), "link", "plus") }}
    {% endif %}
  {% endcall %}
  {% for employee_request in recent_requests %}
    {{ request_ui.render_summary_row(employee_request) }}
  {% else %}
    <div class="card-body card-summary"><p>No requests yet.</p></div>
  {% endfor %}
</section>
