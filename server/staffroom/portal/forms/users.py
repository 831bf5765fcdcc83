from wtforms import EmailField, SearchField, SelectField, StringField
from wtforms.fields.choices import SelectChoice

from staffroom.accounts.directory import list_departments
from staffroom.accounts.models import Role, User
from staffroom.accounts.permissions import get_restricted_fields
from staffroom.accounts.schemas import DirectoryQuery, UserInput
from staffroom.accounts.service import get_field_value
from staffroom.calendars.queries import list_calendars
from staffroom.portal.forms.base import FilterForm, PortalForm
from staffroom.portal.forms.fields import DateTextField, DaysField, UserField, build_choices
from staffroom.portal.labels import ROLE_LABELS


def list_calendar_choices() -> list[SelectChoice]:
    names = {str(calendar.id): calendar.name for calendar in list_calendars()}
    return build_choices(names, "Company default")


def list_department_choices() -> list[SelectChoice]:
    return build_choices({name: name for name in list_departments()}, "All departments")


class UserFilterForm(FilterForm[DirectoryQuery]):
    input_model = DirectoryQuery

    query = SearchField("Search by name or email")
    department = SelectField("Department", choices=list_department_choices)
    role = SelectField("Role", choices=build_choices(ROLE_LABELS, "All roles"))
    is_active = SelectField("Status", choices=build_choices({"false": "Deactivated"}, "Active"))


class UserForm(PortalForm[UserInput]):
    input_model = UserInput

    display_name = StringField("Full name")
    email = EmailField("Work email")
    job_title = StringField("Job title")
    department = StringField("Department", render_kw={"list": "departments"})
    manager_id = UserField("Manager", description="Approves this person’s requests.")
    calendar_id = SelectField(
        "Calendar", choices=list_calendar_choices, description="Working days and holidays."
    )
    hire_date = DateTextField("Hire date", description="Leave is prorated in the first year.")
    annual_days = DaysField(
        "Annual leave allowance", description="Days a year. Empty uses the default."
    )
    role = SelectField(
        "Role",
        choices=build_choices(ROLE_LABELS),
        default=Role.EMPLOYEE,
        description="HR manages people and leave. Administrators also manage devices and roles.",
    )

    def __init__(self, user: User | None, *, actor: User) -> None:
        super().__init__(user, annual_days=get_field_value(user, "annual_days") if user else None)
        if user and user.manager and not user.manager.is_active:
            self.manager_id.description = "This manager is deactivated. Choose a new one."
        restricted_fields = get_restricted_fields(user, actor=actor)
        self.disable_fields(restricted_fields, "Only an administrator can change this.")
