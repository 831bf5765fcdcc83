{% extends "layouts/portal.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/people.html" as people %}
{% import "macros/ui.html" as ui %}

{% block back_link %}{{ ui.back_link("People", url_for(".list_people")) }}{% endblock %}
{% block title %}Add person{% endblock %}
{% block subtitle %}Only the name and email are required. You can invite them next.{% endblock %}

{% block content %}
  <div class="detail-layout">
    {% call forms.post_form(form, class="card") %}
      {{ people.form_sections(form, departments) }}
      {{ forms.footer("Add person", url_for(".list_people")) }}
    {% endcall %}
  </div>
{% endblock %}
