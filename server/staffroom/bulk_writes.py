"""Writes thousands of rows with one statement and one parameter, bypassing the ORM's entities."""

from collections.abc import Mapping, Sequence

from pydantic_core import to_json
from sqlalchemy import JSON, TableValuedAlias, cast, column, func, inspect, literal, select, update
from sqlalchemy.dialects.postgresql import Insert, insert

from staffroom.database import Model
from staffroom.extensions import db

# Values by column name. Every row has the same names.
Rows = Sequence[Mapping[str, object]]


def build_insert(model: type[Model], rows: Rows) -> Insert:
    """`rows` must not be empty."""
    return insert(model).from_select(list(rows[0]), select(build_row_source(model, rows)))


def update_rows(model: type[Model], rows: Rows) -> None:
    """Update the row that has the primary key of each of `rows`."""
    if not rows:
        return
    source = build_row_source(model, rows)
    key_values = {key.name: source.c[key.name] for key in inspect(model).primary_key}
    db.session.execute(
        update(model)
        .filter_by(**key_values)
        .values({item.name: item for item in source.c if item.name not in key_values})
        .execution_options(synchronize_session=False)
    )


def build_row_source(model: type[Model], rows: Rows) -> TableValuedAlias:
    columns = [column(name, inspect(model).columns[name].type) for name in rows[0]]
    document = cast(literal(to_json(rows).decode()), JSON)
    return func.json_to_recordset(document).table_valued(*columns).render_derived(with_types=True)
