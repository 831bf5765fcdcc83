from dataclasses import replace

import pytest

from staffroom.accounts import passwords
from staffroom.context import get_infrastructure
from tests.support.portal import CHEAP_HASHER, PortalClient


@pytest.fixture(autouse=True)
def cheap_hasher(monkeypatch):
    monkeypatch.setattr(passwords, "hasher", CHEAP_HASHER)


@pytest.fixture
def unconfigured_mail(app, monkeypatch):
    infrastructure = replace(get_infrastructure(), send_mail=None)
    monkeypatch.setitem(app.extensions, "infrastructure", infrastructure)


@pytest.fixture
def calendar_path(company):
    return f"/portal/calendars/{company.default_calendar_id}"


@pytest.fixture
def anonymous_portal():
    return PortalClient()


@pytest.fixture
def employee_portal(employee):
    return PortalClient(employee)


@pytest.fixture
def hr_portal(hr_user):
    return PortalClient(hr_user)


@pytest.fixture
def admin_portal(admin):
    return PortalClient(admin)
