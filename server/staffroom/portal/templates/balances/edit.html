{% extends "layouts/portal.html" %}
{% import "macros/balances.html" as balance_ui %}
{% import "macros/forms.html" as forms %}
{% import "macros/lists.html" as lists %}
{% import "macros/ui.html" as ui %}

{% block back_link %}{{ ui.render_back_link("Balances", url_for(".list_balances", type_id=request_type.id, year=balance.year)) }}{% endblock %}
{% block header_image %}{{ ui.render_avatar(user) }}{% endblock %}
{% block title %}{{ user.display_name }}{% endblock %}
{% block subtitle %}{{ request_type.label }} in {{ balance.year }}{% endblock %}

{% block actions %}
  {{ ui.render_link_button("Profile", url_for("portal.users.edit_user", user_id=user.id), icon_name="user") }}
  {{ ui.render_link_button("Requests", url_for("portal.employee_requests.list_requests", user_id=user.id), icon_name="inbox") }}
{% endblock %}

{% block content %}
  <div class="list-toolbar">
    <nav class="tabs" aria-label="Type">
      {% for item in request_types %}{{ lists.render_tab(item.label, balance_ui.build_url(user.id, item.id, balance.year), item == request_type) }}{% endfor %}
    </nav>
    <nav class="tabs" aria-label="Year">
      {% for year in years %}{{ lists.render_tab(year, balance_ui.build_url(user.id, request_type.id, year), year == balance.year) }}{% endfor %}
    </nav>
  </div>
  <div class="detail-layout">
    <div class="card-stack">{% include "balances/ledger_cards.html" %}</div>
    <div class="card-stack">
      {% if is_editable %}
        {% call forms.render_form(form, class="card") %}
          {{ ui.render_card_header("Adjust the balance") }}
          <div class="card-body field-stack pt-0">
            {{ forms.render_field(form.days, autocomplete="off") }}
            {{ forms.render_field(form.reason) }}
          </div>
          {{ forms.render_footer("Add adjustment") }}
        {% endcall %}
      {% endif %}
      <section class="card">
        {% call ui.render_card_header("Allowance") %}
          {{ ui.render_link_button("Change", url_for(".edit_allowance", user_id=user.id, type_id=request_type.id), "link") if is_editable }}
        {% endcall %}
        <div class="card-body card-summary">
          <p>{{ policy.annual_days | format_count("day") }} a year, granted {{ labels.ACCRUAL_METHOD_LABELS[policy.method] | lower }}.</p>
          {% if not is_editable %}<p>Ask an administrator to change your own allowance or balance.</p>{% endif %}
        </div>
      </section>
    </div>
  </div>
{% endblock %}
