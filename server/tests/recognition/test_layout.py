import pytest

from gewu.recognition.ocr.layout import LineBox, group_paragraphs, sort_in_reading_order


def build_box(row, left=0, right=400):
    return LineBox(left=left, right=right, center_y=row * 24, height=20)


def build_column(rows, left, right):
    return [build_box(row, left, right) for row in rows]


@pytest.mark.parametrize(
    "expected",
    [
        pytest.param([], id="no lines"),
        pytest.param(
            [build_box(0), build_box(1, 0, 150), build_box(0.9, 200, 400), build_box(2, 0, 100)],
            id="a line detected in two parts",
        ),
        pytest.param(
            [
                build_box(0, 200, 650),
                *build_column([2, 3], 0, 400),
                *build_column([2, 3], 430, 830),
            ],
            id="a title above two columns",
        ),
        pytest.param(
            [
                *build_column([0, 1], 0, 400),
                *build_column([0, 1], 430, 830),
                build_box(3, 0, 830),
                *build_column([5, 6], 0, 400),
                *build_column([5, 6], 430, 830),
            ],
            id="a caption across two columns",
        ),
        pytest.param(
            [box for left in (0, 430, 860) for box in build_column([0, 1], left, left + 400)],
            id="three columns",
        ),
    ],
)
def test_sorts_lines_in_reading_order(expected):
    assert sort_in_reading_order(expected[::-1]) == expected


TEXTS = [
    "The first line is full",
    "and the sentence ends.",
    "A new one begins",
    "and goes on.",
]


@pytest.mark.parametrize(
    "boxes",
    [
        pytest.param(build_column([0, 1, 3, 4], 0, 400), id="a gap"),
        pytest.param(
            [build_box(0), build_box(1), build_box(2, left=30), build_box(3)], id="an indent"
        ),
        pytest.param(
            [build_box(0), build_box(1, right=200), build_box(2), build_box(3)], id="a short line"
        ),
    ],
)
def test_starts_a_paragraph_at(boxes):
    assert group_paragraphs(boxes, TEXTS) == [TEXTS[:2], TEXTS[2:]]


def test_a_paragraph_continues_in_the_next_column():
    boxes = [*build_column([0, 1], 0, 400), *build_column([0, 1], 430, 830)]

    assert group_paragraphs(boxes, TEXTS) == [TEXTS]
