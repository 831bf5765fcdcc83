{% extends "layouts/portal.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/people_import.html" as people_import %}
{% import "macros/ui.html" as ui %}

{% block back_link %}{{ ui.back_link("Import people", url_for(".preview_people")) }}{% endblock %}
{% block title %}{{ plan.errors | length | format_count("cell") }} to correct{% endblock %}
{% block subtitle %}Nothing was imported. Correct your spreadsheet, then choose it again.{% endblock %}

{% block content %}
  {% for warning in plan.warnings %}{{ ui.notice(warning | truncate(400), "warning") }}{% endfor %}
  <div class="detail-layout">
    <div class="card">
      {% call(error) people_import.bounded_table(["What to correct"], plan.errors) %}
        <td>
          <span class="media">
            {{ ui.icon_tile("alert-circle", "danger") }}
            <span class="text-stack"><span class="row-title">Row {{ error.row_number }} · {{ error.heading }}</span>{{ error.message }}</span>
          </span>
        </td>
      {% endcall %}
    </div>
    {% call forms.post_form(form, class="card", action=url_for(".preview_people"), enctype="multipart/form-data") %}
      <div class="card-body">{{ forms.field(form.file) }}</div>
      {{ forms.footer("Preview") }}
    {% endcall %}
  </div>
{% endblock %}
