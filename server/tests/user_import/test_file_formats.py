from datetime import date, datetime
from decimal import Decimal
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from staffroom.errors import ImportFileError
from staffroom.user_import.parsing import parse_file
from tests.support.import_files import build_csv, build_xlsx, list_error_cells

HEADER = "email,name,hire date,annual days"
ROW = "zoe@acme.example,Zoë Berg,2024-03-01,27.5"
HEADINGS = HEADER.split(",")
CELLS = ["zoe@acme.example", "Zoë Berg", date(2024, 3, 1), 27.5]

EQUIVALENT_FILES = {
    "plain": build_csv(HEADER, ROW),
    "bom_and_crlf": f"{HEADER}\r\n{ROW}\r\n".encode("utf-8-sig"),
    "carriage_returns": f"{HEADER}\r{ROW}\r".encode(),
    "semicolons": build_csv(HEADER.replace(",", ";"), "zoe@acme.example;Zoë Berg;01.03.2024;27,5"),
    "tabs": build_csv(HEADER, ROW).replace(b",", b"\t"),
    "title_rows": build_csv("Staff; March", "Department,Sales", "", HEADER, ROW),
    "empty_rows": build_csv("", HEADER, ",,,", ROW, " , ", ""),
    "repeated_header": build_csv(HEADER, ROW, HEADER),
    "other_headings": build_csv(" E-Mail ,FULL NAME,hire_date,AnnualDays", ROW),
    "other_order": build_csv(*(",".join(line.split(",")[::-1]) for line in (HEADER, ROW))),
    "pasted_text": build_csv(
        HEADER, 'mailto:Zoe@Acme.example\u200b, "Zoe\u0308\u00a0\nBerg",2024-03-01 ,"27,50"'
    ),
    "full_width_digits": build_csv(HEADER, ROW.replace("2", "\N{FULLWIDTH DIGIT TWO}")),
    "placeholders": build_csv(f"{HEADER},manager,department", f"{ROW},N/A,-"),
    "xlsx": build_xlsx(Staff=[HEADINGS, CELLS]),
    "xlsx_second_sheet": build_xlsx(Notes=[["Read me"]], Staff=[["Staff"], [], HEADINGS, CELLS]),
    "xlsx_computed_values": build_xlsx(
        Staff=[HEADINGS, [*CELLS[:2], datetime.fromisoformat("2024-03-01"), 27.49999999999999]]
    ),
}


def build_zip(member_name, content):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr(member_name, content)
    return output.getvalue()


@pytest.mark.parametrize("file_name", EQUIVALENT_FILES)
def test_each_file_format_gives_the_same_row(file_name):
    [row] = parse_file(EQUIVALENT_FILES[file_name]).rows_by_number.values()

    assert row.model_dump(by_alias=False, exclude_none=True) == {
        "email": "zoe@acme.example",
        "display_name": "Zoë Berg",
        "hire_date": date(2024, 3, 1),
        "annual_days": Decimal("27.5"),
    }


REFUSED_FILES = {
    "isn’t UTF-8, so line 2 .* “CSV UTF-8”": f"{HEADER}\n{ROW}".encode("cp1252"),
    "isn’t UTF-8, so line 1": f"{HEADER}\n{ROW}".encode("utf-16"),
    "has NUL characters": HEADER.encode("utf-16-le"),
    "needs a row with the headings": build_csv(ROW),
    "Row 1 needs a column headed “Name”": build_csv("email,department", "a@acme.example,IT"),
    "Row 1 has 2 “Email” columns": build_csv("email,name,E-mail", "a@acme.example,A,"),
    "has no people": build_csv(HEADER),
    "Row 2 has more cells": build_csv(HEADER, ROW.replace("27.5", "27,5")),
    "Row 2 can’t be read. Check that its quotation": build_csv(HEADER, 'a@acme.example,"A', ROW),
    "isn’t a readable workbook": build_zip("content.xml", "<document/>"),
    "readable workbook. Save it": EQUIVALENT_FILES["xlsx"][:500],
}


@pytest.mark.parametrize("expected_message", REFUSED_FILES)
def test_unreadable_file_is_refused_with_its_cause(expected_message):
    with pytest.raises(ImportFileError, match=expected_message):
        parse_file(REFUSED_FILES[expected_message])


def test_more_than_10000_rows_are_refused():
    with pytest.raises(ImportFileError, match="more than 10,000 people"):
        parse_file(build_csv(HEADER, *[ROW] * 10_001))


def test_workbook_that_unpacks_past_the_limit_is_refused():
    with pytest.raises(ImportFileError, match="more than 30 MB"):
        parse_file(build_zip("xl/sharedStrings.xml", bytes(31 * 1024**2)))


def test_every_invalid_cell_is_reported_with_its_spreadsheet_row():
    content = build_csv("Staff", HEADER, "", "zoe,Zoë,soon,400", f",{'A' * 101},,1.234")

    assert sorted(list_error_cells(parse_file(content))) == [
        (4, "Annual days"),
        (4, "Email"),
        (4, "Hire date"),
        (5, "Annual days"),
        (5, "Email"),
        (5, "Name"),
    ]


def test_formula_error_is_not_read_as_text():
    content = build_xlsx(Staff=[["email", "name", "department"], [], [*CELLS[:2], "#N/A"]])

    assert list_error_cells(parse_file(content)) == [(3, "Department")]


def test_manager_email_column_takes_precedence_over_a_manager_name_column():
    content = build_csv("email,name,manager,manager email", "a@acme.example,A,Bo,b@acme.example")

    parsed_file = parse_file(content)

    assert parsed_file.rows_by_number[2].manager_email == "b@acme.example"
    assert parsed_file.ignored_headings == ["manager"]


def test_other_sheets_are_named():
    assert parse_file(EQUIVALENT_FILES["xlsx_second_sheet"]).ignored_sheet_names == ["Notes"]
