"""The files of attachments in UPLOAD_DIRECTORY."""

import logging
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryFile
from typing import Literal
from uuid import uuid4

from werkzeug.utils import secure_filename

from staffroom.context import get_settings
from staffroom.errors import ServiceUnavailableError

MAX_STORED_NAME_LENGTH = 100

logger = logging.getLogger(__name__)


@contextmanager
def translate_os_error(operation: Literal["read from", "write to"]) -> Iterator[None]:
    try:
        yield
    except OSError as error:
        message = f"Cannot {operation} UPLOAD_DIRECTORY: {error.strerror}"
        logger.error(message)
        raise ServiceUnavailableError(message) from error


def check_directory_writable() -> None:
    directory = get_settings().upload_directory
    with translate_os_error("write to"):
        directory.mkdir(parents=True, exist_ok=True)
        with TemporaryFile(dir=directory) as file:
            # A full disk still accepts an empty file.
            file.write(b"\0")


def create_storage_key(file_name: str) -> str:
    random_key = uuid4().hex
    stored_name = secure_filename(file_name)[-MAX_STORED_NAME_LENGTH:]
    # The prefix spreads the files over 256 directories.
    return f"{random_key[:2]}/{random_key}-{stored_name}"


def get_content_path(storage_key: str) -> Path:
    return get_settings().upload_directory.absolute() / storage_key


def get_thumbnail_path(storage_key: str) -> Path:
    return get_content_path(f"{storage_key}.thumbnail")


def write_content(storage_key: str, chunks: Iterable[bytes]) -> None:
    path = get_content_path(storage_key)
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("xb") as file:
        file.writelines(chunks)


def delete_files(storage_keys: Iterable[str]) -> None:
    """Delete files that no row refers to. A failure is only logged: it cannot undo a commit."""
    for storage_key in storage_keys:
        try:
            get_content_path(storage_key).unlink(missing_ok=True)
            get_thumbnail_path(storage_key).unlink(missing_ok=True)
        except OSError as error:
            logger.error("Could not delete storage_key=%s: %s", storage_key, error.strerror)
