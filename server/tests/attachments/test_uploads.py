from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select
from werkzeug.http import parse_options_header

from staffroom.attachments.models import Attachment
from staffroom.attachments.tasks import prune_uploads
from staffroom.clock import get_utc_now
from staffroom.context import get_settings
from staffroom.extensions import db
from tests.support.uploads import upload_file, upload_image

MEGABYTE = 1024**2


@pytest.fixture(autouse=True)
def upload_directory(tmp_path, monkeypatch):
    monkeypatch.setattr(get_settings(), "upload_directory", tmp_path / "uploads")
    return tmp_path / "uploads"


def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]


def list_attachments():
    return db.session.scalars(select(Attachment)).all()


def test_download_returns_the_uploaded_bytes(employee_client):
    attachment = upload_file(employee_client, b"Shift plan").json

    assert employee_client.get(attachment["url"]).data == b"Shift plan"


def test_download_is_not_cached(employee_client):
    attachment = upload_file(employee_client).json

    assert employee_client.get(attachment["url"]).headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(
    "file_name", ["Отчёт.pdf", "测试.txt", "İzin Formu ığş.pdf", "../a;b.txt", "x" * 255]
)
def test_file_keeps_its_name(employee_client, file_name):
    attachment = upload_file(employee_client, file_name=file_name).json

    disposition = employee_client.get(attachment["url"]).headers["Content-Disposition"]

    assert attachment["fileName"] == file_name
    assert parse_options_header(disposition)[1]["filename"] == file_name


@pytest.mark.parametrize("file_name", ["", " ", "a\r\nb.txt", "a\x00.txt", "x" * 256])
def test_invalid_file_name_is_refused(employee_client, file_name):
    assert upload_file(employee_client, file_name=file_name).status_code == 422


def test_file_of_25_megabytes_is_accepted(employee_client):
    assert upload_file(employee_client, bytes(25 * MEGABYTE)).json["sizeBytes"] == 26_214_400


def test_file_over_25_megabytes_is_refused(employee_client):
    response = upload_file(employee_client, bytes(25 * MEGABYTE + 1))

    assert response.status_code == 413
    assert response.json["code"] == "payload_too_large"


def test_empty_file_is_refused(employee_client):
    assert upload_file(employee_client, b"").json["details"]["reason"] == "file_empty"


def test_altered_body_is_refused_and_not_stored(client, employee_client, upload_directory):
    headers = employee_client.create_headers("POST", "/uploads?fileName=a.txt", b"signed")

    response = client.post("/uploads?fileName=a.txt", data=b"altered", headers=headers)

    assert response.json["code"] == "signature_invalid"
    assert list_files(upload_directory) == []


def test_unwritable_upload_directory_gives_503_and_no_row(employee_client, upload_directory):
    upload_directory.write_text("A file at this path blocks the directory, also for root.")

    response = upload_file(employee_client)

    assert response.status_code == 503
    assert response.json["message"] == "Cannot write to UPLOAD_DIRECTORY: Not a directory"
    assert list_attachments() == []


def test_unattached_upload_is_hidden_from_other_users(employee_client, manager_client):
    attachment = upload_file(employee_client).json

    assert manager_client.get(attachment["url"]).status_code == 404


def test_file_has_no_thumbnail(employee_client):
    attachment = upload_file(employee_client).json

    assert attachment["thumbnailUrl"] is None
    assert employee_client.get(f"{attachment['url']}/thumbnail").status_code == 404


def test_job_deletes_an_upload_that_stayed_unattached(employee_client, upload_directory):
    upload_image(employee_client)

    with time_machine.travel(get_utc_now() + timedelta(days=8)):
        prune_uploads()

    assert list_attachments() == []
    assert list_files(upload_directory) == []


def test_job_keeps_a_recent_upload(employee_client):
    attachment = upload_file(employee_client).json

    prune_uploads()

    assert employee_client.get(attachment["url"]).status_code == 200
