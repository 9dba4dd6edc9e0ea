from gewu.inference.jobs import InferenceJob
from gewu.queues import Queue
from gewu.suggestions.schemas import RerankRequest, RerankResponse, SuggestRequest, SuggestResponse

SUGGEST = InferenceJob("suggest", Queue.INTERACTIVE, SuggestRequest, SuggestResponse)
RERANK = InferenceJob("rerank", Queue.INTERACTIVE, RerankRequest, RerankResponse)
