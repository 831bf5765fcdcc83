from uuid import uuid4

from wtforms import HiddenField, SelectField, StringField, TextAreaField
from wtforms.fields.choices import SelectChoice

from staffroom.accounts.models import Role
from staffroom.approvals.schemas import ReassignmentInput
from staffroom.employee_requests.schemas import (
    CancellationInput,
    RecordingInput,
    RequestDirectoryQuery,
)
from staffroom.portal.access import get_portal_user
from staffroom.portal.forms.base import FilterForm, PortalForm
from staffroom.portal.forms.fields import DateTextField, UserField, build_choices
from staffroom.portal.labels import CATEGORY_LABELS, HALF_DAY_LABELS
from staffroom.request_types.models import RequestCategory, RequestType
from staffroom.request_types.queries import list_all_types


def build_type_choice(request_type: RequestType) -> SelectChoice:
    group_label = CATEGORY_LABELS[request_type.category]
    return SelectChoice(str(request_type.id), request_type.label, optgroup=group_label)


def list_requestable_type_choices() -> list[SelectChoice]:
    type_choices = [build_type_choice(item) for item in list_all_types() if not item.is_archived]
    return [SelectChoice("", "Choose a type"), *type_choices]


def list_type_filter_choices() -> list[SelectChoice]:
    is_hr = get_portal_user().role is Role.HR
    type_choices = [
        build_type_choice(request_type)
        for request_type in list_all_types()
        if is_hr or request_type.category is RequestCategory.DUTY
    ]
    return [*build_choices({"leave": "All leave", "duty": "All duty"}, "All types"), *type_choices]


class RequestFilterForm(FilterForm[RequestDirectoryQuery]):
    input_model = RequestDirectoryQuery

    status = HiddenField()
    user_id = UserField("Person")
    type = SelectField("Type", choices=list_type_filter_choices)
    start_date = DateTextField("From")
    end_date = DateTextField("To")


class RecordingForm(PortalForm[RecordingInput]):
    input_model = RecordingInput

    idempotency_key = HiddenField(default=lambda: str(uuid4()))
    user_id = UserField("Person")
    type_id = SelectField("Type", choices=list_requestable_type_choices)
    start = DateTextField("First day")
    end = DateTextField("Last day", description="Empty records a single day.")
    half_day = SelectField("Half day", choices=build_choices(HALF_DAY_LABELS, "No half day"))
    destination = StringField("Destination", description="For duty away from the workplace.")
    reason = TextAreaField("Reason", description="Optional.")


class ReassignmentForm(PortalForm[ReassignmentInput]):
    input_model = ReassignmentInput

    approver_id = UserField(
        "New approver", description="They can then read the whole request, and decide in the app."
    )


class CancellationForm(PortalForm[CancellationInput]):
    input_model = CancellationInput

    reason = TextAreaField(
        "Reason", description="The employee, the approvers and administrators see it."
    )
