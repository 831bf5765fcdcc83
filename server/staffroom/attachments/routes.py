import hashlib
from collections.abc import Iterator
from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response, request, send_file

from staffroom.attachments import queries, service, storage
from staffroom.attachments.images import MIMES_BY_FORMAT, THUMBNAIL_FORMAT
from staffroom.attachments.models import AttachmentKind
from staffroom.attachments.schemas import MAX_UPLOAD_BYTES, AttachmentResponse, UploadQuery
from staffroom.devices.request_guards import (
    create_signed_blueprint,
    get_current_user,
    require_session,
    verify_body_digest,
)
from staffroom.errors import NotFoundError, PayloadTooLargeError

BINARY_MIME = "application/octet-stream"
CHUNK_BYTES = 64 * 1024

blueprint = create_signed_blueprint("attachments", __name__)
# A signed blueprint would read the whole body into memory to verify its digest.
upload_blueprint = APIBlueprint("uploads", __name__)
upload_blueprint.before_request(require_session)


@upload_blueprint.post("/uploads")
@upload_blueprint.input(UploadQuery, location="query", arg_name="query")
@upload_blueprint.output(AttachmentResponse)
def create_upload(query: UploadQuery) -> AttachmentResponse:
    """Upload the raw bytes of a photo or file, with its type in `Content-Type`.

    A JPEG, PNG, WebP, AVIF or GIF becomes an `image` without metadata, a HEIC photo is refused,
    and any other type becomes a `file`. More than 25 MB gives 413.
    A 422 has `details.reason`: `file_empty`, `image_corrupt` or `image_too_large`.
    An upload that no message or request attaches within 7 days is deleted.
    """
    if (request.content_length or 0) > MAX_UPLOAD_BYTES:
        raise PayloadTooLargeError(
            f"Content-Length={request.content_length} exceeds {MAX_UPLOAD_BYTES} bytes"
        )
    # Limits a chunked body. Werkzeug refuses a stream that reaches this value.
    request.max_content_length = MAX_UPLOAD_BYTES + 1
    attachment = service.create_upload(
        read_signed_chunks(),
        file_name=query.file_name,
        mime=request.mimetype or BINARY_MIME,
        uploader=get_current_user(),
    )
    return AttachmentResponse.model_validate(attachment)


@blueprint.get("/attachments/<uuid:attachment_id>")
@blueprint.output(FileSchema, content_type="*/*")
def download_attachment(attachment_id: UUID) -> Response:
    """Download an attachment. Only a verified image is served inline and with its own type."""
    attachment = queries.get_attachment(attachment_id, user=get_current_user())
    is_image = attachment.kind is AttachmentKind.IMAGE
    with storage.translate_os_error("read from"):
        return send_file(
            storage.get_content_path(attachment.storage_key),
            mimetype=attachment.mime if is_image else BINARY_MIME,
            as_attachment=not is_image,
            download_name=attachment.file_name,
        )


@blueprint.get("/attachments/<uuid:attachment_id>/thumbnail")
@blueprint.output(FileSchema, content_type=MIMES_BY_FORMAT[THUMBNAIL_FORMAT])
def download_thumbnail(attachment_id: UUID) -> Response:
    """Download the thumbnail of an image, at most 720 px on the long edge."""
    attachment = queries.get_attachment(attachment_id, user=get_current_user())
    if attachment.kind is not AttachmentKind.IMAGE:
        raise NotFoundError(f"attachment_id={attachment_id} has kind={attachment.kind}")
    with storage.translate_os_error("read from"):
        return send_file(
            storage.get_thumbnail_path(attachment.storage_key),
            mimetype=MIMES_BY_FORMAT[THUMBNAIL_FORMAT],
            download_name="thumbnail",
        )


@blueprint.after_request
def disable_caching(response: Response) -> Response:
    """Replace the `no-cache` of `send_file`, which lets a cache store the file."""
    response.headers["Cache-Control"] = "no-store"
    return response


def read_signed_chunks() -> Iterator[bytes]:
    """Yield the request body, then raise unless it matches the signed digest."""
    body_hash = hashlib.sha256()
    while chunk := request.stream.read(CHUNK_BYTES):
        body_hash.update(chunk)
        yield chunk
    verify_body_digest(body_hash.hexdigest())
