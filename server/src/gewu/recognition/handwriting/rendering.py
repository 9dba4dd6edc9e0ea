"""Draws strokes as the image of a line of text."""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageDraw

from gewu.recognition.line_model import LINE_HEIGHT

# Pillow draws without antialiasing, so strokes are drawn larger and then reduced.
SUPERSAMPLING_FACTOR = 4
MARGIN_PIXELS = 8
PEN_WIDTH = 2
# Bounds the time that one image takes.
MAX_INK_WIDTH = 400

# One (x, y) row for each point.
Points = NDArray[np.float64]


class Style(NamedTuple):
    ink_height: int
    horizontal_scale: float = 1
    # A positive value straightens writing that leans to the right.
    shear: float = 0


def render_strokes(strokes: Sequence[Points], style: Style) -> Image.Image:
    transform = np.array([[1, 0], [style.shear, 1]]) * (style.horizontal_scale, 1)
    points = np.concatenate(strokes) @ transform
    ink_size = np.ptp(points, axis=0)
    ink_center = points.min(axis=0) + ink_size / 2
    units_per_pixel = max(ink_size / (MAX_INK_WIDTH, style.ink_height)) or 1
    width = max(round(ink_size[0] / units_per_pixel) + 2 * MARGIN_PIXELS, LINE_HEIGHT)

    image = Image.new("L", (width * SUPERSAMPLING_FACTOR, LINE_HEIGHT * SUPERSAMPLING_FACTOR), 255)
    image_center = np.array(image.size) / 2
    draw = ImageDraw.Draw(image)
    pen_width = PEN_WIDTH * SUPERSAMPLING_FACTOR
    for stroke in strokes:
        offsets = (stroke @ transform - ink_center) / units_per_pixel * SUPERSAMPLING_FACTOR
        pixels = (image_center + offsets).tolist()
        draw.line(pixels, fill=0, width=pen_width)
        for pixel in pixels:  # Rounds the joints and the ends, and draws a tap as a dot.
            draw.circle(pixel, (pen_width - 1) / 2, fill=0)
    return image.reduce(SUPERSAMPLING_FACTOR)
