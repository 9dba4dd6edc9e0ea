"""The outlines of lines and words in a photo, which may be tilted or turned."""

import math
from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

from gewu.recognition.schemas import BoundingBox

# The outline of one or two characters does not show their direction.
MIN_LINE_ASPECT_RATIO = 1.8

# Four (x, y) corners, clockwise. Once oriented, the first is the top left corner of the text.
Quad = NDArray[np.float64]


def measure_quad(quad: Quad) -> tuple[float, float]:
    """Return the width and the height."""
    return math.dist(quad[0], quad[1]), math.dist(quad[0], quad[3])


def estimate_text_angle(quads: Sequence[Quad]) -> float:
    """Return the direction of the lines in radians, from -π/2 to π/2. Long lines weigh most."""
    if all(max(size) < MIN_LINE_ASPECT_RATIO * min(size) for size in map(measure_quad, quads)):
        return 0
    edges = [complex(*(quad[index + 1] - quad[index])) for quad in quads for index in (0, 1)]
    # Squaring doubles each angle, so that opposite directions add up.
    return float(np.angle(sum(edge**2 for edge in edges))) / 2


def deskew_quad(quad: Quad, text_angle: float) -> Quad:
    """Return `quad` in the coordinates in which text runs from left to right."""
    cosine, sine = math.cos(text_angle), math.sin(text_angle)
    return quad @ np.array([[cosine, -sine], [sine, cosine]], dtype=np.float64)


def orient_quad(quad: Quad, text_angle: float) -> Quad:
    """Start the corners of `quad` with the edge that points in the direction of the text."""
    edges = deskew_quad(np.roll(quad, -1, axis=0) - quad, text_angle)
    deviations = np.abs(np.arctan2(edges[:, 1], edges[:, 0]))
    return np.roll(quad, -int(deviations.argmin()), axis=0)


def slice_quad(quad: Quad, start: float, end: float) -> Quad:
    """Return the part of `quad` between two fractions of its width."""
    top_left, top_right, bottom_right, bottom_left = quad
    top, bottom = top_right - top_left, bottom_right - bottom_left
    return np.array(
        [
            top_left + start * top,
            top_left + end * top,
            bottom_left + end * bottom,
            bottom_left + start * bottom,
        ]
    )


def build_bounding_box(quad: Quad, image_size: tuple[int, int]) -> BoundingBox:
    corners = quad.round().clip(0, image_size).astype(int)
    x, y = corners.min(axis=0).tolist()
    width, height = np.ptp(corners, axis=0).tolist()
    return BoundingBox(x=x, y=y, width=width, height=height)
