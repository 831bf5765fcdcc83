import pytest

from staffroom.portal.formatting import join_details
from staffroom.portal.forms.fields import normalize_days


def test_join_details_isolates_the_direction_of_each_detail():
    assert join_details(["שרה", None, "5 days"]) == "<bdi>שרה</bdi> · <bdi>5 days</bdi>"


def test_join_details_escapes_markup():
    assert join_details(["<b>"]) == "<bdi>&lt;b&gt;</bdi>"


@pytest.mark.parametrize("text", ["-1.5", "-1,5", "−1.5"])
def test_normalize_days_accepts_a_decimal_comma_and_the_displayed_minus_sign(text):
    assert normalize_days(text) == "-1.5"
