{% import "macros/forms.html" as forms %}
{% import "macros/users.html" as user_ui %}
{% import "macros/ui.html" as ui %}

<section class="card">
  {% call ui.render_card_header("Portal access") %}{{ user_ui.render_portal_status(portal_status) }}{% endcall %}
  <div class="card-body card-summary">
    <p>
      {% if portal_status == "registered" %}Has a password and can sign in.
      {% elif portal_status == "invited" %}The invitation expires {{ user.invitation_expires_at | format_instant }}.
      {% elif portal_status == "uninvited" %}An invitation lets them choose a password and add their own phone.
      {% else %}Can’t sign in or add a phone.
      {% endif %}
    </p>
    {% if user.is_active %}
      {% set link_name = "password reset link" if portal_status == "registered" else "invitation" %}
      {% set url = url_for("portal.invitations.send_password_link", user_id=user.id) %}
      {% if is_mail_configured() %}
        {{ forms.render_action_button("Email " ~ link_name, url, icon_name="send") }}
      {% elif can_deliver_password_links() %}
        {{ forms.render_action_button("Show " ~ link_name, url, icon_name="link") }}
      {% else %}
        <p>This server doesn’t send email. An administrator can hand over the {{ link_name }}.</p>
      {% endif %}
    {% endif %}
  </div>
</section>
