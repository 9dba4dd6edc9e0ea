"""Checks the content directory. Every problem names its file and line."""

import re
from collections.abc import Iterable, Iterator, Mapping, Sequence
from pathlib import Path

from gewu.importers import daily, definitions
from gewu.importers.agreement import AgreementRules
from gewu.importers.books import read_book_definitions
from gewu.importers.classification import read_classification_rules
from gewu.importers.content import ContentError
from gewu.importers.corrections import read_corrections
from gewu.importers.downloads import read_naer_labels
from gewu.importers.files import TsvRow, read_tsv
from gewu.importers.glossary import GlossaryRow, read_glossary
from gewu.importers.glosses import simplify_characters
from gewu.importers.phonetics.words import PronunciationRules
from gewu.importers.scientists import Scientist, read_scientists
from gewu.importers.senses import Sense
from gewu.importers.sources.wordnet import WordNet
from gewu.importers.spellings import SpellingRules
from gewu.importers.words import split_words
from gewu.text.normalization import build_search_key

_GLOSSARY_POS = ("n.", "v.", "adj.", "adv.", "prep.", "conj.", "abbr.", "phr.")
# Endings that inflection replaces: policies, matrices, nuclei, spectra, analyses, leaves.
_REPLACED_ENDING = re.compile(r"(?<=..)(ie|fe|[eyf]|[ie]x|us|um|on|is|an)$")
_LIFESPAN = re.compile(r"(\d{4})-(\d{4})")
# Calendars and sources disagree by a year: Newton was born in 1642 or 1643.
_MAX_YEAR_DIFFERENCE = 1
_MAX_AGE = 115


def validate_content(content_directory: Path, wordnet: WordNet) -> list[str]:
    """Return the problems found. A file that cannot be parsed ends the validation."""
    try:
        return list(_find_problems(content_directory, wordnet))
    except ContentError as error:
        return [str(error)]


def _find_problems(directory: Path, wordnet: WordNet) -> Iterator[str]:
    dictionaries = definitions.read_dictionaries(directory)
    field_ids = {dictionary.id: dictionary.field_id for dictionary in dictionaries}
    # These readers validate their own files.
    definitions.read_sources(directory)
    read_book_definitions(directory, dictionaries)
    read_classification_rules(directory, field_ids)
    read_corrections(directory)
    read_naer_labels(directory)
    AgreementRules.read_file(directory / "rules/agreement.toml")
    PronunciationRules.read_file(directory / "rules/pronunciation.toml")
    SpellingRules.read_file(directory / "rules/spellings.toml")

    rows = read_glossary(directory, list(field_ids))
    scientists = read_scientists(directory)
    scientist_rows = [GlossaryRow(scientist.location, scientist.sense) for scientist in scientists]
    yield from _find_duplicates([*rows, *scientist_rows])
    for location, sense in [*rows, *scientist_rows]:
        yield from (f"{location}: {problem}" for problem in _check_sense(sense))
    errata = read_tsv(directory / "rules/wordnet-errata.tsv", ("name", "correct_lifespan"))
    for scientist in scientists:
        lifespans = _find_lifespans(scientist.sense.headword, wordnet, errata)
        yield from (f"{scientist.location}: {text}" for text in _check_dates(scientist, lifespans))
    yield from _check_daily_items(directory, rows, field_ids)


def _find_duplicates(rows: Iterable[GlossaryRow]) -> Iterator[str]:
    """Dictionaries may share a term, which the import merges; one dictionary may not repeat it."""
    locations: dict[tuple[str, ...], str] = {}
    for location, sense in rows:
        key = (sense.dictionary_id, sense.headword, sense.pos, sense.terms[0])
        if locations.setdefault(key, location) != location:
            yield f"{location}: {sense.headword!r} duplicates {locations[key]}"


def _check_sense(sense: Sense) -> Iterator[str]:
    if sense.pos not in _GLOSSARY_POS:
        yield f"pos is {sense.pos!r}; expected one of {' '.join(_GLOSSARY_POS)}"
    if len(set(sense.terms)) < len(sense.terms):
        yield "gloss_zh repeats a term"
    if any(";" in term or term.count("（") != term.count("）") for term in sense.terms):
        yield "gloss_zh must separate terms with ； and close each （ with ）"
    yield from _check_script(*sense.terms, *(example.zh for example in sense.examples))
    for example in sense.examples:
        if not _contains_headword(example.en, sense.headword):
            yield f"example_en lacks {sense.headword!r} or a regular inflection of it"


def _check_script(*texts: str) -> Iterator[str]:
    text = "".join(texts)
    if characters := sorted(set(text) - set(simplify_characters(text))):
        yield f"Traditional characters: {''.join(characters)}"


def _contains_headword(sentence: str, headword: str) -> bool:
    sentence_key = build_search_key(sentence)
    stems = (_REPLACED_ENDING.sub("", build_search_key(word)) for word in split_words(headword))
    return all(stem in sentence_key for stem in stems)


def _find_lifespans(name: str, wordnet: WordNet, errata: Iterable[TsvRow]) -> list[tuple[str, str]]:
    corrections = [row["correct_lifespan"] for row in errata if row["name"] == name]
    texts = corrections or [synset.definition for synset in wordnet.get_synsets(name)]
    return _LIFESPAN.findall(" ".join(texts))


def _check_dates(scientist: Scientist, lifespans: Sequence[tuple[str, str]]) -> Iterator[str]:
    birth, death = scientist.birth_year, scientist.death_year
    if death and not 0 < death.number - birth.number <= _MAX_AGE:
        yield f"death_year {death.number} is implausible for birth_year {birth.number}"
    is_confirmed = death is not None and any(
        max(abs(int(first) - birth.number), abs(int(last) - death.number)) <= _MAX_YEAR_DIFFERENCE
        for first, last in lifespans
    )
    if lifespans and not is_confirmed and not birth.is_approximate:
        yield f"WordNet dates {scientist.sense.headword} {'-'.join(lifespans[0])}"


def _check_daily_items(
    directory: Path, glossary_rows: Sequence[GlossaryRow], field_ids: Mapping[str, str]
) -> Iterator[str]:
    full_rows = {
        (sense.dictionary_id, sense.headword) for _, sense in glossary_rows if sense.examples
    }
    word_rows = daily.read_word_rows(directory, field_ids)
    sentence_rows = daily.read_sentence_rows(directory)
    locations: dict[str, str] = {}
    for row in word_rows:
        if (location := locations.setdefault(row["headword"], row.location)) != row.location:
            yield f"{row.location}: {row['headword']!r} duplicates {location}"
        if (row["dictionary"], row["headword"]) not in full_rows:
            yield daily.describe_missing_headword(row)
    for row in sentence_rows:
        daily.build_daily_sentence(row, field_ids.values())
    for row in [*word_rows, *sentence_rows]:
        yield from (f"{row.location}: {text}" for text in _check_script(*row.cells.values()))
