"""Counts the days of a request from local dates, in halves."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import date, timedelta
from decimal import Decimal
from enum import StrEnum, auto


class DayPart(StrEnum):
    MORNING = auto()
    AFTERNOON = auto()


DayParts = frozenset[DayPart]

FULL_DAY: DayParts = frozenset(DayPart)
NO_PARTS: DayParts = frozenset()
DAYS_PER_PART = Decimal("0.5")


@dataclass(frozen=True)
class WorkSchedule:
    # ISO weekday numbers: Monday is 1.
    working_weekdays: frozenset[int]
    exceptions: Mapping[date, DayParts] = field(default_factory=dict)

    def get_working_parts(self, day: date) -> DayParts:
        weekly_parts = FULL_DAY if day.isoweekday() in self.working_weekdays else NO_PARTS
        return self.exceptions.get(day, weekly_parts)


def get_covered_parts(half_day_part: DayPart | None) -> DayParts:
    return frozenset([half_day_part]) if half_day_part else FULL_DAY


def list_covered_parts(
    start_date: date, end_date: date, half_day_part: DayPart | None
) -> dict[date, DayParts]:
    date_count = (end_date - start_date).days + 1
    covered_parts = {start_date + timedelta(days=offset): FULL_DAY for offset in range(date_count)}
    if half_day_part:
        half_day_date = end_date if half_day_part is DayPart.MORNING else start_date
        covered_parts[half_day_date] = frozenset([half_day_part])
    return covered_parts


def count_days(
    day: date, covered_parts: DayParts, schedule: WorkSchedule, *, counts_calendar_days: bool
) -> Decimal:
    counted_parts = FULL_DAY if counts_calendar_days else schedule.get_working_parts(day)
    return DAYS_PER_PART * len(covered_parts & counted_parts)


def find_return_date(
    end_date: date, absent_parts: Mapping[date, DayParts], schedule: WorkSchedule
) -> date:
    """Return the first date from `end_date` on that has a working half outside `absent_parts`."""
    day = end_date
    while schedule.get_working_parts(day) <= absent_parts.get(day, NO_PARTS):
        day += timedelta(days=1)
    return day
