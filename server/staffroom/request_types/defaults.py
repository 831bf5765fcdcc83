"""The request types of a new company."""

from staffroom.approvals.routing import ApproverRole
from staffroom.request_types.models import ANNUAL_TYPE_CODE, RequestCategory, RequestTypeIcon
from staffroom.request_types.schemas import AccrualInput, RequestTypeInput, RouteStepInput

MANAGER_STEP = RouteStepInput(role=ApproverRole.MANAGER)
HR_STEP = RouteStepInput(role=ApproverRole.HR)

DEFAULT_REQUEST_TYPES = [
    RequestTypeInput(
        code=ANNUAL_TYPE_CODE,
        category=RequestCategory.LEAVE,
        label="Annual leave",
        icon=RequestTypeIcon.SUN,
        route=[MANAGER_STEP, HR_STEP],
        accrual=AccrualInput(annual_days=20, max_carry_over_days=5, carry_over_expiry_month=3),
    ),
    RequestTypeInput(
        code="excused",
        category=RequestCategory.LEAVE,
        label="Excused leave",
        icon=RequestTypeIcon.CLOCK,
        route=[MANAGER_STEP],
        accrual=AccrualInput(annual_days=5),
    ),
    RequestTypeInput(
        code="sick",
        category=RequestCategory.LEAVE,
        label="Sick leave",
        icon=RequestTypeIcon.THERMOMETER,
        route=[MANAGER_STEP],
    ),
    RequestTypeInput(
        code="unpaid",
        category=RequestCategory.LEAVE,
        label="Unpaid leave",
        icon=RequestTypeIcon.PAUSE_CIRCLE,
        route=[MANAGER_STEP, HR_STEP],
    ),
    RequestTypeInput(
        code="out_of_town",
        category=RequestCategory.DUTY,
        label="Out-of-town duty",
        icon=RequestTypeIcon.BRIEFCASE,
        allows_half_day=False,
        needs_destination=True,
        route=[MANAGER_STEP, HR_STEP],
    ),
    RequestTypeInput(
        code="in_town",
        category=RequestCategory.DUTY,
        label="In-town duty",
        icon=RequestTypeIcon.MAP_PIN,
        needs_destination=True,
        route=[MANAGER_STEP],
    ),
    RequestTypeInput(
        code="remote",
        category=RequestCategory.DUTY,
        label="Remote work",
        icon=RequestTypeIcon.MONITOR,
        route=[MANAGER_STEP],
    ),
    RequestTypeInput(
        code="field",
        category=RequestCategory.DUTY,
        label="Field work",
        icon=RequestTypeIcon.TRUCK,
        needs_destination=True,
        route=[MANAGER_STEP],
    ),
]
