"""Merges the senses that all sources give for one headword, so that no field repeats a term."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Mapping, Sequence

from gewu.importers.definitions import GENERAL_FIELD_ID
from gewu.importers.glosses import collect_characters, remove_notes
from gewu.importers.senses import ECDICT_SOURCE_ID, GLOSSARY_SOURCE_ID, Sense

_NOMINAL_POS = frozenset({"n.", "abbr.", "phr.", ""})


def merge_senses(senses: Sequence[Sense], field_ids: Mapping[str, str]) -> list[Sense]:
    """Merge `senses`, which are ordered best source first. `field_ids` is by dictionary id."""
    if len(senses) == 1:
        return list(senses)
    senses_by_field: dict[str, list[Sense]] = defaultdict(list)
    for sense in _remove_doubtful_terms(senses, field_ids):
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
    if kept.source_id != sense.source_id:
        return False
    if sense.source_id == GLOSSARY_SOURCE_ID:
        # Only the standard term counts: token is 词元 in AI, although 令牌 is a variant of it.
        return has_term(kept, sense.terms[0])
    return (kept.dictionary_id, kept.pos) == (sense.dictionary_id, sense.pos)


def _remove_doubtful_terms(senses: Sequence[Sense], field_ids: Mapping[str, str]) -> list[Sense]:
    """Where ECDICT competes with the glossary, keep only the terms that a second sense confirms."""
    glossary_senses = [sense for sense in senses if sense.source_id == GLOSSARY_SOURCE_ID]
    if not glossary_senses:
        return list(senses)
    covered_field_ids = {field_ids[sense.dictionary_id] for sense in glossary_senses}
    glossary_characters = collect_characters(_collect_terms(glossary_senses))
    # A sense that was copied to a second dictionary does not confirm itself.
    originals = {(sense.source_id, sense.pos, sense.terms): sense for sense in senses}.values()
    sense_counts = Counter(term for sense in originals for term in _collect_terms([sense]))

    def is_doubtful(sense: Sense) -> bool:
        field_id = field_ids[sense.dictionary_id]
        # Unlike a word, a technical phrase seldom has an unrelated sense in another field.
        is_unrelated_phrase = (
            " " in sense.headword
            and field_id != GENERAL_FIELD_ID
            and glossary_characters.isdisjoint(collect_characters(sense.terms))
        )
        is_competing = field_id in covered_field_ids or is_unrelated_phrase
        return sense.source_id == ECDICT_SOURCE_ID and is_competing

    def keep_confirmed_terms(sense: Sense) -> Sense:
        terms = tuple(term for term in sense.terms if sense_counts[remove_notes(term)] > 1)
        return sense._replace(terms=terms)

    checked = (keep_confirmed_terms(sense) if is_doubtful(sense) else sense for sense in senses)
    return [sense for sense in checked if sense.terms]


def _collect_terms(senses: Iterable[Sense]) -> set[str]:
    return {remove_notes(term) for sense in senses for term in sense.terms}
