{% extends "layouts/portal.html" %}
{% import "macros/channels.html" as channel_ui %}
{% import "macros/lists.html" as lists %}
{% import "macros/ui.html" as ui %}

{% block title %}Channels{% endblock %}
{% block subtitle %}Manage channels and their members. The portal shows no messages.{% endblock %}
{% block actions %}{{ ui.render_link_button("New channel", url_for(".create_channel"), "primary", "plus") }}{% endblock %}

{% block content %}
  <div class="card">
    {{ lists.render_filter_bar(filters) }}
    {% if page.rows %}
      {% call lists.render_table(["Channel", "Type", "Members"]) %}
        {% for channel in page.rows | map(attribute="Conversation") %}
          <tr class="linked-row">
            <td>
              {{ ui.render_list_item(channel_ui.render_tile(channel), channel.title, channel.description, url_for(".edit_channel", channel_id=channel.id)) }}
            </td>
            <td>
              {{ ui.render_chip("Private", "duty") if channel.is_private else ui.render_chip("Public") }}
              {{ ui.render_chip("Default", "accent") if channel.is_default }}
              {{ ui.render_chip("Announcement", "warning") if channel.is_announcement }}
            </td>
            <td class="text-secondary flex-grow-0">{{ channel.member_count | format_count("member") }}</td>
          </tr>
        {% endfor %}
      {% endcall %}
      {{ lists.render_pagination(page) }}
    {% elif request.args %}
      {{ lists.render_no_matches() }}
    {% else %}
      {{ ui.render_empty_state("hash", "No channels", "Create one so that people have a place to talk.") }}
    {% endif %}
  </div>
{% endblock %}
