"""The declarative base, and the column types and SQL expressions that features share."""

from collections.abc import Iterable
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Enum,
    Index,
    MetaData,
    Numeric,
    SQLColumnExpression,
    Text,
    any_,
    func,
    literal,
    literal_column,
    text,
)
from sqlalchemy.orm import DeclarativeBase, QueryableAttribute, mapped_column

from staffroom.clock import get_utc_now

# Sorts and lowercases every script, whatever locale the database was created with.
UNICODE_COLLATION = "und-x-icu"

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreatedAt = Annotated[datetime, mapped_column(default=get_utc_now)]


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        datetime: DateTime(timezone=True),
        Decimal: Numeric(6, 2),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def build_unique_index(column_name: str) -> Index:
    """Like `unique=True`, for a column that can change in a table that foreign keys refer to.

    PostgreSQL treats a column with a full unique index as a key. Its update blocks the foreign key
    checks on the row, which can deadlock. A partial index makes no key.
    """
    condition = text(f"{column_name} IS NOT NULL")
    return Index(None, column_name, unique=True, postgresql_where=condition)


def equals_any(column: QueryableAttribute[Any], values: Iterable[object]) -> ColumnElement[bool]:
    """Like `in_`, but with one array parameter, which is faster for thousands of values."""
    return column == any_(literal(list(values), ARRAY(column.type)))


def contains_text(
    column: SQLColumnExpression[Any], text: SQLColumnExpression[str] | str
) -> ColumnElement[bool]:
    """Build the condition that `column` contains `text`, ignoring case and accents."""
    return func.strpos(normalize_text(column), normalize_text(text)) > 0


def normalize_text(value: SQLColumnExpression[Any] | str) -> ColumnElement[str]:
    return func.lower(func.unaccent(value, type_=Text).collate(UNICODE_COLLATION))


def equals_constant(column: QueryableAttribute[Any], *values: StrEnum) -> ColumnElement[bool]:
    """Like `in_`, but with `values` inlined, so that no call has to expand them as parameters."""
    return column.in_([inline_constant(value) for value in values])


def inline_constant(value: int | StrEnum) -> ColumnElement[Any]:
    """Write `value` into the SQL, so that a generic plan can use it for a limit or an index."""
    return literal_column(f"'{value}'" if isinstance(value, StrEnum) else f"{value:d}")
