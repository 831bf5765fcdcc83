from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from typing import Generic, TypeVar

from flask import request
from pydantic import BaseModel, ValidationError
from pydantic.alias_generators import to_snake
from werkzeug.datastructures import MultiDict
from wtforms import Form, HiddenField

from staffroom.errors import ServiceError, ValidationFailedError
from staffroom.extensions import db
from staffroom.portal.error_messages import (
    describe_input_error,
    describe_service_error,
    is_input_error,
)

InputT = TypeVar("InputT", bound=BaseModel)


class PortalForm(Form, Generic[InputT]):
    """A form whose fields have the names of the fields of `input_model`."""

    input_model: type[InputT]

    def __init__(self, entity: object = None, **stored_values: object) -> None:
        """Show the submitted values, or else the attributes of `entity` and `stored_values`."""
        super().__init__(self.get_submitted_values(), entity, data=stored_values)

    def get_submitted_values(self) -> MultiDict[str, str] | None:
        # WTForms reads an empty submission as a form whose checkboxes were all cleared.
        return request.form if self.is_submitted() else None

    def is_submitted(self) -> bool:
        return request.method == "POST"

    def disable_fields(self, field_names: Iterable[str], description: str) -> None:
        """Keep the stored values of these fields, whatever was submitted."""
        for field in (self[name] for name in field_names if name in self):
            field.process(None, field.object_data)
            field.flags.disabled = True
            field.description = description

    def parse_input(self) -> InputT:
        return self.input_model.model_validate(self.collect_values(self.input_model))

    def collect_values(self, model: type[BaseModel]) -> dict[str, object]:
        """Collect the fields of `model`. A blank one takes its default, or is left out."""
        values = {}
        for field in (self[name] for name in model.model_fields if name in self):
            model_field = model.model_fields[field.name]
            if field.data not in (None, []) and str(field.data).strip():
                values[field.name] = field.data
            elif not model_field.is_required():
                values[field.name] = model_field.get_default(call_default_factory=True)
        return values

    @contextmanager
    def capture_errors(self) -> Iterator[None]:
        """Catch an input error in the block, and attach its message to its field."""
        try:
            yield
        except ValidationError as error:
            for item in error.errors():
                # The field of a nested model comes last in its path.
                path_names = [part for part in item["loc"] if isinstance(part, str)]
                field_name = to_snake(path_names[-1]) if path_names else ""
                self.add_error(field_name, describe_input_error(field_name, item))
        except ServiceError as error:
            if not is_input_error(error):
                raise
            db.session.rollback()
            field_name = to_snake(error.field) if isinstance(error, ValidationFailedError) else ""
            self.add_error(field_name, describe_service_error(error))

    def add_error(self, field_name: str, message: str) -> None:
        """Show `message` beside the field, or above the form if no such field is visible."""
        if field_name in self and not isinstance(self[field_name], HiddenField):
            self[field_name].errors = [message]
        else:
            self.form_errors.append(message)


class FilterForm(PortalForm[InputT]):
    """The filters and cursor of a list, read from the query string."""

    cursor = HiddenField()

    def get_submitted_values(self) -> MultiDict[str, str]:
        return request.args
