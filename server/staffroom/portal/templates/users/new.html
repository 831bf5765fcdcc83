{% extends "layouts/portal.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/users.html" as user_ui %}
{% import "macros/ui.html" as ui %}

{% block back_link %}{{ ui.render_back_link("People", url_for(".list_users")) }}{% endblock %}
{% block title %}Add person{% endblock %}
{% block subtitle %}Only the name and email are required. You can invite them next.{% endblock %}

{% block content %}
  <div class="detail-layout">
    {% call forms.render_form(form, class="card") %}
      {{ user_ui.render_form_sections(form, departments) }}
      {{ forms.render_footer("Add person", url_for(".list_users")) }}
    {% endcall %}
  </div>
{% endblock %}
