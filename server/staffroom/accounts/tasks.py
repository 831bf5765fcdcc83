from uuid import UUID

from staffroom.accounts.password_links import create_password_link, get_link_lifetime
from staffroom.accounts.queries import get_user
from staffroom.mail_queue.service import create_mail_task
from staffroom.mailing import send_mail


@create_mail_task
def mail_password_link(user_id: UUID) -> None:
    user = get_user(user_id)
    if user.password_hash:
        subject, template_name = "Reset your Staffroom password", "password_reset"
    else:
        subject, template_name = "Your invitation to Staffroom", "invitation"
    link = create_password_link(user)
    send_mail(user, subject, template_name, url=link.url, lifetime=get_link_lifetime(user))
