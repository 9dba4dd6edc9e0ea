"""Reads published entries that are not suspected misspellings."""

from collections.abc import Collection, Iterator, Sequence

from sqlalchemy import ColumnElement, func, select, true, union_all
from sqlalchemy.orm import Session

from gewu.catalogue.models import Dictionary, Entry, Sense
from gewu.database import stream_rows
from gewu.suggestions.records import SenseRow
from gewu.suggestions.spelling_index import Spelling

# An inflected form or an alias is rarer than its headword.
VARIANT_FREQUENCY_PENALTY = 7

_IS_SERVED = Dictionary.is_published & ~Entry.is_suspected_misspelling
_SELECT_SENSE_ROWS = (
    select(
        Entry.id,
        Entry.dictionary_id,
        Dictionary.field_id,
        Entry.headword,
        Entry.lemma,
        Entry.frequency,
        Sense.pos,
        Sense.gloss_zh,
        Sense.source_id,
    )
    .join_from(Entry, Dictionary)
    .join(Entry.senses)
    .where(_IS_SERVED)
    .order_by(Dictionary.sort_index, Entry.id, Sense.position)
)


def iterate_spellings(session: Session) -> Iterator[Spelling]:
    """Yield each search key of a headword, alias or inflection once."""
    headwords = (
        select(Entry.search_key, Entry.frequency)
        .join_from(Entry, Dictionary)
        .where(_IS_SERVED, Entry.search_key.is_not(None))
    )
    variants = headwords.with_only_columns(
        func.unnest(Entry.variant_keys),
        func.greatest(Entry.frequency - VARIANT_FREQUENCY_PENALTY, 0),
    )
    forms = union_all(headwords, variants).subquery()
    statement = select(forms.c.search_key, func.max(forms.c.frequency)).group_by(forms.c.search_key)
    return map(Spelling._make, stream_rows(session, statement))


def iterate_glosses(session: Session) -> Iterator[tuple[str, str]]:
    """Yield the entry id and gloss of each sense, the most frequent entries first."""
    statement = (
        _SELECT_SENSE_ROWS.with_only_columns(Entry.id, Sense.gloss_zh)
        .order_by(None)
        .order_by(Entry.frequency.desc(), func.length(Sense.gloss_zh))
    )
    yield from stream_rows(session, statement)


def find_senses(
    session: Session, entry_ids: Collection[str], field_ids: Sequence[str]
) -> list[SenseRow]:
    statement = _SELECT_SENSE_ROWS.where(Entry.id.in_(entry_ids), _build_field_filter(field_ids))
    return [SenseRow._make(row) for row in session.execute(statement)]


def find_senses_with_forms(
    session: Session, search_keys: Sequence[str], field_ids: Sequence[str]
) -> list[tuple[SenseRow, list[str]]]:
    """Return the senses of the entries with one of `search_keys`, and those entries' forms."""
    statement = _SELECT_SENSE_ROWS.add_columns(Entry.inflections, Entry.aliases).where(
        Entry.search_key.in_(search_keys) | Entry.variant_keys.overlap(search_keys),
        _build_field_filter(field_ids),
    )
    results = []
    for *columns, inflections, aliases in session.execute(statement):
        sense = SenseRow._make(columns)
        results.append((sense, [sense.headword, *(item["form"] for item in inflections), *aliases]))
    return results


def _build_field_filter(field_ids: Sequence[str]) -> ColumnElement[bool]:
    return Dictionary.field_id.in_(field_ids) if field_ids else true()
