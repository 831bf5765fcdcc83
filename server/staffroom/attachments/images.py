"""Verifies an uploaded image, turns it upright, strips its metadata and writes its thumbnail."""

from pathlib import Path
from typing import NamedTuple

from PIL import Image, ImageOps

from staffroom.errors import ValidationFailedError
from staffroom.threads import ThreadRunner

MIMES_BY_FORMAT = {
    "AVIF": "image/avif",
    "GIF": "image/gif",
    "JPEG": "image/jpeg",
    "PNG": "image/png",
    "WEBP": "image/webp",
}
# Pillow cannot decode HEIC, so such a photo is refused instead of stored with its GPS position.
# The app converts it to JPEG.
IMAGE_MIMES = {*MIMES_BY_FORMAT.values(), "image/heic", "image/heif"}
THUMBNAIL_FORMAT = "WEBP"
MAX_PIXEL_COUNT = 50_000_000
MAX_IMAGE_EDGE_PIXELS = 2048
MAX_THUMBNAIL_EDGE_PIXELS = 720

# A decoded image takes up to 200 MB, and each worker decodes one at a time.
run_in_image_thread = ThreadRunner()


class ImageProperties(NamedTuple):
    mime: str
    width: int
    height: int


@run_in_image_thread
def normalize_image(path: Path, thumbnail_path: Path) -> ImageProperties:
    image, image_format = decode_image(path)
    icc_profile = image.info.get("icc_profile")
    image.info.clear()
    # A GIF has no EXIF data, and encoding it again would drop its animation.
    if image_format != "GIF":
        image.save(path, image_format, quality=85, icc_profile=icc_profile)
    properties = ImageProperties(MIMES_BY_FORMAT[image_format], image.width, image.height)

    thumbnail = image.resize(get_reduced_size(image, MAX_THUMBNAIL_EDGE_PIXELS))
    thumbnail.save(thumbnail_path, THUMBNAIL_FORMAT, icc_profile=icc_profile)
    return properties


def decode_image(path: Path) -> tuple[Image.Image, str]:
    """Return the upright, reduced pixels of the file at `path`, and the format of its content."""
    try:
        with Image.open(path, formats=list(MIMES_BY_FORMAT)) as source:
            if source.width * source.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError(f"size={source.size}")
            # Decodes a large JPEG at a fraction of its size, and so of its memory.
            source.draft(None, get_reduced_size(source, MAX_IMAGE_EDGE_PIXELS))
            ImageOps.exif_transpose(source, in_place=True)
            is_gif = source.format == "GIF"
            size = source.size if is_gif else get_reduced_size(source, MAX_IMAGE_EDGE_PIXELS)
            image = convert_to_rgb(source).resize(size)
            # Phone cameras write MPO, which is a JPEG followed by further frames.
            return image, "JPEG" if source.format == "MPO" else str(source.format)
    except Image.DecompressionBombError as error:
        message = f"The image has more than {MAX_PIXEL_COUNT} pixels"
        raise ValidationFailedError(message, field="body", reason="image_too_large") from error
    except (OSError, SyntaxError, ValueError) as error:
        message = f"The body is not a valid image in one of the formats {list(MIMES_BY_FORMAT)}"
        raise ValidationFailedError(message, field="body", reason="image_corrupt") from error


def convert_to_rgb(source: Image.Image) -> Image.Image:
    if source.mode not in ("RGB", "RGBA", "P"):
        # A grayscale or CMYK profile does not describe the converted pixels.
        source.info.pop("icc_profile", None)
    if source.mode == "I;16":
        # `convert` clips 16-bit values instead of scaling them.
        source = source.point(lambda value: value / 256)
    mode = "RGBA" if source.has_transparency_data else "RGB"
    return source if source.mode == mode else source.convert(mode)


def get_reduced_size(image: Image.Image, max_edge_pixels: int) -> tuple[int, int]:
    """Fit `image` within `max_edge_pixels`. `Image.thumbnail` can round the short edge to 0."""
    scale = min(1, max_edge_pixels / max(image.size))
    return max(1, round(image.width * scale)), max(1, round(image.height * scale))
