from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.orm import Session, joinedload

from gewu.catalogue import schemas
from gewu.catalogue.models import Dictionary, Entry, Example, Field, Sense, Source
from gewu.catalogue.serializers import serialize_entry
from gewu.text.normalization import build_search_key

CATALOGUE_ORDER = (Field.sort_index, Dictionary.sort_index, Dictionary.id)


def list_fields(session: Session) -> list[schemas.Field]:
    fields = session.scalars(select(Field).order_by(Field.sort_index, Field.id))
    return [schemas.Field.model_validate(field) for field in fields]


def find_entries(session: Session, headword: str) -> list[schemas.Entry]:
    """Return the entries spelled as `headword`, then those with its key, then variants' entries."""
    key = build_search_key(headword)
    entries = list_published_entries(
        session, or_(Entry.search_key == key, Entry.variant_keys.contains([key]))
    )
    return sorted(
        entries,
        key=lambda entry: (entry.headword != headword, build_search_key(entry.headword) != key),
    )


def list_published_entries(session: Session, condition: ColumnElement[bool]) -> list[schemas.Entry]:
    """Return the published entries that meet `condition`, in catalogue order."""
    model_written_ids = set(session.scalars(select(Source.id).where(Source.is_model_written)))
    rows = session.execute(
        select(Entry, Field.id)
        .join_from(Entry, Dictionary)
        .join(Field)
        .where(Dictionary.is_published, condition)
        .options(joinedload(Entry.senses, innerjoin=True).joinedload(Sense.examples))
        .order_by(*CATALOGUE_ORDER, Entry.id)
    ).unique()
    return [serialize_entry(entry, field_id, model_written_ids) for entry, field_id in rows]


def is_published_text(session: Session, text: str) -> bool:
    """Tell whether `text` is exactly a headword or an example of a published dictionary."""
    entries = select(Entry.id).join(Dictionary).where(Dictionary.is_published)
    headwords = entries.where(Entry.search_key == build_search_key(text), Entry.headword == text)
    examples = entries.join(Example, Example.entry_id == Entry.id).where(Example.en == text)
    return bool(session.scalar(select(headwords.exists() | examples.exists())))
