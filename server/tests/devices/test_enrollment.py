import re
from datetime import timedelta
from json import dumps

import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from flask import current_app

from dev.signing import create_signature_headers, export_public_key_pem, generate_private_key
from staffroom.clock import get_utc_now
from staffroom.devices.enrollment import issue_enrollment_code
from staffroom.devices.models import Device, EnrollmentCode
from staffroom.extensions import db
from tests.support.concurrency import run_concurrently


@pytest.fixture
def code(employee):
    return issue_enrollment_code(employee, actor=None).code


def post_enrollment(code, private_key=None, signing_key=None):
    private_key = private_key or generate_private_key()
    body = dumps({"code": code, "publicKeyPem": export_public_key_pem(private_key)}).encode()
    headers = create_signature_headers(signing_key or private_key, "POST", "/enroll", body)
    return current_app.test_client().post("/enroll", data=body, headers=headers)


def test_code_has_ten_characters_without_look_alikes(code):
    assert re.fullmatch(r"[2-9A-HJKMNP-Z]{10}", code)


def test_code_is_stored_hashed(code):
    assert code not in db.session.query(EnrollmentCode).one().code_hash.upper()


def test_enrollment_creates_a_pending_device(code):
    response = post_enrollment(code)

    assert response.json["status"] == "pending"
    assert response.json["serverName"] == "Acme"
    assert re.fullmatch(r"\d{6}", response.json["verificationCode"])


def test_code_ignores_case_spaces_and_hyphens(code):
    assert post_enrollment(f" {code[:5].lower()} - {code[5:]} ").status_code == 200


def test_repeat_with_the_same_key_returns_the_same_device(code):
    private_key = generate_private_key()
    device_id = post_enrollment(code, private_key).json["deviceId"]

    assert post_enrollment(code, private_key).json["deviceId"] == device_id


def test_used_code_is_refused(code):
    post_enrollment(code)

    assert post_enrollment(code).json["code"] == "enrollment_code_invalid"


def test_code_expires_after_15_minutes(code, time_machine):
    time_machine.move_to(get_utc_now() + timedelta(minutes=15))

    assert post_enrollment(code).json["code"] == "enrollment_code_invalid"


def test_code_of_a_deactivated_user_is_refused(code, employee):
    employee.is_active = False

    assert post_enrollment(code).json["code"] == "enrollment_code_invalid"


def test_concurrent_uses_of_a_code_create_one_device(code):
    responses = run_concurrently(*[lambda: post_enrollment(code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]
    assert db.session.query(Device).count() == 1


def test_enrollment_signed_with_another_key_is_refused(code):
    response = post_enrollment(code, signing_key=generate_private_key())

    assert response.json["code"] == "signature_invalid"


def test_key_on_another_curve_is_refused(code):
    response = post_enrollment(code, ec.generate_private_key(ec.SECP384R1()))

    assert response.json["details"]["reason"] == "public_key_invalid"


def test_failed_enrollments_are_rate_limited(code):
    for _ in range(30):
        post_enrollment("WRONGCODE2")

    assert post_enrollment(code).json["code"] == "rate_limited"


def test_successful_enrollments_are_not_rate_limited(employee):
    codes = [issue_enrollment_code(employee, actor=None).code for _ in range(31)]

    assert {post_enrollment(code).status_code for code in codes} == {200}
