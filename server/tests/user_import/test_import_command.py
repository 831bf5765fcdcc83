import pytest

from staffroom.accounts.queries import find_user_by_email
from tests.support.import_files import build_csv

CONTENT = build_csv("email,name,annual days", "ada@acme.example,Ada,25")


@pytest.fixture
def run_import(run_command, tmp_path):
    def run(content, options=""):
        path = tmp_path / "people.csv"
        path.write_bytes(content)
        return run_command(f"users import {path} {options}")

    return run


def test_import_stores_the_users_and_prints_the_totals(run_import):
    result = run_import(CONTENT)

    assert result.output == "Imported: 1 created, 0 updated, 0 unchanged.\n"
    assert find_user_by_email("ada@acme.example").display_name == "Ada"


def test_dry_run_lists_the_changes_and_stores_nothing(run_import):
    result = run_import(CONTENT, "--dry-run")

    assert result.output.splitlines()[0] == "Create ada@acme.example (Name: Ada; Annual days: 25)"
    assert find_user_by_email("ada@acme.example") is None


def test_invalid_cell_fails_with_its_row_and_column(run_import):
    result = run_import(CONTENT.replace(b"25", b"many"))

    assert result.exit_code == 1
    assert result.stderr.startswith("Row 2, Annual days: “many” isn’t valid.")


def test_file_over_10_mb_is_refused(run_import):
    result = run_import(bytes(10 * 1024**2 + 1))

    assert result.stderr == "Error: This file is larger than 10 MB. Choose a smaller one.\n"


def test_empty_file_is_refused(run_import):
    assert run_import(b"").stderr == "Error: This file is empty.\n"
