import re
import unicodedata

# Copying from web pages and mail programs adds these. The joiners that some scripts need stay.
INVISIBLE_CHARACTER_PATTERN = re.compile("[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")


def format_cell(value: object) -> str:
    """Return the text of a cell on one line, in NFC and without invisible characters."""
    if value is None:
        return ""
    # A spreadsheet shows 15 significant digits, which hides the rounding error of a formula.
    text = f"{value:.15g}" if isinstance(value, float) else str(value)
    visible_text = INVISIBLE_CHARACTER_PATTERN.sub("", unicodedata.normalize("NFC", text))
    return " ".join(visible_text.split())
