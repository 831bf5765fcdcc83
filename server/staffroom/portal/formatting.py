"""Template filters. Instants are shown in the company's time zone."""

from collections.abc import Iterable
from datetime import date, datetime, timedelta
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

from markupsafe import Markup

from staffroom.clock import get_utc_now
from staffroom.company.queries import get_company

AVATAR_COLOR_COUNT = 8


def format_count(count: float | Decimal, singular: str, plural: str | None = None) -> str:
    noun = singular if abs(float(count)) == 1 else plural or f"{singular}s"
    return f"{float(count):,g} {noun}"


def format_days(days: Decimal) -> str:
    return f"{days.normalize():,f}".replace("-", "−")


def format_date(value: date) -> str:
    return f"{value.day} {value:%b %Y}"


def format_date_range(start: date, end: date) -> str:
    if start.year != end.year:
        return f"{format_date(start)} – {format_date(end)}"
    if start.month != end.month:
        return f"{start.day} {start:%b} – {format_date(end)}"
    return format_date(end) if start.day == end.day else f"{start.day}–{format_date(end)}"


def format_instant(instant: datetime) -> str:
    local_time = convert_to_company_time(instant)
    return f"{format_date(local_time)}, {local_time:%H:%M}"


def format_age(instant: datetime) -> str:
    age = get_utc_now() - instant
    if age < timedelta(minutes=1):
        return "just now"
    if age < timedelta(hours=1):
        return f"{age // timedelta(minutes=1)} min ago"
    if age < timedelta(days=1):
        return f"{format_count(age // timedelta(hours=1), 'hour')} ago"
    if age < timedelta(days=30):
        return f"{format_count(age.days, 'day')} ago"
    return format_date(convert_to_company_time(instant))


def convert_to_company_time(instant: datetime) -> datetime:
    return instant.astimezone(ZoneInfo(get_company().time_zone))


def join_details(details: Iterable[str | None]) -> Markup:
    """Isolate each detail, so that right-to-left text does not reorder an adjacent number."""
    return Markup(" · ").join(Markup("<bdi>{}</bdi>").format(item) for item in details if item)


def get_initials(display_name: str) -> str:
    words = display_name.split()
    return "".join(word[0] for word in words[:1] + words[1:][-1:]).upper()


def get_avatar_color_index(user_id: UUID) -> int:
    """Use the app's checksum, so that a user has the same color in both."""
    return sum(str(user_id).encode()) % AVATAR_COLOR_COUNT
