from pathlib import Path

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from staffroom.config import Settings, load_settings
from staffroom.extensions import db


def test_missing_variable_stops_start_up_with_its_name(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(SystemExit, match="SECRET_KEY: Field required"):
        load_settings()


def test_migrations_match_the_models():
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, db.metadata) == []


@pytest.mark.parametrize("path", ["/health", "/health/ready"])
def test_health_check_needs_no_signature(client, path):
    assert client.get(path).json == {"status": "ok"}


def test_responses_are_not_cached(employee_client):
    assert employee_client.get("/me").headers["Cache-Control"] == "no-store"


def test_unknown_path_gives_the_error_format(client):
    response = client.get("/missing")

    assert response.json.keys() == {"code", "message", "details"}
    assert response.json["code"] == "not_found"


@pytest.mark.parametrize("body", [b"{", b"\xff", b"[" * 100_000], ids=["open", "binary", "deep"])
def test_malformed_json_is_refused(client, body):
    assert client.post("/enroll", data=body).json["code"] == "validation_failed"


def test_empty_body_is_an_object_with_no_fields(employee_client):
    assert employee_client.patch("/me/leave-settings").status_code == 200


def test_schema_error_names_the_field(client):
    response = client.post("/enroll", json={"code": "A\x00", "publicKeyPem": ""})

    assert list(response.json["details"]["fields"]) == ["code"]


def test_json_body_over_one_megabyte_is_refused(client):
    assert client.post("/enroll", data=b" " * (1024**2 + 1)).json["code"] == "payload_too_large"


def test_second_company_is_refused(run_command):
    result = run_command("company init --name Other --time-zone UTC")

    assert result.output == "Error: A company already exists, with name='Acme'\n"


def test_unknown_time_zone_is_refused(run_command):
    assert "IANA time zone" in run_command("company init --name Other --time-zone Berlin").output


def test_deployment_page_lists_every_variable():
    page = (Path(__file__).parents[2] / "docs/deployment.md").read_text()

    assert [name for name in Settings.model_fields if f"`{name.upper()}`" not in page] == []
