{% extends "layouts/portal.html" %}
{% import "macros/lists.html" as lists %}
{% import "macros/ui.html" as ui %}

{% block back_link %}{{ ui.render_back_link("People", url_for("portal.users.list_users")) }}{% endblock %}
{% block title %}Links to hand over{% endblock %}
{% block subtitle %}This server doesn’t send email, so pass each link on yourself.{% endblock %}
{% block actions %}
  {%- if links | length > 1 -%}
    <a class="btn btn-primary" href="{{ workbook_url }}" download="invitations.xlsx">{{ ui.render_icon("download") }}Download for a mail merge</a>
  {%- endif -%}
{% endblock %}

{% block content %}
  {{ ui.render_notice("Whoever opens a link chooses that account’s password. Give it only to its owner.", "warning") }}
  <div class="card">
    {% call lists.render_table(["Person", "Link", "Actions"]) %}
      {% for link in links %}
        <tr>
          <td>{{ ui.render_user(link.user, "Expires " ~ link.expires_at | format_instant, is_linked=false) }}</td>
          <td><input class="form-control" value="{{ link.url }}" aria-label="Link for {{ link.user.display_name }}" readonly></td>
          <td class="actions-cell"><button class="btn btn-secondary" data-clipboard-text="{{ link.url }}" aria-live="polite">Copy</button></td>
        </tr>
      {% endfor %}
    {% endcall %}
  </div>
{% endblock %}
