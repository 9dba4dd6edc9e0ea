"""The written lexicon of common words, read from `content/translation`."""

from collections import defaultdict
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from pydantic import TypeAdapter

from gewu.importers.files import read_tsv
from gewu.text.normalization import build_spelling
from gewu.translation.tokens import Feature, Reading, Tag

# The headword of the frames that apply to every word of a tag.
ANY_HEADWORD = "*"

_FEATURES = TypeAdapter(frozenset[Feature])
_COSTS_BY_TRANSITION_COLUMN = {"usual": 0.0, "possible": 1.5, "rare": 3.5}


@dataclass(frozen=True)
class Frame:
    """How a word and its preposition translate together.

    In a template, `{head}` is the word's meaning, `{object}` a verb's object and `…` the phrase
    after the preposition.
    """

    template: str
    passive_template: str = ""


@dataclass(frozen=True)
class Lexicon:
    readings_by_lemma: dict[str, list[Reading]]
    # By lemma and tag, then by subject id.
    subject_meanings: dict[tuple[str, Tag], dict[str, str]]
    # The subject id and lemma of each glossary sense that is rare even in its own subject.
    narrow_senses: set[tuple[str, str]]
    # Subject ids, each with a word that reveals it.
    subject_cues: set[tuple[str, str]]
    # The lemma and tag of each irregular form.
    irregular_forms: dict[str, list[tuple[str, Tag]]]
    transition_costs: dict[tuple[Tag, Tag], float]
    # By headword, tag and the noun that it governs or modifies.
    collocation_meanings: dict[tuple[str, Tag, str], str]
    # By headword and tag, then by the lemma of any other word in the sentence.
    cued_meanings: dict[tuple[str, Tag], dict[str, str]]
    # By headword, tag and preposition.
    frames: dict[tuple[str, Tag, str], Frame]
    measure_words_by_noun_ending: dict[str, str]

    def find_reading(self, lemma: str, tag: Tag) -> Reading | None:
        readings = self.readings_by_lemma.get(lemma, [])
        return next((reading for reading in readings if reading.tag is tag), None)


@cache
def load_lexicon(directory: Path) -> Lexicon:
    measure_words = read_tsv(directory / "measure-words.tsv", ("noun_ending", "measure_word"))
    return Lexicon(
        _read_words(directory / "words"),
        _read_subject_meanings(directory / "subject-meanings.tsv"),
        _read_subject_words(directory / "narrow-senses.tsv"),
        _read_subject_words(directory / "subject-cues.tsv"),
        _read_irregular_forms(directory / "irregular-forms.tsv"),
        _read_transition_costs(directory / "transitions.tsv"),
        _read_collocations(directory / "collocations.tsv"),
        _read_cued_meanings(directory / "cued-meanings.tsv"),
        _read_frames(directory / "frames.tsv"),
        {row["noun_ending"]: row["measure_word"] for row in measure_words},
    )


def _read_words(directory: Path) -> dict[str, list[Reading]]:
    readings = defaultdict(list)
    for path in sorted(directory.glob("*.tsv")):
        for row in read_tsv(path, ("headword", "tag", "meaning_zh", "features"), {"features"}):
            lemma = build_spelling(row["headword"])
            features = _FEATURES.validate_python(row["features"].split())
            readings[lemma].append(Reading(Tag[row["tag"]], lemma, row["meaning_zh"], features))
    return dict(readings)


def _read_subject_meanings(path: Path) -> dict[tuple[str, Tag], dict[str, str]]:
    meanings: dict[tuple[str, Tag], dict[str, str]] = defaultdict(dict)
    for row in read_tsv(path, ("subject", "headword", "tag", "meaning_zh")):
        meanings[row["headword"], Tag[row["tag"]]][row["subject"]] = row["meaning_zh"]
    return dict(meanings)


def _read_subject_words(path: Path) -> set[tuple[str, str]]:
    return {(row["subject"], row["headword"]) for row in read_tsv(path, ("subject", "headword"))}


def _read_irregular_forms(path: Path) -> dict[str, list[tuple[str, Tag]]]:
    forms = defaultdict(list)
    for row in read_tsv(path, ("form", "lemma", "tag")):
        forms[row["form"]].append((row["lemma"], Tag[row["tag"]]))
    return dict(forms)


def _read_transition_costs(path: Path) -> dict[tuple[Tag, Tag], float]:
    return {
        (Tag[previous], Tag[following]): cost
        for row in read_tsv(path, ("previous", *_COSTS_BY_TRANSITION_COLUMN), {"possible", "rare"})
        for previous in row["previous"].split()
        for column, cost in _COSTS_BY_TRANSITION_COLUMN.items()
        for following in row[column].split()
    }


def _read_collocations(path: Path) -> dict[tuple[str, Tag, str], str]:
    return {
        (row["headword"], Tag[row["tag"]], row["collocate"]): row["meaning_zh"]
        for row in read_tsv(path, ("headword", "tag", "collocate", "meaning_zh"))
    }


def _read_cued_meanings(path: Path) -> dict[tuple[str, Tag], dict[str, str]]:
    meanings: dict[tuple[str, Tag], dict[str, str]] = defaultdict(dict)
    for row in read_tsv(path, ("headword", "tag", "meaning_zh", "cues")):
        key = (row["headword"], Tag[row["tag"]])
        meanings[key] |= dict.fromkeys(row["cues"].split(), row["meaning_zh"])
    return dict(meanings)


def _read_frames(path: Path) -> dict[tuple[str, Tag, str], Frame]:
    columns = ("headword", "tag", "preposition", "template", "passive_template")
    frames = {}
    for row in read_tsv(path, columns, {"passive_template"}):
        key = (row["headword"], Tag[row["tag"]], row["preposition"])
        frames[key] = Frame(row["template"], row["passive_template"])
    return frames
