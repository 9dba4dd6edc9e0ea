"""Makes a dictionary's stored entries match the imported ones, writing only the differences."""

from collections.abc import Sequence, Set

from sqlalchemy import Text, any_, delete, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.orm import Session

from gewu.catalogue.models import Entry
from gewu.catalogue.records import EntryRecord
from gewu.loading.rows import compute_import_checksum, copy_entries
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
    imported = {entry.id: entry for entry in entries if entry.id not in edited_ids}
    added_ids = [entry_id for entry_id in imported if entry_id not in stored_checksums]
    changed_ids = [
        entry_id
        for entry_id, checksum in stored_checksums.items()
        if entry_id in imported and checksum != compute_import_checksum(imported[entry_id])
    ]
    removed_ids = stored_checksums.keys() - imported.keys() - edited_ids - referenced_ids
    if not (added_ids or changed_ids or removed_ids):
        return

    # One array parameter, because a statement takes at most 65,535 parameters.
    obsolete_ids = literal([*changed_ids, *removed_ids], ARRAY(Text))
    session.connection().execute(delete(Entry).where(Entry.id == any_(obsolete_ids)))
    copy_entries(session, [imported[entry_id] for entry_id in added_ids + changed_ids])
    session.execute(
        insert(PackBuildRequest).values(dictionary_id=dictionary_id).on_conflict_do_nothing()
    )
