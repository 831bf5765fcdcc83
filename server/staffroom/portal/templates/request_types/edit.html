{# Also creates a type, when `request_type` is none. #}
{% extends "layouts/portal.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/requests.html" as request_ui %}
{% import "macros/ui.html" as ui %}

{% block back_link %}{{ ui.render_back_link("Request types", url_for(".list_types")) }}{% endblock %}
{% block header_image %}{{ request_ui.render_type_tile(request_type) if request_type }}{% endblock %}
{% block title %}{{ request_type.label or "Add type" }}{% endblock %}
{% block subtitle %}{{ "Archived: nobody can request it." if request_type.is_archived else "The app offers it to everyone." }}{% endblock %}

{% block actions %}
  {%- if request_type.is_archived -%}
    {{ forms.render_action_button("Restore", url_for(".set_archived", type_id=request_type.id, is_archived=false), icon_name="rotate-ccw") }}
  {%- elif request_type -%}
    {{ forms.render_action_button("Archive", url_for(".set_archived", type_id=request_type.id, is_archived=true), "outline-danger", "archive",
      confirm=("Archive " ~ request_type.label ~ "?", "Nobody can request it any more. Existing requests stay as they are, and you can restore it.")) }}
  {%- endif -%}
{% endblock %}

{% block content %}
  {% call forms.render_form(form, class="card") %}
    {% include "request_types/form_sections.html" %}
    {{ forms.render_footer("Save changes" if request_type else "Add type", url_for(".list_types")) }}
  {% endcall %}
{% endblock %}
