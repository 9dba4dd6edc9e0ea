from typing import Annotated

from fastapi import APIRouter

from gewu.api.dependencies import DatabaseSession
from gewu.catalogue import service
from gewu.catalogue.models import MAX_HEADWORD_LENGTH
from gewu.catalogue.schemas import Entry, Field
from gewu.schemas import TrimmedText

router = APIRouter(tags=["catalogue"])


@router.get("/fields")
def list_fields(session: DatabaseSession) -> list[Field]:
    """List the subject fields in their default order."""
    return service.list_fields(session)


@router.get("/entries")
def find_entries(
    session: DatabaseSession, headword: Annotated[str, TrimmedText(max_length=MAX_HEADWORD_LENGTH)]
) -> list[Entry]:
    """Find a headword, alias or inflected form in every published dictionary.

    Case, diacritics, spaces and hyphens are ignored. Exact spellings come first.
    """
    return service.find_entries(session, headword)
