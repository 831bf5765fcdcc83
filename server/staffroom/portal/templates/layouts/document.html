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
    {% for name in ["theme", "layout", "sidebar", "components", "cards", "feedback", "buttons", "forms", "pickers", "tables", "enrollment", "statistics", "calendars", "imports", "requests", "balances", "request-types"] %}
      <link rel="stylesheet" href="{{ url_for('static', filename='css/' ~ name ~ '.css') }}">
    {% endfor %}
    <script type="module" src="{{ url_for('static', filename='js/formSubmission.js') }}"></script>
  </head>
  <body{{ {"data-history-url": get_history_url()} | xmlattr }}>
    {% block body %}{% endblock %}
  </body>
</html>
