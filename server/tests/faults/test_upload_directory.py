import shutil

import pytest

from staffroom.attachments.models import Attachment
from staffroom.extensions import db
from tests.support.uploads import upload_file, upload_image

WRITE_ERROR = "Cannot write to UPLOAD_DIRECTORY: "


@pytest.fixture
def break_directory(installation):
    """Replace the directory by a file, because permissions do not restrict root."""
    directory = installation.settings.upload_directory

    def replace_directory():
        shutil.rmtree(directory)
        directory.touch()

    yield replace_directory
    directory.unlink()


def test_upload_gives_503_and_stores_no_row(employee_client, break_directory):
    break_directory()

    response = upload_file(employee_client)

    assert response.status_code == 503
    assert response.json["message"].startswith(WRITE_ERROR)
    assert db.session.query(Attachment).count() == 0


@pytest.mark.parametrize("field_name", ["url", "thumbnailUrl"])
def test_download_gives_503(employee_client, break_directory, field_name):
    attachment = upload_image(employee_client).json
    break_directory()

    response = employee_client.get(attachment[field_name])

    assert response.status_code == 503
    assert response.json["message"] == "Cannot read from UPLOAD_DIRECTORY: Not a directory"


def test_sign_out_still_ends_the_access(employee_client, break_directory):
    break_directory()

    assert employee_client.delete("/device").status_code == 204
    assert employee_client.get("/me").json["code"] == "device_revoked"


def test_readiness_check_names_upload_directory(installation, break_directory):
    break_directory()

    status_code, message = installation.get_readiness()

    assert status_code == 503
    assert message.startswith(WRITE_ERROR)
