{% import "macros/balances.html" as balance_ui %}
{% import "macros/ui.html" as ui %}

{% set ENTRY_ICONS = {"accrual": "plus", "carryover": "corner-down-right", "adjustment": "sliders"} %}

<section class="card" aria-label="Balance">
  <div class="card-body">
    <dl class="balance-figures">
      <div><dt class="is-remaining">Remaining</dt><dd class="{{ 'is-negative' if balance.remaining < 0 }}">{{ balance.remaining | format_days }}</dd></div>
      <div><dt class="is-pending">Pending</dt><dd>{{ balance.pending | format_days }}</dd></div>
      <div><dt class="is-used">Used</dt><dd>{{ balance.used | format_days }}</dd></div>
      <div><dt>Entitlement</dt><dd>{{ balance.entitlement | format_days }}</dd></div>
    </dl>
    {{ balance_ui.render_bar(balance) }}
  </div>
  {% if balance.unused_carry_over_days and balance.carry_over_expires_on %}
    <p class="card-row justify-content-start warning-text">
      {{ ui.render_icon("clock") }}{{ balance.unused_carry_over_days | format_count("carried-over day expires", "carried-over days expire") }} after {{ balance.carry_over_expires_on | format_date }}
    </p>
  {% endif %}
</section>
<section class="card">
  {{ ui.render_card_header("Ledger") }}
  {% for entry in entries %}
    <div class="card-row {{ 'linked-row' if entry.request_id }}">
      {% set dates = entry.date | format_date_range(entry.end_date or entry.date) %}
      {% if entry.request_id %}
        {{ ui.render_list_item(ui.render_icon_tile(request_type.icon), "Taken", dates, url_for("portal.employee_requests.show_request", request_id=entry.request_id)) }}
      {% else %}
        {{ ui.render_list_item(ui.render_icon_tile(ENTRY_ICONS[entry.kind], "neutral"), entry.note, dates) }}
      {% endif %}
      <span class="ledger-days {{ 'is-positive' if entry.days > 0 }}">{{ "+" if entry.days > 0 }}{{ entry.days | format_days }}</span>
    </div>
  {% else %}
    {{ ui.render_empty_state("book", "No entries in %d" % balance.year, "Allowances, days taken and adjustments appear here.", heading_tag="h3") }}
  {% endfor %}
</section>
