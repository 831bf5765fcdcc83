from dataclasses import replace
from smtplib import SMTPServerDisconnected
from unittest.mock import Mock

from staffroom.accounts.tasks import mail_password_link
from staffroom.context import get_infrastructure


def test_mail_is_retried_after_an_smtp_error(app, employee, monkeypatch):
    send_mail = Mock(side_effect=[SMTPServerDisconnected, None])
    infrastructure = replace(get_infrastructure(), send_mail=send_mail)
    monkeypatch.setitem(app.extensions, "infrastructure", infrastructure)

    mail_password_link.apply([employee.id], throw=False)

    assert send_mail.call_count == 2
