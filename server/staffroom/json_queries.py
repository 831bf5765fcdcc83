"""Has PostgreSQL build nested results as JSON, which takes one statement and no ORM entity."""

from typing import Any

from sqlalchemy import ScalarSelect, Select, Text, cast, func, literal_column, select

AnySelect = Select[*tuple[Any, ...]]


def build_json_array(statement: AnySelect) -> ScalarSelect[Any]:
    """Build a subquery whose value is an array with one object for each row of `statement`."""
    rows = statement.subquery().table_valued()
    return select(func.coalesce(func.json_agg(rows), literal_column("'[]'"))).scalar_subquery()


def build_json_object(statement: AnySelect) -> ScalarSelect[Any]:
    """Build a subquery whose value is the only row of `statement`, or null."""
    return select(func.to_json(statement.subquery().table_valued())).scalar_subquery()


def select_json_text(statement: AnySelect) -> Select[str]:
    """Select the rows of `statement` as one document, for Pydantic's `validate_json`."""
    return select(cast(build_json_array(statement), Text))
