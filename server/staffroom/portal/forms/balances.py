from wtforms import HiddenField, SelectField, StringField
from wtforms.fields.choices import SelectChoice

from staffroom.balances.directory import list_balance_years
from staffroom.balances.schemas import AdjustmentInput, AllowanceInput, BalanceDirectoryQuery
from staffroom.portal.forms.base import FilterForm, PortalForm
from staffroom.portal.forms.fields import DaysField, build_choices
from staffroom.portal.forms.users import UserFilterForm


def list_year_choices() -> list[SelectChoice]:
    return build_choices({str(year): str(year) for year in list_balance_years()})


class BalanceFilterForm(FilterForm[BalanceDirectoryQuery]):
    input_model = BalanceDirectoryQuery

    query = UserFilterForm.query
    department = UserFilterForm.department
    is_active = UserFilterForm.is_active
    type_id = HiddenField()
    year = SelectField("Year", choices=list_year_choices)


class AdjustmentForm(PortalForm[AdjustmentInput]):
    input_model = AdjustmentInput

    type_id = HiddenField()
    year = HiddenField()
    # The decimal keypad of iOS has no minus sign.
    days = DaysField(
        "Days", description="2 adds two days, and -0.5 takes half a day away.", render_kw=None
    )
    reason = StringField("Reason", description="They see it in the app.")


class AllowanceForm(PortalForm[AllowanceInput]):
    input_model = AllowanceInput

    type_id = HiddenField()
    annual_days = DaysField("Days a year", description="Empty uses the company’s allowance.")
