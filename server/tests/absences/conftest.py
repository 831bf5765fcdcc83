import pytest

from tests.support.factories import UserFactory
from tests.support.leave import change_user


@pytest.fixture(autouse=True)
def _company_with_hr(fixed_clock, hr_user):
    """Each test starts on Monday 4 January 2027 at 13:00 in Berlin."""


@pytest.fixture
def colleague(employee, manager):
    """Shares the department of `employee`."""
    change_user(employee, department="Operations")
    return UserFactory(display_name="Lena Fischer", department="Operations", manager_id=manager.id)
