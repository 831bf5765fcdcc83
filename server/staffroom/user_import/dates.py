"""Parses the date formats of spreadsheets. An ambiguous text gives several candidates."""

import calendar
import re
import unicodedata
from collections.abc import Iterable
from datetime import date, timedelta

YEAR = r"(?P<year>(?:19|20)\d\d)"
SHORT_OR_FULL_YEAR = r"(?P<year>(?:19|20)?\d\d)"
MONTH = r"(?P<month>\d\d?)"
MONTH_NAME = r"(?P<month>[a-z]{3,9})"
DAY = r"(?P<day>\d\d?)(?:st|nd|rd|th)?"
SEPARATOR = r"[-/., ]+"
WEEKDAY = r"(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? )?"
TIME = r"\.?(?:(?:t|,? )\d\d?:\d\d.*)?"


def compile_format(*parts: str) -> re.Pattern[str]:
    return re.compile(WEEKDAY + SEPARATOR.join(parts) + TIME)


DAY_FIRST_FORMAT = compile_format(DAY, MONTH, SHORT_OR_FULL_YEAR)
# One text can match several of these.
AMBIGUOUS_FORMATS = {
    DAY_FIRST_FORMAT,
    compile_format(MONTH, DAY, SHORT_OR_FULL_YEAR),
    compile_format(rf"(?P<year>\d\d)-{MONTH}-{DAY}"),
}
FORMATS = {
    *AMBIGUOUS_FORMATS,
    compile_format(YEAR, MONTH, DAY),
    compile_format(YEAR, MONTH_NAME, DAY),
    compile_format(rf"{YEAR}(?P<month>\d\d)(?P<day>\d\d)"),
    compile_format(DAY, MONTH_NAME, SHORT_OR_FULL_YEAR),
    compile_format(MONTH_NAME, DAY, SHORT_OR_FULL_YEAR),
}
MONTH_NUMBERS = {
    name[:length].lower(): number
    for number, name in enumerate(calendar.month_name)
    for length in range(3, len(name) + 1)
}
# A date cell that lost its format is saved as the number of days since this date.
SERIAL_NUMBER_EPOCH = date(1899, 12, 30)
# As in POSIX, two-digit years stand for 1969 to 2068.
FIRST_SHORT_YEAR = 1969


def find_date_candidates(texts: Iterable[str]) -> dict[str, list[date]]:
    """Return the dates that each text of one column can mean: none if invalid, or several.

    A text such as 25/03/2024 settles the order of day and month for its whole column.
    """
    matches_by_text = {text: match_formats(text) for text in set(texts)}
    detected_formats = AMBIGUOUS_FORMATS & {
        next(iter(matches)) for matches in matches_by_text.values() if len(matches) == 1
    }
    return {
        text: select_candidates(text, matches, detected_formats)
        for text, matches in matches_by_text.items()
    }


def select_candidates(
    text: str, matches: dict[re.Pattern[str], date], detected_formats: set[re.Pattern[str]]
) -> list[date]:
    if re.fullmatch(r"[2-5]\d{4}", text):
        return [SERIAL_NUMBER_EPOCH + timedelta(days=int(text))]
    # The locales that separate with dots all write the day before the month.
    default_formats = {DAY_FIRST_FORMAT} if re.match(r"\d+\.", text) else set()
    formats = (detected_formats or default_formats) & matches.keys()
    return sorted({matches[date_format] for date_format in formats or matches})


def match_formats(text: str) -> dict[re.Pattern[str], date]:
    text = unicodedata.normalize("NFKC", text).lower()
    return {
        date_format: parsed_date
        for date_format in FORMATS
        if (match := date_format.fullmatch(text)) and (parsed_date := build_date(match))
    }


def build_date(match: re.Match[str]) -> date | None:
    year, month_text, day = int(match["year"]), match["month"], int(match["day"])
    if year < 100:
        year = FIRST_SHORT_YEAR + (year - FIRST_SHORT_YEAR) % 100
    month = int(month_text) if month_text.isdecimal() else MONTH_NUMBERS.get(month_text, 0)
    is_valid = 1 <= month <= 12 and 1 <= day <= calendar.monthrange(year, month)[1]
    return date(year, month, day) if is_valid else None
