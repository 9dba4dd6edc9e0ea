"""Reads one detected line, and where each of its characters is."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

from PIL import Image

from gewu.recognition.line_model import BLANK_CLASS, LINE_HEIGHT, SPACE_CLASS, LineModel
from gewu.recognition.ocr.geometry import (
    Quad,
    estimate_text_angle,
    measure_quad,
    orient_quad,
    slice_quad,
)

# Bounds the time and memory that one line takes.
MAX_LINE_WIDTH = 3200
# Slightly narrowed text is read faster and no less accurately.
HORIZONTAL_SCALE = 0.85
# The model underrates the spaces of blurred text.
MIN_SPACE_PROBABILITY = 0.1
# Text that is upside down is not read with this much confidence.
MIN_UPRIGHT_CONFIDENCE = 0.95
ORIENTATION_SAMPLE_COUNT = 3
# Beyond it are emoji and rare symbols, which Python and JavaScript would count differently.
MAX_CHARACTER = "\uffff"


@dataclass(frozen=True)
class TextLine:
    quad: Quad
    text: str
    # The center of each character, as a fraction of the line's width.
    character_centers: Sequence[float]
    confidence: float

    def locate_characters(self, start: int, end: int) -> Quad:
        """Return the outline of `text[start:end]`."""
        half_character_width = 0.5 / len(self.text)
        return slice_quad(
            self.quad,
            self.character_centers[start] - half_character_width,
            self.character_centers[end - 1] + half_character_width,
        )


def read_line(model: LineModel, image: Image.Image, quad: Quad) -> TextLine:
    probabilities = model.predict_characters(_crop_line(image, quad))
    classes = probabilities.argmax(axis=1)
    is_likely_space = probabilities[:, SPACE_CLASS] >= MIN_SPACE_PROBABILITY
    classes[is_likely_space & (classes == BLANK_CLASS)] = SPACE_CLASS
    characters = [model.characters[index] for index in classes]
    # Consecutive frames of one class are one character.
    frames = [
        frame
        for frame, (previous, character) in enumerate(pairwise(["", *characters]))
        if character not in ("", previous) and character <= MAX_CHARACTER
    ]
    return TextLine(
        quad=quad,
        text="".join(characters[frame] for frame in frames),
        character_centers=[(frame + 0.5) / len(probabilities) for frame in frames],
        confidence=float(probabilities[frames].max(axis=1).mean()) if frames else 0,
    )


def find_text_angle(model: LineModel, image: Image.Image, quads: Sequence[Quad]) -> float:
    """Return the reading direction in radians.

    A phone that is held flat over a page often records the wrong orientation.
    """
    samples = sorted(quads, key=lambda quad: max(measure_quad(quad)))[-ORIENTATION_SAMPLE_COUNT:]

    def measure_confidence(quad: Quad, angle: float) -> float:
        return read_line(model, image, orient_quad(quad, angle)).confidence

    line_angle = estimate_text_angle(quads)
    if measure_confidence(samples[-1], line_angle) >= MIN_UPRIGHT_CONFIDENCE:
        return line_angle
    return max(
        (line_angle, line_angle + math.pi),
        key=lambda angle: sum(measure_confidence(quad, angle) for quad in samples),
    )


def _crop_line(image: Image.Image, quad: Quad) -> Image.Image:
    corners = quad.clip(0, image.size)
    width, height = (math.ceil(side) or 1 for side in measure_quad(corners))
    counterclockwise_corners = corners[[0, 3, 2, 1]].flatten().tolist()
    line = image.transform(
        (width, height), Image.Transform.QUAD, counterclockwise_corners, Image.Resampling.BICUBIC
    )
    scaled_width = round(HORIZONTAL_SCALE * width * LINE_HEIGHT / height)
    return line.resize((min(max(scaled_width, LINE_HEIGHT), MAX_LINE_WIDTH), LINE_HEIGHT))
