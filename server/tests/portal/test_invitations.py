import re
from base64 import b64decode
from datetime import timedelta
from io import BytesIO

import pytest
import time_machine
from openpyxl import load_workbook

from staffroom.accounts.directory import get_portal_status
from staffroom.accounts.service import deactivate_user
from staffroom.mail_queue.tasks import retry_mails
from tests.support.portal import find_password_path


def test_one_action_invites_each_active_user_without_a_password(
    hr_portal, employee, manager, sent_mail
):
    deactivate_user(manager.id, actor=None)

    hr_portal.post("/portal/people/invitations")

    assert [message.recipients for message in sent_mail] == [[employee.email]]


def test_repeated_action_invites_nobody_twice(hr_portal, manager, sent_mail):
    hr_portal.post("/portal/people/invitations")
    hr_portal.post("/portal/people/invitations")

    assert len(sent_mail) == 1


def test_user_with_an_expired_invitation_is_uninvited(hr_portal, manager):
    hr_portal.post("/portal/people/invitations")

    with time_machine.travel(timedelta(days=8)):
        assert get_portal_status(manager) == "uninvited"


def test_invitation_is_sent_after_a_broker_failure(hr_portal, manager, sent_mail, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr("staffroom.mail_queue.service.enqueue_task", lambda *_: False)
        hr_portal.post("/portal/people/invitations")
    assert sent_mail == []

    retry_mails()

    assert [message.recipients for message in sent_mail] == [[manager.email]]


def test_link_is_not_shown_when_mail_is_configured(admin_portal, employee):
    path = f"/portal/people/{employee.id}/password-link"

    assert "/portal/set-password/" not in admin_portal.post(path, follow_redirects=True).text


@pytest.mark.usefixtures("unconfigured_mail")
def test_admin_sees_a_working_link_without_mail(admin_portal, anonymous_portal, employee):
    page = admin_portal.post(f"/portal/people/{employee.id}/password-link").text

    assert employee.email in anonymous_portal.get(find_password_path(page)).text


@pytest.mark.usefixtures("unconfigured_mail")
def test_hr_sees_no_link_without_mail(hr_portal, employee):
    assert hr_portal.post(f"/portal/people/{employee.id}/password-link").status_code == 403


@pytest.mark.usefixtures("unconfigured_mail")
def test_admin_can_show_the_links_again_without_mail(admin_portal, manager):
    admin_portal.post("/portal/people/invitations")

    assert "Link for Maya Chen" in admin_portal.post("/portal/people/invitations").text


@pytest.mark.usefixtures("unconfigured_mail", "employee")
def test_workbook_pairs_each_email_with_its_link(admin_portal, anonymous_portal):
    page = admin_portal.post("/portal/people/invitations").text

    content = b64decode(re.search(r';base64,([^"]+)', page)[1])
    _, *rows = load_workbook(BytesIO(content)).active.values
    assert [email in anonymous_portal.get(url).text for _, email, url in rows] == [True, True]
