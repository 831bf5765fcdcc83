from datetime import date

import pytest

from staffroom.accounts.service import deactivate_user
from staffroom.errors import ValidationFailedError
from staffroom.request_types.queries import get_request_type_by_code
from staffroom.request_types.schemas import RequestTypeInput
from staffroom.request_types.service import create_request_type, set_request_type_archived
from tests.support.audit import list_audit_events
from tests.support.leave import (
    approve_pending_step,
    change_request_type,
    create_pending_request,
    get_balance,
)

pytestmark = pytest.mark.usefixtures("fixed_clock")


def create_study_type(code="study", actor=None, **fields):
    type_input = RequestTypeInput(code=code, category="leave", label="Study", route=[], **fields)
    return create_request_type(type_input, actor=actor)


def list_codes(client, category):
    request_types = client.get("/request-types").json["items"]
    return [item["code"] for item in request_types if item["category"] == category]


def test_new_company_has_the_default_types(employee_client):
    assert list_codes(employee_client, "leave") == ["annual", "excused", "sick", "unpaid"]
    assert list_codes(employee_client, "duty") == ["out_of_town", "in_town", "remote", "field"]


def test_created_type_is_listed_last(employee_client):
    create_study_type()

    assert list_codes(employee_client, "leave")[-1] == "study"


def test_created_type_accrues_from_the_current_year(employee, fixed_clock):
    fixed_clock.move_to(date(2028, 2, 1))

    create_study_type(accrual={"annual_days": 3, "max_carry_over_days": 3})

    assert [get_balance(employee, year, "study").entitlement for year in (2027, 2028)] == [0, 3]


def test_creation_is_audited(hr_user):
    create_study_type(actor=hr_user)

    assert [event.actor for event in list_audit_events("request_type.created")] == [hr_user]


def test_duplicate_code_is_refused():
    with pytest.raises(ValidationFailedError, match="code='sick' exists"):
        create_study_type(code="sick")


@pytest.mark.parametrize("fields", [{"code": "holiday"}, {"category": "duty"}])
def test_code_and_category_cannot_change(fields):
    with pytest.raises(ValidationFailedError, match="cannot change"):
        change_request_type("annual", **fields)


def test_route_with_a_deactivated_user_is_refused(employee):
    deactivate_user(employee.id, actor=None)

    with pytest.raises(ValidationFailedError, match="must be an active user"):
        change_request_type("sick", route=[{"role": "named_user", "named_user_id": employee.id}])


def test_route_change_leaves_existing_requests_alone(employee):
    employee_request = create_pending_request(employee, code="sick")

    change_request_type("sick", route=[{"role": "manager"}, {"role": "hr"}])

    assert approve_pending_step(employee_request).status == "approved"


def test_change_to_calendar_days_recounts_requests(employee):
    employee_request = create_pending_request(employee, "2027-06-14", "2027-06-20", "sick")

    change_request_type("sick", counts_calendar_days=True)

    assert employee_request.days == 7


def test_archived_type_is_not_listed(employee_client):
    set_request_type_archived(get_request_type_by_code("sick").id, is_archived=True, actor=None)

    assert list_codes(employee_client, "leave") == ["annual", "excused", "unpaid"]


def test_request_of_an_archived_type_can_be_decided(employee):
    employee_request = create_pending_request(employee, code="sick")

    set_request_type_archived(employee_request.type_id, is_archived=True, actor=None)

    assert approve_pending_step(employee_request).status == "approved"
