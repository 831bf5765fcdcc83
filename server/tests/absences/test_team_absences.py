import pytest

from staffroom.accounts.service import deactivate_user
from tests.support.absences import get_absences, list_absent_names
from tests.support.clients import DeviceClient
from tests.support.factories import UserFactory
from tests.support.leave import create_approved_request, create_pending_request
from tests.support.messaging import get_refusal
from tests.support.statements import count_statements


def test_team_is_the_user_their_department_and_their_direct_reports(employee, colleague):
    report = UserFactory(display_name="Tom Okafor", department="Fleet", manager_id=employee.id)
    for user in [employee, colleague, report, UserFactory(department="Fleet")]:
        create_approved_request(user, "2027-01-11")

    absences = get_absences(employee).json["items"]

    assert list_absent_names(absences) == ["Lena Fischer", "Omar Haddad", "Tom Okafor"]


def test_team_without_a_department_shares_a_manager(employee, manager):
    for user in [UserFactory(display_name="Tom Okafor", manager_id=manager.id), UserFactory()]:
        create_approved_request(user, "2027-01-11")

    assert list_absent_names(get_absences(employee).json["items"]) == ["Tom Okafor"]


def test_deactivated_user_has_no_absence(employee, colleague):
    create_approved_request(colleague, "2027-01-11")

    deactivate_user(colleague.id, actor=None)

    assert get_absences(employee).json["items"] == []


@pytest.mark.parametrize(
    ("day", "expected_count"),
    [("2027-01-10", 0), ("2027-01-11", 1), ("2027-01-12", 1), ("2027-01-13", 0)],
)
def test_range_selects_absences_that_cover_one_of_its_dates(employee, day, expected_count):
    create_approved_request(employee, "2027-01-11", "2027-01-12")

    assert len(get_absences(employee, day, day).json["items"]) == expected_count


@pytest.mark.parametrize(
    ("end_date", "reason"), [("2026-12-31", "end_before_start"), ("2028-01-02", "span_too_long")]
)
def test_invalid_range_is_refused(employee, end_date, reason):
    assert get_refusal(get_absences(employee, "2027-01-01", end_date)) == (422, reason)


@pytest.mark.parametrize("dates", [("2027-01-01", "2028-01-01"), ("9999-12-31", "9999-12-31")])
def test_range_at_a_limit_is_accepted(employee, dates):
    assert get_absences(employee, *dates).status_code == 200


@pytest.mark.parametrize(
    "path",
    ["/absences?startDate=2027-01-01&endDate=2027-01-31", "/absences/statuses", "/approvals"],
)
def test_statement_count_does_not_grow_with_the_absences(employee, manager, path):
    create_pending_request(employee, "2027-01-05")
    client = DeviceClient(manager)
    expected_count = count_statements(lambda: client.get(path))

    for user in UserFactory.create_batch(3, manager_id=manager.id):
        create_approved_request(user, "2027-01-05", code="remote")
        create_pending_request(user, "2027-01-05")

    assert count_statements(lambda: client.get(path)) == expected_count
