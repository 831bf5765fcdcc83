from datetime import date
from decimal import Decimal

import pytest

from staffroom.accounts.queries import get_user_by_email
from staffroom.balances import service
from staffroom.balances.schemas import AdjustmentInput, AllowanceInput
from staffroom.errors import ForbiddenError, ValidationFailedError
from staffroom.extensions import db
from staffroom.request_types.queries import get_request_type_by_code
from tests.support.audit import list_audit_events
from tests.support.factories import UserFactory
from tests.support.leave import change_request_type, change_user, get_balance, list_ledger_entries
from tests.support.statements import count_statements

pytestmark = pytest.mark.usefixtures("fixed_clock")


def build_adjustment(days=2, code="annual"):
    type_id = get_request_type_by_code(code).id
    return AdjustmentInput(type_id=type_id, year=2027, days=days, reason="Weekend shift")


def list_accrued_days(user, year):
    return [entry.days for entry in list_ledger_entries(user, year) if entry.kind == "accrual"]


def test_create_command_sets_the_allowance(run_command):
    run_command("users create ada@acme.example --name Ada --annual-days 27.5")

    assert get_balance(get_user_by_email("ada@acme.example")).entitlement == 27.5


def test_allowance_of_zero_is_not_the_default():
    assert get_balance(UserFactory(annual_days=0)).entitlement == 0


def test_cleared_allowance_returns_to_the_type():
    user = UserFactory(annual_days=30)

    change_user(user, annual_days=None)

    assert get_balance(user).entitlement == 20


def test_user_allowance_change_keeps_past_years(employee, fixed_clock):
    fixed_clock.move_to(date(2028, 6, 1))

    change_user(employee, annual_days=30)

    assert [list_accrued_days(employee, year) for year in (2027, 2028, 2029)] == [[20], [30], [30]]


def test_type_allowance_change_keeps_past_years(employee, fixed_clock):
    fixed_clock.move_to(date(2028, 6, 1))

    change_request_type("annual", accrual={"annual_days": 25})

    assert [list_accrued_days(employee, year) for year in (2027, 2028, 2029)] == [[20], [25], [25]]


def test_hire_date_change_prorates_the_allowance(employee):
    change_user(employee, hire_date="2027-04-01")

    assert get_balance(employee).entitlement == 15


def test_allowance_can_be_set_for_any_balance_type(employee, hr_user):
    allowance = AllowanceInput(type_id=get_request_type_by_code("excused").id, annual_days=8)

    service.set_allowance(employee.id, allowance, actor=hr_user)

    assert get_balance(employee, code="excused").entitlement == 8


def test_adjustment_changes_the_entitlement(employee, hr_user):
    service.adjust_balance(employee.id, build_adjustment(days="-1.5"), actor=hr_user)

    assert get_balance(employee).entitlement == 18.5


def test_adjustment_is_in_the_ledger_with_its_reason(employee, hr_user):
    service.adjust_balance(employee.id, build_adjustment(), actor=hr_user)

    entry = list_ledger_entries(employee)[-1]
    assert (entry.kind, entry.days, entry.note) == ("adjustment", 2, "Weekend shift")


def test_adjustment_is_audited(employee, hr_user):
    service.adjust_balance(employee.id, build_adjustment(), actor=hr_user)

    [event] = list_audit_events("balance.adjusted")
    assert (event.actor, event.subject) == (hr_user, employee)


@pytest.mark.parametrize(
    ("fields", "expected_reason"), [({"days": 0}, "days_zero"), ({"code": "sick"}, "no_balance")]
)
def test_invalid_adjustment_is_refused(employee, fields, expected_reason):
    with pytest.raises(ValidationFailedError) as error:
        service.adjust_balance(employee.id, build_adjustment(**fields), actor=None)

    assert error.value.reason == expected_reason


def test_hr_user_cannot_adjust_their_own_balance(hr_user):
    with pytest.raises(ForbiddenError):
        service.adjust_balance(hr_user.id, build_adjustment(), actor=hr_user)


@pytest.mark.parametrize(
    "store_days", [service.store_annual_allowances, service.store_opening_carry_overs]
)
def test_hr_user_cannot_import_their_own_days(hr_user, store_days):
    with pytest.raises(ForbiddenError):
        store_days({hr_user.id: Decimal(30)}, actor=hr_user)


def test_administrator_can_adjust_their_own_balance(admin):
    service.adjust_balance(admin.id, build_adjustment(), actor=admin)

    assert get_balance(admin).entitlement == 22


def test_repeated_opening_carry_over_replaces_the_first(employee):
    service.store_opening_carry_overs({employee.id: Decimal(3)}, actor=None)

    service.store_opening_carry_overs({employee.id: Decimal(7)}, actor=None)

    assert get_balance(employee).entitlement == 27


@pytest.mark.parametrize(
    "store_days", [service.store_annual_allowances, service.store_opening_carry_overs]
)
def test_statement_count_does_not_grow_with_the_users(store_days):
    days_by_user_id = {user.id: Decimal(4) for user in UserFactory.create_batch(12)}

    def store_and_commit():
        store_days(days_by_user_id, actor=None)
        db.session.commit()

    assert count_statements(store_and_commit) <= 4
