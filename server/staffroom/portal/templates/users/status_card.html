{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

<section class="card">
  {{ ui.render_card_header("Leaving the company" if user.is_active else "Returning to the company") }}
  <div class="card-body card-summary">
    {% if user.is_active %}
      <p>Deactivating ends all access. Messages and requests are kept.</p>
      {{ forms.render_action_button("Deactivate", url_for(".deactivate_user", user_id=user.id), "outline-danger", "user-x",
        confirm=("Deactivate " ~ user.display_name ~ "?", "Their phones are revoked and erased, they are signed out of the portal, and requests waiting for them go to another approver.")) }}
    {% else %}
      <p>Reactivating restores the account. Their phone needs a new code.</p>
      {{ forms.render_action_button("Reactivate", url_for(".reactivate_user", user_id=user.id), icon_name="user-check") }}
    {% endif %}
  </div>
</section>
