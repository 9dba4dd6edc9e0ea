from typing import Annotated

import aiofiles.os
from fastapi import APIRouter, Depends
from fastapi.responses import FileResponse
from sqlalchemy.orm import Session

from gewu.api.dependencies import AppSettings, Inference, SessionFactory
from gewu.api.rate_limits import RateLimit
from gewu.api.transactions import run_transaction
from gewu.catalogue.service import is_published_text
from gewu.daily.service import is_published_sentence
from gewu.schemas import TrimmedText
from gewu.speech.errors import ClipNotFoundError
from gewu.speech.jobs import SYNTHESIZE, Accent, ClipRequest
from gewu.speech.storage import get_clip_path, save_clip

router = APIRouter(tags=["speech"])

MAX_TEXT_LENGTH = 1000
CLIP_MEDIA_TYPE = "audio/mpeg"
CLIP_CACHE_CONTROL = "public, max-age=86400"

_CLIP_CONTENT = {CLIP_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}


def _require_published_text(session: Session, text: str) -> None:
    if not (is_published_text(session, text) or is_published_sentence(session, text)):
        raise ClipNotFoundError


async def _validate_clip_request(
    session_factory: SessionFactory,
    accent: Accent,
    text: Annotated[str, TrimmedText(max_length=MAX_TEXT_LENGTH)],
) -> ClipRequest:
    await run_transaction(session_factory, _require_published_text, text)
    return ClipRequest(accent=accent, text=text)


@router.get(
    "/audio/{accent}",
    response_class=FileResponse,
    responses={200: {"description": "The clip.", "content": _CLIP_CONTENT}},
    dependencies=[Depends(RateLimit("audio", "1200/minute"))],
)
async def download_clip(
    request: Annotated[ClipRequest, Depends(_validate_clip_request)],
    settings: AppSettings,
    inference: Inference,
) -> FileResponse:
    """Download an MP3 of `text`, which must be a published headword, example or daily sentence."""
    path = get_clip_path(settings, request)
    if not await aiofiles.os.path.isfile(path):
        clip = await inference.run_job(SYNTHESIZE, request)
        await save_clip(path, clip.mp3)
    return FileResponse(
        path, media_type=CLIP_MEDIA_TYPE, headers={"Cache-Control": CLIP_CACHE_CONTROL}
    )
