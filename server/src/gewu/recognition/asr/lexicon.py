"""The terms that can be spoken: their pronunciations, and a language model of one term."""

import math
import re
from collections.abc import Iterable, Iterator, Mapping

from pocketsphinx import Decoder  # type: ignore[import-untyped]  # It ships no py.typed marker.

from gewu.recognition.asr.pronunciation import convert_ipa_to_phones
from gewu.recognition.vocabulary import Term
from gewu.text.normalization import build_spelling

# Entry.frequency rises by this much for a word that is ten times as common.
FREQUENCY_POINTS_PER_DECADE = 10.5
# The most common words, such as "the", are not looked up more often than others.
MAX_FREQUENCY = 45
# A base-10 logarithm, which all but forbids a second term after the first.
BACKOFF_WEIGHT = -10
# Makes a multi-word term one token, such as "ballast_tank".
WORD_SEPARATOR = "_"

_TOKEN = re.compile(r"\w[\w'./+#&]*")


def register_terms(decoder: Decoder, terms: Iterable[Term]) -> dict[str, Term]:
    """Add `terms` to the dictionary of `decoder`, and return each token's most frequent term."""
    terms_by_token: dict[str, Term] = {}
    for text, frequency, ipa_us in terms:
        token = build_spelling(text).replace(" ", WORD_SEPARATOR)
        if not _TOKEN.fullmatch(token):
            continue
        # The stock dictionary reads an abbreviation as the word that has the same letters.
        if ipa_us and (text.isupper() or not decoder.lookup_word(token)):
            _add_pronunciation(decoder, token, convert_ipa_to_phones(ipa_us))
        is_most_frequent = (
            token not in terms_by_token or frequency >= terms_by_token[token].frequency
        )
        if is_most_frequent and decoder.lookup_word(token):
            terms_by_token[token] = Term(text, frequency)
    return terms_by_token


def format_language_model(terms_by_token: Mapping[str, Term]) -> Iterator[str]:
    """Yield the lines of an ARPA bigram model in which every sentence is one term."""
    term_count = len(terms_by_token)
    total_weight = sum(map(_compute_weight, terms_by_token.values()))
    yield from ("\\data\\", f"ngram 1={term_count + 2}", f"ngram 2={term_count + 1}", "")
    yield from ("\\1-grams:", "-99 <s> 0", "-5 </s> 0")
    for token, term in terms_by_token.items():
        yield f"{math.log10(_compute_weight(term) / total_weight):.3f} {token} {BACKOFF_WEIGHT}"
    yield from ("", "\\2-grams:", "-5 <s> </s>")
    yield from (f"0 {token} </s>" for token in terms_by_token)
    yield from ("", "\\end\\")


def _add_pronunciation(decoder: Decoder, token: str, phones: str) -> None:
    """Add `phones` unless `token` has them. Further pronunciations are named like "read(2)"."""
    name, number = token, 1
    while known_phones := decoder.lookup_word(name):
        if known_phones == phones:
            return
        number += 1
        name = f"{token}({number})"
    if phones:
        decoder.add_word(name, phones, update=False)


def _compute_weight(term: Term) -> float:
    return math.pow(10, min(term.frequency, MAX_FREQUENCY) / FREQUENCY_POINTS_PER_DECADE)
