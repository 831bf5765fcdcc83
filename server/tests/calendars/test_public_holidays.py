import pytest

from staffroom.calendars.public_holidays import get_region_names, list_public_holidays
from staffroom.errors import ValidationFailedError


@pytest.mark.parametrize(
    ("region_code", "day", "expected_kind"),
    [
        ("DE", "2025-10-03", "holiday"),
        ("DE", "2025-01-06", None),
        ("DE-BY", "2025-01-06", "holiday"),
        ("TR", "2025-10-28", "half_day"),
        ("CN", "2025-01-26", "working_day"),
    ],
)
def test_region_gives_each_date_its_kind(region_code, day, expected_kind):
    exceptions = list_public_holidays(region_code, range(2025, 2026))

    assert {str(item.date): item.kind for item in exceptions}.get(day) == expected_kind


@pytest.mark.parametrize(
    ("region_code", "expected_name"),
    [("BA", "Bosnia and Herzegovina"), ("CD", "DR Congo"), ("GB-SCT", "United Kingdom – Scotland")],
)
def test_region_has_a_readable_name(region_code, expected_name):
    assert get_region_names()[region_code] == expected_name


def test_unknown_region_is_refused():
    with pytest.raises(ValidationFailedError, match="'DE-XX' is unknown"):
        list_public_holidays("DE-XX", range(2025, 2026))
