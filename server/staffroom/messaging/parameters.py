"""The parameters that the statements built at import have in common."""

from sqlalchemy import Text, Uuid, bindparam

CONVERSATION_ID = bindparam("conversation_id", type_=Uuid)
MESSAGE_ID = bindparam("message_id", type_=Uuid)
SEARCH_TEXT = bindparam("text", type_=Text)
THREAD_ROOT_ID = bindparam("thread_root_id", type_=Uuid)
USER_ID = bindparam("user_id", type_=Uuid)
