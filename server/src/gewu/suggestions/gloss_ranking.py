"""Ranks English headwords as translations of a Chinese term."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from typing import NamedTuple, get_args

from gewu.suggestions.glosses import list_term_keys
from gewu.suggestions.records import SenseRow
from gewu.suggestions.schemas import MatchKind

MAX_SYNONYM_TERMS = 3
# A single character has too many meanings to identify a synonym.
MIN_SYNONYM_TERM_LENGTH = 2
# In source weights. One bulk gloss is not enough, since it lists unrelated meanings side by side.
MIN_SYNONYM_SUPPORT = 3.0
MIN_SYNONYM_FREQUENCY = 20

# A curated source gives today's standard term; the bulk sources list every variant.
SOURCE_WEIGHTS = {"editor": 4.0, "glossary": 4.0, "cedict": 1.5}
DEFAULT_SOURCE_WEIGHT = 1.0
FREQUENCY_WEIGHT = 0.05
ABBREVIATION_FACTOR = 0.5

_MATCH_KINDS: tuple[MatchKind, ...] = get_args(MatchKind)


class GlossMatch(NamedTuple):
    sense: SenseRow
    kind: MatchKind
    term_index: int
    # How many terms of the query the sense matches in this way.
    query_count: int


def match_glosses(senses: Iterable[SenseRow], queries: Sequence[str]) -> list[GlossMatch]:
    """Return the best match of each sense that has a term containing one of `queries`."""
    best_matches = []
    for sense in senses:
        hits = [
            (_classify_term(term, query), index, query)
            for index, term in enumerate(list_term_keys(sense.gloss_zh))
            for query in queries
            if query in term
        ]
        if hits:
            best_kind, term_index, _ = min(hits, key=lambda hit: _MATCH_KINDS.index(hit[0]))
            query_count = len({query for kind, _, query in hits if kind == best_kind})
            best_matches.append(GlossMatch(sense, best_kind, term_index, query_count))
    return best_matches


def rank_matches(matches: Iterable[GlossMatch]) -> list[GlossMatch]:
    """Return the best match of each headword, by kind and then by the weight of evidence."""
    groups: defaultdict[str, list[GlossMatch]] = defaultdict(list)
    for match in sorted(
        matches, key=lambda match: (_get_tier(match), -_compute_match_weight(match))
    ):
        groups[match.sense.headword].append(match)

    def is_covered_by_lemma(match: GlossMatch) -> bool:
        # A gerund such as "routing" names a concept, so it stays beside its lemma.
        headword, lemma = match.sense.headword, match.sense.lemma
        if lemma is None or lemma not in groups or headword.endswith("ing"):
            return False
        return _get_sort_key(groups[lemma]) < _get_sort_key(groups[headword])

    best_matches = [group[0] for group in sorted(groups.values(), key=_get_sort_key)]
    return [match for match in best_matches if not is_covered_by_lemma(match)]


def list_synonym_terms(whole_matches: Sequence[GlossMatch]) -> list[str]:
    """Return the other terms of the first match that are well supported as its synonyms."""
    support: defaultdict[str, float] = defaultdict(float)
    for match in whole_matches:
        for term in set(list_term_keys(match.sense.gloss_zh)):
            support[term] += _get_source_weight(match.sense)

    terms = list_term_keys(whole_matches[0].sense.gloss_zh)
    del terms[whole_matches[0].term_index]
    return [
        term
        for term in terms
        if len(term) >= MIN_SYNONYM_TERM_LENGTH and support[term] >= MIN_SYNONYM_SUPPORT
    ][:MAX_SYNONYM_TERMS]


def is_synonym(match: GlossMatch, best_match: GlossMatch) -> bool:
    """Tell whether a synonym term is the main meaning of a common word of the same class."""
    is_main_meaning = match.kind == "whole" and match.term_index == 0
    is_common = match.sense.frequency >= MIN_SYNONYM_FREQUENCY
    return is_main_meaning and is_common and match.sense.pos == best_match.sense.pos


def _get_source_weight(sense: SenseRow) -> float:
    return SOURCE_WEIGHTS.get(sense.source_id, DEFAULT_SOURCE_WEIGHT)


def _classify_term(term: str, query: str) -> MatchKind:
    if term == query:
        return "whole"
    return "prefix" if term.startswith(query) else "substring"


def _get_tier(match: GlossMatch) -> tuple[int, int]:
    return _MATCH_KINDS.index(match.kind), -match.query_count


def _compute_match_weight(match: GlossMatch) -> float:
    weight = _get_source_weight(match.sense)
    if match.sense.pos == "abbr.":
        weight *= ABBREVIATION_FACTOR
    return weight / (1 + match.term_index)


def _get_sort_key(group: Sequence[GlossMatch]) -> tuple[tuple[int, int], float, int]:
    best_match = group[0]
    evidence = sum(_compute_match_weight(match) for match in group if match.kind == best_match.kind)
    score = evidence + FREQUENCY_WEIGHT * best_match.sense.frequency
    # At equal scores, the word with fewer other meanings is the more exact translation.
    term_count = len(list_term_keys(best_match.sense.gloss_zh))
    return _get_tier(best_match), -score, term_count
