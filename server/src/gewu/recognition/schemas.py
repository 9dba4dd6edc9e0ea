from typing import Annotated

from pydantic import Field

from gewu.schemas import Schema

MAX_STROKE_COUNT = 200
MAX_POINTS_PER_STROKE = 2000
MAX_COORDINATE = 100_000
MAX_CANDIDATE_COUNT = 5

Coordinate = Annotated[float, Field(ge=-MAX_COORDINATE, le=MAX_COORDINATE)]


class BoundingBox(Schema):
    """A rectangle in pixels from the top left corner of the upright image."""

    x: int
    y: int
    width: int
    height: int


class RecognizedWord(Schema):
    """A word without its punctuation. One that spans two lines is listed once for each box."""

    text: str
    start: int = Field(description="The offset of the word in the whole text.")
    end: int = Field(description="The offset after the word's last character.")
    box: BoundingBox


class RecognizedImage(Schema):
    text: str = Field(
        description="In reading order, with a blank line between paragraphs. "
        "Every character is one UTF-16 code unit."
    )
    width: int = Field(description="In pixels, after EXIF rotation.")
    height: int = Field(description="In pixels, after EXIF rotation.")
    words: list[RecognizedWord]
    is_partial: bool = Field(description="Whether the deadline passed before the last line.")


class RecognizedSpeech(Schema):
    transcript: str = Field(description="Empty if the recording holds no speech.")
    alternatives: list[str] = Field(
        max_length=MAX_CANDIDATE_COUNT, description="Other transcripts, the most likely first."
    )


class StrokePoint(Schema):
    """A position on the canvas in any unit. `y` increases downwards."""

    x: Coordinate
    y: Coordinate


Stroke = Annotated[list[StrokePoint], Field(max_length=MAX_POINTS_PER_STROKE)]


class Handwriting(Schema):
    strokes: list[Stroke] = Field(max_length=MAX_STROKE_COUNT)


class RecognizedHandwriting(Schema):
    candidates: list[str] = Field(
        max_length=MAX_CANDIDATE_COUNT, description="The most likely first."
    )
