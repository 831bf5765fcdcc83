from wtforms import SelectField, StringField

from staffroom.company.schemas import TIME_ZONES, CompanyInput
from staffroom.portal.forms.base import PortalForm
from staffroom.portal.forms.fields import build_choices


class CompanyForm(PortalForm[CompanyInput]):
    input_model = CompanyInput

    name = StringField("Company name", description="The app shows it as the server’s name.")
    time_zone = SelectField(
        "Time zone",
        choices=build_choices({name: name.replace("_", " ") for name in sorted(TIME_ZONES)}),
        description="Decides when a day starts for leave, and the times in this portal.",
        render_kw={"data-searchable": True},
    )
