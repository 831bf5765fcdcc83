import re
from uuid import UUID

from sqlalchemy import func, select

from staffroom.accounts.models import User
from staffroom.extensions import db
from staffroom.messaging.access import select_member_ids
from staffroom.messaging.models import Message


def find_mentions(conversation_id: UUID, body: str) -> list[dict[str, str]]:
    """Return the active members whose whole `@displayName` is in `body`, as `Message.mentions`.

    `body` cannot distinguish members with the same name, so it mentions each of them.
    """
    if "@" not in body:
        return []

    candidates = db.session.execute(
        select(User.id, User.display_name)
        .where(
            User.id.in_(select_member_ids(conversation_id)),
            User.is_active,
            func.strpos(body, "@" + User.display_name) > 0,
        )
        # The pattern takes its first matching alternative, so "@Ann Lee" is not also "@Ann".
        .order_by(func.length(User.display_name).desc())
    ).all()
    alternatives = "|".join(re.escape(display_name) for _, display_name in candidates)
    mentioned_names = set(re.findall(rf"(?<!\w)@({alternatives})(?!\w)", body))
    return [
        {"id": str(user_id), "display_name": display_name}
        for user_id, display_name in candidates
        if display_name in mentioned_names
    ]


def get_mentioned_user_ids(message: Message) -> list[UUID]:
    return [UUID(mention["id"]) for mention in message.mentions]
