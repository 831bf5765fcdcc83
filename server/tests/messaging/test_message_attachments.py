from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest
import time_machine

from staffroom.attachments.models import Attachment
from staffroom.attachments.storage import get_content_path, get_thumbnail_path
from staffroom.attachments.tasks import prune_uploads
from staffroom.extensions import db
from tests.support.concurrency import run_concurrently
from tests.support.messaging import get_refusal, send_message
from tests.support.uploads import upload_file, upload_image


@pytest.fixture
def send_attachments(employee_client, channel_id):
    return lambda ids, **fields: send_message(
        employee_client, channel_id, "", attachmentIds=ids, **fields
    )


@pytest.fixture
def photo(employee_client):
    return upload_image(employee_client).json


@pytest.fixture
def photo_message(send_attachments, photo):
    return send_attachments([photo["id"]]).json


def test_attachments_keep_their_order(employee_client, send_attachments):
    uploads = [upload_file(employee_client).json for _ in range(10)]

    response = send_attachments([upload["id"] for upload in uploads])

    assert response.json["attachments"] == uploads


def test_retry_returns_the_message_with_its_attachment(send_attachments, photo, photo_message):
    response = send_attachments([photo["id"]], idempotencyKey=photo_message["idempotencyKey"])

    assert response.json == photo_message


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
def test_only_members_download(manager_client, non_member_client, photo, photo_message, url_field):
    assert manager_client.get(photo[url_field]).status_code == 200
    assert non_member_client.get(photo[url_field]).status_code == 404


def test_former_member_cannot_download(manager_client, channel_id, photo, photo_message):
    manager_client.post(f"/conversations/{channel_id}/leave")

    assert manager_client.get(photo["url"]).status_code == 404


def test_upload_of_another_user_is_refused(manager_client, send_attachments):
    response = send_attachments([upload_file(manager_client).json["id"]])

    assert get_refusal(response) == (422, "attachment_unavailable")


def test_attachment_of_another_message_is_refused(send_attachments, photo, photo_message):
    assert get_refusal(send_attachments([photo["id"]])) == (422, "attachment_unavailable")


def test_refused_attachment_stores_no_message(employee_client, channel_id, send_attachments):
    send_attachments([uuid4()])

    assert employee_client.get(f"/conversations/{channel_id}/messages").json["items"] == []


def test_eleven_attachments_are_refused(employee_client, send_attachments):
    attachment_ids = [upload_file(employee_client).json["id"] for _ in range(11)]

    assert send_attachments(attachment_ids).status_code == 422


def test_concurrent_messages_cannot_share_an_upload(send_attachments, photo):
    responses = run_concurrently(*[partial(send_attachments, [photo["id"]])] * 2)

    assert sorted(response.status_code for response in responses) == [200, 422]


def test_deleting_the_message_deletes_its_files(employee_client, photo, photo_message):
    storage_key = db.session.get_one(Attachment, photo["id"]).storage_key

    employee_client.delete(f"/messages/{photo_message['id']}")

    assert employee_client.get(photo["url"]).status_code == 404
    assert not get_content_path(storage_key).exists()
    assert not get_thumbnail_path(storage_key).exists()


def test_job_keeps_an_attached_upload(employee_client, photo, photo_message):
    with time_machine.travel(timedelta(days=8)):
        prune_uploads()

    assert employee_client.get(photo["url"]).status_code == 200
