import pytest

from tests.support.factories import UserFactory
from tests.support.leave import change_user, create_approved_request


@pytest.fixture
def delegate(manager):
    """The manager of `manager`, and so their default delegate."""
    user = UserFactory(display_name="Jonas Berg")
    change_user(manager, manager_id=user.id)
    return user


@pytest.fixture
def manager_leave(fixed_clock, manager, delegate):
    """In effect from the start of `fixed_clock` until Friday 8 January."""
    return create_approved_request(manager, "2027-01-04", "2027-01-08", "sick")
