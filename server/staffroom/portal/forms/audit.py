from wtforms import SelectField
from wtforms.fields.choices import SelectChoice

from staffroom.audit.queries import list_recorded_actions
from staffroom.audit.schemas import AuditQuery
from staffroom.portal.audit_descriptions import describe_action
from staffroom.portal.forms.base import FilterForm
from staffroom.portal.forms.fields import DateTextField, UserField, build_choices


def list_action_choices() -> list[SelectChoice]:
    actions = sorted(list_recorded_actions(), key=describe_action)
    return build_choices({action: describe_action(action) for action in actions}, "All events")


class AuditFilterForm(FilterForm[AuditQuery]):
    input_model = AuditQuery

    user_id = UserField("Person")
    action = SelectField("Event", choices=list_action_choices)
    start_date = DateTextField("From")
    end_date = DateTextField("To")
