{% extends "layouts/portal.html" %}
{% import "macros/balances.html" as balance_ui %}
{% import "macros/lists.html" as lists %}
{% import "macros/ui.html" as ui %}

{% block title %}Balances{% endblock %}
{% block subtitle %}Everyone’s days. Open a person to see their ledger or adjust it.{% endblock %}

{% block content %}
  <div class="list-toolbar">
    <nav class="tabs" aria-label="Type">
      {% for request_type in request_types %}
        {{ lists.render_tab(request_type.label, build_page_url(type_id=request_type.id), request_type.id == query.type_id) }}
      {% endfor %}
    </nav>
  </div>
  {% call(row) lists.render_filtered_table(filters, page, ["Person", "Carried over", "Entitlement", "Used", "Pending", "Remaining"]) %}
    {% set user, balance = row %}
    {% set carried_days = balance.carry_over_days - balance.expired_days %}
    <tr class="linked-row">
      <td>{{ ui.render_user(user, user.department, url=balance_ui.build_url(user.id, query.type_id, query.year)) }}</td>
      <td class="optional-cell">{{ carried_days | format_days if carried_days else "–" }}</td>
      <td class="optional-cell">{{ balance.entitlement | format_days }}</td>
      <td data-label="Used">{{ balance.used | format_days if balance.used else "–" }}</td>
      <td data-label="Pending">{{ balance.pending | format_days if balance.pending else "–" }}</td>
      <td data-label="Remaining">
        <span class="balance-cell">
          <span class="row-title {{ 'is-negative' if balance.remaining < 0 }}">{{ balance.remaining | format_days }}</span>
          <span class="optional-cell">{{ balance_ui.render_bar(balance) }}</span>
        </span>
      </td>
    </tr>
  {% endcall %}
{% endblock %}
