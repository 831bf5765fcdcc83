import pytest

from tests.support.absences import list_absent_names, list_approvals
from tests.support.factories import UserFactory
from tests.support.leave import create_approved_request, create_pending_request


def get_first_overlap(approver):
    return list_approvals(approver)[0]["teamOverlap"]


def test_row_counts_each_absent_teammate_once(employee, colleague, manager):
    UserFactory(department="Operations")
    create_approved_request(colleague, "2027-01-18")
    create_approved_request(colleague, "2027-01-22", code="remote")
    create_pending_request(employee, "2027-01-18", "2027-01-22")

    overlap = get_first_overlap(manager)

    assert (overlap["absentCount"], overlap["teammateCount"]) == (1, 2)
    assert list_absent_names(overlap["absences"]) == ["Lena Fischer", "Lena Fischer"]


def test_overlap_ignores_the_requester_other_teams_and_pending_requests(
    employee, colleague, manager
):
    create_pending_request(employee, "2027-01-18")
    create_approved_request(employee, "2027-01-18", code="remote")
    create_approved_request(UserFactory(department="Fleet"), "2027-01-18")
    create_pending_request(colleague, "2027-01-18")

    assert get_first_overlap(manager) == {"teammateCount": 1, "absentCount": 0, "absences": []}


@pytest.mark.parametrize(("half_day_part", "expected_count"), [("morning", 1), ("afternoon", 0)])
def test_half_days_overlap_only_in_the_same_half(
    employee, colleague, manager, half_day_part, expected_count
):
    create_approved_request(colleague, halfDay=True, halfDayPart="morning")
    create_pending_request(employee, halfDay=True, halfDayPart=half_day_part)

    assert get_first_overlap(manager)["absentCount"] == expected_count


def test_each_row_has_the_overlap_of_its_own_dates(employee, colleague, manager):
    create_approved_request(colleague, "2027-01-18")
    create_pending_request(employee, "2027-01-18")
    create_pending_request(employee, "2027-01-19")

    assert [len(row["teamOverlap"]["absences"]) for row in list_approvals(manager)] == [1, 0]


def test_overlap_lists_ten_absences_and_counts_all(employee, manager):
    for user in UserFactory.create_batch(11, manager_id=manager.id):
        create_approved_request(user, code="sick")
    create_pending_request(employee)

    overlap = get_first_overlap(manager)

    assert (len(overlap["absences"]), overlap["absentCount"]) == (10, 11)
