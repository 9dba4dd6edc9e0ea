from fastapi import APIRouter, Depends

from gewu.api.dependencies import Inference
from gewu.api.rate_limits import RateLimit
from gewu.translation.jobs import TRANSLATE
from gewu.translation.schemas import Translation, TranslationRequest

router = APIRouter(tags=["translation"])


@router.post("/translate", dependencies=[Depends(RateLimit("translate", "600/minute"))])
async def translate_text(request: TranslationRequest, inference: Inference) -> Translation:
    """Translate English into Chinese, and give each token's part of speech and meaning."""
    return await inference.run_job(TRANSLATE, request)
