"""Every test runs on a real, migrated database that holds a new company and no user."""

import flask_migrate
import pytest

from dev.app import create_settings
from dev.databases import create_temporary_database
from dev.infrastructure import create_in_process_infrastructure
from staffroom.accounts.models import Role
from staffroom.app import create_app
from staffroom.company.schemas import CompanyInput
from staffroom.company.service import initialize_company
from staffroom.extensions import limiter
from tests.support.clients import DeviceClient, IsolatedClient, isolate_app_context
from tests.support.database import delete_all_rows
from tests.support.factories import UserFactory
from tests.support.leave import FIXED_NOW


@pytest.fixture(scope="session")
def sent_mail():
    return []


@pytest.fixture(scope="session")
def app(tmp_path_factory, sent_mail):
    with create_temporary_database() as database_url:
        settings = create_settings(database_url, tmp_path_factory.mktemp("uploads"))
        app = create_app(settings, create_in_process_infrastructure(sent_mail.append))
        app.testing = True
        app.test_client_class = IsolatedClient
        with app.app_context():
            flask_migrate.upgrade()
        yield app


@pytest.fixture(autouse=True)
def company(app, sent_mail, request):
    # Balances depend on the year in which a user or policy is created, so the clock starts first.
    if "fixed_clock" in request.fixturenames:
        request.getfixturevalue("fixed_clock")
    with app.app_context():
        yield initialize_company(CompanyInput(name="Acme", time_zone="Europe/Berlin"))

        delete_all_rows()
        limiter.reset()
        sent_mail.clear()


@pytest.fixture
def fixed_clock(time_machine):
    """Start the clock at `FIXED_NOW`, for tests with literal dates. `move_to` changes it."""
    time_machine.move_to(FIXED_NOW)
    return time_machine


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def run_command(app):
    def run(command_line):
        with isolate_app_context():
            return app.test_cli_runner().invoke(args=command_line, catch_exceptions=False)

    return run


@pytest.fixture
def admin():
    return UserFactory(display_name="Noah Weber", role=Role.ADMIN)


@pytest.fixture
def hr_user():
    return UserFactory(display_name="Aylin Demir", role=Role.HR)


@pytest.fixture
def manager():
    return UserFactory(display_name="Maya Chen")


@pytest.fixture
def employee(manager):
    return UserFactory(display_name="Omar Haddad", manager_id=manager.id)


@pytest.fixture
def manager_client(manager):
    return DeviceClient(manager)


@pytest.fixture
def employee_client(employee):
    return DeviceClient(employee)
