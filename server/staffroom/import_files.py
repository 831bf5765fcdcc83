"""Reads the files of the people import and the calendar import."""

from typing import IO

from staffroom.errors import ImportFileError

MAX_IMPORT_BYTES = 10 * 1024**2
FILE_TOO_LARGE_MESSAGE = "This file is larger than 10 MB. Choose a smaller one."


def read_import_file(stream: IO[bytes]) -> bytes:
    content = stream.read(MAX_IMPORT_BYTES + 1)
    if len(content) > MAX_IMPORT_BYTES:
        raise ImportFileError(FILE_TOO_LARGE_MESSAGE)
    if not content:
        raise ImportFileError("This file is empty.")
    return content


def decode_text(content: bytes, *, hint: str) -> str:
    """Decode UTF-8. `hint` tells the user how to save a file that has another encoding."""
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        line_number = error.object.count(b"\n", 0, error.start) + 1
        raise ImportFileError(
            f"This file’s encoding isn’t UTF-8, so line {line_number} can’t be read. {hint}"
        ) from error
    if "\x00" in text:
        raise ImportFileError(f"This file has NUL characters, so it isn’t plain text. {hint}")
    return text
