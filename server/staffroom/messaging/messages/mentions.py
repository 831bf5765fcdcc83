import re
from uuid import UUID

from sqlalchemy import func, select

from staffroom.accounts.models import User
from staffroom.extensions import db
from staffroom.messaging.access import select_member_ids
from staffroom.messaging.models import Message


def find_mentions(conversation_id: UUID, body: str) -> list[dict[str, str]]:
    """Return the active members whom `body` mentions, as `Message.mentions`.

    `@Ann Lee` mentions every member with that name, and `@Ann Lee (Driver)` only those who also
    have that job title.
    """
    if "@" not in body:
        return []

    members = db.session.execute(
        select(User.id, User.display_name, User.job_title).where(
            User.id.in_(select_member_ids(conversation_id)),
            User.is_active,
            func.strpos(body, "@" + User.display_name) > 0,
        )
    ).all()
    candidates = [(member.id, member.display_name) for member in members]
    candidates += [
        (member.id, f"{member.display_name} ({member.job_title})")
        for member in members
        if member.job_title
    ]
    # The pattern takes its first matching alternative, so "@Ann Lee" is not also "@Ann".
    candidates.sort(key=lambda candidate: len(candidate[1]), reverse=True)
    alternatives = "|".join(re.escape(name) for _, name in candidates)
    mentioned_names = set(re.findall(rf"(?<!\w)@({alternatives})(?!\w)", body))
    return [
        {"id": str(user_id), "display_name": name}
        for user_id, name in candidates
        if name in mentioned_names
    ]


def get_mentioned_user_ids(message: Message) -> list[UUID]:
    return [UUID(mention["id"]) for mention in message.mentions]
