"""Quality and latency of /suggest and /rerank."""

import random
from collections import defaultdict
from pathlib import Path

from evaluation.client import TimedClient
from evaluation.measurements import Measurement, measure_p95_latency, measure_rate
from gewu.importers.glossary import read_glossary
from gewu.suggestions.glosses import list_term_keys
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
    """Query the first Chinese term of random glossary rows. Rows can share a term."""
    dictionary_ids = sorted({path.stem for path in CONTENT_DIRECTORY.glob("*/*.tsv")})
    pairs = [
        (list_term_keys(sense.terms[0])[0], build_search_key(sense.headword))
        for _, sense in read_glossary(CONTENT_DIRECTORY, dictionary_ids)
    ]
    headword_keys_by_term: defaultdict[str, set[str]] = defaultdict(set)
    for term, headword_key in pairs:
        headword_keys_by_term[term].add(headword_key)

    is_own_term, is_glossary_term, seconds = [], [], []
    for term, expected in random.Random(0).sample(pairs, GLOSS_SAMPLE_SIZE):
        response = client.send_request("POST", "/rerank", RerankResponse, json={"query": term})
        candidates = response.body.candidates
        first_key = build_search_key(candidates[0].headword) if candidates else None
        is_own_term.append(first_key == expected)
        is_glossary_term.append(first_key in headword_keys_by_term[term])
        seconds.append(response.seconds)
    return [
        measure_rate("the row's headword first", is_own_term, 0.9),
        measure_rate("a glossary headword with that gloss first", is_glossary_term),
        measure_p95_latency("p95 latency", seconds, 0.1),
    ]
