"""Puts the lines of a page in reading order and groups them into paragraphs."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import groupby, pairwise
from statistics import median_low

from gewu.recognition.ocr.geometry import Quad, deskew_quad, measure_quad

MIN_COLUMN_LINE_COUNT = 2
# Perspective slants a gutter, so this share of each end of a line may reach into it.
GUTTER_TOLERANCE = 0.1
# Relative to the usual distance between the centers of two lines.
MIN_PARAGRAPH_SPACING = 1.35
# These three are in line heights.
MAX_LINE_SPACING = 2.5
MIN_INDENT = 0.5
MIN_UNUSED_WIDTH = 1.5
SENTENCE_ENDINGS = tuple(".!?:。！？：")


@dataclass(frozen=True)
class LineBox:
    """The position of a line on the deskewed page."""

    left: float
    right: float
    center_y: float
    height: float

    @property
    def width(self) -> float:
        return self.right - self.left

    @property
    def inner_left(self) -> float:
        return self.left + GUTTER_TOLERANCE * self.width

    @property
    def inner_right(self) -> float:
        return self.right - GUTTER_TOLERANCE * self.width

    def shares_row(self, other: "LineBox") -> bool:
        return abs(self.center_y - other.center_y) < min(self.height, other.height) / 2

    def shares_column(self, other: "LineBox") -> bool:
        return self.left < other.inner_right and other.left < self.inner_right


def build_line_box(quad: Quad, text_angle: float) -> LineBox:
    xs, ys = deskew_quad(quad, text_angle).T
    _, height = measure_quad(quad)
    return LineBox(left=xs.min(), right=xs.max(), center_y=ys.mean(), height=height)


def sort_in_reading_order(boxes: Sequence[LineBox]) -> list[LineBox]:
    """Read column by column between the lines that cross the gutter, such as a title."""
    if not boxes:
        return []
    gutter_x = max(
        (box.inner_right for box in boxes), key=lambda x: _measure_smaller_side(boxes, x)
    )
    ordered_boxes: list[LineBox] = []
    for _, group in groupby(
        _sort_by_row(boxes), key=lambda box: box.inner_left < gutter_x < box.inner_right
    ):
        section = list(group)
        left_boxes, right_boxes = _split_at_gutter(section, gutter_x)
        if min(len(left_boxes), len(right_boxes)) < MIN_COLUMN_LINE_COUNT:
            ordered_boxes += section
        else:
            ordered_boxes += sort_in_reading_order(left_boxes) + sort_in_reading_order(right_boxes)
    return ordered_boxes


def group_paragraphs(boxes: Sequence[LineBox], texts: Sequence[str]) -> list[list[str]]:
    """Return the lines of each paragraph, given each line's box and text in reading order."""
    spacings = [
        below.center_y - above.center_y
        for above, below in pairwise(boxes)
        if above.shares_column(below)
    ]
    paragraph_spacing = MIN_PARAGRAPH_SPACING * median_low(spacings or [float("inf")])
    paragraphs: list[list[str]] = []
    for index, text in enumerate(texts):
        if index == 0 or _starts_paragraph(boxes, texts, index, paragraph_spacing):
            paragraphs.append([])
        paragraphs[-1].append(text)
    return paragraphs


def _split_at_gutter(boxes: Sequence[LineBox], x: float) -> tuple[list[LineBox], list[LineBox]]:
    return (
        [box for box in boxes if box.inner_right <= x],
        [box for box in boxes if box.inner_left >= x],
    )


def _measure_smaller_side(boxes: Sequence[LineBox], x: float) -> float:
    return min(sum(box.width for box in side) for side in _split_at_gutter(boxes, x))


def _sort_by_row(boxes: Sequence[LineBox]) -> list[LineBox]:
    rows: list[list[LineBox]] = []
    for box in sorted(boxes, key=lambda box: box.center_y):
        if rows and box.shares_row(rows[-1][0]):
            rows[-1].append(box)
        else:
            rows.append([box])
    return [box for row in rows for box in sorted(row, key=lambda box: box.left)]


def _starts_paragraph(
    boxes: Sequence[LineBox], texts: Sequence[str], index: int, paragraph_spacing: float
) -> bool:
    previous, box, text = boxes[index - 1], boxes[index], texts[index].strip()
    if box.shares_row(previous):
        return False
    if box.center_y - previous.center_y > min(paragraph_spacing, MAX_LINE_SPACING * box.height):
        return True
    if text[0].islower():
        return False

    neighbors = boxes[max(index - 2, 0) : index + 2]
    right_margin = max(other.right for other in neighbors if other.shares_column(previous))
    first_word_width = box.width * len(text.split()[0]) / len(text)
    if right_margin - previous.right - first_word_width > MIN_UNUSED_WIDTH * box.height:
        return True  # The first word would have fitted on the previous line.

    left_margin = min(other.left for other in neighbors[-3:] if other.shares_column(box))
    is_indented = box.left - left_margin > MIN_INDENT * box.height
    return is_indented and texts[index - 1].rstrip().endswith(SENTENCE_ENDINGS)
