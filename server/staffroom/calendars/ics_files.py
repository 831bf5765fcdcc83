"""Reads the dates of an iCalendar (.ics) file."""

from collections import defaultdict
from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import recurring_ical_events
from icalendar import Calendar, Component

from staffroom.calendars.models import CalendarExceptionKind
from staffroom.calendars.recurrence_limits import check_recurrences
from staffroom.calendars.schemas import MAX_EXCEPTION_NAME_LENGTH, CalendarExceptionInput
from staffroom.errors import ImportFileError
from staffroom.import_files import decode_text
from staffroom.threads import run_in_thread

MAX_LINE_COUNT = 30_000
MAX_DATE_COUNT = 366
DEFAULT_NAME = "Holiday"
EXPORT_HINT = "Export or download the calendar again as an .ics file."


@run_in_thread
def read_ics_dates(content: bytes, years: range, time_zone: str) -> list[CalendarExceptionInput]:
    """Return a holiday for each date in `years` that an event covers, in date order."""
    text = decode_text(content, hint=EXPORT_HINT).strip()
    check_calendar_text(text)
    try:
        names_by_date = collect_event_names(text, years, ZoneInfo(time_zone))
    # The libraries read a malformed property only when it is used, with no common exception.
    except (AttributeError, LookupError, OverflowError, TypeError, ValueError) as error:
        raise ImportFileError(
            f"This calendar has an entry that can’t be read. {EXPORT_HINT}"
        ) from error
    if not names_by_date:
        raise ImportFileError(f"This calendar has no dates in {years[0]} or {years[-1]}.")
    return [
        CalendarExceptionInput(
            date=day,
            kind=CalendarExceptionKind.HOLIDAY,
            name="; ".join(sorted(names))[:MAX_EXCEPTION_NAME_LENGTH],
        )
        for day, names in sorted(names_by_date.items())
    ]


def check_calendar_text(text: str) -> None:
    if not text.upper().startswith("BEGIN:VCALENDAR"):
        raise ImportFileError(f"This file isn’t a calendar. {EXPORT_HINT}")
    if not text.upper().endswith("END:VCALENDAR"):
        raise ImportFileError(f"The end of this calendar is missing. {EXPORT_HINT}")
    if text.count("\n") >= MAX_LINE_COUNT:
        raise ImportFileError(
            f"This calendar has more than {MAX_LINE_COUNT:,} lines. Export only the holidays."
        )


def collect_event_names(text: str, years: range, time_zone: ZoneInfo) -> dict[date, set[str]]:
    start_date, end_date = date(years[0], 1, 1), date(years[-1], 12, 31)
    names_by_date: dict[date, set[str]] = defaultdict(set)
    for event in expand_events(text, start_date, end_date):
        name = " ".join(str(event.get("SUMMARY", "")).split()) or DEFAULT_NAME
        first_date, last_date = get_date_span(event, time_zone)
        first_date, last_date = max(first_date, start_date), min(last_date, end_date)
        for offset in range((last_date - first_date).days + 1):
            names_by_date[first_date + timedelta(days=offset)].add(name)
        if len(names_by_date) > MAX_DATE_COUNT:
            raise ImportFileError(
                f"With “{name}”, this calendar covers more than {MAX_DATE_COUNT} dates in "
                f"{years[0]} and {years[-1]}. Export only the holidays."
            )
    return names_by_date


def expand_events(text: str, start_date: date, end_date: date) -> Iterator[Component]:
    # Bytes, because `from_ical` can treat a string as the path of a file.
    calendars = Calendar.from_ical(text.encode(), multiple=True)
    check_recurrences((item for calendar in calendars for item in calendar.walk()), end_date)
    for calendar in calendars:
        query = recurring_ical_events.of(calendar)
        events = query.between(start_date, end_date + timedelta(days=1))
        yield from (event for event in events if event.get("STATUS", "").upper() != "CANCELLED")


def get_date_span(event: Component, time_zone: ZoneInfo) -> tuple[date, date]:
    """Return the first and last date of `event`. DTEND is exclusive, and can equal DTSTART."""
    start = convert_to_datetime(event.decoded("DTSTART"))
    end = convert_to_datetime(event.decoded("DTEND"))
    # Some programs export a local day as UTC instants, such as 23:00 to 23:00.
    if start.tzname() == "UTC" and start.time() != time.min:
        start, end = start.astimezone(time_zone), end.astimezone(time_zone)
    return start.date(), max(start.date(), (end - timedelta.resolution).date())


def convert_to_datetime(value: date) -> datetime:
    return value if isinstance(value, datetime) else datetime.combine(value, time.min)
