{% import "macros/requests.html" as request_ui %}
{% import "macros/ui.html" as ui %}

{% macro render_remaining_count(sample) %}
  {% set remaining_count = sample.total_count - sample.requests | length %}
  {% if remaining_count %}<p class="card-row text-secondary">And {{ remaining_count }} more</p>{% endif %}
{% endmacro %}

<section class="card">
  {% call ui.render_card_header("Away today") %}
    {{ ui.render_link_button("See all", url_for("portal.employee_requests.list_requests", status="approved", start_date=today, end_date=today), "link") if absences.requests }}
  {% endcall %}
  {% for absence in absences.requests %}
    <div class="card-row linked-row">
      {{ ui.render_user(absence.requester, "Back this afternoon" if absence.return_date == today else "Back " ~ absence.return_date | format_date, url=request_ui.build_url(absence)) }}
      {{ ui.render_chip(absence.type.label, "duty" if absence.category == "duty" else "accent") }}
    </div>
  {% else %}
    {{ ui.render_empty_state("sun", "Nobody is away", "Approved leave and duty for today appear here.", heading_tag="h3") }}
  {% endfor %}
  {{ render_remaining_count(absences) }}
</section>
<section class="card">
  {% call ui.render_card_header("Requests waiting longest") %}
    {{ ui.render_link_button("See all", url_for("portal.employee_requests.list_requests", status="pending"), "link") if pending_requests.requests }}
  {% endcall %}
  {% for employee_request in pending_requests.requests %}
    <div class="card-row linked-row">
      {{ ui.render_user(employee_request.requester, [employee_request.type.label, employee_request.days | format_count("day") ~ " from " ~ employee_request.start | format_date] | join_details, url=request_ui.build_url(employee_request)) }}
      {{ ui.render_chip(ui.render_age(employee_request.created_at), "warning") }}
    </div>
  {% else %}
    {{ ui.render_empty_state("check-circle", "Nothing is waiting", "Requests appear here until they are decided.", heading_tag="h3") }}
  {% endfor %}
  {{ render_remaining_count(pending_requests) }}
</section>
