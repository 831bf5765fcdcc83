{% extends "layouts/public.html" %}
{% import "macros/forms.html" as forms %}

{% block title %}Choose your password{% endblock %}

{% block content %}
  <div class="page-heading">
    <h1>Choose your password</h1>
    <p>You’ll sign in as {{ user.email }}.</p>
  </div>
  {% call forms.render_form(form, class="field-stack") %}
    {# Tells a password manager which account the password belongs to. #}
    <input type="email" autocomplete="username" value="{{ user.email }}" hidden>
    {{ forms.render_field(form.new_password, autofocus=true) }}
    <button class="btn btn-primary">Set password</button>
  {% endcall %}
{% endblock %}
