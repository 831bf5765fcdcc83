{% extends "layouts/portal.html" %}
{% import "macros/channels.html" as channel_ui %}
{% import "macros/forms.html" as forms %}
{% import "macros/lists.html" as lists %}
{% import "macros/ui.html" as ui %}

{% block back_link %}{{ ui.render_back_link("Channels", url_for(".list_channels")) }}{% endblock %}
{% block header_image %}{{ channel_ui.render_tile(channel) }}{% endblock %}
{% block title %}{{ channel.title }}{% endblock %}
{% block subtitle %}{{ channel.member_count | format_count("member") }}{{ " · Archived" if channel.is_archived }}{% endblock %}

{% block actions %}
  {% set archive_url = url_for(".set_archived", channel_id=channel.id, is_archived=not channel.is_archived) %}
  {% if channel.is_archived %}
    {{ forms.render_action_button("Restore", archive_url, icon_name="rotate-ccw") }}
  {% else %}
    {{ forms.render_action_button("Archive", archive_url, "outline-danger", "archive",
      confirm=("Archive #" ~ channel.title ~ "?", "Members can still read it, but nobody can post. You can restore it later.")) }}
  {% endif %}
{% endblock %}

{% block content %}
  <div class="card-columns">
    {% call forms.render_form(form, class="card") %}
      {{ channel_ui.render_form_fields(form) }}
      {{ forms.render_footer("Save changes") }}
    {% endcall %}
    <section class="card">
      {% call ui.render_card_header("Members") %}
        {{ ui.render_link_button("Add members", url_for(".add_members", channel_id=channel.id), "link", "plus") if not channel.is_archived }}
      {% endcall %}
      {{ lists.render_filter_bar(filters) }}
      {% for member in page.items %}
        <div class="card-row">
          {{ ui.render_user(member, member.job_title) }}
          {{ forms.render_action_button("Remove", url_for(".remove_member", channel_id=channel.id, user_id=member.id), "outline-danger",
            confirm=("Remove " ~ member.display_name ~ "?", "#" ~ channel.title ~ " disappears from their conversations.")) }}
        </div>
      {% else %}
        {{ lists.render_no_matches() if channel.member_count else ui.render_empty_state("users", "No members", "Add people so that they can read and post here.", heading_tag="h3") }}
      {% endfor %}
      {{ lists.render_pagination(page) }}
    </section>
  </div>
{% endblock %}
