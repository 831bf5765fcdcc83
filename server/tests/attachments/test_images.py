from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.uploads import encode_image, upload_file, upload_image

ROTATED_CLOCKWISE = 6


def download_image(client, url):
    return Image.open(BytesIO(client.get(url).data))


def create_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_CLOCKWISE
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    return exif


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
def test_portrait_photo_is_upright(employee_client, url_field):
    attachment = upload_image(employee_client, encode_image((40, 20), exif=create_exif())).json

    assert (attachment["width"], attachment["height"]) == (20, 40)
    assert download_image(employee_client, attachment[url_field]).size == (20, 40)


@pytest.mark.parametrize("image_format", ["AVIF", "JPEG", "PNG", "WEBP"])
@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
def test_gps_position_is_stripped(employee_client, image_format, url_field):
    content = encode_image(image_format=image_format, exif=create_exif())

    attachment = upload_image(employee_client, content, Image.MIME[image_format]).json

    assert dict(download_image(employee_client, attachment[url_field]).getexif()) == {}


def test_heic_photo_is_refused_because_its_metadata_would_stay(employee_client):
    response = upload_file(employee_client, b"\0\0\0\x18ftypheic", "IMG_1.HEIC", "image/heic")

    assert (response.status_code, response.json["details"]["reason"]) == (422, "image_corrupt")


def test_comment_and_xmp_are_stripped(employee_client):
    content = encode_image(comment="Home address", xmp=b"Home address")

    attachment = upload_image(employee_client, content).json

    assert b"Home address" not in employee_client.get(attachment["url"]).data


def test_large_image_is_reduced(employee_client):
    attachment = upload_image(employee_client, encode_image((4096, 1024))).json

    assert download_image(employee_client, attachment["url"]).size == (2048, 512)
    assert download_image(employee_client, attachment["thumbnailUrl"]).size == (720, 180)


@pytest.mark.parametrize(("size", "expected"), [((9000, 1), (2048, 1)), ((1, 9000), (1, 2048))])
def test_narrow_image_keeps_one_pixel(employee_client, size, expected):
    attachment = upload_image(employee_client, encode_image(size)).json

    assert (attachment["width"], attachment["height"]) == expected


def test_16_bit_scan_keeps_its_gray_level(employee_client):
    buffer = BytesIO()
    Image.new("I;16", (8, 8), 32_768).save(buffer, "PNG")

    attachment = upload_image(employee_client, buffer.getvalue(), "image/png").json

    assert download_image(employee_client, attachment["url"]).getpixel((0, 0)) == (128, 128, 128)


def test_mime_comes_from_the_content(employee_client):
    response = upload_image(employee_client, encode_image(image_format="PNG"), "image/jpeg")

    assert response.json["mime"] == "image/png"


def test_multi_picture_photo_becomes_a_jpeg(employee_client):
    frames = [Image.new("RGB", (40, 20))]
    content = encode_image(image_format="MPO", save_all=True, append_images=frames)

    assert upload_image(employee_client, content).json["mime"] == "image/jpeg"


def test_gif_keeps_its_animation(employee_client):
    frames = [Image.new("RGB", (40, 20), "red")]
    content = encode_image(image_format="GIF", save_all=True, append_images=frames)

    attachment = upload_image(employee_client, content, "image/gif").json

    assert download_image(employee_client, attachment["url"]).n_frames == 2


def test_image_over_50_megapixels_is_refused(employee_client):
    response = upload_image(employee_client, encode_image((10_000, 5_001), "PNG", mode="1"))

    assert response.status_code == 422
    assert response.json["details"]["reason"] == "image_too_large"


@pytest.mark.parametrize(
    "content", [b"<html>", encode_image((400, 400))[:-500]], ids=["other_format", "truncated"]
)
def test_corrupt_image_is_refused(employee_client, content):
    response = upload_image(employee_client, content)

    assert response.status_code == 422
    assert response.json["details"]["reason"] == "image_corrupt"


@pytest.mark.parametrize("mime", ["image/svg+xml", "text/html"])
def test_markup_is_served_as_a_download(employee_client, mime):
    attachment = upload_file(employee_client, b"<svg/>", "logo.svg", mime).json

    headers = employee_client.get(attachment["url"]).headers

    assert headers["Content-Type"] == "application/octet-stream"
    assert headers["Content-Disposition"] == "attachment; filename=logo.svg"
    assert headers["X-Content-Type-Options"] == "nosniff"
