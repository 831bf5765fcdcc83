{# `name` is a Feather icon. A `tone` is neutral, accent, duty, success, warning or danger. #}

{% macro icon(name) -%}
  <svg class="icon" aria-hidden="true"><use href="{{ url_for('static', filename='vendor/feather/feather-sprite.svg') }}#{{ name }}"/></svg>
{%- endmacro %}

{% macro icon_tile(name, tone="accent") -%}
  <span class="icon-tile tone-{{ tone }}">{{ icon(name) }}</span>
{%- endmacro %}

{% macro chip(label, tone="neutral") -%}
  <span class="chip tone-{{ tone }}">{{ label }}</span>
{%- endmacro %}

{% macro avatar(user) -%}
  <span class="avatar avatar-{{ user.id | get_avatar_color_index }}" aria-hidden="true">{{ user.display_name | get_initials }}</span>
{%- endmacro %}

{# With `url`, the whole enclosing `linked-row` is a link. #}
{% macro list_item(image, title, detail=none, url=none) %}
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

{# The name links to the user's page. With `url`, the enclosing `linked-row` links there instead. #}
{% macro person(user, detail=none, is_linked=true, url=none) %}
  {% set profile_link %}<a href="{{ url_for('portal.people.edit_person', user_id=user.id) }}">{{ user.display_name }}</a>{% endset %}
  {{ list_item(avatar(user), profile_link if is_linked and not url else user.display_name, detail, url) }}
{% endmacro %}

{# The body of a `call` block is the row's button or status. #}
{% macro action_row(icon_name, title, description) %}
  <div class="card-row action-row">{{ list_item(icon_tile(icon_name), title, description) }}{{ caller() }}</div>
{% endmacro %}

{% macro statistic(label, count, icon_name, tone) %}
  <li class="card statistic">
    {{ icon_tile(icon_name, tone) }}
    <span class="text-stack"><strong>{{ "{:,}".format(count) }}</strong> <small>{{ label }}</small></span>
  </li>
{% endmacro %}

{% macro age(instant) -%}
  <time datetime="{{ instant.isoformat(timespec='seconds') }}" title="{{ instant | format_instant }}">{{ instant | format_age }}</time>
{%- endmacro %}

{% macro link_button(label, url, style="secondary", icon_name=none) %}
  <a class="btn btn-{{ style }}" href="{{ url }}">{{ icon(icon_name) if icon_name }}{{ label }}</a>
{% endmacro %}

{% macro back_link(label, url) %}
  <a class="back-link d-print-none" href="{{ url }}">{{ icon("chevron-left") }}<span class="line-clamp">{{ label }}</span></a>
{% endmacro %}

{% macro card_header(title, description=none) %}
  <div class="card-header">
    <div>
      <h2>{{ title }}</h2>
      {% if description %}<p>{{ description }}</p>{% endif %}
    </div>
    {{ caller() if caller }}
  </div>
{% endmacro %}

{# The body of a `call` block is the next action. #}
{% macro empty_state(icon_name, title, description, heading_tag="h2") %}
  <div class="empty-state">
    {{ icon_tile(icon_name) }}
    <{{ heading_tag }}>{{ title }}</{{ heading_tag }}>
    <p>{{ description }}</p>
    {{ caller() if caller }}
  </div>
{% endmacro %}

{% macro notice(message, tone="accent") %}
  <div class="notice tone-{{ tone }}" role="{{ 'alert' if tone == 'danger' else 'status' }}">
    {{ icon({"success": "check-circle", "accent": "info"}.get(tone, "alert-circle")) }}
    <span>{{ message }}</span>
  </div>
{% endmacro %}

{% macro flashed_messages() %}
  {% for tone, message in get_flashed_messages(with_categories=true) %}
    {{ notice(message, tone) }}
  {% endfor %}
{% endmacro %}
