from gewu.inference.engines import register_engine
from gewu.suggestions.jobs import RERANK, SUGGEST
from gewu.suggestions.rerank_engine import RerankEngine
from gewu.suggestions.suggest_engine import SuggestEngine

register_engine(SUGGEST, SuggestEngine)
register_engine(RERANK, RerankEngine)
