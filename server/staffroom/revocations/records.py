"""One empty file in UPLOAD_DIRECTORY for each device and user whose access has ended.

Every machine shares that directory, and copying a backup over it removes no newer file.
"""

import logging
from pathlib import Path
from typing import Literal
from uuid import UUID

from staffroom.context import get_settings

RecordKind = Literal["device", "user"]

logger = logging.getLogger(__name__)


def write_revocation_record(kind: RecordKind, subject_id: UUID) -> None:
    """Log and store the revocation. A storage failure must not keep the access open."""
    logger.warning("Revoked %s_id=%s", kind, subject_id)
    try:
        get_record_directory().mkdir(parents=True, exist_ok=True)
        get_record_path(kind, subject_id).touch()
    except OSError as error:
        logger.error("Could not record the revocation of %s_id=%s: %s", kind, subject_id, error)


def delete_revocation_record(kind: RecordKind, subject_id: UUID) -> None:
    get_record_path(kind, subject_id).unlink(missing_ok=True)


def list_revoked_ids(kind: RecordKind) -> list[UUID]:
    # `iterdir` raises for an unreadable directory, in which `glob` would find nothing.
    paths = get_record_directory().iterdir() if get_record_directory().exists() else ()
    return [UUID(path.stem) for path in paths if path.suffix == f".{kind}"]


def get_record_path(kind: RecordKind, subject_id: UUID) -> Path:
    return get_record_directory() / f"{subject_id}.{kind}"


def get_record_directory() -> Path:
    return get_settings().upload_directory / "revocations"
