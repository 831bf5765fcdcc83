from datetime import date
from decimal import Decimal

import pytest

from staffroom.accounts.queries import find_user_by_email, get_user_by_email
from staffroom.accounts.service import deactivate_user
from staffroom.user_import.plan import RowAction
from tests.support.audit import list_audit_events
from tests.support.clients import DeviceClient
from tests.support.import_files import import_lines
from tests.support.leave import create_pending_request, get_balance
from tests.support.statements import count_statements

pytestmark = pytest.mark.usefixtures("fixed_clock")

HEADER = "email,name,department,manager email,hire date,annual days,carried-over days"
LINES = [
    HEADER,
    "ada@acme.example,Ada,Fleet,bo@acme.example,2020-03-01,27.5,3",
    "bo@acme.example,Bo,,,,,",
]


def get_imported_values():
    user = get_user_by_email("ada@acme.example")
    entitlement = get_balance(user).entitlement
    return user.display_name, user.department, user.manager.email, user.hire_date, entitlement


def build_team_lines(team_name, user_count):
    return [
        f"{team_name}{index}@acme.example,Member,,bo@acme.example,,25,1"
        for index in range(user_count)
    ]


def test_import_stores_every_column_with_a_manager_from_a_later_row():
    import_lines(*LINES)

    expected_values = ("Ada", "Fleet", "bo@acme.example", date(2020, 3, 1), Decimal("30.5"))
    assert get_imported_values() == expected_values


def test_one_invalid_row_stores_no_row(employee):
    import_lines(*LINES, f"{employee.email},Renamed", "not an email,Cy")

    assert (find_user_by_email("bo@acme.example"), employee.display_name) == (None, "Omar Haddad")


def test_repeated_import_changes_nothing():
    import_lines(*LINES)

    plan = import_lines(*LINES)

    assert [row.action for row in plan.rows] == [RowAction.KEEP, RowAction.KEEP]
    assert len(list_audit_events("balance.carry_over_set")) == 1


@pytest.mark.parametrize(
    "lines", [["email,name", "ADA@acme.example,Ada"], [HEADER, "ada@acme.example,,,,,,"]]
)
def test_missing_column_or_empty_cell_keeps_the_stored_value(lines):
    import_lines(*LINES)
    expected_values = get_imported_values()

    plan = import_lines(*lines)

    assert (plan.errors, get_imported_values()) == ([], expected_values)


def test_filled_cells_replace_the_stored_values():
    import_lines(*LINES)

    import_lines(
        HEADER, "ada@acme.example,Ada King,IT,cy@acme.example,2021-01-01,0,0", "cy@acme.example,Cy"
    )

    assert get_imported_values() == ("Ada King", "IT", "cy@acme.example", date(2021, 1, 1), 0)


def test_new_user_joins_the_default_channels():
    import_lines(*LINES)

    response = DeviceClient(get_user_by_email("ada@acme.example")).get("/conversations")
    assert [item["title"] for item in response.json["items"]] == ["general"]


def test_new_manager_receives_the_open_approval_step(employee, hr_user):
    employee_request = create_pending_request(employee)

    import_lines("email,name,manager", f"{employee.email},,bo@acme.example", "bo@acme.example,Bo")

    assert employee_request.pending_step.candidate_ids == [get_user_by_email("bo@acme.example").id]


def test_audit_log_names_the_actor_and_the_changed_fields(employee, hr_user):
    import_lines(*LINES, f"{employee.email},Omar Haddad,Fleet", actor=hr_user)

    [update_event] = list_audit_events("user.updated")
    assert (update_event.actor, update_event.details) == (hr_user, {"fields": ["department"]})
    assert [event.actor for event in list_audit_events("user.created")].count(hr_user) == 2


def test_deactivated_user_stays_deactivated(employee):
    deactivate_user(employee.id, actor=None)

    plan = import_lines("email,name", f"{employee.email},Omar")

    assert not employee.is_active
    assert plan.warnings == [f"Accounts that stay deactivated: {employee.email}."]


def test_import_sends_no_mail(sent_mail):
    import_lines(*LINES)

    assert sent_mail == []


def test_statement_count_does_not_grow_with_the_row_count():
    import_lines(*LINES)

    small_count = count_statements(lambda: import_lines(HEADER, *build_team_lines("a", 2)))
    large_count = count_statements(lambda: import_lines(HEADER, *build_team_lines("b", 60)))

    assert large_count == small_count


def test_job_title_is_imported():
    import_lines("email,name,position", "ada@acme.example,Ada,Analyst")

    assert get_user_by_email("ada@acme.example").job_title == "Analyst"
