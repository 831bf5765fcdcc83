{% extends "layouts/portal.html" %}
{% import "macros/channels.html" as channels %}
{% import "macros/lists.html" as lists %}
{% import "macros/ui.html" as ui %}

{% block title %}Channels{% endblock %}
{% block subtitle %}Manage channels and their members. The portal shows no messages.{% endblock %}
{% block actions %}{{ ui.link_button("New channel", url_for(".create_channel"), "primary", "plus") }}{% endblock %}

{% block content %}
  <div class="card">
    {{ lists.filter_bar(filters) }}
    {% if page.rows %}
      {% call lists.table(["Channel", "Type", "Members"]) %}
        {% for channel in page.rows | map(attribute="Conversation") %}
          <tr class="linked-row">
            <td>
              {{ ui.list_item(channels.tile(channel), channel.title, channel.description, url_for(".edit_channel", channel_id=channel.id)) }}
            </td>
            <td>
              {{ ui.chip("Private", "duty") if channel.is_private else ui.chip("Public") }}
              {{ ui.chip("Default", "accent") if channel.is_default }}
              {{ ui.chip("Announcement", "warning") if channel.is_announcement }}
            </td>
            <td class="text-secondary flex-grow-0">{{ channel.member_count | format_count("member") }}</td>
          </tr>
        {% endfor %}
      {% endcall %}
      {{ lists.pagination(page) }}
    {% elif request.args %}
      {{ lists.no_matches() }}
    {% else %}
      {{ ui.empty_state("hash", "No channels", "Create one so that people have a place to talk.") }}
    {% endif %}
  </div>
{% endblock %}
