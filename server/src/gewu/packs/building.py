"""Rebuilds the packs of changed dictionaries and publishes them."""

import hashlib
from datetime import timedelta

from sqlalchemy import delete, exists, func, select
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Session

from gewu.catalogue.models import Dictionary, Entry
from gewu.database import open_session
from gewu.packs.format.writer import PACK_FORMAT_VERSION, PackMetadata, write_pack
from gewu.packs.models import Pack, PackBuildFailure, PackBuildRequest
from gewu.packs.service import IS_CURRENT_PACK
from gewu.packs.snapshot import DictionarySnapshot, read_snapshot
from gewu.packs.storage import get_pack_directory, get_pack_path, has_complete_file
from gewu.settings import Settings

MAX_PACK_BYTES = 32 * 1024 * 1024
# Earlier versions stay downloadable, so that a paused download can resume.
RETAINED_VERSION_COUNT = 3


class PackContentError(ValueError):
    """A dictionary's content cannot be published. An editor can correct it."""


def list_stale_dictionary_ids(
    session: Session, settings: Settings, *, retry_interval: timedelta
) -> list[str]:
    """Return the dictionaries that need a build, the smallest first.

    After a failure, a dictionary waits for its next change or for `retry_interval`.
    """
    rows = session.execute(
        select(
            Dictionary.id,
            Pack,
            exists().where(PackBuildRequest.dictionary_id == Dictionary.id),
            func.age(func.now(), PackBuildFailure.failed_at),
        )
        .select_from(Dictionary)
        .outerjoin(Pack, IS_CURRENT_PACK)
        .outerjoin(PackBuildFailure, PackBuildFailure.dictionary_id == Dictionary.id)
    )
    stale_ids = [
        dictionary_id
        for dictionary_id, pack, is_requested, failure_age in rows
        if is_requested
        or (failure_age > retry_interval if failure_age else not _is_usable(settings, pack))
    ]
    entry_count = select(func.count()).where(Entry.dictionary_id == Dictionary.id).scalar_subquery()
    query = select(Dictionary.id).where(Dictionary.id.in_(stale_ids)).order_by(entry_count)
    return list(session.scalars(query))


def build_pack(settings: Settings, dictionary_id: str) -> None:
    """Build a pack from one snapshot, and commit its version, size and checksum together.

    A failure goes to `pack_build_failures`, and the current pack stays published. One that an
    editor cannot correct, such as a full disk, is also raised.
    """
    with open_session(settings) as session:
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        lock_key = func.hashtext(f"pack:{dictionary_id}")
        if not session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
            return  # Another process is building this pack.
        session.execute(delete(PackBuildRequest).filter_by(dictionary_id=dictionary_id))
        session.execute(delete(PackBuildFailure).filter_by(dictionary_id=dictionary_id))
        try:
            _publish_snapshot(session, settings, read_snapshot(session, dictionary_id))
        except SQLAlchemyError:
            raise  # The rollback restores the requests, so the next run tries again.
        except Exception as error:
            session.add(PackBuildFailure(dictionary_id=dictionary_id, message=str(error)))
            session.commit()
            if not isinstance(error, PackContentError):
                raise


def _is_usable(settings: Settings, pack: Pack | None) -> bool:
    return (
        pack is not None
        and pack.format_version == PACK_FORMAT_VERSION
        and has_complete_file(settings, pack)
    )


def _publish_snapshot(session: Session, settings: Settings, snapshot: DictionarySnapshot) -> None:
    if not snapshot.entries:
        raise PackContentError("The dictionary has no entry with a sense.")
    content_checksum = snapshot.compute_checksum()
    current = session.scalar(
        select(Pack).filter_by(dictionary_id=snapshot.dictionary.id).order_by(Pack.version.desc())
    )
    if (
        current
        and current.content_checksum == content_checksum
        and (_is_usable(settings, current) or _restore_file(settings, snapshot, current))
    ):
        return
    version = current.version + 1 if current else 1
    pack = _store_pack(settings, snapshot, version, content_checksum)
    session.add(pack)
    _delete_old_versions(session, pack)
    _delete_unreferenced_files(session, settings, pack.dictionary_id)


def _restore_file(settings: Settings, snapshot: DictionarySnapshot, pack: Pack) -> bool:
    """Rebuild a lost file. Return False if its bytes differ, as with another SQLite release."""
    rebuilt = _store_pack(settings, snapshot, pack.version, pack.content_checksum)
    if rebuilt.checksum != pack.checksum:
        get_pack_path(settings, rebuilt).unlink()
    return rebuilt.checksum == pack.checksum


def _store_pack(
    settings: Settings, snapshot: DictionarySnapshot, version: int, content_checksum: str
) -> Pack:
    directory = get_pack_directory(settings, snapshot.dictionary.id)
    directory.mkdir(parents=True, exist_ok=True)
    temporary_path = directory / "building.tmp"
    metadata = PackMetadata(snapshot.dictionary, version, snapshot.sources)
    write_pack(temporary_path, metadata, snapshot.entries)
    pack_bytes = temporary_path.read_bytes()
    if len(pack_bytes) > MAX_PACK_BYTES:
        temporary_path.unlink()
        raise PackContentError(
            f"The pack has {len(pack_bytes):,} bytes, over the limit of {MAX_PACK_BYTES:,}. "
            "Split the dictionary."
        )
    pack = Pack(
        dictionary_id=snapshot.dictionary.id,
        version=version,
        format_version=PACK_FORMAT_VERSION,
        entry_count=len(snapshot.entries),
        size_bytes=len(pack_bytes),
        checksum=hashlib.sha256(pack_bytes).hexdigest(),
        content_checksum=content_checksum,
        source_ids=[source.id for source in snapshot.sources],
    )
    temporary_path.replace(get_pack_path(settings, pack))
    return pack


def _delete_old_versions(session: Session, current: Pack) -> None:
    old_packs = select(Pack).where(
        Pack.dictionary_id == current.dictionary_id,
        (Pack.version <= current.version - RETAINED_VERSION_COUNT)
        | (Pack.format_version != current.format_version),
    )
    for pack in session.scalars(old_packs):
        session.delete(pack)


def _delete_unreferenced_files(session: Session, settings: Settings, dictionary_id: str) -> None:
    """Delete the files of deleted versions, and of builds that were never committed."""
    packs = session.scalars(select(Pack).filter_by(dictionary_id=dictionary_id))
    referenced_paths = {get_pack_path(settings, pack) for pack in packs}
    for path in get_pack_directory(settings, dictionary_id).glob("*.sqlite"):
        if path not in referenced_paths:
            path.unlink()
