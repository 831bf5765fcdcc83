import re

import time_machine

from staffroom.accounts.service import deactivate_user
from staffroom.audit.queries import list_recorded_actions
from tests.support.factories import UserFactory
from tests.support.statements import count_statements


def list_event_labels(portal, query_string):
    page = portal.get(f"/portal/audit-log?{query_string}").text
    return re.findall(r'<tr>\s+<td>.+?"row-title">(.+?)<', page, re.DOTALL)


def test_user_filter_lists_their_events_newest_first(admin_portal, admin, manager):
    deactivate_user(manager.id, actor=admin)

    labels = list_event_labels(admin_portal, f"user_id={manager.id}")

    assert labels == ["Person deactivated", "Person added"]


def test_action_filter_omits_other_events(admin_portal):
    assert list_event_labels(admin_portal, "action=company.created") == ["Company created"]


def test_each_recorded_action_is_listed_once(employee):
    deactivate_user(employee.id, actor=None)

    assert list_recorded_actions() == ["company.created", "user.created", "user.deactivated"]


def test_date_filter_uses_the_company_time_zone(admin_portal):
    with time_machine.travel("2020-06-01T23:30:00Z"):
        UserFactory()

    labels = list_event_labels(admin_portal, "start_date=2020-06-02&end_date=2020-06-02")

    assert labels == ["Person added"]


def test_changed_fields_are_shown_by_label(admin_portal, employee):
    values = {"job_title": "Driver", "manager_id": ""}

    admin_portal.post(f"/portal/people/{employee.id}", values)

    assert "Job title, manager" in admin_portal.get("/portal/audit-log").text


def test_log_uses_a_constant_number_of_statements(admin_portal):
    expected_count = count_statements(lambda: admin_portal.get("/portal/audit-log"))
    UserFactory.create_batch(5)

    assert count_statements(lambda: admin_portal.get("/portal/audit-log")) == expected_count
