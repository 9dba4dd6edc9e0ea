"""Remembers the last import, to skip an unchanged one and to refuse one that loses a source."""

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from gewu.importers.content import SourcePaths
from gewu.importers.senses import NAER_SOURCE_ID, TATOEBA_SOURCE_ID
from gewu.loading.models import ContentImport


def is_imported(session: Session, fingerprint: str) -> bool:
    return session.get(ContentImport, fingerprint) is not None


def list_missing_source_ids(session: Session, paths: SourcePaths) -> list[str]:
    """Return the optional sources that the last import had and `paths` lacks."""
    imported_ids = session.scalar(select(ContentImport.optional_source_ids)) or []
    return sorted(set(imported_ids) - set(_list_optional_source_ids(paths)))


def record_import(session: Session, paths: SourcePaths, fingerprint: str) -> None:
    session.execute(delete(ContentImport))
    source_ids = _list_optional_source_ids(paths)
    session.add(ContentImport(fingerprint=fingerprint, optional_source_ids=source_ids))


def _list_optional_source_ids(paths: SourcePaths) -> list[str]:
    optional_paths = {NAER_SOURCE_ID: paths.naer_directory, TATOEBA_SOURCE_ID: paths.tatoeba_file}
    return [source_id for source_id, path in optional_paths.items() if path]
