{% extends "layouts/document.html" %}
{% import "macros/ui.html" as ui %}

{% block body %}
  <a class="visually-hidden-focusable skip-link btn btn-primary" href="#content">Skip to content</a>
  {% include "layouts/sidebar.html" %}
  <main id="content" class="portal-page" data-user-search-url="{{ url_for('portal.users.suggest_users') }}">
    {{ ui.render_flashed_messages() }}
    {% block back_link %}{% endblock %}
    <div class="page-header">
      {% block header_image %}{% endblock %}
      <div class="page-heading">
        <h1>{{ self.title() }}</h1>
        <p>{% block subtitle %}{% endblock %}</p>
      </div>
      <div class="button-row d-print-none">{% block actions %}{% endblock %}</div>
    </div>
    {% block content %}{% endblock %}
  </main>
  <dialog id="confirmation" class="confirmation" aria-labelledby="confirmation-title" aria-describedby="confirmation-message">
    <h2 id="confirmation-title">Are you sure?</h2>
    <p id="confirmation-message"></p>
    <form method="dialog" class="button-row justify-content-end">
      <button class="btn btn-secondary" autofocus>Go back</button>
      <button class="btn btn-danger" value="confirmed">Confirm</button>
    </form>
  </dialog>
  {{ bootstrap.load_js() }}
  <script src="{{ url_for('static', filename='vendor/tom-select/tom-select.complete.min.js') }}"></script>
  <script type="module" src="{{ url_for('static', filename='js/controls.js') }}"></script>
  <script type="module" src="{{ url_for('static', filename='js/pickers.js') }}"></script>
{% endblock %}
