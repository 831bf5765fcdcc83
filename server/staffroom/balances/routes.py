from staffroom.balances import ledger, queries
from staffroom.balances.schemas import BalancePage, BalanceQuery, LedgerPage, LedgerQuery
from staffroom.devices.request_guards import create_signed_blueprint, get_current_user

blueprint = create_signed_blueprint("balances", __name__)


@blueprint.get("/balance")
@blueprint.input(BalanceQuery, location="query", arg_name="query")
@blueprint.output(BalancePage)
def list_balances(query: BalanceQuery) -> BalancePage:
    """List the current user's balance of each type that has one."""
    return queries.get_balance_page(query, user=get_current_user())


@blueprint.get("/annual-ledger")
@blueprint.input(LedgerQuery, location="query", arg_name="query")
@blueprint.output(LedgerPage)
def get_ledger(query: LedgerQuery) -> LedgerPage:
    """List the entries of one balance by date. They sum to its entitlement minus its used days."""
    return ledger.get_ledger(query, user=get_current_user())
