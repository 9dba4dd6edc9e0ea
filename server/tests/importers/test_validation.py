import pytest

from gewu.importers.sources.wordnet import Synset, WordNet
from gewu.importers.validation import validate_content
from tests.importers.factories import (
    CONTENT_DIRECTORY,
    make_full_row,
    write_daily_words,
    write_glossary,
    write_scientist,
)

WORDNET = WordNet({"Niels Bohr": [Synset("n.", "Danish physicist (1885-1962)")]})


def find_only_problem(paths):
    (problem,) = validate_content(paths.content_directory, WORDNET)
    return problem


def test_the_shipped_content_is_valid():
    assert validate_content(CONTENT_DIRECTORY, WORDNET) == []


@pytest.mark.parametrize(
    ("row", "message"),
    [
        (make_full_row("hub", "集线器"), "'hub' duplicates"),
        (make_full_row(gloss=""), "gloss_zh is empty"),
        (make_full_row(gloss="網路"), "Traditional characters: 網"),
        (make_full_row(gloss="包；包"), "gloss_zh repeats a term"),
        (make_full_row(gloss="包;分组"), "gloss_zh must separate terms with ；"),
        (make_full_row(pos="noun"), "pos is 'noun'"),
        (make_full_row(example="The switch failed."), "example_en lacks 'router'"),
    ],
)
def test_a_bad_glossary_row_is_reported_with_its_line(paths, row, message):
    write_glossary(paths, "computer-networks", make_full_row("hub", "集线器"), row)

    assert f"computer-networks.tsv:3: {message}" in find_only_problem(paths)


def test_an_example_may_inflect_its_headword(paths):
    write_glossary(paths, "algebra-geometry", make_full_row("matrix", example="Add the matrices."))

    assert validate_content(paths.content_directory, WORDNET) == []


def test_a_glossary_file_without_a_dictionary_is_reported(paths):
    write_glossary(paths, "astrology", make_full_row())

    assert "has no dictionary 'astrology'" in find_only_problem(paths)


def test_a_daily_word_without_a_glossary_row_is_reported(paths):
    write_daily_words(paths, "ships", ["naval-architecture", "hull", "注"])

    assert "ships.tsv:2: glossary/naval-architecture.tsv has no" in find_only_problem(paths)


def test_a_daily_word_that_two_subjects_list_is_reported(paths):
    write_glossary(paths, "aerodynamics", make_full_row("pitch"))
    write_daily_words(paths, "aerospace", ["aerodynamics", "pitch", "注"])
    write_daily_words(paths, "ships", ["aerodynamics", "pitch", "注"])

    assert "ships.tsv:2: 'pitch' duplicates" in find_only_problem(paths)


def test_a_book_of_an_unknown_subject_is_reported(paths):
    book = '{ id = "tarot", title_zh = "T", title_en = "T", field = "it", subject = "tarot" }'
    (paths.content_directory / "books.toml").write_text(f"books = [{book}]")

    assert "book 'tarot' has an unknown subject" in find_only_problem(paths)


@pytest.mark.parametrize(
    ("birth_year", "message"),
    [("1895", "WordNet dates Niels Bohr 1885-1962"), ("about 1885", "birth_year is 'about 1885'")],
)
def test_a_wrong_year_is_reported(paths, birth_year, message):
    write_scientist(paths, birth_year=birth_year)

    assert f"scientists.tsv:2: {message}" in find_only_problem(paths)
