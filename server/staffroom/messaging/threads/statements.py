"""The writes that a reply causes. Built once, at import.

A parameter of an INSERT or UPDATE cannot have the name of one of its table's columns.
"""

from sqlalchemy import ARRAY, Boolean, Integer, Uuid, any_, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert

from staffroom.messaging.models import Membership, Message, ThreadSubscription

ROOT_ID = bindparam("root_id", type_=Uuid)
SEQUENCE_NUMBER = bindparam("sequence_number", type_=Integer)
IS_THREAD_SUBSCRIPTION = ThreadSubscription.thread_root_id == ROOT_ID
IS_READER = ThreadSubscription.user_id == bindparam("reader_id")

SUBSCRIBE_MEMBERS = (
    insert(ThreadSubscription)
    .from_select(
        ["user_id", "conversation_id", "thread_root_id", "last_read_sequence_number"],
        select(Membership.user_id, Membership.conversation_id, ROOT_ID, SEQUENCE_NUMBER).where(
            Membership.conversation_id == bindparam("root_conversation_id"),
            bindparam("includes_all_members", type_=Boolean)
            | (Membership.user_id == any_(bindparam("user_ids", type_=ARRAY(Uuid)))),
        ),
    )
    .on_conflict_do_nothing()
)

LAST_SENT_AT = func.max(Message.sent_at).label("last_sent_at")
REPLIERS = (
    select(Message.author_id, func.count().label("reply_count"), LAST_SENT_AT)
    .where(Message.thread_root_id == ROOT_ID, Message.deleted_at.is_(None))
    .group_by(Message.author_id)
    .order_by(LAST_SENT_AT.desc())
)

UNREAD_COUNT = select(func.count()).where(
    Message.thread_root_id == ThreadSubscription.thread_root_id,
    Message.sequence_number > ThreadSubscription.last_read_sequence_number,
    Message.author_id != ThreadSubscription.user_id,
    Message.deleted_at.is_(None),
)
UPDATE_UNREAD_COUNTS = (
    update(ThreadSubscription)
    .where(IS_THREAD_SUBSCRIPTION)
    .values(unread_count=UNREAD_COUNT.scalar_subquery())
)
UPDATE_READER_UNREAD_COUNT = UPDATE_UNREAD_COUNTS.where(IS_READER)

MARK_READ = (
    update(ThreadSubscription)
    .where(IS_THREAD_SUBSCRIPTION, IS_READER)
    .values(
        last_read_sequence_number=func.greatest(
            ThreadSubscription.last_read_sequence_number, SEQUENCE_NUMBER
        )
    )
)

UPDATE_SUBSCRIBER_ACTIVITY = (
    update(Membership)
    .where(
        IS_THREAD_SUBSCRIPTION,
        Membership.conversation_id == ThreadSubscription.conversation_id,
        Membership.user_id == ThreadSubscription.user_id,
    )
    .values(last_activity_at=bindparam("sent_at"))
)
