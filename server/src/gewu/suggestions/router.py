from fastapi import APIRouter, Depends

from gewu.api.dependencies import Inference
from gewu.api.rate_limits import RateLimit
from gewu.suggestions.jobs import RERANK, SUGGEST
from gewu.suggestions.schemas import RerankRequest, RerankResponse, SuggestRequest, SuggestResponse

# The app sends a request at each pause in typing, and a campus shares one address.
RATE_LIMIT = "3000/minute"

router = APIRouter(tags=["suggestions"])


@router.post("/suggest", dependencies=[Depends(RateLimit("suggest", RATE_LIMIT))])
async def suggest_words(request: SuggestRequest, inference: Inference) -> SuggestResponse:
    """Return the published words that are spelt or pronounced like the query, likeliest first."""
    return await inference.run_job(SUGGEST, request)


@router.post("/rerank", dependencies=[Depends(RateLimit("rerank", RATE_LIMIT))])
async def rerank_candidates(request: RerankRequest, inference: Inference) -> RerankResponse:
    """Rank the app's candidates for a Chinese query among all published matches and synonyms."""
    return await inference.run_job(RERANK, request)
