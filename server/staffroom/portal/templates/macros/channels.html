{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

{% macro render_tile(channel) -%}
  {% if channel.is_archived %}{{ ui.render_icon_tile("archive", "neutral") }}
  {% elif channel.is_private %}{{ ui.render_icon_tile("lock", "duty") }}
  {% elif channel.is_announcement %}{{ ui.render_icon_tile("volume-2", "warning") }}
  {% else %}{{ ui.render_icon_tile("hash") }}
  {% endif %}
{%- endmacro %}

{% macro render_form_fields(form) %}
  <div class="card-body field-stack">
    {{ forms.render_field(form.title, autocomplete="off") }}
    {{ forms.render_field(form.description) }}
    {{ forms.render_checkbox(form.is_default) }}
    {{ forms.render_checkbox(form.is_announcement) }}
    {{ forms.render_checkbox(form.is_private) }}
  </div>
{% endmacro %}
