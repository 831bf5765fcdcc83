"""Builds the files that the people import and the calendar import read."""

from io import BytesIO

from openpyxl import Workbook

from staffroom.user_import.service import import_users


def build_csv(*lines):
    return "\n".join(lines).encode()


def build_xlsx(**rows_by_sheet_name):
    workbook, output = Workbook(write_only=True), BytesIO()
    for sheet_name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(sheet_name)
        for row in rows:
            sheet.append(row)
    workbook.save(output)
    return output.getvalue()


def import_lines(*lines, actor=None):
    return import_users(build_csv(*lines), actor=actor)


def list_error_cells(result):
    return [(error.row_number, error.heading) for error in result.errors]


def build_event(start="20270501", *properties, name="Festival"):
    value_type = "" if "T" in start else ";VALUE=DATE"
    lines = [f"UID:{name}-{start}", f"SUMMARY:{name}", f"DTSTART{value_type}:{start}", *properties]
    return "\r\n".join(["BEGIN:VEVENT", *lines, "END:VEVENT"])


def build_ics(*events):
    return "\r\n".join(["BEGIN:VCALENDAR", "VERSION:2.0", *events, "END:VCALENDAR", ""]).encode()
