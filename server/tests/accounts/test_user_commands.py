from staffroom.accounts.models import Role
from staffroom.accounts.queries import get_user_by_email


def test_create_stores_the_options(run_command, manager):
    run_command(f"users create Ada@Acme.example --name Ada --role hr --manager {manager.email}")

    user = get_user_by_email("ada@acme.example")
    assert (user.display_name, user.role, user.manager) == ("Ada", Role.HR, manager)


def test_create_refuses_a_duplicate_email(run_command, employee):
    result = run_command(f"users create {employee.email} --name Ada")

    assert result.output == f"Error: A user with email='{employee.email}' exists\n"


def test_create_names_an_invalid_value(run_command):
    result = run_command("users create ada@acme.example --name Ada --hire-date tomorrow")

    assert result.output.startswith("Error: hire_date='tomorrow'")
