"""Makes a dictionary's stored entries match the imported ones, writing only the differences."""

from collections.abc import Sequence, Set

from sqlalchemy import Text, any_, delete, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.orm import Session

from gewu.catalogue.models import Entry
from gewu.catalogue.records import EntryRecord
from gewu.loading.rows import build_entry_rows, copy_entry_rows
from gewu.packs.models import PackBuildRequest


def load_entries(
    session: Session,
    dictionary_id: str,
    entries: Sequence[EntryRecord],
    *,
    edited_ids: Set[str],
    referenced_ids: Set[str],
) -> None:
    """Entries in `edited_ids` are left alone. Those in `referenced_ids` are never removed."""
    stored_rows = session.execute(
        select(Entry.id, Entry.import_checksum).where(Entry.dictionary_id == dictionary_id)
    )
    stored_checksums = dict(stored_rows.all())
    changed = [
        rows
        for rows in map(build_entry_rows, entries)
        if rows.entry_id not in edited_ids and rows.checksum != stored_checksums.get(rows.entry_id)
    ]
    replaced_ids = {rows.entry_id for rows in changed if rows.entry_id in stored_checksums}
    imported_ids = {entry.id for entry in entries}
    removed_ids = stored_checksums.keys() - imported_ids - edited_ids - referenced_ids
    if not changed and not removed_ids:
        return

    # One array parameter, because a statement takes at most 65,535 parameters.
    obsolete_ids = literal(list(replaced_ids | removed_ids), ARRAY(Text))
    session.connection().execute(delete(Entry).where(Entry.id == any_(obsolete_ids)))
    copy_entry_rows(session, changed)
    session.execute(
        insert(PackBuildRequest).values(dictionary_id=dictionary_id).on_conflict_do_nothing()
    )
