{% import "macros/lists.html" as lists %}

{% set MAX_VISIBLE_ROW_COUNT = 500 %}

{# The body of a `call` block receives an item and returns its cells. #}
{% macro render_bounded_table(headings, items) %}
  {% set render_cells = caller %}
  {% call lists.render_table(headings) %}
    {% for item in items[:MAX_VISIBLE_ROW_COUNT] %}<tr>{{ render_cells(item) }}</tr>{% endfor %}
  {% endcall %}
  {% if items | length > MAX_VISIBLE_ROW_COUNT %}
    <p class="card-footer text-secondary">And {{ (items | length - MAX_VISIBLE_ROW_COUNT) | format_count("more", "more") }}.</p>
  {% endif %}
{% endmacro %}

{% macro render_cell_value(values, field_name, empty_text="–") -%}
  {% set value = values.get(field_name) %}
  {%- if value is none %}{{ empty_text }}
  {%- elif value is string %}{{ value }}
  {%- elif value is number %}{{ value | format_count("day") }}
  {%- else %}{{ value | format_date }}{% endif %}
{%- endmacro %}
