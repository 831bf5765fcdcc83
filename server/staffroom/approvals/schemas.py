from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from staffroom.accounts.schemas import UserSummary
from staffroom.api.schemas import ApiInput, ApiModel, PageQuery
from staffroom.approvals.models import StepState
from staffroom.approvals.routing import ApproverRole
from staffroom.request_types.models import RequestCategory

MAX_COMMENT_LENGTH = 500


class ApprovalQuery(PageQuery):
    category: RequestCategory | None = None
    status: Literal["pending", "approved", "rejected"] = "pending"
    newest_first: bool = Field(default=False, description="Reverses the pending list.")


class DecisionInput(ApiInput):
    comment: str | None = Field(default=None, max_length=MAX_COMMENT_LENGTH)
    step_order: int | None = Field(default=None, description="The step that the user was shown.")


class ReassignmentInput(ApiInput):
    approver_id: UUID


class RouteStepResponse(ApiModel):
    order: int
    role: ApproverRole
    candidates: list[UserSummary] = Field(description="Empty when nobody can decide the step.")


class ApprovalStepResponse(RouteStepResponse):
    state: StepState
    pending_since: datetime | None
    approver_id: UUID | None
    approver: UserSummary | None = Field(description="The user who decided.")
    on_behalf_of: UserSummary | None = Field(description="Set when a delegate decided.")
    is_automatic: bool = Field(description="The approver had approved an earlier step.")
    comment: str | None
    decided_at: datetime | None


class OwnStepResponse(ApiModel):
    """The step that the caller decided, or can decide now if `state` is `pending`."""

    order: int
    state: StepState
