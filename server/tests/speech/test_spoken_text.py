import pytest
from hypothesis import example, given
from hypothesis import strategies as st

from gewu.speech.spoken_text import build_spoken_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("C++", "C plus plus"),
        ("C#", "C sharp"),
        ("A*", "A star"),
        ("R&D", "R and D"),
        (".NET", "dot net"),
        ("Node.js", "Node dot js"),
        ("input/output", "input output"),
        ("I/O", "I O"),
        ("σ-algebra", "sigma algebra"),
        ("Bézier curve", "Bezier curve"),
        ("at the end of...", "at the end of"),
        ("x < y", "x less than y"),
    ],
)
def test_symbols_become_words(text, expected):
    assert build_spoken_text(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("TCP/IP", "T C P I P"),
        ("U.S.A.", "U S A"),
        ("pH", "P H"),
        ("IoT", "I O T"),
        ("mRNA", "M R N A"),
        ("IPv6", "I P V6"),
        ("wireless LAN", "wireless lan"),
    ],
)
def test_abbreviations_are_read_as_engineers_say_them(text, expected):
    assert build_spoken_text(text) == expected


@pytest.mark.parametrize(
    "text", ["The router forwards packets.", "It flows at 2.5 m/s and -7 °C.", "NASA buys CPUs."]
)
def test_text_that_pico_reads_well_is_unchanged(text):
    assert build_spoken_text(text) == text


@given(st.text())
@example('<break time="3s"/>')
@example("≮break/>")
def test_the_result_never_holds_markup(text):
    assert "<" not in build_spoken_text(text)
