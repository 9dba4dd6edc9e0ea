from collections import defaultdict
from collections.abc import Iterable
from dataclasses import asdict

from sqlalchemy import delete, exists, select, text
from sqlalchemy.orm import Session

from gewu.catalogue.models import Dictionary, Entry, Field, Sense, Source
from gewu.catalogue.records import DictionaryRecord, EntryRecord, FieldRecord, SourceRecord
from gewu.editing.service import get_edited_ids, suspend_edit_tracking
from gewu.importers.content import Content
from gewu.loading import study
from gewu.loading.bulk import defer_foreign_keys
from gewu.loading.entries import load_entries

# Reads are not blocked. An editor's write is, so none occurs between the import's read and write.
_LOCK_EDITABLE_TABLES = """
LOCK TABLE fields, sources, dictionaries, entries, senses, examples,
    word_books, word_book_items, daily_items
IN SHARE ROW EXCLUSIVE MODE"""


def load_content(session: Session, content: Content) -> None:
    """Make the database match `content`, in the session's transaction."""
    session.execute(text(_LOCK_EDITABLE_TABLES))
    with suspend_edit_tracking(session):
        _merge_records(session, Field, content.fields)
        _merge_records(session, Source, content.sources)
        # Whatever belongs to a field that an editor deleted stays out.
        field_ids = {None, *session.scalars(select(Field.id))}
        dictionaries = [record for record in content.dictionaries if record.field_id in field_ids]
        books = [record for record in content.word_books if record.field_id in field_ids]

        _merge_records(session, Dictionary, dictionaries, is_published=True)
        with defer_foreign_keys(session, Entry, Sense):
            _load_all_entries(session, content.entries)
        _delete_obsolete_dictionaries(session, dictionaries)
        study.replace_word_books(session, books)
        study.replace_daily_pool(session, content)
        # Until autovacuum runs, the planner would take freshly filled tables for empty ones.
        session.execute(text("ANALYZE dictionaries, entries, senses, examples, word_book_items"))
        study.delete_items_without_entries(session)


def _merge_records(
    session: Session,
    model: type[Field | Source | Dictionary],
    records: Iterable[FieldRecord | SourceRecord | DictionaryRecord],
    **extra_columns: object,
) -> None:
    edited_ids = get_edited_ids(session, model)
    for record in records:
        if record.id not in edited_ids:
            session.merge(model(**asdict(record), **extra_columns))
    session.flush()


def _load_all_entries(session: Session, entries: Iterable[EntryRecord]) -> None:
    entries_by_dictionary = defaultdict(list)
    for entry in entries:
        entries_by_dictionary[entry.dictionary_id].append(entry)
    edited_ids = get_edited_ids(session, Entry)
    referenced_ids = study.list_entry_ids_used_by_editors(session)
    for dictionary_id in session.scalars(select(Dictionary.id)).all():
        load_entries(
            session,
            dictionary_id,
            entries_by_dictionary[dictionary_id],
            edited_ids=edited_ids,
            referenced_ids=referenced_ids,
        )


def _delete_obsolete_dictionaries(session: Session, imported: Iterable[DictionaryRecord]) -> None:
    kept_ids = get_edited_ids(session, Dictionary) | {record.id for record in imported}
    has_entries = exists().where(Entry.dictionary_id == Dictionary.id)
    session.execute(delete(Dictionary).where(Dictionary.id.not_in(kept_ids), ~has_entries))
