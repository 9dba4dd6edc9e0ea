import pytest

from gewu.recognition.handwriting.decoding import BLANK, search_texts
from gewu.recognition.schemas import MAX_POINTS_PER_STROKE, MAX_STROKE_COUNT
from tests.factories import create_entry

GLYPH_WIDTH = 11
STROKES_BY_CHARACTER = {
    "F": [[(2, 0), (2, 10)], [(2, 0), (8, 0)], [(2, 5), (7, 5)]],
    "I": [[(5, 0), (5, 10)], [(3, 0), (7, 0)], [(3, 10), (7, 10)]],
    "L": [[(2, 0), (2, 10), (8, 10)]],
    "T": [[(1, 0), (9, 0)], [(5, 0), (5, 10)]],
    "W": [[(0, 0), (2, 10), (5, 2), (8, 10), (10, 0)]],
    "工": [[(2, 1), (8, 1)], [(5, 1), (5, 9)], [(0, 9), (10, 9)]],
    "木": [[(0, 3), (10, 3)], [(5, 0), (5, 10)], [(5, 3), (0, 9)], [(5, 3), (10, 9)]],
}


def draw_text(text):
    return [
        [{"x": x + index * GLYPH_WIDTH, "y": y} for x, y in stroke]
        for index, character in enumerate(text)
        for stroke in STROKES_BY_CHARACTER[character]
    ]


def post_strokes(client, strokes):
    return client.post("/handwriting", json={"strokes": strokes}, headers={"Accept-Language": "en"})


def get_candidates(client, strokes):
    return post_strokes(client, strokes).raise_for_status().json()["candidates"]


@pytest.mark.parametrize(("text", "expected"), [("LIFT", "lift"), ("木", "木"), ("木工", "木工")])
def test_reads_english_and_chinese_without_a_language_switch(client, text, expected):
    assert get_candidates(client, draw_text(text))[0] == expected


def test_a_candidate_has_the_spelling_of_its_headword(client, session):
    create_entry(session, "Wi-Fi", frequency=30)

    assert get_candidates(client, draw_text("WIFI"))[0] == "Wi-Fi"


def test_offers_five_distinct_candidates(client):
    assert len(set(get_candidates(client, draw_text("木")))) == 5


@pytest.mark.parametrize("strokes", [[], [[]], [[{"x": 5, "y": 5}]]])
def test_an_empty_canvas_or_a_single_tap_gives_no_candidates(client, strokes):
    assert get_candidates(client, strokes) == []


@pytest.mark.parametrize(
    ("stroke_count", "point_count", "expected_limit"),
    [(MAX_STROKE_COUNT + 1, 1, "200"), (1, MAX_POINTS_PER_STROKE + 1, "2,000")],
)
def test_rejects_oversized_input_and_names_the_limit(
    client, stroke_count, point_count, expected_limit
):
    response = post_strokes(client, [[{"x": 0, "y": 0}] * point_count] * stroke_count)

    assert response.status_code == 422
    assert expected_limit in response.json()["message"]


def test_search_sums_the_paths_of_one_text():
    frames = [{"a": 0.5, BLANK: 0.5}, {"a": 0.5, BLANK: 0.5}]

    assert search_texts(frames) == {"a": 0.75, "": 0.25}


def test_search_needs_a_blank_between_doubled_letters():
    assert search_texts([{"l": 1}, {"l": 1}, {BLANK: 1}, {"l": 1}]) == {"ll": 1}


def test_search_follows_only_allowed_prefixes():
    frames = [{"c": 0.75, "o": 0.25}, {"n": 1}]

    assert search_texts(frames, "on".startswith) == {"on": 0.25}
