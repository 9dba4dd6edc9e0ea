"""The engine of /rerank."""

from collections.abc import Sequence

from opencc import OpenCC
from sqlalchemy.orm import Session

from gewu.packs.refreshing_index import RefreshingIndex
from gewu.settings import Settings
from gewu.suggestions.gloss_index import GlossIndex
from gewu.suggestions.gloss_ranking import (
    GlossMatch,
    is_synonym,
    list_synonym_terms,
    match_glosses,
    rank_matches,
)
from gewu.suggestions.glosses import list_term_keys, shorten_gloss
from gewu.suggestions.queries import find_senses, iterate_glosses
from gewu.suggestions.query_key import build_query_key
from gewu.suggestions.schemas import (
    MAX_CANDIDATE_COUNT,
    RankedCandidate,
    RerankRequest,
    RerankResponse,
)

# How many entries one lookup reads. The index returns the most frequent ones.
WHOLE_MATCH_LIMIT = 150
SUBSTRING_MATCH_LIMIT = 100
SYNONYM_MATCH_LIMIT = 20

MAX_SYNONYMS = 5
MAX_QUERY_TERMS = 4


class RerankEngine:
    name = "gloss-evidence"

    def __init__(self, session: Session, settings: Settings) -> None:
        self._index = RefreshingIndex(session, settings, _load_index)
        self._simplifier = OpenCC("t2s")

    def run(self, session: Session, request: RerankRequest) -> RerankResponse:
        queries = self._list_query_terms(request.query)
        index = self._index.get_index(session)

        entry_ids = set(request.candidate_entry_ids)
        for query in queries:
            entry_ids.update(index.find_by_term(query, WHOLE_MATCH_LIMIT))
            entry_ids.update(index.find_by_substring(query, SUBSTRING_MATCH_LIMIT))
        matches = match_glosses(find_senses(session, entry_ids, request.field_ids), queries)
        synonyms = _find_synonyms(session, index, matches, request.field_ids)

        ranked_matches = rank_matches(matches + synonyms)[:MAX_CANDIDATE_COUNT]
        return RerankResponse(candidates=[_serialize_match(match) for match in ranked_matches])

    def _list_query_terms(self, query: str) -> list[str]:
        """Return the terms of `query`, which may be a copied gloss, as written and simplified."""
        keys = [key for key in map(build_query_key, list_term_keys(query)) if key][:MAX_QUERY_TERMS]
        return sorted({*keys, *map(self._simplifier.convert, keys)})


def _load_index(session: Session) -> GlossIndex:
    return GlossIndex(iterate_glosses(session))


def _find_synonyms(
    session: Session, index: GlossIndex, matches: Sequence[GlossMatch], field_ids: Sequence[str]
) -> list[GlossMatch]:
    """Find the words that are glossed with another term of the best whole match."""
    whole_matches = rank_matches(match for match in matches if match.kind == "whole")
    if not whole_matches:
        return []
    terms = list_synonym_terms(whole_matches)
    entry_ids = [
        entry_id for term in terms for entry_id in index.find_by_term(term, SYNONYM_MATCH_LIMIT)
    ]
    matched_headwords = {match.sense.headword for match in whole_matches}
    synonyms = [
        match._replace(kind="synonym")
        for match in match_glosses(find_senses(session, entry_ids, field_ids), terms)
        if is_synonym(match, whole_matches[0]) and match.sense.headword not in matched_headwords
    ]
    return rank_matches(synonyms)[:MAX_SYNONYMS]


def _serialize_match(match: GlossMatch) -> RankedCandidate:
    short_gloss = shorten_gloss(match.sense.gloss_zh, match.term_index)
    return RankedCandidate(match_kind=match.kind, short_gloss=short_gloss, **match.sense._asdict())
