import re

import pytest

from tests.support.calendars import get_stored_kinds
from tests.support.import_files import build_event, build_ics
from tests.support.leave import add_calendar_exceptions

pytestmark = pytest.mark.usefixtures("fixed_clock")

CONTENT = build_ics(build_event("20270503", "DURATION:P2D", name="<b>Fair</b>"))


def get_selected_kinds(response):
    return dict(re.findall(r'name="kind-([\d-]+)" value="(\w*)" checked', response.text))


def test_file_preview_proposes_holidays_and_stores_nothing(hr_portal, calendar_path):
    response = hr_portal.upload(f"{calendar_path}/import", CONTENT)

    assert get_selected_kinds(response) == {"2027-05-03": "holiday", "2027-05-04": "holiday"}
    assert get_stored_kinds() == {}


def test_preview_ignores_a_date_that_is_already_stored(hr_portal, calendar_path):
    add_calendar_exceptions("2027-05-03", kind="half_day")

    response = hr_portal.upload(f"{calendar_path}/import", CONTENT)

    assert get_selected_kinds(response)["2027-05-03"] == ""
    assert "Already saved as a half day" in response.text


def test_event_name_stays_text(hr_portal, calendar_path):
    page = hr_portal.upload(f"{calendar_path}/import", CONTENT).text

    assert "&lt;b&gt;Fair" in page
    assert "<b>" not in page


def test_other_file_is_refused_beside_the_field(hr_portal, calendar_path):
    response = hr_portal.upload(f"{calendar_path}/import", b"email,name")

    assert response.status_code == 422
    assert "This file isn’t a calendar." in response.text


def test_region_preview_proposes_its_holidays_but_not_its_half_days(hr_portal, calendar_path):
    response = hr_portal.post(f"{calendar_path}/public-holidays", {"region_code": "TR"})

    selected_kinds = get_selected_kinds(response)
    assert (selected_kinds["2028-10-28"], selected_kinds["2028-10-29"]) == ("", "holiday")


def test_confirmation_stores_each_date_as_its_selected_kind(hr_portal, calendar_path):
    expected_kinds = {
        "2027-05-01": "working_day",
        "2027-05-03": "holiday",
        "2027-05-04": "half_day",
    }
    submitted_kinds = {**expected_kinds, "2027-05-05": ""}
    values = {"date": list(submitted_kinds)}
    for day, kind in submitted_kinds.items():
        values |= {f"kind-{day}": kind, f"name-{day}": "Fair"}

    hr_portal.post(f"{calendar_path}/import/confirm", values)

    assert get_stored_kinds() == expected_kinds
