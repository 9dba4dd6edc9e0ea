import pytest

from gewu.importers.spellings import Respeller, SpellingRules
from tests.importers.factories import CONTENT_DIRECTORY

RESPELLER = Respeller(SpellingRules.read_file(CONTENT_DIRECTORY / "rules/spellings.toml"))


@pytest.mark.parametrize(
    ("headword", "expected"),
    [
        ("Fiber Channel", "Fibre Channel"),
        ("center of gravity", "centre of gravity"),
        ("color optimization", "colour optimisation"),
        ("spectrum analyzer", "spectrum analyser"),
        ("maneuvering", "manoeuvring"),
        ("alpha helix", "α helix"),
        ("beta-oxidation", "β-oxidation"),
    ],
)
def test_a_headword_has_its_british_or_greek_variant(headword, expected):
    assert RESPELLER.list_variants(headword) == [expected]


@pytest.mark.parametrize(
    "headword", ["batch size", "resize", "capsize", "parameter", "laboratory", "alphabet"]
)
def test_a_word_that_only_resembles_a_pattern_has_no_variant(headword):
    assert RESPELLER.list_variants(headword) == []
