from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import FileResponse

from gewu.api.dependencies import AppSettings, DatabaseSession, RequestLanguage
from gewu.catalogue.schemas import Slug
from gewu.packs import service
from gewu.packs.errors import PackNotFoundError
from gewu.packs.schemas import Dictionary
from gewu.packs.storage import get_pack_path, has_complete_file

router = APIRouter(tags=["packs"])

MAX_PACK_VERSION = 2**31 - 1
PACK_MEDIA_TYPE = "application/vnd.sqlite3"
PINNED_CACHE_CONTROL = "public, max-age=86400"

_PACK_CONTENT = {PACK_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}


@router.get("/packs")
def list_packs(session: DatabaseSession, language: RequestLanguage) -> list[Dictionary]:
    """List the published dictionaries with their current packs."""
    return service.list_published_dictionaries(session, language)


@router.get(
    "/packs/{dictionary_id}",
    response_class=FileResponse,
    responses={
        200: {"description": "The whole pack.", "content": _PACK_CONTENT},
        206: {"description": "The bytes that `Range` names.", "content": _PACK_CONTENT},
    },
)
def download_pack(
    session: DatabaseSession,
    settings: AppSettings,
    dictionary_id: Slug,
    version: Annotated[int | None, Query(ge=1, le=MAX_PACK_VERSION)] = None,
) -> FileResponse:
    """Download the current pack of a dictionary, or a recent `version` of it.

    To resume, send `Range`, with the quoted checksum as `If-Range`.
    """
    pack = service.get_published_pack(session, dictionary_id, version)
    if not has_complete_file(settings, pack):
        raise PackNotFoundError
    headers = {
        "ETag": f'"{pack.checksum}"',
        "Cache-Control": PINNED_CACHE_CONTROL if version else "no-cache",
    }
    return FileResponse(get_pack_path(settings, pack), media_type=PACK_MEDIA_TYPE, headers=headers)
