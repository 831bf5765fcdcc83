{% macro build_url(user_id, type_id, year) %}{{ url_for("portal.balances.edit_balance", user_id=user_id, type_id=type_id, year=year) }}{% endmacro %}

{# Remaining and pending days, on a track that stands for the used ones. #}
{% macro render_bar(balance) %}
  {% set remaining = [balance.remaining, 0] | max %}
  {% set total = (remaining + balance.pending + balance.used) or 1 %}
  <svg class="balance-bar" aria-hidden="true">
    <rect class="is-pending" width="{{ (100 * (remaining + balance.pending) / total) | round(1) }}%" height="100%"/>
    <rect class="is-remaining" width="{{ (100 * remaining / total) | round(1) }}%" height="100%"/>
  </svg>
{% endmacro %}

{% macro render_summary_row(balance) %}
  <div class="card-row linked-row balance-summary">
    <a class="row-title stretched-link" href="{{ build_url(balance.user_id, balance.type_id, balance.year) }}">{{ balance.type.label }}</a>
    <span class="text-secondary"><span class="row-title">{{ balance.remaining | format_days }}</span> of {{ balance.entitlement | format_days }} left</span>
    {{ render_bar(balance) }}
  </div>
{% endmacro %}
