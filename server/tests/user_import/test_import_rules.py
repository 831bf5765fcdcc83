import pytest

from staffroom.accounts.service import deactivate_user
from tests.support.factories import UserFactory
from tests.support.import_files import import_lines, list_error_cells

HEADER = "email,name,manager email"


def test_email_in_two_rows_is_refused():
    plan = import_lines(HEADER, "a@acme.example,A", "A@acme.example,B")

    assert list_error_cells(plan) == [(3, "Email")]
    assert "also in row 2" in plan.errors[0].message


def test_new_user_needs_a_name():
    assert list_error_cells(import_lines(HEADER, "a@acme.example,")) == [(2, "Name")]


def test_unknown_manager_is_refused():
    [error] = import_lines(HEADER, "a@acme.example,A,b@acme.example").errors

    assert error.message.startswith("Nobody has the email b@acme.example.")


def test_invalid_cell_of_a_manager_causes_no_other_error():
    plan = import_lines(HEADER, "a@acme.example,A,b@acme.example", f"b@acme.example,{'B' * 101}")

    assert list_error_cells(plan) == [(3, "Name")]


def test_deactivated_manager_is_refused(manager):
    deactivate_user(manager.id, actor=None)

    [error] = import_lines(HEADER, f"a@acme.example,A,{manager.email}").errors

    assert "is deactivated" in error.message


def test_unchanged_manager_can_be_deactivated(employee, manager):
    deactivate_user(manager.id, actor=None)

    assert import_lines(HEADER, f"{employee.email},Omar,{manager.email}").errors == []


def test_user_cannot_be_their_own_manager():
    [error] = import_lines(HEADER, "a@acme.example,A,a@acme.example").errors

    assert "their own manager" in error.message


def test_cycle_is_reported_on_only_its_own_rows():
    plan = import_lines(
        HEADER,
        "d@acme.example,D,a@acme.example",
        "a@acme.example,A,b@acme.example",
        "b@acme.example,B,a@acme.example",
    )

    assert list_error_cells(plan) == [(3, "Manager email"), (4, "Manager email")]


def test_cycle_through_users_outside_the_file_is_refused(employee, manager):
    trainee = UserFactory(manager_id=employee.id)

    plan = import_lines(
        HEADER, f"{manager.email},,a@acme.example", f"a@acme.example,A,{trainee.email}"
    )

    assert list_error_cells(plan) == [(2, "Manager email"), (3, "Manager email")]


def test_manager_and_report_can_swap_in_one_file(employee, manager, admin):
    import_lines(HEADER, f"{manager.email},,{employee.email}", f"{employee.email},,{admin.email}")

    assert (manager.manager_id, employee.manager_id) == (employee.id, admin.id)


@pytest.mark.parametrize(
    ("heading", "text"),
    [
        ("Manager email", "a@acme.example"),
        ("Hire date", "2020-01-01"),
        ("Annual days", "40"),
        ("Carried-over days", "5"),
    ],
)
def test_hr_cannot_change_their_own_employment(hr_user, heading, text):
    lines = [f"email,name,{heading}", f"{hr_user.email},,{text}", "a@acme.example,A"]

    assert list_error_cells(import_lines(*lines, actor=hr_user)) == [(2, heading)]


def test_hr_imports_their_own_unchanged_row(hr_user):
    lines = ["email,name,annual days", f"{hr_user.email},Aylin,30"]
    import_lines(*lines)

    assert import_lines(*lines, actor=hr_user).errors == []


def test_admin_changes_their_own_manager(admin, manager):
    import_lines(HEADER, f"{admin.email},,{manager.email}", actor=admin)

    assert admin.manager_id == manager.id


def test_role_column_changes_no_role(admin, hr_user):
    plan = import_lines("email,name,Role", f"{admin.email},,employee", actor=hr_user)

    assert (admin.role, plan.warnings) == ("admin", ["Columns that aren’t imported: Role."])
