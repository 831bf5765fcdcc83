import calendar

from wtforms import (
    BooleanField,
    FieldList,
    Form,
    FormField,
    HiddenField,
    RadioField,
    SelectField,
    StringField,
)

from staffroom.approvals.routing import ApproverRole
from staffroom.portal.forms.base import FilterForm, PortalForm
from staffroom.portal.forms.fields import DaysField, UserField, build_choices
from staffroom.portal.labels import ACCRUAL_METHOD_LABELS, APPROVER_ROLE_LABELS, CATEGORY_LABELS
from staffroom.request_types.models import RequestType, RequestTypeIcon
from staffroom.request_types.schemas import (
    MAX_ROUTE_STEP_COUNT,
    AccrualInput,
    RequestTypeInput,
    RequestTypeQuery,
)

ICON_LABELS = {icon.value: icon.replace("-", " ").capitalize() for icon in RequestTypeIcon}
EXPIRY_LABELS = {str(month): f"End of {calendar.month_name[month]}" for month in range(1, 13)}


class RequestTypeFilterForm(FilterForm[RequestTypeQuery]):
    input_model = RequestTypeQuery

    is_archived = HiddenField()


class RouteStepForm(Form):
    role = SelectField("Approver", choices=build_choices(APPROVER_ROLE_LABELS, "Add a step"))
    named_user_id = UserField("Person")

    def collect_values(self) -> dict[str, object]:
        is_named = self.role.data == ApproverRole.NAMED_USER
        return {
            "role": self.role.data,
            "named_user_id": self.named_user_id.data if is_named else None,
        }


class RequestTypeForm(PortalForm[RequestTypeInput]):
    """Has the fields of both `RequestTypeInput` and its `AccrualInput`."""

    input_model = RequestTypeInput

    label = StringField("Name")
    code = StringField("Code", description="Identifies the type in the payroll export.")
    category = SelectField("Category", choices=build_choices(CATEGORY_LABELS))
    icon = RadioField("Icon", choices=build_choices(ICON_LABELS), default=RequestTypeIcon.CALENDAR)
    allows_half_day = BooleanField(
        "Allow half days", description="A request can start or end at midday.", default=True
    )
    needs_destination = BooleanField("Ask for a destination", description="People must say where.")
    counts_calendar_days = BooleanField(
        "Count calendar days", description="Weekends and holidays count too."
    )
    route = FieldList(
        FormField(RouteStepForm),
        min_entries=MAX_ROUTE_STEP_COUNT,
        max_entries=MAX_ROUTE_STEP_COUNT,
        default=[{"role": ApproverRole.MANAGER}],
    )
    uses_balance = BooleanField(
        "Limit the days with a balance", description="Each person gets a yearly allowance."
    )
    annual_days = DaysField("Days a year", description="A person’s own allowance replaces it.")
    method = SelectField("Granted", choices=build_choices(ACCRUAL_METHOD_LABELS))
    max_carry_over_days = DaysField(
        "Most days to carry over", description="Empty carries over every unused day.", default="0"
    )
    carry_over_expiry_month = SelectField(
        "Carried days expire", choices=build_choices(EXPIRY_LABELS, "Never")
    )
    max_negative_days = DaysField(
        "Days in advance", description="How far a balance may go below zero.", default="0"
    )

    def __init__(self, request_type: RequestType | None) -> None:
        policy = request_type.accrual if request_type else None
        accrual_values = dict(AccrualInput.model_validate(policy)) if policy else {}
        super().__init__(request_type, **accrual_values)
        if request_type:
            self.disable_fields(["code", "category"], "This can’t be changed.")

    def parse_input(self) -> RequestTypeInput:
        values = self.collect_values(RequestTypeInput)
        values["route"] = [step.form.collect_values() for step in self.route if step.form.role.data]
        if self.uses_balance.data:
            values["accrual"] = {
                **self.collect_values(AccrualInput),
                "max_carry_over_days": self.max_carry_over_days.data or None,
            }
        return RequestTypeInput.model_validate(values)
