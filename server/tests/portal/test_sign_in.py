from datetime import timedelta
from functools import partial

import pytest
import time_machine
from apiflask import APIFlask
from argon2 import PasswordHasher
from pydantic import HttpUrl

from staffroom.accounts import passwords
from staffroom.accounts.service import deactivate_user, reactivate_user
from staffroom.context import get_settings
from staffroom.portal.registration import register_portal
from tests.support.concurrency import run_concurrently
from tests.support.portal import PASSWORD, PortalClient, store_password

SIGN_IN_ERROR = "The email or password is incorrect."


@pytest.fixture
def email(employee):
    store_password(employee)
    return employee.email


def test_email_ignores_case_and_spaces(anonymous_portal, email):
    anonymous_portal.sign_in(f" {email.upper()} ", PASSWORD)

    assert anonymous_portal.is_signed_in()


def test_wrong_password_is_refused(anonymous_portal, email):
    assert SIGN_IN_ERROR in anonymous_portal.sign_in(email, "wrong").text


def test_unknown_email_gets_the_same_refusal(anonymous_portal):
    assert SIGN_IN_ERROR in anonymous_portal.sign_in("nobody@acme.example", PASSWORD).text


def test_user_without_a_password_is_refused(anonymous_portal, employee):
    assert SIGN_IN_ERROR in anonymous_portal.sign_in(employee.email, PASSWORD).text


def test_deactivated_user_is_refused(anonymous_portal, employee, email):
    deactivate_user(employee.id, actor=None)

    assert SIGN_IN_ERROR in anonymous_portal.sign_in(email, PASSWORD).text


def test_sign_in_is_rate_limited_after_ten_failures(anonymous_portal, email):
    for _ in range(10):
        anonymous_portal.sign_in(email, "wrong")

    assert anonymous_portal.sign_in(email.upper(), PASSWORD).status_code == 429


def test_concurrent_failures_are_rate_limited(email):
    attempts = [partial(PortalClient().sign_in, email, "wrong") for _ in range(12)]

    responses = run_concurrently(*attempts)

    assert sorted(response.status_code for response in responses) == [422] * 10 + [429] * 2


def test_successful_sign_ins_are_not_rate_limited(email):
    assert {PortalClient().sign_in(email, PASSWORD).status_code for _ in range(11)} == {302}


def test_sign_in_upgrades_a_weak_hash(anonymous_portal, employee, email, monkeypatch):
    monkeypatch.setattr(passwords, "hasher", PasswordHasher())

    anonymous_portal.sign_in(email, PASSWORD)

    assert employee.password_hash.startswith("$argon2id$v=19$m=65536")


@pytest.mark.parametrize(
    ("next_path", "expected_location"),
    [
        ("/portal/people?query=a", "/portal/people?query=a"),
        ("https://other.example/portal/", "/portal/"),
        ("//other.example/portal/", "/portal/"),
        ("/\\other.example", "/portal/"),
        ("/portal/\nSet-Cookie: a=b", "/portal/"),
    ],
)
def test_sign_in_redirects_only_within_the_portal(email, next_path, expected_location):
    credentials = {"email": email, "password": PASSWORD}

    response = PortalClient().post("/portal/sign-in", credentials, query_string={"next": next_path})

    assert response.location == expected_location


def test_sign_out_ends_the_session(employee_portal):
    employee_portal.post("/portal/sign-out")

    assert not employee_portal.is_signed_in()


def test_session_expires_after_twelve_hours(employee_portal):
    with time_machine.travel(timedelta(hours=12, minutes=1)):
        assert not employee_portal.is_signed_in()


def test_form_of_an_ended_session_returns_to_its_page_after_sign_in(anonymous_portal):
    headers = {"Referer": "http://localhost/portal/devices?status=pending"}

    response = anonymous_portal.post("/portal/devices/approve", headers=headers)

    assert response.location == "/portal/sign-in?next=/portal/devices?status%3Dpending"


def test_form_of_an_ended_session_is_reported_as_not_saved(anonymous_portal):
    response = anonymous_portal.post("/portal/settings", follow_redirects=True)

    assert "nothing was changed" in response.text


def test_session_does_not_return_with_reactivation(employee_portal, employee):
    deactivate_user(employee.id, actor=None)
    reactivate_user(employee.id, actor=None)

    assert not employee_portal.is_signed_in()


def test_cookie_is_secure_when_public_url_is_https():
    app = APIFlask(__name__)
    settings = get_settings().model_copy(update={"public_url": HttpUrl("https://acme.example")})

    register_portal(app, settings)

    assert app.session_interface.get_cookie_secure(app)
