import pytest

from staffroom.request_types.queries import get_request_type_by_code
from tests.support.factories import UserFactory
from tests.support.statements import count_statements

TYPE_VALUES = {"label": "Study leave", "code": "study", "category": "leave", "icon": "book-open"}
ACCRUAL_VALUES = {"uses_balance": "y", "annual_days": "12", "method": "monthly"}


def post_new_type(portal, values):
    return portal.post("/portal/request-types/new", {**TYPE_VALUES, **values})


def create_type(portal, values):
    post_new_type(portal, values)
    return get_request_type_by_code("study")


def build_type_path(code):
    return f"/portal/request-types/{get_request_type_by_code(code).id}"


def test_route_skips_the_empty_rows(hr_portal, manager):
    values = {
        "route-0-role": "hr",
        "route-1-role": "",
        "route-2-role": "named_user",
        "route-2-named_user_id": manager.id,
    }

    route = create_type(hr_portal, values).route

    assert [(step.role, step.named_user) for step in route] == [
        ("hr", None),
        ("named_user", manager),
    ]


def test_named_user_of_a_step_with_another_role_is_ignored(hr_portal, manager):
    values = {"route-0-role": "hr", "route-0-named_user_id": manager.id}

    assert create_type(hr_portal, values).route[0].named_user is None


def test_accrual_is_stored(hr_portal):
    values = {**ACCRUAL_VALUES, "max_carry_over_days": "2,5", "carry_over_expiry_month": "6"}

    policy = create_type(hr_portal, values).accrual

    assert (policy.method, policy.annual_days) == ("monthly", 12)
    assert (policy.max_carry_over_days, policy.carry_over_expiry_month) == (2.5, 6)


def test_empty_maximum_carries_over_every_day(hr_portal):
    request_type = create_type(hr_portal, {**ACCRUAL_VALUES, "max_carry_over_days": ""})

    assert request_type.accrual.max_carry_over_days is None


def test_unlimited_carry_over_is_shown_as_an_empty_field(hr_portal):
    create_type(hr_portal, {**ACCRUAL_VALUES, "max_carry_over_days": ""})

    page = hr_portal.get(build_type_path("study")).text

    assert 'name="max_carry_over_days" type="text" value=""' in page


def test_accrual_fields_are_ignored_without_a_balance(hr_portal):
    assert create_type(hr_portal, {"annual_days": "many"}).accrual is None


@pytest.mark.parametrize(
    ("values", "field_name"),
    [
        ({"code": "annual"}, "code"),
        ({"code": "Study leave"}, "code"),
        ({"route-0-role": "named_user"}, "route"),
        ({"uses_balance": "y"}, "annual_days"),
        ({**ACCRUAL_VALUES, "max_negative_days": "-1"}, "max_negative_days"),
    ],
)
def test_error_is_shown_beside_its_field(hr_portal, values, field_name):
    assert f'class="field-error" id="{field_name}-note"' in post_new_type(hr_portal, values).text


def test_edit_keeps_the_code_and_category(hr_portal):
    hr_portal.post(build_type_path("remote"), TYPE_VALUES)

    request_type = get_request_type_by_code("remote")
    assert (request_type.label, request_type.category) == ("Study leave", "duty")


def test_edit_can_remove_every_step(hr_portal):
    hr_portal.post(build_type_path("unpaid"), {"route-0-role": "", "route-1-role": ""})

    assert get_request_type_by_code("unpaid").route == []


def test_archived_type_moves_to_its_own_tab(hr_portal):
    hr_portal.post(f"{build_type_path('sick')}/archive")

    assert build_type_path("sick") not in hr_portal.get("/portal/request-types").text
    assert build_type_path("sick") in hr_portal.get("/portal/request-types?is_archived=true").text


def test_archived_type_can_be_restored(hr_portal):
    hr_portal.post(f"{build_type_path('sick')}/archive")

    hr_portal.post(f"{build_type_path('sick')}/restore")

    assert not get_request_type_by_code("sick").is_archived


def test_list_uses_a_constant_number_of_statements(hr_portal):
    expected_count = count_statements(lambda: hr_portal.get("/portal/request-types"))
    step_values = {"route-0-role": "named_user", "route-0-named_user_id": UserFactory().id}
    create_type(hr_portal, {**ACCRUAL_VALUES, **step_values})

    assert count_statements(lambda: hr_portal.get("/portal/request-types")) == expected_count
