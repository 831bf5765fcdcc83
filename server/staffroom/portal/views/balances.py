from uuid import UUID

from flask import render_template, request, url_for
from flask.typing import ResponseReturnValue

from staffroom.accounts.permissions import can_change_leave
from staffroom.accounts.queries import get_user
from staffroom.balances import directory, service
from staffroom.balances.arithmetic import compute_balance
from staffroom.balances.history_query import load_history
from staffroom.balances.ledger import get_ledger
from staffroom.balances.schemas import LedgerQuery
from staffroom.company.queries import get_company_today
from staffroom.portal.access import HR_ROLES, PortalBlueprint, get_portal_user
from staffroom.portal.forms.balances import AdjustmentForm, AllowanceForm, BalanceFilterForm
from staffroom.portal.responses import redirect_with_message, render_form_page
from staffroom.request_types.queries import list_balance_types

blueprint = PortalBlueprint("balances", __name__, roles=HR_ROLES)


@blueprint.get("/balances")
def list_balances() -> ResponseReturnValue:
    request_types = list_balance_types()
    if not request_types:
        return render_template("balances/no_types.html")

    filters = BalanceFilterForm(type_id=request_types[0].id, year=get_company_today().year)
    query = filters.parse_input()
    return render_template(
        "balances/list.html",
        filters=filters,
        query=query,
        request_types=request_types,
        page=directory.list_user_balances(
            query, service.get_balance_type(query.type_id), query.year
        ),
    )


@blueprint.route("/balances/<uuid:user_id>/<uuid:type_id>/<int:year>", methods=["GET", "POST"])
def edit_balance(user_id: UUID, type_id: UUID, year: int) -> ResponseReturnValue:
    user, request_type = get_user(user_id), service.get_balance_type(type_id)
    form = AdjustmentForm(type_id=type_id, year=year)
    if form.is_submitted():
        with form.capture_errors():
            service.adjust_balance(user_id, form.parse_input(), actor=get_portal_user())
            return redirect_with_message("Balance adjusted.", request.path)

    ledger = get_ledger(LedgerQuery(type_id=type_id, year=year), user=user)
    history = load_history(user_id, type_id)
    return render_form_page(
        "balances/edit.html",
        form,
        user=user,
        request_type=request_type,
        request_types=list_balance_types(),
        years=directory.list_balance_years(),
        entries=ledger.items,
        balance=compute_balance(history, year, get_company_today()),
        policy=history.get_policy(year),
        is_editable=can_change_leave([user_id], actor=get_portal_user()),
    )


@blueprint.route("/balances/<uuid:user_id>/<uuid:type_id>/allowance", methods=["GET", "POST"])
def edit_allowance(user_id: UUID, type_id: UUID) -> ResponseReturnValue:
    user, request_type = get_user(user_id), service.get_balance_type(type_id)
    year = get_company_today().year
    balance_url = url_for(".edit_balance", user_id=user_id, type_id=type_id, year=year)
    latest_allowance = next(iter(load_history(user_id, type_id).allowances), None)
    form = AllowanceForm(latest_allowance, type_id=type_id)
    if form.is_submitted():
        with form.capture_errors():
            service.set_allowance(user_id, form.parse_input(), actor=get_portal_user())
            return redirect_with_message("Allowance saved.", balance_url)
    return render_form_page(
        "balances/allowance.html",
        form,
        user=user,
        request_type=request_type,
        balance_url=balance_url,
    )
