from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict, Field, computed_field

from staffroom.api.schemas import ApiInput, ApiModel
from staffroom.attachments.models import AttachmentKind

MAX_ATTACHMENT_COUNT = 10
MAX_UPLOAD_BYTES = 25 * 1024**2

AttachmentIds = Annotated[list[UUID], Field(max_length=MAX_ATTACHMENT_COUNT)]


class UploadQuery(ApiInput):
    file_name: str = Field(max_length=255, pattern=r"^[^\x00-\x1f\x7f]+$")


class AttachmentResponse(ApiModel):
    # The validation schema, which APIFlask documents by default, omits computed fields.
    model_config = ConfigDict(json_schema_mode_override="serialization")

    id: UUID
    kind: AttachmentKind
    file_name: str
    mime: str
    size_bytes: int
    width: int | None
    height: int | None

    @computed_field
    def url(self) -> str:
        """The path for a signed GET of the content."""
        return f"/attachments/{self.id}"

    @computed_field
    def thumbnail_url(self) -> str | None:
        """The path for a signed GET of an image's thumbnail."""
        return f"/attachments/{self.id}/thumbnail" if self.kind is AttachmentKind.IMAGE else None
