{% import "macros/ui.html" as ui %}

{% macro render_csrf_field() -%}
  <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
{%- endmacro %}

{# Wraps the fields in a `call` block. Keyword arguments become attributes of the element. #}
{% macro render_form(form) %}
  <form method="post" novalidate {{ kwargs | xmlattr }}>
    {{ render_csrf_field() }}
    {% for message in form.form_errors %}{{ ui.render_notice(message, "danger") }}{% endfor %}
    {{ caller() }}
  </form>
{% endmacro %}

{% macro render_field_note(field) %}
  {% if field.errors %}
    <p class="field-error" id="{{ field.id }}-note" role="alert">{{ ui.render_icon("alert-circle") }}{{ field.errors[0] }}</p>
  {% elif field.description %}
    <p class="form-text" id="{{ field.id }}-note">{{ field.description }}</p>
  {% endif %}
{% endmacro %}

{# A text input or select. Keyword arguments become attributes of the control. #}
{% macro render_field(field) %}
  <div class="field" id="{{ field.id }}-field">
    {{ field.label(class="form-label") }}
    {{ field(
      class="form-select" if field.choices is defined else "form-control",
      dir="auto" if field.type in ["StringField", "TextAreaField"] else false,
      aria_invalid="true" if field.errors else false,
      aria_describedby=field.id ~ "-note" if field.errors or field.description else false,
      **kwargs
    ) }}
    {{ render_field_note(field) }}
  </div>
{% endmacro %}

{% macro render_radio_group(field) %}
  <fieldset class="field">
    <legend class="form-label">{{ field.label.text }}</legend>
    {% for option in field %}
      <label class="option-row">{{ option() }}{{ option.label.text }}</label>
    {% endfor %}
    {{ render_field_note(field) }}
  </fieldset>
{% endmacro %}

{% macro render_checkbox(field) %}
  <div class="field">
    <label class="option-row">
      {{ field() }}
      <span class="text-stack"><span class="row-title">{{ field.label.text }}</span><small>{{ field.description }}</small></span>
    </label>
    {{ render_field_note(field) if field.errors }}
  </div>
{% endmacro %}

{% macro render_footer(submit_label, cancel_url=none) %}
  <div class="card-footer button-row justify-content-end">
    {{ ui.render_link_button("Cancel", cancel_url) if cancel_url }}
    <button class="btn btn-primary">{{ submit_label }}</button>
  </div>
{% endmacro %}

{#
  Posts to `url`, whose view returns to this page. `confirm` is the title and message of a
  confirmation. The body of a `call` block adds hidden inputs.
#}
{% macro render_action_button(label, url, style="secondary", icon_name=none, confirm=none) %}
  <form method="post" action="{{ url }}" {% if confirm %}data-confirm-title="{{ confirm[0] }}" data-confirm-message="{{ confirm[1] }}"{% endif %}>
    {{ render_csrf_field() }}
    <input type="hidden" name="next" value="{{ build_page_url() }}">
    {{ caller() if caller }}
    <button class="btn btn-{{ style }}">{{ ui.render_icon(icon_name) if icon_name }}{{ label }}</button>
  </form>
{% endmacro %}
