{% extends "layouts/portal.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/user_import.html" as import_ui %}
{% import "macros/ui.html" as ui %}

{% block back_link %}{{ ui.render_back_link("Import people", url_for(".preview_import")) }}{% endblock %}
{% block title %}{{ plan.errors | length | format_count("cell") }} to correct{% endblock %}
{% block subtitle %}Nothing was imported. Correct your spreadsheet, then choose it again.{% endblock %}

{% block content %}
  {% for warning in plan.warnings %}{{ ui.render_notice(warning | truncate(400), "warning") }}{% endfor %}
  <div class="detail-layout">
    <div class="card">
      {% call(error) import_ui.render_bounded_table(["What to correct"], plan.errors) %}
        <td>
          <span class="media">
            {{ ui.render_icon_tile("alert-circle", "danger") }}
            <span class="text-stack"><span class="row-title">Row {{ error.row_number }} · {{ error.heading }}</span>{{ error.message }}</span>
          </span>
        </td>
      {% endcall %}
    </div>
    {% call forms.render_form(form, class="card", action=url_for(".preview_import"), enctype="multipart/form-data") %}
      <div class="card-body">{{ forms.render_field(form.file) }}</div>
      {{ forms.render_footer("Preview") }}
    {% endcall %}
  </div>
{% endblock %}
