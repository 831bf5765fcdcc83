import html
import re
from datetime import date

import pytest

from staffroom.accounts.models import Role
from staffroom.accounts.queries import get_user_by_email
from staffroom.accounts.service import deactivate_user
from tests.support.factories import UserFactory
from tests.support.statements import count_statements

NEW_USER_VALUES = {"display_name": "Ada Lovelace", "email": "ada@acme.example"}


def edit_user(portal, user, **fields):
    values = {"display_name": user.display_name, "email": user.email, "role": user.role, **fields}
    return portal.post(f"/portal/people/{user.id}", values)


def test_form_creates_a_user(hr_portal, manager):
    values = {
        **NEW_USER_VALUES,
        "manager_id": manager.id,
        "hire_date": "2020-03-01",
        "job_title": " ",
    }

    hr_portal.post("/portal/people/new", values)

    user = get_user_by_email("ada@acme.example")
    assert (user.manager, user.hire_date, user.job_title) == (manager, date(2020, 3, 1), None)


@pytest.mark.parametrize(
    ("field_name", "value", "expected_message"),
    [
        ("display_name", " ", "Fill in this field."),
        ("display_name", "a" * 101, "Use at most 100 characters."),
        ("email", "ada", "Enter an email address, such as name@company.com."),
        ("hire_date", "soon", "Enter a valid date."),
        ("annual_days", "many", "Enter a number, such as 20 or 22.5."),
    ],
)
def test_invalid_value_is_explained_at_its_field(hr_portal, field_name, value, expected_message):
    page = hr_portal.post("/portal/people/new", {**NEW_USER_VALUES, field_name: value}).text

    assert re.search(f'id="{field_name}-note".*</svg>(.*)</p>', page)[1] == expected_message


def test_refused_form_keeps_the_typed_values(hr_portal, employee):
    response = hr_portal.post("/portal/people/new", {**NEW_USER_VALUES, "email": employee.email})

    assert "Someone already has this email address." in response.text
    assert 'value="Ada Lovelace"' in response.text


def test_manager_cycle_is_explained(hr_portal, employee, manager):
    response = edit_user(hr_portal, manager, manager_id=employee.id)

    assert "people can’t report to themselves or their own team" in response.text


def test_blank_manager_removes_the_manager(hr_portal, employee):
    edit_user(hr_portal, employee, manager_id="")

    assert employee.manager_id is None


def test_allowance_accepts_a_decimal_comma(hr_portal, employee):
    edit_user(hr_portal, employee, annual_days="22,5")

    assert 'value="22.5"' in hr_portal.get(f"/portal/people/{employee.id}").text


def test_role_submitted_by_hr_is_ignored(hr_portal, employee):
    edit_user(hr_portal, employee, role="admin", job_title="Driver")

    assert (employee.role, employee.job_title) == (Role.EMPLOYEE, "Driver")


def test_own_edit_by_hr_keeps_the_restricted_fields(hr_portal, hr_user, manager):
    hr_user.manager = manager

    edit_user(hr_portal, hr_user, job_title="HR lead")

    assert (hr_user.job_title, hr_user.manager) == ("HR lead", manager)


def test_deactivating_the_last_admin_is_explained(admin_portal, admin):
    response = admin_portal.post(f"/portal/people/{admin.id}/deactivate", follow_redirects=True)

    assert "Make someone else an administrator first." in response.text


def test_search_ignores_case_and_accents(hr_portal, manager):
    UserFactory(display_name="José Álvarez")

    page = hr_portal.get("/portal/people?query=ALVAREZ").text

    assert "José Álvarez" in page
    assert "Maya Chen" not in page


def test_deactivated_users_are_listed_separately(hr_portal, manager):
    deactivate_user(manager.id, actor=None)

    assert "Maya Chen" not in hr_portal.get("/portal/people").text
    assert "Maya Chen" in hr_portal.get("/portal/people?is_active=false").text


def test_markup_in_a_name_stays_text(hr_portal):
    UserFactory(display_name="<b>Ada</b>")

    assert "&lt;b&gt;Ada&lt;/b&gt;" in hr_portal.get("/portal/people").text


def test_next_page_keeps_the_filter(hr_portal):
    UserFactory.create_batch(51, display_name="Driver", department="Fleet")
    UserFactory(display_name="Zoe")
    first_page = hr_portal.get("/portal/people?department=Fleet").text

    next_url = html.unescape(re.search(r'href="([^"]+)">Next page', first_page)[1])

    assert re.findall(r'<a class="row-title.*>(.+)</a>', hr_portal.get(next_url).text) == ["Driver"]


def test_list_uses_a_constant_number_of_statements(hr_portal, employee):
    expected_count = count_statements(lambda: hr_portal.get("/portal/people"))
    for _ in range(5):
        UserFactory(manager_id=UserFactory().id)

    assert count_statements(lambda: hr_portal.get("/portal/people")) == expected_count


def test_suggestions_omit_deactivated_users(hr_portal, employee, manager):
    deactivate_user(manager.id, actor=None)

    suggestions = hr_portal.get("/portal/people/suggestions?query=ma").json

    assert [suggestion["text"] for suggestion in suggestions] == ["Omar Haddad"]


def test_profile_flags_a_deactivated_manager(hr_portal, employee, manager):
    hr_portal.post(f"/portal/people/{manager.id}/deactivate")

    assert "This manager is deactivated." in hr_portal.get(f"/portal/people/{employee.id}").text
