import pytest

from staffroom.calendars.queries import get_calendar_by_name
from tests.support.calendars import get_stored_kinds
from tests.support.import_files import build_event, build_ics

pytestmark = pytest.mark.usefixtures("fixed_clock")


@pytest.fixture
def ics_path(tmp_path):
    path = tmp_path / "holidays.ics"
    path.write_bytes(build_ics(build_event("20200501", "RRULE:FREQ=YEARLY")))
    return path


def test_create_stores_the_weekdays(run_command):
    run_command("calendars create Dubai --weekdays 7,1,2,3,4")

    assert get_calendar_by_name("Dubai").working_weekdays == [1, 2, 3, 4, 7]


def test_create_names_an_invalid_weekday(run_command):
    result = run_command("calendars create Dubai --weekdays 0,1")

    assert result.output.startswith("Error: working_weekdays='0'")


def test_import_without_kind_only_lists_this_year_and_the_next(run_command, ics_path):
    result = run_command(f"calendars import Default {ics_path}")

    assert result.output.splitlines()[:-1] == ["2027-05-01  Festival", "2028-05-01  Festival"]
    assert get_stored_kinds() == {}


@pytest.mark.parametrize("kind", ["holiday", "half_day", "working_day"])
def test_import_stores_the_dates_as_the_given_kind(run_command, ics_path, kind):
    run_command(f"calendars import Default {ics_path} --kind {kind}")

    assert get_stored_kinds() == {"2027-05-01": kind, "2028-05-01": kind}


def test_import_names_an_unknown_calendar(run_command, ics_path):
    result = run_command(f"calendars import Dubai {ics_path}")

    assert result.output == "Error: No calendar has name='Dubai'\n"
