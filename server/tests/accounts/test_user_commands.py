from staffroom.accounts.models import Role
from staffroom.accounts.queries import get_user_by_email
from tests.support.clients import DeviceClient
from tests.support.database import delete_all_rows
from tests.support.messaging import get_item_values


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


def test_user_created_before_the_company_joins_general(run_command):
    delete_all_rows()
    run_command("users create ada@acme.example --name Ada")

    run_command("company init --name Acme --time-zone Europe/Berlin")

    response = DeviceClient(get_user_by_email("ada@acme.example")).get("/conversations")
    assert get_item_values(response, "title") == ["general"]
