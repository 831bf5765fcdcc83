{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

{% macro render_brand() %}
  <a class="brand" href="{{ url_for('portal.home.redirect_to_start_page') }}">
    <img src="{{ url_for('static', filename='logo.svg') }}" alt="" width="36" height="36">
    <span class="text-stack">
      <span class="brand-name">Staffroom</span>
      <small class="text-truncate">{{ get_company().name }}</small>
    </span>
  </a>
{% endmacro %}

<header class="top-bar d-lg-none d-print-none">
  {{ render_brand() }}
  <button class="btn btn-icon" data-bs-toggle="offcanvas" data-bs-target="#sidebar" aria-label="Open menu">{{ ui.render_icon("menu") }}</button>
</header>
<nav class="d-print-none" aria-label="Main">
  <div id="sidebar" class="sidebar offcanvas-lg offcanvas-start" tabindex="-1" aria-label="Menu">
    {{ render_brand() }}
    {% for title, items in get_navigation().items() %}
      <div>
        <p class="sidebar-title" id="section-{{ loop.index }}">{{ title }}</p>
        <ul aria-labelledby="section-{{ loop.index }}">
          {% for item in items %}
            {% set badge_count = item.get_badge_count() if item.get_badge_count %}
            <li>
              <a class="sidebar-link" href="{{ url_for(item.endpoint) }}" {% if item.is_current %}aria-current="page"{% endif %}>
                {{ ui.render_icon(item.icon_name) }} {{ item.label }}
                {% if badge_count %}
                  <span class="count-badge">{{ badge_count if badge_count < 100 else "99+" }}<span class="visually-hidden"> waiting</span></span>
                {% endif %}
              </a>
            </li>
          {% endfor %}
        </ul>
      </div>
    {% endfor %}
    <div class="sidebar-account">
      {{ ui.render_user(get_portal_user(), labels.ROLE_LABELS[get_portal_user().role], is_linked=false) }}
      <form method="post" action="{{ url_for('portal.security.sign_out') }}">
        {{ forms.render_csrf_field() }}
        <button class="btn btn-icon" aria-label="Sign out" title="Sign out">{{ ui.render_icon("log-out") }}</button>
      </form>
    </div>
  </div>
</nav>
