"""Issues enrollment codes to many users at once."""

from collections.abc import Sequence

from staffroom.accounts.directory import list_users_by_id
from staffroom.accounts.models import User
from staffroom.devices.enrollment import (
    DISTRIBUTED_CODE_LIFETIME,
    IssuedCode,
    issue_enrollment_codes,
)
from staffroom.devices.queries import list_users_without_device
from staffroom.devices.schemas import CodeDistributionInput
from staffroom.errors import ValidationFailedError

# A sheet of this size takes seconds to render.
MAX_PRINTED_CODE_COUNT = 1000


def list_code_recipients(distribution: CodeDistributionInput) -> Sequence[User]:
    if distribution.audience == "selected":
        users, field = list_users_by_id(distribution.user_ids), "userIds"
    else:
        users, field = list_users_without_device(), "audience"
    if not users:
        raise ValidationFailedError(f"{field} selects no user", field=field, reason="no_recipients")
    return users


def issue_printed_codes(users: Sequence[User], *, actor: User) -> list[IssuedCode]:
    if len(users) > MAX_PRINTED_CODE_COUNT:
        raise ValidationFailedError(
            f"user_count={len(users)} exceeds {MAX_PRINTED_CODE_COUNT}",
            field="delivery",
            reason="too_many_printed_codes",
        )
    return issue_enrollment_codes(users, actor=actor, lifetime=DISTRIBUTED_CODE_LIFETIME)
