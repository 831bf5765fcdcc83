{# A page that needs neither a signed-in user nor the database. #}
{% extends "layouts/document.html" %}
{% import "macros/ui.html" as ui %}

{% block body %}
  <main class="public-page">
    <div class="brand">
      <img src="{{ url_for('static', filename='logo.svg') }}" alt="" width="40" height="40">
      <span class="brand-name">Staffroom</span>
    </div>
    <div class="card">
      {{ ui.render_flashed_messages() }}
      {% block content %}{% endblock %}
    </div>
    <p class="text-secondary text-center small">{% block footnote %}{% endblock %}</p>
  </main>
{% endblock %}
