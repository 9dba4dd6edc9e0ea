"""Measures /translate.

translation-sentences.tsv holds model-written sentences, the meanings that their terms must have,
and the dictionary engine's translation of each with a model's verdict on it.
"""

from dataclasses import dataclass
from pathlib import Path

from sacrebleu import corpus_bleu

from evaluation.client import TimedClient, TimedResponse
from evaluation.measurements import Measurement, measure_p95_latency, measure_rate
from gewu.importers.files import read_tsv
from gewu.translation.schemas import MAX_TEXT_LENGTH, Translation

SENTENCES_PATH = Path(__file__).with_name("translation-sentences.tsv")
MIN_TERM_ACCURACY = 0.92
MIN_ACCEPTABLE_RATE = 0.67
MAX_LONG_TEXT_SECONDS = 1.0


@dataclass(frozen=True)
class ParallelCorpus:
    name: str
    sources: list[str]
    references: list[str]


def evaluate_translation(client: TimedClient, evaluation_directory: Path) -> list[Measurement]:
    technical_docs = _read_technical_docs(evaluation_directory / "technical-docs")
    return [
        *_measure_labelled_sentences(client),
        _measure_bleu(client, _read_flores(evaluation_directory / "flores")),
        _measure_bleu(client, technical_docs),
        _measure_long_text_latency(client, " ".join(technical_docs.sources)),
    ]


def _measure_labelled_sentences(client: TimedClient) -> list[Measurement]:
    """A translation that differs from the labelled one needs a new label to count as acceptable."""
    term_outcomes, acceptances, changes = [], [], []
    for row in read_tsv(SENTENCES_PATH, ("field", "source_en", "terms", "labelled_zh", "label")):
        translation = _translate_text(client, row["source_en"]).body
        for term in row["terms"].split(";"):
            text, meanings = term.split("=")
            actual = _find_term_meaning(translation, text)
            term_outcomes.append(any(expected in actual for expected in meanings.split("/")))
        is_changed = translation.target_zh != row["labelled_zh"]
        changes.append(is_changed)
        acceptances.append(not is_changed and row["label"] == "acceptable")
    return [
        measure_rate("Term meanings right", term_outcomes, MIN_TERM_ACCURACY),
        measure_rate("Sentences acceptable (model-labelled)", acceptances, MIN_ACCEPTABLE_RATE),
        measure_rate("Sentences changed since labelling", changes),
    ]


def _find_term_meaning(translation: Translation, term: str) -> str:
    """Join the meanings of the tokens that overlap the first occurrence of `term`."""
    term_start = translation.source_en.index(term)
    meaning, token_start = "", 0
    for token in translation.tokens:
        if token_start < term_start + len(term) and term_start < token_start + len(token.text):
            meaning += token.meaning_zh.removesuffix("的")
        token_start += len(token.text + token.trailing_space)
    return meaning


def _measure_bleu(client: TimedClient, corpus: ParallelCorpus) -> Measurement:
    targets = [_translate_text(client, source).body.target_zh for source in corpus.sources]
    bleu = corpus_bleu(targets, [corpus.references], tokenize="zh")
    return Measurement(f"BLEU, {corpus.name}", len(targets), f"{bleu.score:.1f}")


def _measure_long_text_latency(client: TimedClient, text: str) -> Measurement:
    seconds = [
        _translate_text(client, text[start : start + MAX_TEXT_LENGTH]).seconds
        for start in range(0, len(text) - MAX_TEXT_LENGTH, MAX_TEXT_LENGTH)
    ]
    metric = f"p95 latency, {MAX_TEXT_LENGTH:,} characters"
    return measure_p95_latency(metric, seconds, MAX_LONG_TEXT_SECONDS)


def _translate_text(client: TimedClient, text: str) -> TimedResponse[Translation]:
    return client.send_request("POST", "/translate", Translation, json={"text": text})


def _read_flores(directory: Path) -> ParallelCorpus:
    return ParallelCorpus(
        "FLORES devtest",
        _read_lines(directory / "devtest.en"),
        _read_lines(directory / "devtest.zh"),
    )


def _read_technical_docs(directory: Path) -> ParallelCorpus:
    rows = [line.split("\t") for line in _read_lines(directory / "en-zh.tsv")]
    return ParallelCorpus(
        "technical documentation",
        [source for _, source, _ in rows],
        [reference for _, _, reference in rows],
    )


def _read_lines(path: Path) -> list[str]:
    return path.read_text(encoding="utf-8").splitlines()
