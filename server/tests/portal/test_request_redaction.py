import pytest

from staffroom.approvals.schemas import DecisionInput
from staffroom.approvals.service import approve_request
from tests.support.clients import DeviceClient
from tests.support.leave import change_user, create_approved_request, create_pending_request
from tests.support.payroll import export_values
from tests.support.uploads import upload_file

pytestmark = pytest.mark.usefixtures("fixed_clock")

PRIVATE_TEXTS = ["Sick leave", "Migraine", "Certificate.pdf", "Get well"]


@pytest.fixture
def sick_request(employee_client, employee, manager):
    attachment_id = upload_file(employee_client, file_name="Certificate.pdf").json["id"]
    employee_request = create_pending_request(
        employee, "2027-01-04", code="sick", reason="Migraine", attachmentIds=[attachment_id]
    )
    return approve_request(employee_request.id, DecisionInput(comment="Get well"), approver=manager)


@pytest.fixture
def attachment_path(sick_request):
    return f"/portal/requests/{sick_request.id}/attachments/{sick_request.attachments[0].id}"


def find_private_texts(portal, path):
    page = portal.get(path).text
    assert "Omar Haddad" in page
    return [text for text in PRIVATE_TEXTS if text in page]


def test_hr_reads_the_whole_request(hr_portal, sick_request):
    assert find_private_texts(hr_portal, f"/portal/requests/{sick_request.id}") == PRIVATE_TEXTS


@pytest.mark.parametrize(
    "path", ["overview", "requests", "requests/{0.id}", "people/{0.requester_id}", "audit-log"]
)
def test_administrator_reads_nothing_private(admin_portal, sick_request, path):
    assert find_private_texts(admin_portal, f"/portal/{path.format(sick_request)}") == []


def test_administrator_reads_a_request_that_they_approve(admin_portal, admin, employee):
    change_user(employee, manager_id=admin.id)
    request_id = create_pending_request(employee, reason="Wedding").id

    assert "Wedding" in admin_portal.get(f"/portal/requests/{request_id}").text


def test_type_filter_does_not_reveal_a_type_of_leave(admin_portal, sick_request):
    assert "No matches" in admin_portal.get(f"/portal/requests?type={sick_request.type_id}").text


def test_export_gives_an_administrator_only_the_type_of_duty(admin_portal, employee, sick_request):
    create_approved_request(employee, code="field", destination="Dock 4", reason="Audit")

    assert export_values(admin_portal, ["Type", "Code", "Destination", "Reason"]) == [
        ("Leave", None, None, None),
        ("Field work", "field", None, None),
    ]


def test_hr_downloads_an_attachment(hr_portal, attachment_path):
    response = hr_portal.get(attachment_path)

    assert response.data == b"%PDF-1.4"
    assert response.headers["Content-Disposition"] == "attachment; filename=Certificate.pdf"


def test_administrator_cannot_download_an_attachment(admin_portal, attachment_path):
    assert admin_portal.get(attachment_path).status_code == 404


def test_portal_serves_only_the_attachments_of_requests(hr_portal, hr_user, sick_request):
    attachment_id = upload_file(DeviceClient(hr_user)).json["id"]

    response = hr_portal.get(f"/portal/requests/{sick_request.id}/attachments/{attachment_id}")

    assert response.status_code == 404


def test_balances_do_not_reveal_a_redacted_type(admin_portal, employee):
    request_id = create_approved_request(employee, code="excused").id

    assert "Excused leave" not in admin_portal.get(f"/portal/requests/{request_id}").text
