from wtforms import HiddenField, RadioField, SearchField, SelectField
from wtforms.fields.choices import SelectChoice

from staffroom.devices.queries import count_users_without_device
from staffroom.devices.schemas import CodeDistributionInput, DeviceQuery
from staffroom.mailing import is_mail_configured
from staffroom.portal.formatting import format_count
from staffroom.portal.forms.base import FilterForm, PortalForm
from staffroom.portal.forms.fields import UsersField, build_choices
from staffroom.portal.labels import PLATFORM_LABELS, SECURITY_LEVEL_LABELS


def list_audience_choices() -> list[SelectChoice]:
    people = format_count(count_users_without_device(), "person", "people")
    return build_choices(
        {"without_device": f"Everyone without a phone ({people})", "selected": "People I choose"}
    )


def list_delivery_choices() -> list[SelectChoice]:
    mail_choice = SelectChoice("mail", "Email each person their code")
    print_choice = SelectChoice("print", "Show the codes here, to print or hand over")
    return [mail_choice, print_choice] if is_mail_configured() else [print_choice]


class DeviceFilterForm(FilterForm[DeviceQuery]):
    input_model = DeviceQuery

    status = HiddenField()
    query = SearchField("Search by person, model or code")
    platform = SelectField("Platform", choices=build_choices(PLATFORM_LABELS, "All platforms"))
    security_level = SelectField("Key", choices=build_choices(SECURITY_LEVEL_LABELS, "All keys"))


class CodeDistributionForm(PortalForm[CodeDistributionInput]):
    input_model = CodeDistributionInput

    audience = RadioField(
        "Who needs a code?", choices=list_audience_choices, default="without_device"
    )
    user_ids = UsersField("People")
    delivery = RadioField(
        "How do they get it?",
        choices=list_delivery_choices,
        default=lambda: list_delivery_choices()[0].value,
    )
