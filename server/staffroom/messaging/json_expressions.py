"""SQL expressions that nest related rows as JSON, so that one statement loads a whole page."""

from itertools import chain
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, func, literal_column


def build_json_object(**columns: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    pairs: list[tuple[SQLColumnExpression[Any], ...]] = [
        (literal_column(f"'{key}'"), column) for key, column in columns.items()
    ]
    return func.json_build_object(*chain.from_iterable(pairs))


def aggregate_json_array(
    element: SQLColumnExpression[Any], *, order_by: SQLColumnExpression[Any]
) -> ColumnElement[Any]:
    return func.coalesce(
        func.json_agg(element).aggregate_order_by(order_by), literal_column("'[]'")
    )
