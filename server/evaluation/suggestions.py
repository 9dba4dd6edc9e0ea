"""Quality and latency of /suggest and /rerank."""

import random
from collections import defaultdict
from functools import cache
from pathlib import Path

from evaluation.client import TimedClient
from evaluation.measurements import Measurement, measure_p95_latency, measure_rate
from gewu.importers.glossary import read_glossary
from gewu.suggestions.schemas import RerankResponse, SuggestResponse
from gewu.text.normalization import build_search_key

CONTENT_DIRECTORY = Path(__file__).parents[1] / "content"
GLOSS_SAMPLE_SIZE = 1000


def evaluate_suggest(client: TimedClient, evaluation_directory: Path) -> list[Measurement]:
    """Use the even `misspelling->correction` lines: the costs were tuned on the odd ones."""
    path = evaluation_directory / "misspellings" / "codespell_sample.txt"
    is_first, is_listed, seconds = [], [], []
    for line in path.read_text(encoding="utf-8").lower().splitlines()[1::2]:
        misspelling, expected = line.split("->")
        response = client.send_request(
            "POST", "/suggest", SuggestResponse, json={"query": misspelling}
        )
        texts = [suggestion.text.lower() for suggestion in response.body.suggestions]
        is_first.append(expected in texts[:1])
        is_listed.append(expected in texts)
        seconds.append(response.seconds)
    return [
        measure_rate("top-1, held-out half", is_first, 0.91),
        measure_rate("top-10, held-out half", is_listed),
        measure_p95_latency("p95 latency", seconds, 0.05),
    ]


def evaluate_rerank(client: TimedClient, _evaluation_directory: Path) -> list[Measurement]:
    """Query the glosses of random glossary rows, whole and as their first term alone."""
    dictionary_ids = sorted({path.stem for path in CONTENT_DIRECTORY.glob("*/*.tsv")})
    senses = [row.sense for row in read_glossary(CONTENT_DIRECTORY, dictionary_ids)]
    # Rows can share a term, and then only one of their headwords can be first.
    headword_keys_by_term: defaultdict[str, set[str]] = defaultdict(set)
    for sense in senses:
        headword_keys_by_term[sense.terms[0]].add(build_search_key(sense.headword))

    seconds = []

    @cache
    def fetch_first_key(query: str) -> str | None:
        response = client.send_request("POST", "/rerank", RerankResponse, json={"query": query})
        seconds.append(response.seconds)
        candidates = response.body.candidates
        return build_search_key(candidates[0].headword) if candidates else None

    is_first_for_gloss, is_first_for_term, is_any_first_for_term = [], [], []
    for sense in random.Random(0).sample(senses, GLOSS_SAMPLE_SIZE):
        expected, term = build_search_key(sense.headword), sense.terms[0]
        is_first_for_gloss.append(fetch_first_key("；".join(sense.terms)) == expected)
        is_first_for_term.append(fetch_first_key(term) == expected)
        is_any_first_for_term.append(fetch_first_key(term) in headword_keys_by_term[term])
    return [
        measure_rate("whole gloss: its headword first", is_first_for_gloss, 0.9),
        measure_rate("first term: its headword first", is_first_for_term),
        measure_rate("first term: any glossary headword of it first", is_any_first_for_term),
        measure_p95_latency("p95 latency", seconds, 0.1),
    ]
