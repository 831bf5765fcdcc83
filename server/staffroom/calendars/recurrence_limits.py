"""Refuses the recurrence rules of an iCalendar file that would take unbounded time to expand."""

from collections.abc import Iterable
from datetime import date, datetime, time
from itertools import islice, takewhile

from dateutil.rrule import rrulestr
from icalendar import Component, vRecur

from staffroom.errors import ImportFileError

# Counted from each rule's own start, as the expansion does, and over all rules of a file.
MAX_OCCURRENCE_COUNT = 20_000
FREQUENCIES = {"YEARLY", "MONTHLY", "WEEKLY", "DAILY"}
TIME_PARTS = ["BYHOUR", "BYMINUTE", "BYSECOND"]
GREGORIAN_CYCLE_YEARS = 400
LAST_CYCLE_START_YEAR = 9600


def check_recurrences(components: Iterable[Component], end_date: date) -> None:
    remaining_count = MAX_OCCURRENCE_COUNT
    for component in components:
        rules = component.get("RRULE", [])
        for rule in rules if isinstance(rules, list) else [rules]:
            name = component.get("SUMMARY", component.name)
            start = datetime.combine(component.decoded("DTSTART"), time.min)
            if repeats_within_day(rule):
                raise ImportFileError(
                    f"“{name}” repeats more than once a day. Remove it from the file."
                )
            if not has_occurrence(rule, start):
                raise ImportFileError(
                    f"“{name}” repeats on a date that never comes. Remove it from the file."
                )
            remaining_count -= count_occurrences(rule, start, end_date, limit=remaining_count + 1)
            if remaining_count < 0:
                raise ImportFileError(
                    f"With “{name}”, this file’s events repeat more than "
                    f"{MAX_OCCURRENCE_COUNT:,} times. Export only the holidays."
                )


def repeats_within_day(rule: vRecur) -> bool:
    return (
        rule["FREQ"][0] not in FREQUENCIES
        or rule.get("INTERVAL", [1])[0] < 1
        or any(len(rule.get(part, [])) > 1 for part in TIME_PARTS)
    )


def has_occurrence(rule: vRecur, start: datetime) -> bool:
    # dateutil searches for a date such as 30 February until the year 9999, whatever UNTIL says.
    # The calendar repeats every 400 years, so its last cycle gives the same answer sooner.
    shifted_start = start.replace(year=LAST_CYCLE_START_YEAR + start.year % GREGORIAN_CYCLE_YEARS)
    return any(expand_rule(rule, shifted_start))


def count_occurrences(rule: vRecur, start: datetime, end_date: date, *, limit: int) -> int:
    end = min(datetime.combine(day, time.max) for day in [end_date, *rule.get("UNTIL", [])])
    occurrences = takewhile(lambda occurrence: occurrence <= end, expand_rule(rule, start))
    return len(list(islice(occurrences, limit)))


def expand_rule(rule: vRecur, start: datetime) -> Iterable[datetime]:
    """Expand `rule` without its UNTIL part, whose time zone dateutil would compare to `start`'s."""
    parts = [f"{name}={','.join(map(str, rule[name]))}" for name in rule if name != "UNTIL"]
    return rrulestr(";".join(parts), dtstart=start)
