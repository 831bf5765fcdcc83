"""What an import would change. The preview shows it, and the import stores it."""

from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from staffroom.accounts.models import User
from staffroom.user_import.schemas import CellError


class RowAction(StrEnum):
    CREATE = auto()
    UPDATE = auto()
    KEEP = auto()


@dataclass(frozen=True)
class PlannedRow:
    row_number: int
    email: str
    # None for a user that the import creates.
    user: User | None
    # These two are by `ImportRow` field name.
    stored_values: dict[str, Any]
    changes: dict[str, Any]

    @property
    def action(self) -> RowAction:
        if self.user is None:
            return RowAction.CREATE
        return RowAction.UPDATE if self.changes else RowAction.KEEP


@dataclass(frozen=True)
class ImportPlan:
    rows: list[PlannedRow]
    # Includes the users to create, and the existing managers that the file names.
    user_ids_by_email: dict[str, UUID]
    # A plan with errors is never stored.
    errors: list[CellError]
    # User-facing messages about the parts of the file that have no effect.
    warnings: list[str]

    def list_rows(self, action: RowAction) -> list[PlannedRow]:
        return [row for row in self.rows if row.action == action]
