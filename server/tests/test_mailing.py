from dataclasses import replace
from datetime import timedelta
from smtplib import SMTPServerDisconnected
from unittest.mock import Mock

import pytest

from staffroom.accounts.invitations import request_password_reset
from staffroom.context import get_infrastructure
from staffroom.extensions import db
from staffroom.mail_queue.models import PendingMail
from staffroom.mail_queue.tasks import retry_mails


@pytest.fixture
def failed_mail(app, fixed_clock, employee, monkeypatch):
    """A mail whose first attempt met an SMTP error."""
    send_mail = Mock(side_effect=SMTPServerDisconnected)
    infrastructure = replace(get_infrastructure(), send_mail=send_mail)
    with monkeypatch.context() as patch:
        patch.setitem(app.extensions, "infrastructure", infrastructure)
        with pytest.raises(SMTPServerDisconnected):
            request_password_reset(employee.email)


def test_sent_mail_leaves_the_queue(employee, sent_mail):
    request_password_reset(employee.email)

    assert len(sent_mail) == 1
    assert db.session.query(PendingMail).count() == 0


@pytest.mark.parametrize(("minutes", "expected_count"), [(0, 0), (5, 1)])
def test_failed_mail_is_retried_after_a_delay(
    failed_mail, fixed_clock, sent_mail, minutes, expected_count
):
    fixed_clock.shift(timedelta(minutes=minutes))

    retry_mails()

    assert len(sent_mail) == expected_count


def test_failed_mail_is_dropped_after_a_day(failed_mail, fixed_clock, sent_mail):
    fixed_clock.shift(timedelta(hours=24))

    retry_mails()

    assert sent_mail == []
    assert db.session.query(PendingMail).count() == 0
