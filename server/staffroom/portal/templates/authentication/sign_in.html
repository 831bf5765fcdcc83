{% extends "layouts/public.html" %}
{% import "macros/forms.html" as forms %}

{% block title %}Sign in{% endblock %}

{% block content %}
  <div class="page-heading">
    <h1>Sign in</h1>
    <p>{{ get_company().name }}</p>
  </div>
  {% call forms.render_form(form, class="field-stack") %}
    {{ forms.render_field(form.email, autofocus=not form.email.data) }}
    {{ forms.render_field(form.password, autofocus=true if form.email.data else false) }}
    <button class="btn btn-primary">Sign in</button>
    <a class="btn btn-link" href="{{ url_for('.request_password_reset') }}">Forgot your password?</a>
  {% endcall %}
{% endblock %}

{% block footnote %}No account yet? Your company creates it for you.{% endblock %}
