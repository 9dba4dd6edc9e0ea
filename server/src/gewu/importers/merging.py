"""Merges the senses that all sources give for one headword, so that no field repeats a term."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence

from gewu.importers.definitions import GENERAL_FIELD_ID
from gewu.importers.glosses import collect_characters, remove_notes
from gewu.importers.senses import CEDICT_SOURCE_ID, ECDICT_SOURCE_ID, GLOSSARY_SOURCE_ID, Sense

_NOMINAL_POS = frozenset({"n.", "abbr.", "phr.", ""})
# CC-CEDICT is edited as a Chinese-English dictionary, but not in reverse.
_UNEDITED_SOURCE_IDS = frozenset({ECDICT_SOURCE_ID, CEDICT_SOURCE_ID})


def merge_senses(senses: Sequence[Sense], field_ids: Mapping[str, str]) -> list[Sense]:
    """Merge `senses`, which are ordered best source first. `field_ids` is by dictionary id."""
    if len(senses) == 1:
        return list(senses)
    senses_by_field: dict[str, list[Sense]] = defaultdict(list)
    for sense in _remove_superseded_senses(senses, field_ids):
        field_id = field_ids[sense.dictionary_id]
        _add_sense(senses_by_field[field_id], sense, is_general=field_id == GENERAL_FIELD_ID)
    return [sense for field_senses in senses_by_field.values() for sense in field_senses]


def has_term(sense: Sense, term: str) -> bool:
    return remove_notes(term) in map(remove_notes, sense.terms)


def _add_sense(kept_senses: list[Sense], sense: Sense, *, is_general: bool) -> None:
    # The noun 失速 does not make the verb 失速 redundant where the verb has its own example,
    # nor in general English, whose senses are told apart by part of speech alone.
    comparable_senses = [
        kept
        for kept in kept_senses
        if not (is_general or sense.examples) or _have_same_word_class(kept, sense)
    ]
    known_terms = _collect_terms(comparable_senses)
    new_terms = tuple(term for term in sense.terms if remove_notes(term) not in known_terms)
    same_sense = next((kept for kept in comparable_senses if _is_same_sense(kept, sense)), None)
    if same_sense is not None:
        merged_sense = same_sense._replace(terms=same_sense.terms + new_terms)
        kept_senses[kept_senses.index(same_sense)] = merged_sense
    elif new_terms:
        kept_senses.append(sense._replace(terms=new_terms))


def _have_same_word_class(first: Sense, second: Sense) -> bool:
    return first.pos == second.pos or {first.pos, second.pos} <= _NOMINAL_POS


def _is_same_sense(kept: Sense, sense: Sense) -> bool:
    """Senses of different sources stay apart, so that each term is credited to its own source."""
    if (kept.source_id, kept.is_model_edited) != (sense.source_id, sense.is_model_edited):
        return False
    if sense.source_id == GLOSSARY_SOURCE_ID:
        # Only the standard term counts: token is 词元 in AI, although 令牌 is a variant of it.
        return has_term(kept, sense.terms[0])
    return (kept.dictionary_id, kept.pos) == (sense.dictionary_id, sense.pos)


def _remove_superseded_senses(senses: Sequence[Sense], field_ids: Mapping[str, str]) -> list[Sense]:
    """Remove the senses of unedited sources that compete with the glossary's."""
    glossary_senses = [sense for sense in senses if sense.source_id == GLOSSARY_SOURCE_ID]
    if not glossary_senses:
        return list(senses)
    covered_field_ids = {field_ids[sense.dictionary_id] for sense in glossary_senses}
    glossary_characters = collect_characters(_collect_terms(glossary_senses))
    is_phrase = " " in glossary_senses[0].headword
    is_abbreviation = all(sense.pos == "abbr." for sense in glossary_senses)

    def conflicts_with_glossary(sense: Sense) -> bool:
        field_id = field_ids[sense.dictionary_id]
        if field_id == GENERAL_FIELD_ID:
            # The glossary gives only a word's academic sense: novel is still 小说.
            return (is_phrase or is_abbreviation) and field_id in covered_field_ids
        # Unlike a word, a technical phrase seldom has an unrelated sense in another field.
        is_unrelated = is_phrase and glossary_characters.isdisjoint(collect_characters(sense.terms))
        return field_id in covered_field_ids or is_unrelated

    return [
        sense
        for sense in senses
        if sense.source_id not in _UNEDITED_SOURCE_IDS or not conflicts_with_glossary(sense)
    ]


def _collect_terms(senses: Iterable[Sense]) -> set[str]:
    return {remove_notes(term) for sense in senses for term in sense.terms}
