"""The keys on which /entries matches. Only Python computes them, also for an editor's rows."""

from collections.abc import Iterable

from sqlalchemy import select
from sqlalchemy.orm import Session

from gewu.catalogue.models import Entry, StoredInflection
from gewu.editing.service import suspend_edit_tracking
from gewu.text.normalization import build_search_key


def build_variant_keys(
    aliases: Iterable[str], inflections: Iterable[StoredInflection]
) -> list[str]:
    variants = [*aliases, *(inflection["form"] for inflection in inflections)]
    return sorted({build_search_key(variant) for variant in variants})


def fill_missing_search_keys(session: Session) -> None:
    # A row that an editor's open transaction has locked is left for the next run.
    query = select(Entry).where(Entry.search_key.is_(None)).with_for_update(skip_locked=True)
    with suspend_edit_tracking(session):
        for entry in session.scalars(query):
            entry.search_key = build_search_key(entry.headword)
            entry.variant_keys = build_variant_keys(entry.aliases, entry.inflections)
