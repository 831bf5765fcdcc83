"""Keyset pagination. A cursor is the sort key of a page's last row, as base64url JSON."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from typing import Any, NamedTuple

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Row, Select, tuple_
from sqlalchemy.orm import QueryableAttribute

from staffroom.errors import ValidationFailedError
from staffroom.extensions import db

PAGE_SIZE = 50

SortColumns = Sequence[QueryableAttribute[Any] | ColumnElement[Any]]


class RowPage(NamedTuple):
    rows: Sequence[Row[*tuple[Any, ...]]]
    next_cursor: str | None


def fetch_page(
    statement: Select[*tuple[Any, ...]],
    *,
    order_by: SortColumns,
    cursor: str | None,
    descending: bool = False,
    page_size: int = PAGE_SIZE,
) -> RowPage:
    """Fetch the rows after `cursor`. The `order_by` columns must be non-null and jointly unique."""
    if cursor:
        sort_key, last_key = tuple_(*order_by), decode_cursor(cursor, order_by)
        statement = statement.where(sort_key < last_key if descending else sort_key > last_key)

    key_columns = [column.label(f"sort_key_{index}") for index, column in enumerate(order_by)]
    ordering = [column.desc() if descending else column.asc() for column in order_by]
    rows = db.session.execute(
        statement.add_columns(*key_columns).order_by(*ordering).limit(page_size + 1)
    ).all()

    if len(rows) <= page_size:
        return RowPage(rows, next_cursor=None)
    last_row = rows[page_size - 1]
    return RowPage(rows[:page_size], next_cursor=encode_cursor(last_row[-len(order_by) :]))


def encode_cursor(sort_key: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(sort_key)).decode()


def decode_cursor(cursor: str, order_by: SortColumns) -> tuple[Any, ...]:
    try:
        values = TypeAdapter(list[object]).validate_json(urlsafe_b64decode(cursor))
        return tuple(
            TypeAdapter(column.type.python_type).validate_python(value)
            for column, value in zip(order_by, values, strict=True)
        )
    except ValueError as error:
        raise ValidationFailedError(
            "cursor is not a nextCursor of this list", field="cursor", reason="cursor_invalid"
        ) from error
