{# `name` is a Feather icon. A `tone` is neutral, accent, duty, success, warning or danger. #}

{% set sprite_url = url_for("static", filename="vendor/feather/feather-sprite.svg") %}

{% macro render_icon(name) -%}
  <svg class="icon" aria-hidden="true"><use href="{{ sprite_url }}#{{ name }}"/></svg>
{%- endmacro %}

{% macro render_icon_tile(name, tone="accent") -%}
  <span class="icon-tile tone-{{ tone }}">{{ render_icon(name) }}</span>
{%- endmacro %}

{% macro render_chip(label, tone="neutral") -%}
  <span class="chip tone-{{ tone }}">{{ label }}</span>
{%- endmacro %}

{% macro render_avatar(user) -%}
  <span class="avatar avatar-{{ user.id | get_avatar_color_index }}" aria-hidden="true">{{ user.display_name | get_initials }}</span>
{%- endmacro %}

{# With `url`, the whole enclosing `linked-row` is a link. #}
{% macro render_list_item(image, title, detail=none, url=none) %}
  <span class="media">
    {{ image }}
    <span class="text-stack">
      {% if url %}
        <a class="row-title stretched-link" href="{{ url }}">{{ title }}</a>
      {% else %}
        <span class="row-title">{{ title }}</span>
      {% endif %}
      {% if detail %}<small>{{ detail }}</small>{% endif %}
    </span>
  </span>
{% endmacro %}

{% macro render_user_link(user) -%}
  <a href="{{ url_for('portal.users.edit_user', user_id=user.id) }}">{{ user.display_name }}</a>
{%- endmacro %}

{# The name links to the user's page. With `url`, the enclosing `linked-row` links there instead. #}
{% macro render_user(user, detail=none, is_linked=true, url=none) %}
  {{ render_list_item(render_avatar(user), render_user_link(user) if is_linked and not url else user.display_name, detail, url) }}
{% endmacro %}

{# The body of a `call` block is the row's button or status. #}
{% macro render_action_row(icon_name, title, description) %}
  <div class="card-row action-row">{{ render_list_item(render_icon_tile(icon_name), title, description) }}{{ caller() }}</div>
{% endmacro %}

{% macro render_statistic(label, count, icon_name, tone) %}
  <li class="card statistic">
    {{ render_icon_tile(icon_name, tone) }}
    <span class="text-stack"><strong>{{ "{:,}".format(count) }}</strong> <small>{{ label }}</small></span>
  </li>
{% endmacro %}

{% macro render_age(instant) -%}
  <time datetime="{{ instant.isoformat(timespec='seconds') }}" title="{{ instant | format_instant }}">{{ instant | format_age }}</time>
{%- endmacro %}

{% macro render_link_button(label, url, style="secondary", icon_name=none) %}
  <a class="btn btn-{{ style }}" href="{{ url }}">{{ render_icon(icon_name) if icon_name }}{{ label }}</a>
{% endmacro %}

{% macro render_back_link(label, url) %}
  <a class="back-link d-print-none" href="{{ url }}">{{ render_icon("chevron-left") }}<span class="line-clamp">{{ label }}</span></a>
{% endmacro %}

{% macro render_card_header(title, description=none) %}
  <div class="card-header">
    <div>
      <h2>{{ title }}</h2>
      {% if description %}<p>{{ description }}</p>{% endif %}
    </div>
    {{ caller() if caller }}
  </div>
{% endmacro %}

{# The body of a `call` block is the next action. #}
{% macro render_empty_state(icon_name, title, description, heading_tag="h2") %}
  <div class="empty-state">
    {{ render_icon_tile(icon_name) }}
    <{{ heading_tag }}>{{ title }}</{{ heading_tag }}>
    <p>{{ description }}</p>
    {{ caller() if caller }}
  </div>
{% endmacro %}

{% macro render_notice(message, tone="accent") %}
  <div class="notice tone-{{ tone }}" role="{{ 'alert' if tone == 'danger' else 'status' }}">
    {{ render_icon({"success": "check-circle", "accent": "info"}.get(tone, "alert-circle")) }}
    <span>{{ message }}</span>
  </div>
{% endmacro %}

{% macro render_flashed_messages() %}
  {% for tone, message in get_flashed_messages(with_categories=true) %}
    {{ render_notice(message, tone) }}
  {% endfor %}
{% endmacro %}
