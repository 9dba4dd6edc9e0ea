"""The app's tests check the same vectors, so a query's key equals the key in the pack."""

import json
from pathlib import Path

import pytest

from gewu.text.normalization import build_search_key, build_spelling, normalize_headword
from gewu.text.phonetic_key import build_phonetic_key

VECTORS = json.loads(Path(__file__).with_name("vectors.json").read_bytes())


@pytest.mark.parametrize("vector", VECTORS["normalization"], ids=lambda vector: vector["text"])
def test_text_is_normalized_as_in_the_app(vector):
    assert normalize_headword(vector["text"]) == vector["headwordNorm"]
    assert build_spelling(vector["text"]) == vector["spelling"]
    assert build_search_key(vector["text"]) == vector["searchKey"]


@pytest.mark.parametrize("vector", VECTORS["phoneticKeys"], ids=lambda vector: vector["searchKey"])
def test_phonetic_key_is_built_as_in_the_app(vector):
    assert build_phonetic_key(vector["searchKey"]) == vector["phoneticKey"]
