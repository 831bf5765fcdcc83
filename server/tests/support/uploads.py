from io import BytesIO
from urllib.parse import quote

from PIL import Image


def upload_file(client, content=b"%PDF-1.4", file_name="Plan.pdf", mime="application/pdf"):
    return client.post(f"/uploads?fileName={quote(file_name)}", data=content, content_type=mime)


def upload_image(client, content=None, mime="image/jpeg"):
    return upload_file(client, content or encode_image(), "photo.jpg", mime)


def encode_image(size=(40, 20), image_format="JPEG", mode="RGB", **save_options):
    buffer = BytesIO()
    Image.new(mode, size).save(buffer, image_format, **save_options)
    return buffer.getvalue()
