from datetime import date

import pytest

from staffroom.accounts.service import deactivate_user
from staffroom.employee_requests.service import cancel_approved_request
from staffroom.payroll.queries import list_month_summaries
from tests.support.factories import UserFactory
from tests.support.leave import (
    add_calendar_exceptions,
    create_approved_request,
    create_pending_request,
)
from tests.support.payroll import export_cells, export_values
from tests.support.statements import count_statements

pytestmark = pytest.mark.usefixtures("fixed_clock")


def test_totals_split_requests_by_month_and_omit_pending_ones(hr_portal, employee):
    add_calendar_exceptions("2028-05-02")
    create_approved_request(
        employee, "2028-04-27", "2028-05-04", halfDay=True, halfDayPart="afternoon"
    )
    create_approved_request(employee, "2028-05-12", "2028-05-15")
    create_approved_request(employee, "2028-05-26", "2028-06-02")
    create_approved_request(employee, "2028-05-18", code="sick")
    create_pending_request(employee, "2028-05-24")

    headings = ["Month", "Code", "Days", "Days from balance"]
    assert export_values(hr_portal, headings, "year=2028", "Monthly totals") == [
        ("2028-04", "annual", 1.5, 1.5),
        ("2028-05", "annual", 9, 9),
        ("2028-05", "sick", 1, 0),
        ("2028-06", "annual", 2, 2),
    ]


def test_export_of_one_month_has_only_its_part_of_a_request(hr_portal, employee):
    create_approved_request(employee, "2027-06-28", "2027-07-02")

    [(start, end, days)] = export_values(hr_portal, ["From", "To", "Days"], "year=2027&month=7")

    assert (start.date(), end.date(), days) == (date(2027, 7, 1), date(2027, 7, 2), 2)


def test_users_with_the_same_name_have_separate_totals(hr_portal):
    for user in UserFactory.create_batch(2, display_name="Li Wei"):
        create_approved_request(user)

    assert export_values(hr_portal, ["Days"], sheet_name="Monthly totals") == [(1,), (1,)]


def test_cancelled_request_is_omitted(hr_portal, hr_user, employee):
    cancel_approved_request(create_approved_request(employee).id, "Moved", actor=hr_user)

    assert export_cells(hr_portal) == []


def test_deactivated_user_is_included(hr_portal, employee):
    create_approved_request(employee)
    deactivate_user(employee.id, actor=None)

    assert export_values(hr_portal, ["Name"]) == [("Omar Haddad",)]


def test_weekend_duty_is_listed_with_zero_days(hr_portal, employee):
    create_approved_request(employee, "2027-06-12", code="field", destination="Dock 4")

    assert export_values(hr_portal, ["Destination", "Days"]) == [("Dock 4", 0)]


@pytest.mark.parametrize("text", ["=1+1", "+49 30", "-2", "@SUM(A1)", "#N/A"])
def test_text_like_a_formula_stays_text(hr_portal, text):
    create_approved_request(UserFactory(display_name=text), reason=text)

    [row] = export_cells(hr_portal)

    for cell in (row["Name"], row["Reason"]):
        assert (cell.value, cell.data_type, cell.quotePrefix) == (text, "s", True)


@pytest.mark.parametrize("text", ["{=1+1}", "007", "https://acme.example", "<r><t>a</t></r>"])
def test_text_like_another_cell_type_stays_text(hr_portal, employee, text):
    create_approved_request(employee, reason=text)

    cell = export_cells(hr_portal)[0]["Reason"]

    assert (cell.value, cell.data_type, cell.hyperlink) == (text, "s", None)


def test_control_characters_become_spaces(hr_portal, employee):
    create_approved_request(employee, reason="a\x07b\x1bc\uffffd\nЁ 🙂 <&>")

    assert export_values(hr_portal, ["Reason"]) == [("a b c d\nЁ 🙂 <&>",)]


def test_export_is_named_after_its_period(hr_portal):
    response = hr_portal.get("/portal/payroll/export?year=2027&month=3")

    assert response.headers["Content-Disposition"] == "attachment; filename=payroll-2027-03.xlsx"


def test_export_is_not_cached(hr_portal):
    assert hr_portal.get("/portal/payroll/export?year=2027").headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("query_string", ["", "year=0", "year=2027&month=13"])
def test_invalid_period_is_refused(hr_portal, query_string):
    assert hr_portal.get(f"/portal/payroll/export?{query_string}").status_code == 400


def test_month_summary_separates_leave_and_duty(hr_user, employee):
    create_approved_request(employee, "2027-06-29", "2027-07-02")
    create_approved_request(employee, "2027-06-14", code="remote")

    june = list_month_summaries(2027)[0]

    assert (june.user_count, june.leave_days, june.duty_days) == (1, 2, 1)


@pytest.mark.parametrize(("day", "part"), [("2027-01-01", "morning"), ("2027-12-31", "afternoon")])
def test_summary_includes_the_first_and_last_half_of_the_year(hr_user, employee, day, part):
    create_approved_request(employee, day, halfDay=True, halfDayPart=part)

    assert [summary.leave_days for summary in list_month_summaries(2027)] == [0.5]


def test_summary_counts_a_pending_request_once_in_each_month(hr_user, employee):
    create_pending_request(employee, "2027-06-28", "2027-07-02")

    assert [summary.pending_request_count for summary in list_month_summaries(2027)] == [1, 1]


def test_page_warns_of_pending_requests(hr_portal, employee):
    create_pending_request(employee)

    assert "1 pending request" in hr_portal.get("/portal/payroll").text


def test_export_uses_a_constant_number_of_statements(hr_portal):
    expected_count = count_statements(lambda: export_cells(hr_portal))
    for user in UserFactory.create_batch(3):
        create_approved_request(user)

    assert count_statements(lambda: export_cells(hr_portal)) == expected_count
