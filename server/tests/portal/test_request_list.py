import html
import re

import pytest

from staffroom.accounts.service import deactivate_user
from staffroom.request_types.queries import get_request_type_by_code
from tests.support.factories import UserFactory
from tests.support.leave import create_approved_request, create_pending_request
from tests.support.statements import count_statements

pytestmark = pytest.mark.usefixtures("fixed_clock")


@pytest.fixture
def mixed_requests(hr_user, manager, employee):
    create_approved_request(employee, "2027-06-14", "2027-06-18")
    create_pending_request(employee, "2027-07-05", code="sick")
    create_pending_request(manager, "2027-08-02", code="remote")


def list_type_labels(portal, query_string=""):
    page = portal.get(f"/portal/requests?{query_string}").text
    return re.findall(r'stretched-link" href="[^"]+">(.+?)</a>', page)


@pytest.mark.parametrize(
    ("query_string", "expected_labels"),
    [
        ("", ["Remote work", "Sick leave", "Annual leave"]),
        ("status=approved", ["Annual leave"]),
        ("type=duty", ["Remote work"]),
        ("status=pending&type=leave", ["Sick leave"]),
        ("start_date=2027-06-18&end_date=2027-07-05", ["Sick leave", "Annual leave"]),
        ("start_date=2027-06-19&end_date=2027-07-04", []),
        ("status=no_approver", []),
    ],
)
def test_filters_select_requests(hr_portal, mixed_requests, query_string, expected_labels):
    assert list_type_labels(hr_portal, query_string) == expected_labels


def test_type_filter_omits_other_types(hr_portal, mixed_requests):
    type_id = get_request_type_by_code("sick").id

    assert list_type_labels(hr_portal, f"type={type_id}") == ["Sick leave"]


def test_user_filter_omits_other_users(hr_portal, mixed_requests, manager):
    assert list_type_labels(hr_portal, f"user_id={manager.id}") == ["Remote work"]


@pytest.mark.parametrize(
    ("path", "expected_text"),
    [
        ("/portal/overview", "1 request has a step that nobody can decide."),
        ("/portal/requests", "1 request has a step that nobody can decide."),
        ("/portal/requests?status=no_approver", "Needs an approver</span>"),
        ("/portal/requests/{request_id}", "Nobody can decide this step"),
    ],
)
def test_step_without_a_candidate_is_flagged(admin_portal, admin, hr_user, path, expected_text):
    request_id = create_pending_request(admin).id
    deactivate_user(hr_user.id, actor=None)

    assert expected_text in admin_portal.get(path.format(request_id=request_id)).text


def test_next_page_continues_the_list(hr_portal, employee):
    create_pending_request(employee)
    for _ in range(50):
        create_pending_request(employee, code="remote")

    first_page = hr_portal.get("/portal/requests").text
    query_string = html.unescape(re.search(r'\?(cursor=[^"]+)">Next page', first_page)[1])

    assert list_type_labels(hr_portal, query_string) == ["Annual leave"]


@pytest.mark.parametrize("path", ["/portal/overview", "/portal/people/{user_id}"])
def test_other_pages_link_to_a_request(hr_portal, employee, path):
    request_id = create_pending_request(employee).id

    assert f"/portal/requests/{request_id}" in hr_portal.get(path.format(user_id=employee.id)).text


def test_list_uses_a_constant_number_of_statements(hr_portal, employee):
    create_pending_request(employee)
    expected_count = count_statements(lambda: list_type_labels(hr_portal))
    for user in UserFactory.create_batch(3):
        create_pending_request(user)

    assert count_statements(lambda: list_type_labels(hr_portal)) == expected_count
