"""Decides whether a recording is a dictionary term or a sentence."""

from typing import NamedTuple

# A term is the transcript unless the best sentence outscores it by this factor.
MIN_SENTENCE_ADVANTAGE = 1.09


class Hypotheses(NamedTuple):
    # The most likely first.
    texts: list[str]
    # PocketSphinx's scaled likelihood of the best path.
    score: float


def rank_transcripts(sentences: Hypotheses, terms: Hypotheses) -> list[str]:
    if not terms.texts or sentences.score > MIN_SENTENCE_ADVANTAGE * terms.score:
        transcripts = [*sentences.texts[:1], *terms.texts, *sentences.texts[1:]]
    elif sentences.score > terms.score:
        transcripts = [terms.texts[0], *sentences.texts[:1], *terms.texts[1:]]
    else:
        transcripts = terms.texts
    return list(dict.fromkeys(transcripts))
