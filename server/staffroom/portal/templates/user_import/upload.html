{% extends "layouts/portal.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

{% set COLUMN_DESCRIPTIONS = [
  ("Email", "Finds the person, so you can import a file again.", true),
  ("Name", "The full name that colleagues see.", true),
  ("Job title", "Shown on their profile.", false),
  ("Department", "Any text, such as Operations.", false),
  ("Manager email", "Someone in any row of the file, or already in Staffroom.", false),
  ("Hire date", "Best written as 2024-03-31.", false),
  ("Annual days", "Their own yearly leave allowance, such as 27.5.", false),
  ("Carried-over days", "Annual leave that they brought into this year.", false),
] %}

{% block back_link %}{{ ui.render_back_link("People", url_for("portal.users.list_users")) }}{% endblock %}
{% block title %}Import people{% endblock %}
{% block subtitle %}Add or update many people at once. You see a preview before anything is saved.{% endblock %}
{% block actions %}{{ ui.render_link_button("Download template", url_for(".download_template"), icon_name="download") }}{% endblock %}

{% block content %}
  <div class="card-columns">
    {% call forms.render_form(form, class="card", enctype="multipart/form-data") %}
      <div class="card-body">{{ forms.render_field(form.file) }}</div>
      {{ forms.render_footer("Preview", url_for("portal.users.list_users")) }}
    {% endcall %}
    <section class="card">
      {{ ui.render_card_header("Columns", "In any order. An empty cell keeps what is already saved.") }}
      {% for heading, description, is_required in COLUMN_DESCRIPTIONS %}
        <div class="card-row">
          <span class="text-stack"><span class="row-title">{{ heading }}</span><small>{{ description }}</small></span>
          {{ ui.render_chip("Required", "accent") if is_required }}
        </div>
      {% endfor %}
    </section>
  </div>
{% endblock %}
