"""The public holidays of countries and their regions, from the holidays library."""

import re
from functools import cache

import holidays
from holidays.registry import COUNTRIES

from staffroom.calendars.models import CalendarExceptionKind
from staffroom.calendars.schemas import MAX_EXCEPTION_NAME_LENGTH, CalendarExceptionInput
from staffroom.errors import ValidationFailedError

LANGUAGE = "en_US"
LOWERCASE_WORDS = {"And", "Da", "Of", "The"}
WORKING_DAY_NAME = "Working day in exchange for a holiday"


@cache
def get_region_names() -> dict[str, str]:
    """Return the names of all countries and their regions by code, such as `DE` and `DE-BY`."""
    names = {}
    for class_name, country_code, *_ in COUNTRIES.values():
        country_name = names[country_code] = format_country_name(class_name)
        country = holidays.country_holidays(country_code)
        aliases_by_code = country.get_subdivision_aliases()
        for code in country.subdivisions:
            # The aliases in capitals are other codes.
            aliases = (alias for alias in aliases_by_code.get(code, []) if not alias.isupper())
            names[f"{country_code}-{code}"] = f"{country_name} – {next(aliases, code)}"
    return dict(sorted(names.items(), key=lambda item: item[1]))


def format_country_name(class_name: str) -> str:
    words = re.findall(r"(?:Mc)?[A-Z][a-z]+|[A-Z]+(?![a-z])", class_name)
    return " ".join(word.lower() if word in LOWERCASE_WORDS else word for word in words)


def list_public_holidays(region_code: str, years: range) -> list[CalendarExceptionInput]:
    """List the region's holidays, half days and weekend working days, in date order."""
    if region_code not in get_region_names():
        raise ValidationFailedError(
            f"region_code={region_code!r} is unknown", field="regionCode", reason="no_holidays"
        )
    country_code, _, subdivision_code = region_code.partition("-")

    def load_category(category: str) -> holidays.HolidayBase:
        return holidays.country_holidays(
            country_code, subdivision_code or None, years, language=LANGUAGE, categories=category
        )

    full_days = load_category(holidays.PUBLIC)
    has_half_days = holidays.HALF_DAY in full_days.supported_categories
    # A later kind replaces an earlier one on the same date.
    names_by_kind = {
        CalendarExceptionKind.WORKING_DAY: dict.fromkeys(
            full_days.weekend_workdays, WORKING_DAY_NAME
        ),
        CalendarExceptionKind.HALF_DAY: load_category(holidays.HALF_DAY) if has_half_days else {},
        CalendarExceptionKind.HOLIDAY: full_days,
    }
    exceptions = {
        day: CalendarExceptionInput(date=day, kind=kind, name=name[:MAX_EXCEPTION_NAME_LENGTH])
        for kind, names_by_date in names_by_kind.items()
        for day, name in names_by_date.items()
        if day.year in years
    }
    if not exceptions:
        raise ValidationFailedError(
            f"region_code={region_code!r} has no holiday", field="regionCode", reason="no_holidays"
        )
    return [exceptions[day] for day in sorted(exceptions)]
