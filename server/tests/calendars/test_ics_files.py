import pytest

from staffroom.calendars.ics_files import read_ics_dates
from staffroom.errors import ImportFileError
from tests.support.import_files import build_event, build_ics


def read_names_by_date(content):
    exceptions = read_ics_dates(content, range(2027, 2029), "Europe/Berlin")
    return {str(exception.date): exception.name for exception in exceptions}


@pytest.mark.parametrize(
    ("properties", "expected_dates"),
    [
        (["20270501"], ["2027-05-01"]),
        (["20270101", "DTEND;VALUE=DATE:20270101"], ["2027-01-01"]),
        (["20270501", "DTEND;VALUE=DATE:20270503"], ["2027-05-01", "2027-05-02"]),
        (["20270501", "DURATION:P2D"], ["2027-05-01", "2027-05-02"]),
        (["20261230", "DTEND;VALUE=DATE:20270102"], ["2027-01-01"]),
        (["20281231", "DTEND;VALUE=DATE:20290103"], ["2028-12-31"]),
        (["20270501T090000", "DTEND:20270501T170000"], ["2027-05-01"]),
        (["20270430T220000Z", "DTEND:20270501T220000Z"], ["2027-05-01"]),
        (["20270501T000000Z", "DTEND:20270502T000000Z"], ["2027-05-01"]),
        (["19990531", "RRULE:FREQ=YEARLY;BYMONTH=5;BYDAY=-1MO"], ["2027-05-31", "2028-05-29"]),
        (["20000229", "RRULE:FREQ=YEARLY"], ["2028-02-29"]),
        (["20200501", "RRULE:FREQ=YEARLY;UNTIL=20271231T000000Z"], ["2027-05-01"]),
        (["20200501", "RRULE:FREQ=YEARLY", "EXDATE;VALUE=DATE:20270501"], ["2028-05-01"]),
    ],
)
def test_event_covers_its_dates_in_the_given_years(properties, expected_dates):
    assert list(read_names_by_date(build_ics(build_event(*properties)))) == expected_dates


def test_events_on_one_date_join_their_names():
    content = build_ics(build_event(name="Labour Day"), build_event(name="Fête"))

    assert read_names_by_date(content) == {"2027-05-01": "Fête; Labour Day"}


def test_cancelled_event_is_left_out():
    content = build_ics(build_event(), build_event("20270601", "STATUS:CANCELLED"))

    assert list(read_names_by_date(content)) == ["2027-05-01"]


@pytest.mark.parametrize(("name", "expected_name"), [("", "Holiday"), ("a" * 300, "a" * 200)])
def test_missing_or_long_name_is_made_valid(name, expected_name):
    assert read_names_by_date(build_ics(build_event(name=name))) == {"2027-05-01": expected_name}


def test_bom_and_line_feeds_are_accepted():
    content = b"\xef\xbb\xbf\n" + build_ics(build_event()).replace(b"\r", b"")

    assert read_names_by_date(content) == {"2027-05-01": "Festival"}


@pytest.mark.parametrize(
    ("properties", "expected_message"),
    [
        (["20270101", "RRULE:FREQ=SECONDLY"], "“Festival” repeats more than once a day"),
        (["20270101", "RRULE:FREQ=DAILY;BYHOUR=1,2"], "more than once a day"),
        (["20270101", "RRULE:FREQ=DAILY;INTERVAL=0"], "more than once a day"),
        (["20270101", "RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30"], "a date that never comes"),
        (["19000101", "RRULE:FREQ=DAILY"], "repeat more than 20,000 times"),
        (["20270101", "RRULE:FREQ=DAILY"], "more than 366 dates"),
        (["20270101", "DTEND;VALUE=DATE:29990101"], "more than 366 dates"),
        (["20270101", "RRULE:FREQ=OFTEN"], "can’t be read"),
        (["20270101", "RRULE:COUNT=2"], "can’t be read"),
        (["20271345"], "can’t be read"),
        (["20200101"], "no dates in 2027 or 2028"),
    ],
)
def test_unusable_event_is_refused_with_its_cause(properties, expected_message):
    with pytest.raises(ImportFileError, match=expected_message):
        read_names_by_date(build_ics(build_event(*properties)))


REFUSED_FILES = {
    "isn’t a calendar": b"<!doctype html><title>Sign in</title>",
    "end of this calendar is missing": build_ics(build_event())[:-20],
    "isn’t UTF-8": build_ics(build_event(name="Fête")).decode().encode("cp1252"),
    "more than 30,000 lines": build_ics(*[build_event()] * 6000),
    "can’t be read": build_ics("BEGIN:VEVENT", "SUMMARY:No start", "END:VEVENT"),
}


@pytest.mark.parametrize("expected_message", REFUSED_FILES)
def test_unreadable_file_is_refused_with_its_cause(expected_message):
    with pytest.raises(ImportFileError, match=expected_message):
        read_names_by_date(REFUSED_FILES[expected_message])
