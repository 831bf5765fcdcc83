"""Keyset pagination. A cursor is the sort key of a page's last row, as base64url JSON."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from functools import cached_property
from typing import Any, NamedTuple

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Row, bindparam, tuple_
from sqlalchemy.orm import QueryableAttribute

from staffroom.database import inline_constant
from staffroom.errors import ValidationFailedError
from staffroom.extensions import db
from staffroom.json_queries import AnySelect

PAGE_SIZE = 50
CURSOR_ADAPTER = TypeAdapter(list[object])

Rows = Sequence[Row[*tuple[Any, ...]]]
SortColumns = Sequence[QueryableAttribute[Any] | ColumnElement[Any]]


class RowPage(NamedTuple):
    rows: Rows
    next_cursor: str | None


class DictPage(NamedTuple):
    items: list[dict[str, Any]]
    next_cursor: str | None


class Pager:
    """Pages `statement`. The `order_by` columns must be non-null and jointly unique.

    A frequent query keeps one `Pager` and passes its values as `bindparam` parameters, since
    SQLAlchemy takes longer to build a large statement than PostgreSQL takes to run it.
    """

    def __init__(
        self,
        statement: AnySelect,
        *,
        order_by: SortColumns,
        descending: bool = False,
        page_size: int = PAGE_SIZE,
    ) -> None:
        self.order_by = order_by
        self.descending = descending
        self.page_size = page_size
        key_columns = [column.label(f"sort_key_{index}") for index, column in enumerate(order_by)]
        ordering = [column.desc() if descending else column.asc() for column in order_by]
        self.first_page_statement = (
            statement.add_columns(*key_columns)
            .order_by(*ordering)
            # The extra row shows whether there is a next page.
            .limit(inline_constant(page_size + 1))
        )

    @cached_property
    def later_page_statement(self) -> AnySelect:
        sort_key = tuple_(*self.order_by)
        last_key = tuple_(
            *(
                bindparam(f"last_key_{index}", type_=column.type)
                for index, column in enumerate(self.order_by)
            )
        )
        return self.first_page_statement.where(
            sort_key < last_key if self.descending else sort_key > last_key
        )

    @cached_property
    def key_adapters(self) -> list[TypeAdapter[Any]]:
        return [TypeAdapter(column.type.python_type) for column in self.order_by]

    def fetch_page(self, cursor: str | None, **parameters: object) -> RowPage:
        return self.build_page(db.session.execute(*self.apply_cursor(cursor, parameters)).all())

    def fetch_dicts(self, cursor: str | None, **parameters: object) -> DictPage:
        """Fetch a page of plain columns, without the ORM's autoflush and row processing."""
        result = db.session.connection().execute(*self.apply_cursor(cursor, parameters))
        names = tuple(result.keys())
        rows, next_cursor = self.build_page(result.all())
        return DictPage([dict(zip(names, row, strict=True)) for row in rows], next_cursor)

    def apply_cursor(
        self, cursor: str | None, parameters: dict[str, object]
    ) -> tuple[AnySelect, dict[str, object]]:
        if not cursor:
            return self.first_page_statement, parameters
        last_key = decode_cursor(cursor, self.key_adapters)
        key_parameters = {f"last_key_{index}": value for index, value in enumerate(last_key)}
        return self.later_page_statement, parameters | key_parameters

    def build_page(self, rows: Rows) -> RowPage:
        if len(rows) <= self.page_size:
            return RowPage(rows, next_cursor=None)
        last_key = rows[self.page_size - 1][-len(self.order_by) :]
        return RowPage(rows[: self.page_size], next_cursor=encode_cursor(last_key))


def fetch_page(
    statement: AnySelect,
    *,
    order_by: SortColumns,
    cursor: str | None,
    descending: bool = False,
    page_size: int = PAGE_SIZE,
) -> RowPage:
    """Fetch the rows after `cursor`, with a `Pager` that is used once."""
    pager = Pager(statement, order_by=order_by, descending=descending, page_size=page_size)
    return pager.fetch_page(cursor)


def encode_cursor(sort_key: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(sort_key)).decode()


def decode_cursor(cursor: str, key_adapters: Sequence[TypeAdapter[Any]]) -> list[object]:
    try:
        values = CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
        return [
            adapter.validate_python(value)
            for adapter, value in zip(key_adapters, values, strict=True)
        ]
    except ValueError as error:
        raise ValidationFailedError(
            "cursor is not a nextCursor of this list", field="cursor", reason="cursor_invalid"
        ) from error
