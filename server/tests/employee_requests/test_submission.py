from uuid import uuid4

import pytest

from staffroom.request_types.queries import get_request_type_by_code
from staffroom.request_types.service import set_request_type_archived
from tests.support.leave import build_request_body
from tests.support.uploads import upload_file

pytestmark = pytest.mark.usefixtures("fixed_clock", "hr_user")


def test_submission_returns_the_counted_request(employee_client):
    body = build_request_body("2027-02-15", "2027-02-19", reason="School holidays")

    response = employee_client.post("/requests", body)

    expected_fields = {
        "status": "pending",
        "category": "leave",
        "start": "2027-02-15T09:00:00",
        "end": "2027-02-19T17:00:00",
        "days": 5,
        "returnDate": "2027-02-22",
        "reason": "School holidays",
    }
    assert {name: response.json[name] for name in expected_fields} == expected_fields


def test_repeated_idempotency_key_returns_the_stored_request(employee_client):
    body = build_request_body()

    first_id, second_id = (employee_client.post("/requests", body).json["id"] for _ in range(2))

    assert first_id == second_id


def test_idempotency_key_is_scoped_to_the_requester(employee_client, manager_client):
    body = build_request_body()
    employee_client.post("/requests", body)

    assert manager_client.post("/requests", body).json["requester"]["displayName"] == "Maya Chen"


@pytest.mark.parametrize(
    ("fields", "expected_field", "expected_reason"),
    [
        ({"end_date": "2027-06-13"}, "end", "end_before_start"),
        ({"end": "2027-06-14T08:00:00"}, "end", "end_before_start"),
        ({"start_date": "2026-11-04"}, "start", "start_too_early"),
        ({"start_date": "2029-01-01"}, "end", "end_too_late"),
        ({"end_date": "2028-06-14"}, "end", "span_too_long"),
        ({"end_date": "9999-12-31"}, "end", "span_too_long"),
        ({"code": "field"}, "destination", "destination_required"),
        ({"code": "field", "destination": "  "}, "destination", "destination_required"),
        ({"code": "field", "destination": "x" * 201}, "destination", "destination_too_long"),
        ({"reason": "x" * 501}, "reason", "reason_too_long"),
        ({"code": "out_of_town", "halfDay": True}, "halfDay", "half_day_not_allowed"),
        ({"typeId": uuid4()}, "typeId", "type_unknown"),
    ],
)
def test_bad_input_names_its_field_and_stores_nothing(
    employee_client, fields, expected_field, expected_reason
):
    details = employee_client.post("/requests", build_request_body(**fields)).json["details"]

    assert (list(details["fields"]), details["reason"]) == ([expected_field], expected_reason)
    assert employee_client.get("/requests").json["items"] == []


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"start_date": "2026-11-05"}, id="60 days back"),
        pytest.param({"start_date": "2028-12-29", "end_date": "2028-12-31"}, id="end of next year"),
        pytest.param({"end_date": "2028-06-13"}, id="366 dates"),
        pytest.param({"reason": "🌴" * 500}, id="500 characters"),
    ],
)
def test_input_at_a_limit_is_accepted(employee_client, fields):
    response = employee_client.post("/requests", build_request_body(code="unpaid", **fields))

    assert response.status_code == 200


def test_start_with_an_offset_is_refused(employee_client):
    response = employee_client.post("/requests", build_request_body(start="2027-06-14T09:00:00Z"))

    assert list(response.json["details"]["fields"]) == ["start"]


def test_archived_type_is_refused(employee_client):
    set_request_type_archived(get_request_type_by_code("sick").id, is_archived=True, actor=None)

    response = employee_client.post("/requests", build_request_body(code="sick"))

    assert response.json["details"]["reason"] == "type_archived"


def test_leave_without_a_working_day_is_refused(employee_client):
    response = employee_client.post("/requests", build_request_body("2027-06-19", "2027-06-20"))

    assert response.json["code"] == "no_working_days"


def test_attachments_keep_their_order(employee_client):
    ids = [upload_file(employee_client, file_name=name).json["id"] for name in ("b.pdf", "a.pdf")]

    response = employee_client.post("/requests", build_request_body(attachmentIds=ids))

    assert [item["fileName"] for item in response.json["attachments"]] == ["b.pdf", "a.pdf"]


def test_upload_of_another_user_is_refused(employee_client, manager_client):
    body = build_request_body(attachmentIds=[upload_file(manager_client).json["id"]])

    response = employee_client.post("/requests", body)

    assert response.json["details"]["reason"] == "attachment_unavailable"
