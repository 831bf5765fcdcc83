from datetime import timedelta

import pytest
import time_machine

from staffroom.accounts.password_links import create_password_link
from staffroom.accounts.service import deactivate_user
from tests.support.portal import PASSWORD, PortalClient, find_password_path, store_password

NEW_PASSWORD = " a new passphrase "


def create_password_path(user):
    return find_password_path(create_password_link(user).url)


def change_password(portal, current_password):
    values = {"current_password": current_password, "new_password": NEW_PASSWORD}
    return portal.post("/portal/security/password", values)


def test_link_printed_by_users_create_sets_the_password(run_command, anonymous_portal):
    output = run_command("users create ada@acme.example --name Ada").output

    anonymous_portal.post(find_password_path(output), {"new_password": NEW_PASSWORD})

    assert PortalClient().sign_in("ada@acme.example", NEW_PASSWORD).status_code == 302


def test_link_works_once(anonymous_portal, employee):
    path = create_password_path(employee)
    anonymous_portal.post(path, {"new_password": NEW_PASSWORD})

    response = PortalClient().post(path, {"new_password": "another passphrase"})

    assert "Link expired or already used" in response.text


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(6.9, 200), (7.1, 404)])
def test_invitation_lasts_seven_days(anonymous_portal, employee, elapsed_days, expected_status):
    path = create_password_path(employee)

    with time_machine.travel(timedelta(days=elapsed_days)):
        assert anonymous_portal.get(path).status_code == expected_status


def test_reset_link_expires_after_an_hour(anonymous_portal, employee):
    store_password(employee)
    path = create_password_path(employee)

    with time_machine.travel(timedelta(minutes=61)):
        assert anonymous_portal.get(path).status_code == 404


def test_email_change_invalidates_the_link(anonymous_portal, employee):
    path = create_password_path(employee)

    employee.email = "corrected@acme.example"

    assert anonymous_portal.get(path).status_code == 404


def test_deactivation_invalidates_the_link(anonymous_portal, employee):
    path = create_password_path(employee)

    deactivate_user(employee.id, actor=None)

    assert anonymous_portal.get(path).status_code == 404


def test_access_token_is_not_a_password_link(anonymous_portal, employee_client):
    path = f"/portal/set-password/{employee_client.access_token}"

    assert anonymous_portal.get(path).status_code == 404


def test_short_password_is_refused(anonymous_portal, employee):
    response = anonymous_portal.post(create_password_path(employee), {"new_password": "short"})

    assert "Use at least 12 characters." in response.text


def test_mailed_reset_ends_other_sessions(anonymous_portal, employee_portal, employee, sent_mail):
    anonymous_portal.post("/portal/reset-password", {"email": employee.email})

    anonymous_portal.post(find_password_path(sent_mail[0].body), {"new_password": NEW_PASSWORD})

    assert not employee_portal.is_signed_in()


def test_reset_does_not_reveal_an_unknown_email(anonymous_portal, sent_mail):
    response = anonymous_portal.post("/portal/reset-password", {"email": "nobody@acme.example"})

    assert "Check your email" in response.text
    assert sent_mail == []


def test_reset_mails_an_address_at_most_three_times(anonymous_portal, employee, sent_mail):
    for _ in range(4):
        anonymous_portal.post("/portal/reset-password", {"email": employee.email})

    assert len(sent_mail) == 3


@pytest.mark.usefixtures("unconfigured_mail")
def test_reset_shows_no_link_without_mail(anonymous_portal, employee):
    response = anonymous_portal.post("/portal/reset-password", {"email": employee.email})

    assert "/portal/set-password/" not in response.text


def test_password_change_keeps_only_the_current_session(employee_portal, employee):
    other_portal = PortalClient(employee)

    change_password(employee_portal, PASSWORD)

    assert employee_portal.is_signed_in()
    assert not other_portal.is_signed_in()


def test_password_change_requires_the_current_password(employee_portal):
    assert "This isn’t your current password." in change_password(employee_portal, "wrong").text
