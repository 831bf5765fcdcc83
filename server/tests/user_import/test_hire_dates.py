from datetime import date

import pytest

from staffroom.user_import.parsing import parse_file
from tests.support.import_files import build_csv, list_error_cells


def parse_hire_dates(*texts):
    rows = [f"a@acme.example;A;{text}" for text in texts]
    return parse_file(build_csv("email;name;hire date", *rows))


@pytest.mark.parametrize(
    "text",
    [
        "2024-03-01",
        "2024/3/1",
        "20240301",
        "2024-03-01T00:00:00Z",
        "01.03.2024",
        "1. 3. 24",
        "1 March 2024",
        "1st Mar 2024",
        "01-MAR-24",
        "Friday, March 1, 2024",
        "Mar 1, 2024 12:00 AM",
        "45352",
    ],
)
def test_each_format_is_parsed_as_1_march_2024(text):
    assert parse_hire_dates(text).rows_by_number[2].hire_date == date(2024, 3, 1)


@pytest.mark.parametrize(
    ("other_text", "expected_date"),
    [("25/03/2024", date(2024, 2, 1)), ("3/25/24", date(2024, 1, 2))],
)
def test_another_row_determines_the_order_of_day_and_month(other_text, expected_date):
    assert parse_hire_dates("01/02/2024", other_text).rows_by_number[2].hire_date == expected_date


def test_ambiguous_date_is_refused_with_both_interpretations():
    assert parse_hire_dates("01/02/2024", "25 March 2024").errors[0].message == (
        "“01/02/2024” is ambiguous: it could be 2 January 2024 or 1 February 2024. "
        "Write it as 2024-01-02 or 2024-02-01."
    )


def test_column_with_both_orders_stays_ambiguous():
    parsed_file = parse_hire_dates("01/02/2024", "25/03/2024", "03/25/2024")

    assert list_error_cells(parsed_file) == [(2, "Hire date")]


def test_equal_day_and_month_are_not_ambiguous():
    assert parse_hire_dates("05/05/98").rows_by_number[2].hire_date == date(1998, 5, 5)


@pytest.mark.parametrize("text", ["2023-02-29", "13/13/2024", "March 2024", "2024", "0202-01-01"])
def test_impossible_or_incomplete_date_is_refused(text):
    assert parse_hire_dates(text).errors[0].message == (
        f"“{text}” isn’t valid. Enter a date, such as 2024-03-31."
    )
