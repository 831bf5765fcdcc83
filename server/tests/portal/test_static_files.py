import re


def test_stylesheet_is_cached_under_a_versioned_url(anonymous_portal):
    page = anonymous_portal.get("/portal/sign-in").text
    url = re.search(r'href="([^"]+theme\.css\?version=\d+)"', page)[1]

    with anonymous_portal.get(url) as response:
        assert response.headers["Cache-Control"] == "max-age=604800"


def test_page_is_not_cached(hr_portal):
    assert hr_portal.get("/portal/people").headers["Cache-Control"] == "no-store"
