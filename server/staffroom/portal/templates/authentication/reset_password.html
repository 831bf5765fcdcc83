{% extends "layouts/public.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

{% block title %}Reset your password{% endblock %}

{% block content %}
  {% if is_mail_configured() %}
    <div class="page-heading">
      <h1>Reset your password</h1>
      <p>We’ll email you a link to choose a new one.</p>
    </div>
    {% call forms.render_form(form, class="field-stack") %}
      {{ forms.render_field(form.email, autofocus=true) }}
      <button class="btn btn-primary">Email me a link</button>
      {{ ui.render_link_button("Back to sign in", url_for(".sign_in"), "link") }}
    {% endcall %}
  {% else %}
    {% call ui.render_empty_state("key", "Ask your administrator", "This server doesn’t send email. Your administrator can give you a link to choose a new password.", heading_tag="h1") %}
      {{ ui.render_link_button("Back to sign in", url_for(".sign_in")) }}
    {% endcall %}
  {% endif %}
{% endblock %}
