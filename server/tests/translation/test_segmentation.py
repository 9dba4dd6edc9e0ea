import pytest

from gewu.translation.analysis.segmentation import split_sentences, split_words


@pytest.mark.parametrize(
    "text",
    [
        "3.14",
        "1,000",
        "95%",
        "state-of-the-art",
        "TCP/IP",
        "os.path.join()",
        "O(n log n)",
        "$x + y$",
        "[3, 5–7]",
        "(Smith et al., 2020)",
        "https://example.org/a?b=1",
        "路由器",
    ],
)
def test_a_unit_of_text_stays_one_word(text):
    assert [word.text for word in split_words(f"See {text}.")] == ["See", text, "."]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("ship's", ["ship", "'s"]),
        ("isn’t", ["is", "n’t"]),
        ("input/output", ["input", "/", "output"]),
        ("networks(CNN)", ["networks", "(", "CNN", ")"]),
    ],
)
def test_adjoining_words_are_split(text, expected):
    assert [word.text for word in split_words(text)] == expected


@pytest.mark.parametrize(
    ("text", "expected_count"),
    [
        ("Use a protocol, e.g. TCP.", 1),
        ("Smith et al. Proposed it.", 1),
        ("See Fig. 2 and Eq. 3.", 1),
        ("It grows in E. coli.", 1),
        ("It was proved by J. Smith.", 1),
        ("The U.S. Navy uses it.", 1),
        ("Take the matrix A. It is singular.", 2),
        ("It drops 2.5%. Why? Nobody knows!", 3),
        ('He said "stop." We stopped.', 2),
        ("It works. [3] It is fast.", 2),
        ("Use pumps, valves, etc. They are cheap.", 2),
        ("Introduction\n\nIt works.", 2),
    ],
)
def test_sentences_end_at_full_stops_but_not_at_abbreviations(text, expected_count):
    assert len(split_sentences(split_words(text))) == expected_count
