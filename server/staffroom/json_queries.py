"""Has PostgreSQL build nested results as JSON, which takes one statement and no ORM entity."""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    ScalarSelect,
    Select,
    SQLColumnExpression,
    Text,
    cast,
    func,
    literal_column,
    select,
)

AnySelect = Select[*tuple[Any, ...]]

EMPTY_JSON_ARRAY: ColumnElement[Any] = literal_column("'[]'")


def build_json_object(**columns: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    arguments: list[SQLColumnExpression[Any]] = []
    for key, column in columns.items():
        arguments += [literal_column(f"'{key}'"), column]
    return func.json_build_object(*arguments)


def aggregate_json_array(
    element: SQLColumnExpression[Any], *, order_by: SQLColumnExpression[Any]
) -> ColumnElement[Any]:
    return func.coalesce(func.json_agg(element).aggregate_order_by(order_by), EMPTY_JSON_ARRAY)


def build_array_subquery(statement: AnySelect) -> ScalarSelect[Any]:
    """Build a subquery whose value is an array with one object for each row of `statement`."""
    rows = statement.subquery().table_valued()
    return select(func.coalesce(func.json_agg(rows), EMPTY_JSON_ARRAY)).scalar_subquery()


def build_object_subquery(statement: AnySelect) -> ScalarSelect[Any]:
    """Build a subquery whose value is the only row of `statement`, or null."""
    return select(func.to_json(statement.subquery().table_valued())).scalar_subquery()


def select_json_text(statement: AnySelect) -> Select[str]:
    """Select the rows of `statement` as one document, for Pydantic's `validate_json`."""
    return select(cast(build_array_subquery(statement), Text))
