from staffroom.notifications.schemas import NotificationPreview

# A character takes at most 6 bytes in JSON, so these keep the plaintext within 2,000 bytes.
MAX_TITLE_LENGTH = 80
MAX_BODY_LENGTH = 200


def serialize_preview(preview: NotificationPreview) -> str:
    texts = {
        "title": truncate_text(preview.title, MAX_TITLE_LENGTH),
        "body": truncate_text(preview.body, MAX_BODY_LENGTH),
    }
    return preview.model_copy(update=texts).model_dump_json(exclude_none=True)


def truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else f"{text[: max_length - 1]}…"
