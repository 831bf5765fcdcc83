{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

{% macro tile(channel) -%}
  {% if channel.is_archived %}{{ ui.icon_tile("archive", "neutral") }}
  {% elif channel.is_private %}{{ ui.icon_tile("lock", "duty") }}
  {% elif channel.is_announcement %}{{ ui.icon_tile("volume-2", "warning") }}
  {% else %}{{ ui.icon_tile("hash") }}
  {% endif %}
{%- endmacro %}

{% macro form_fields(form) %}
  <div class="card-body field-stack">
    {{ forms.field(form.title, autocomplete="off") }}
    {{ forms.field(form.description) }}
    {{ forms.checkbox(form.is_default) }}
    {{ forms.checkbox(form.is_announcement) }}
    {{ forms.checkbox(form.is_private) }}
  </div>
{% endmacro %}
