import re

import pytest

from staffroom.accounts.queries import find_user_by_email
from staffroom.accounts.service import deactivate_user
from tests.support.import_files import build_csv, build_xlsx

IMPORT_PATH = "/portal/people/import"
CONTENT = build_csv("email,name", "ada@acme.example,Ada")


def confirm_preview(portal, preview):
    content = re.search(r'name="content" value="([^"]+)"', preview.text)[1]
    return portal.post(f"{IMPORT_PATH}/confirm", {"content": content}, follow_redirects=True)


def test_preview_counts_each_action_and_stores_nothing(hr_portal, employee, manager):
    content = CONTENT + build_csv("", f"{employee.email},Omar Said", f"{manager.email},Maya Chen")

    page = hr_portal.upload(IMPORT_PATH, content).text

    totals = re.findall(r"<strong>(\d+)</strong> <small>(\w+)", page)
    assert totals == [("1", "New"), ("1", "Updated"), ("1", "Unchanged")]
    assert find_user_by_email("ada@acme.example") is None


def test_preview_shows_the_stored_and_the_new_value_as_text(hr_portal, employee):
    page = hr_portal.upload(IMPORT_PATH, build_csv("email,name", f"{employee.email},<b>O")).text

    assert "<del>Omar Haddad</del> → <ins>&lt;b&gt;O</ins>" in page


def test_confirmation_imports_a_workbook_and_offers_the_invitations(hr_portal):
    content = build_xlsx(Staff=[["Email", "Name"], ["ada@acme.example", "Ada"]])

    page = confirm_preview(hr_portal, hr_portal.upload(IMPORT_PATH, content)).text

    assert find_user_by_email("ada@acme.example").display_name == "Ada"
    assert "Invite 1 person" in page


@pytest.mark.usefixtures("unconfigured_mail")
def test_hr_is_referred_to_an_administrator_for_invitations_without_mail(hr_portal):
    page = confirm_preview(hr_portal, hr_portal.upload(IMPORT_PATH, CONTENT)).text

    assert "Ask an administrator" in page


def test_confirmation_checks_the_file_again(hr_portal, manager):
    content = build_csv("email,name,manager", f"ada@acme.example,Ada,{manager.email}")
    preview = hr_portal.upload(IMPORT_PATH, content)
    deactivate_user(manager.id, actor=None)

    response = confirm_preview(hr_portal, preview)

    assert (response.status_code, find_user_by_email("ada@acme.example")) == (422, None)


def test_preview_applies_the_permissions_of_the_signed_in_user(hr_portal, hr_user):
    content = build_csv("email,name,annual days", f"{hr_user.email},Aylin,50")

    assert "Only an administrator can change this" in hr_portal.upload(IMPORT_PATH, content).text


def test_filled_template_is_accepted(hr_portal):
    template = hr_portal.get(f"{IMPORT_PATH}/template.csv").data

    page = hr_portal.upload(
        IMPORT_PATH, template + b"ada@acme.example,Ada,Analyst,IT,,2024-03-31,25,2"
    ).text

    assert "31 Mar 2024" in page
    assert "aren’t imported" not in page


def test_missing_file_is_asked_for(hr_portal):
    assert "Choose a file." in hr_portal.post(IMPORT_PATH).text


def test_file_of_exactly_10_mb_is_imported(hr_portal):
    padding = (b"\n" + b" " * 1023) * 10 * 1024

    confirm_preview(hr_portal, hr_portal.upload(IMPORT_PATH, (CONTENT + padding)[: 10 * 1024**2]))

    assert find_user_by_email("ada@acme.example") is not None


@pytest.mark.parametrize("size_bytes", [10 * 1024**2 + 1, 20 * 1024**2])
def test_larger_file_is_refused(hr_portal, size_bytes):
    assert "larger than 10 MB" in hr_portal.upload(IMPORT_PATH, bytes(size_bytes)).text


def test_repeated_confirmation_reports_no_change(hr_portal):
    preview = hr_portal.upload(IMPORT_PATH, CONTENT)
    confirm_preview(hr_portal, preview)

    assert "already up to date" in confirm_preview(hr_portal, preview).text
