"""Fields that several forms share."""

from collections.abc import Mapping
from decimal import Decimal
from functools import partial
from uuid import UUID

from wtforms import Form, SelectField, SelectMultipleField, StringField
from wtforms.fields.choices import SelectChoice

from staffroom.accounts.directory import list_users_by_id


def build_choices(labels: Mapping[str, str], blank_label: str | None = None) -> list[SelectChoice]:
    choices = [SelectChoice(value, label) for value, label in labels.items()]
    return [SelectChoice("", blank_label), *choices] if blank_label else choices


def normalize_days(value: Decimal | str | None) -> str | None:
    """Drop a stored value's trailing zeros, and accept a decimal comma and a minus sign."""
    if isinstance(value, Decimal):
        return f"{value.normalize():f}"
    return value and value.replace(",", ".").replace("−", "-")


def parse_user_id(value: UUID | str) -> UUID | None:
    return UUID(str(value)) if value else None


def list_selected_user_choices(_form: Form, field: SelectField) -> list[SelectChoice]:
    if not field.data:
        return []
    user_ids = field.data if isinstance(field.data, list) else [field.data]
    return [SelectChoice(str(user.id), user.display_name) for user in list_users_by_id(user_ids)]


# These two keep the typed text, which the form's Pydantic input parses.
DateTextField = partial(StringField, render_kw={"type": "date"})
DaysField = partial(StringField, filters=[normalize_days], render_kw={"inputmode": "decimal"})

# The page holds only the selected users. The browser searches for the others as the user types.
UserField = partial(
    SelectField,
    coerce=parse_user_id,
    choices=list_selected_user_choices,
    render_kw={"data-user-picker": True},
)
UsersField = partial(SelectMultipleField, **UserField.keywords)
