import json
import re
from datetime import timedelta

import pytest
import time_machine
from flask import current_app

from dev.signing import create_signature_headers, export_public_key_pem, generate_private_key
from staffroom.devices import code_distribution
from staffroom.devices.code_delivery import build_qr_payload
from staffroom.devices.models import DeviceStatus
from tests.support.clients import DeviceClient


def find_codes(text):
    return re.findall(r"(?:Code: |>)([A-Z2-9]{5}-[A-Z2-9]{5})", text)


def enroll_device(code):
    private_key = generate_private_key()
    body = json.dumps({"code": code, "publicKeyPem": export_public_key_pem(private_key)}).encode()
    headers = create_signature_headers(private_key, "POST", "/enroll", body)
    return current_app.test_client().post(
        "/enroll", data=body, headers=headers, content_type="application/json"
    )


def distribute_codes(portal, delivery, users):
    values = {"audience": "selected", "delivery": delivery, "user_ids": [user.id for user in users]}
    return portal.post("/portal/devices/codes", values)


def test_generated_code_enrolls_a_device_for_its_user(employee_portal, employee):
    [code] = find_codes(employee_portal.post("/portal/security/devices").text)

    assert enroll_device(code).json["userId"] == str(employee.id)


def test_admin_issues_a_code_for_another_user(admin_portal, employee):
    [code] = find_codes(admin_portal.post(f"/portal/people/{employee.id}/code").text)

    assert enroll_device(code).json["userId"] == str(employee.id)


def test_qr_payload_holds_the_host_and_code():
    payload = json.loads(build_qr_payload("ABCDE23456"))

    assert payload == {"host": "http://localhost:8000", "code": "ABCDE23456"}


def test_enrollment_is_reported_to_the_user_by_mail(employee_portal, employee, sent_mail):
    enroll_device(find_codes(employee_portal.post("/portal/security/devices").text)[0])

    assert [(message.recipients, message.subject) for message in sent_mail] == [
        ([employee.email], "A phone was added to your Staffroom account")
    ]


def test_one_action_mails_each_user_without_a_device(
    admin_portal, admin, employee, manager_client, sent_mail
):
    DeviceClient(admin, DeviceStatus.PENDING)
    DeviceClient(employee, DeviceStatus.REVOKED)

    admin_portal.post("/portal/devices/codes", {"audience": "without_device", "delivery": "mail"})

    assert [message.recipients for message in sent_mail] == [[employee.email]]


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(71, 200), (73, 422)])
def test_mailed_code_lasts_72_hours(
    admin_portal, employee, sent_mail, elapsed_hours, expected_status
):
    distribute_codes(admin_portal, "mail", [employee])

    with time_machine.travel(timedelta(hours=elapsed_hours)):
        assert enroll_device(find_codes(sent_mail[0].body)[0]).status_code == expected_status


def test_mailed_code_has_its_qr_code_attached(admin_portal, employee, sent_mail):
    distribute_codes(admin_portal, "mail", [employee])

    assert "Content-Type: image/png" in sent_mail[0].as_string()


@pytest.mark.usefixtures("unconfigured_mail")
def test_sheet_shows_one_code_per_user(admin_portal, employee, manager):
    page = distribute_codes(admin_portal, "print", [employee, manager]).text

    assert len(set(find_codes(page))) == 2


def test_empty_selection_is_explained(admin_portal):
    assert "Choose at least one person." in distribute_codes(admin_portal, "mail", []).text


def test_sheet_over_the_limit_is_refused(admin_portal, employee, manager, monkeypatch):
    monkeypatch.setattr(code_distribution, "MAX_PRINTED_CODE_COUNT", 1)

    page = distribute_codes(admin_portal, "print", [employee, manager]).text

    assert "You can print up to" in page
