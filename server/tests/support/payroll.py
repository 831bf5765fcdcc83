from io import BytesIO

from openpyxl import load_workbook


def export_cells(portal, query_string="year=2027", sheet_name="Requests"):
    """Return each row of the payroll export as its cells by heading."""
    content = portal.get(f"/portal/payroll/export?{query_string}").data
    heading_cells, *rows = load_workbook(BytesIO(content))[sheet_name].rows
    headings = [cell.value for cell in heading_cells]
    return [dict(zip(headings, row, strict=True)) for row in rows]


def export_values(portal, headings, *args, **options):
    rows = export_cells(portal, *args, **options)
    return [tuple(row[heading].value for heading in headings) for row in rows]
