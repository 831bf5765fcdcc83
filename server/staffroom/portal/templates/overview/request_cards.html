{% import "macros/ui.html" as ui %}

{% macro remainder(sample) %}
  {% set remaining_count = sample.total_count - sample.requests | length %}
  {% if remaining_count %}<p class="card-row text-secondary">And {{ remaining_count }} more</p>{% endif %}
{% endmacro %}

<section class="card">
  {{ ui.card_header("Away today") }}
  {% for absence in absences.requests %}
    <div class="card-row">
      {{ ui.person(absence.requester, "Back this afternoon" if absence.return_date == today else "Back " ~ absence.return_date | format_date) }}
      {{ ui.chip(absence.type.label, "duty" if absence.category == "duty" else "accent") }}
    </div>
  {% else %}
    {{ ui.empty_state("sun", "Nobody is away", "Approved leave and duty for today appear here.", heading_tag="h3") }}
  {% endfor %}
  {{ remainder(absences) }}
</section>
<section class="card">
  {{ ui.card_header("Requests waiting longest") }}
  {% for employee_request in backlog.requests %}
    <div class="card-row">
      {{ ui.person(employee_request.requester, employee_request.type.label ~ " · " ~ employee_request.days | format_count("day") ~ " from " ~ employee_request.start | format_date) }}
      {{ ui.chip(ui.age(employee_request.created_at), "warning") }}
    </div>
  {% else %}
    {{ ui.empty_state("check-circle", "Nothing is waiting", "Requests appear here until they are decided.", heading_tag="h3") }}
  {% endfor %}
  {{ remainder(backlog) }}
</section>
