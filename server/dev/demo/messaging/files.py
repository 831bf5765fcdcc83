"""Draws the demo attachments."""

from collections.abc import Callable
from functools import partial
from io import BytesIO

from PIL import Image, ImageDraw

# The left edge, top edge and color of each container.
CONTAINERS = [
    (70, 350, "#c8553d"),
    (430, 350, "#2d6f96"),
    (790, 350, "#e0a030"),
    (250, 182, "#3f8f6b"),
    (610, 182, "#c8553d"),
]
SHIFT_PLAN_ROWS = [
    ["Day", "Early, 06:00 to 14:00", "Late, 14:00 to 22:00"],
    ["Monday", "Omar, Tom", "Sofia, Lena"],
    ["Tuesday", "Omar, Sofia", "Tom, Lena"],
    ["Wednesday", "Lena, Tom", "Omar, Sofia"],
    ["Thursday", "Omar, Sofia", "Tom, Maya"],
    ["Friday", "Tom, Maya", "Omar, Sofia"],
]
AGENDA_ROWS = [
    ["Time", "Topic", "Where"],
    ["09:30", "Terminal tour", "Main gate"],
    ["11:00", "Slot booking", "Room 2.14"],
    ["14:00", "Peak season shifts", "Room 2.14"],
]


def render_containers(sky_color: str) -> bytes:
    image = Image.new("RGB", (1200, 630), sky_color)
    canvas = ImageDraw.Draw(image, "RGBA")
    canvas.rectangle((0, 510, 1200, 630), fill="#8a8f98")
    for left, top, color in CONTAINERS:
        canvas.rectangle((left, top, left + 340, top + 160), fill=color)
        for rib_left in range(left + 22, left + 330, 32):
            canvas.rectangle((rib_left, top + 14, rib_left + 8, top + 146), fill="#00000018")
    return encode_image(image, "JPEG")


def render_table(title: str, rows: list[list[str]]) -> bytes:
    page = Image.new("L", (1240, 1754), "white")
    canvas = ImageDraw.Draw(page)
    canvas.text((120, 120), "Harbor Logistics", fill="gray", font_size=30)
    canvas.text((120, 170), title, fill="black", font_size=60)
    for row_index, row in enumerate(rows):
        top = 320 + row_index * 80
        canvas.line((120, top + 58, 1120, top + 58), fill="silver", width=2)
        for column_index, cell in enumerate(row):
            canvas.text((120 + column_index * 340, top), cell, fill="black", font_size=30)
    return encode_image(page, "PDF")


def encode_image(image: Image.Image, image_format: str) -> bytes:
    buffer = BytesIO()
    image.save(buffer, image_format, dpi=(150, 150), quality=95)
    return buffer.getvalue()


CONTENT_RENDERERS: dict[str, Callable[[], bytes]] = {
    "Dock 4.jpg": partial(render_containers, "#bcd9ee"),
    "Yard at sunrise.jpg": partial(render_containers, "#f6cfa4"),
    "Shift plan week 2.pdf": partial(render_table, "Shift plan, rota week 2", SHIFT_PLAN_ROWS),
    "Hamburg agenda.pdf": partial(render_table, "Hamburg terminal visit", AGENDA_ROWS),
}
