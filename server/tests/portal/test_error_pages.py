from unittest.mock import Mock
from uuid import uuid4

import pytest
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from staffroom.extensions import db


def test_unknown_path_gives_a_page(anonymous_portal):
    response = anonymous_portal.get("/portal/missing")

    assert (response.status_code, response.mimetype) == (404, "text/html")


def test_unknown_user_gives_a_page(hr_portal):
    assert "Page not found" in hr_portal.get(f"/portal/people/{uuid4()}").text


@pytest.mark.parametrize("query_string", ["cursor=x", "role=owner", "query=%00"])
def test_invalid_query_string_gives_a_page(hr_portal, query_string):
    assert "This address isn’t valid" in hr_portal.get(f"/portal/people?{query_string}").text


def test_database_outage_gives_a_page(hr_portal, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(db.engine.pool, "connect", Mock(side_effect=PoolTimeoutError))
        response = hr_portal.get("/portal/people")

    assert (response.status_code, response.mimetype) == (503, "text/html")


def test_pages_load_resources_only_from_the_server(anonymous_portal):
    policy = anonymous_portal.get("/portal/sign-in").headers["Content-Security-Policy"]

    assert policy.startswith("default-src 'self';")
    assert "unsafe" not in policy
