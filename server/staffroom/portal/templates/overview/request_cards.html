{% import "macros/requests.html" as request_parts %}
{% import "macros/ui.html" as ui %}

{% macro remainder(sample) %}
  {% set remaining_count = sample.total_count - sample.requests | length %}
  {% if remaining_count %}<p class="card-row text-secondary">And {{ remaining_count }} more</p>{% endif %}
{% endmacro %}

<section class="card">
  {% call ui.card_header("Away today") %}
    {{ ui.link_button("See all", url_for("portal.employee_requests.list_requests", status="approved", start_date=today, end_date=today), "link") if absences.requests }}
  {% endcall %}
  {% for absence in absences.requests %}
    <div class="card-row linked-row">
      {{ ui.person(absence.requester, "Back this afternoon" if absence.return_date == today else "Back " ~ absence.return_date | format_date, url=request_parts.url(absence)) }}
      {{ ui.chip(absence.type.label, "duty" if absence.category == "duty" else "accent") }}
    </div>
  {% else %}
    {{ ui.empty_state("sun", "Nobody is away", "Approved leave and duty for today appear here.", heading_tag="h3") }}
  {% endfor %}
  {{ remainder(absences) }}
</section>
<section class="card">
  {% call ui.card_header("Requests waiting longest") %}
    {{ ui.link_button("See all", url_for("portal.employee_requests.list_requests", status="pending"), "link") if backlog.requests }}
  {% endcall %}
  {% for employee_request in backlog.requests %}
    <div class="card-row linked-row">
      {{ ui.person(employee_request.requester, [employee_request.type.label, employee_request.days | format_count("day") ~ " from " ~ employee_request.start | format_date] | join_details, url=request_parts.url(employee_request)) }}
      {{ ui.chip(ui.age(employee_request.created_at), "warning") }}
    </div>
  {% else %}
    {{ ui.empty_state("check-circle", "Nothing is waiting", "Requests appear here until they are decided.", heading_tag="h3") }}
  {% endfor %}
  {{ remainder(backlog) }}
</section>
