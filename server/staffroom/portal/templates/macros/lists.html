{% import "macros/ui.html" as ui %}

{# The body of a `call` block is the rows. The heading "Actions" is for screen readers only. #}
{% macro render_table(headings) %}
  <table class="data-table">
    <thead>
      <tr>
        {% for heading in headings %}
          <th scope="col"><span {% if heading == "Actions" %}class="visually-hidden"{% endif %}>{{ heading }}</span></th>
        {% endfor %}
      </tr>
    </thead>
    <tbody>{{ caller() }}</tbody>
  </table>
{% endmacro %}

{% macro render_tab(label, url, is_current) %}
  <a href="{{ url }}" {% if is_current %}aria-current="true"{% endif %}>{{ label }}</a>
{% endmacro %}

{# Links that set the query parameter `name`. `options` maps each value to its label. #}
{% macro render_tabs(name, options, default="") %}
  <nav class="tabs" aria-label="{{ name | capitalize }}">
    {% for value, label in options.items() %}
      {{ render_tab(label, build_page_url(cursor=none, **{name: value}), request.args.get(name, default) == value) }}
    {% endfor %}
  </nav>
{% endmacro %}

{% macro render_filter_bar(filters) %}
  <form class="filter-bar" role="search">
    {% for field in filters if field.name != "cursor" %}
      {% if field.type == "HiddenField" %}
        {{ field() }}
      {% elif field.type == "SearchField" %}
        <div class="search-box">
          {{ ui.render_icon("search") }}
          {{ field(class="form-control", placeholder=field.label.text, aria_label=field.label.text, maxlength=100) }}
        </div>
      {% elif field.type == "SelectField" %}
        {{ field.label(class="visually-hidden") }}
        {{ field(class="form-select") }}
      {% else %}
        <div class="inline-field">{{ field.label }}{{ field(class="form-control") }}</div>
      {% endif %}
    {% endfor %}
    <button class="btn btn-secondary">Search</button>
  </form>
{% endmacro %}

{% macro render_no_matches(hint="Check the spelling, or try fewer filters.") %}
  {% call ui.render_empty_state("search", "No matches", hint) %}
    {{ ui.render_link_button("Clear filters", request.path) }}
  {% endcall %}
{% endmacro %}

{% macro render_pagination(page) %}
  {% if page.next_cursor or request.args.cursor %}
    <nav class="card-footer button-row justify-content-end" aria-label="Pages">
      {{ ui.render_link_button("First page", build_page_url(cursor=none)) if request.args.cursor }}
      {{ ui.render_link_button("Next page", build_page_url(cursor=page.next_cursor)) if page.next_cursor }}
    </nav>
  {% endif %}
{% endmacro %}

{# The body of a `call` block receives each of `page.rows` and returns its `tr`. #}
{% macro render_filtered_table(filters, page, headings) %}
  {% set render_row = caller %}
  <div class="card">
    {{ render_filter_bar(filters) }}
    {% if page.rows %}
      {% call render_table(headings) %}{% for row in page.rows %}{{ render_row(row) }}{% endfor %}{% endcall %}
      {{ render_pagination(page) }}
    {% else %}
      {{ render_no_matches() }}
    {% endif %}
  </div>
{% endmacro %}
