"""What the analysis reads from the catalogue."""

from collections.abc import Collection, Iterator
from functools import cache

from sqlalchemy import Text, any_, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from gewu.catalogue.models import Dictionary, Entry, Example, Sense
from gewu.translation.analysis.senses import GENERAL_FIELD_ID, CatalogueSense
from gewu.translation.analysis.subjects import Glossary, GlossaryText

# Senses written for one subject, unlike those imported from open dictionaries.
_IS_CURATED = Sense.source_id.in_(("glossary", "editor"))
_SUBJECT_ID = func.coalesce(Dictionary.subject_id, Dictionary.id)
_FIELDS_WITHOUT_SUBJECT = (GENERAL_FIELD_ID, "scientists")
_BATCH_SIZE = 2000


def find_senses(session: Session, spellings: Collection[str]) -> list[CatalogueSense]:
    """Return the published senses of the headwords with one of `spellings`, ignoring spaces."""
    search_keys = [spelling.replace(" ", "") for spelling in spellings]
    rows = session.execute(
        select(
            Entry.id,
            Entry.headword,
            Dictionary.id,
            _SUBJECT_ID,
            Dictionary.field_id,
            Sense.pos,
            Sense.gloss_zh,
            _IS_CURATED,
            func.concat_ws(" ", Sense.gloss_en, Example.en),
        )
        .join_from(Entry, Dictionary)
        .join(Sense)
        .outerjoin(Sense.examples.and_(Example.position == 1))
        .where(Dictionary.is_published, Entry.search_key == any_(literal(search_keys, ARRAY(Text))))
        .where(~Entry.is_suspected_misspelling)
        .order_by(Dictionary.sort_index, Entry.id, Sense.position)
    )
    return [CatalogueSense(*row) for row in rows]


def iterate_glossary_texts(session: Session) -> Iterator[GlossaryText]:
    """Yield the text of each published glossary sense."""
    text = func.concat_ws(" ", Entry.headword, Sense.gloss_en, Example.en)
    rows = session.execute(
        select(Dictionary.id, _SUBJECT_ID, Dictionary.field_id, Entry.headword, text)
        .join_from(Entry, Dictionary)
        .join(Sense)
        .outerjoin(Example)
        .where(
            Dictionary.is_published,
            Dictionary.field_id.not_in(_FIELDS_WITHOUT_SUBJECT),
            _IS_CURATED,
        )
        .execution_options(yield_per=_BATCH_SIZE)
    )
    # The index keeps these, so equal ones share an object.
    get_glossary = cache(Glossary)
    for dictionary_id, subject_id, field_id, headword, sense_text in rows:
        yield GlossaryText(get_glossary(dictionary_id, subject_id, field_id), headword, sense_text)
