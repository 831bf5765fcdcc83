<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Staffroom</title>
    <link rel="icon" href="{{ url_for('static', filename='logo.svg') }}">
    {{ bootstrap.load_css() }}
    <link rel="stylesheet" href="{{ url_for('static', filename='vendor/inter/wght.css') }}">
    <link rel="stylesheet" href="{{ url_for('static', filename='vendor/tom-select/tom-select.bootstrap5.min.css') }}">
    {% for name in ["theme", "layout", "components", "buttons", "forms", "pickers", "tables", "enrollment", "overview", "calendars", "imports", "requests", "balances", "request-types"] %}
      <link rel="stylesheet" href="{{ url_for('static', filename='css/' ~ name ~ '.css') }}">
    {% endfor %}
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
