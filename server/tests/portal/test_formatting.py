from staffroom.portal.formatting import join_details


def test_join_details_isolates_the_direction_of_each_detail():
    assert join_details(["שרה", None, "5 days"]) == "<bdi>שרה</bdi> · <bdi>5 days</bdi>"


def test_join_details_escapes_markup():
    assert join_details(["<b>"]) == "<bdi>&lt;b&gt;</bdi>"
