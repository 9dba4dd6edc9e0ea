"""The terms that can be spoken: their pronunciations, and a language model of one term."""

import math
import re
from collections import defaultdict
from collections.abc import Iterable, Iterator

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


class Lexicon:
    def __init__(self, terms: Iterable[Term], stock_dictionary: Iterable[str]) -> None:
        """`stock_dictionary` has lines such as "read(2) R IY D"."""
        self.terms_by_token: dict[str, Term] = {}
        self._pronunciations: dict[str, list[str]] = defaultdict(list)
        for line in stock_dictionary:
            word, phones = line.strip().split(maxsplit=1)
            self._pronunciations[word.partition("(")[0]].append(phones)
        for term in terms:
            self._add_term(term)

    def format_dictionary(self) -> Iterator[str]:
        for token, pronunciations in self._pronunciations.items():
            for number, phones in enumerate(dict.fromkeys(pronunciations), start=1):
                yield f"{token} {phones}" if number == 1 else f"{token}({number}) {phones}"

    def format_language_model(self) -> Iterator[str]:
        """Yield the lines of an ARPA bigram model in which every sentence is one term."""
        terms = self.terms_by_token
        total_weight = sum(map(_compute_weight, terms.values()))
        yield from ("\\data\\", f"ngram 1={len(terms) + 2}", f"ngram 2={len(terms) + 1}", "")
        yield from ("\\1-grams:", "-99 <s> 0", "-5 </s> 0")
        for token, term in terms.items():
            yield f"{math.log10(_compute_weight(term) / total_weight):.3f} {token} {BACKOFF_WEIGHT}"
        yield from ("", "\\2-grams:", "-5 <s> </s>")
        yield from (f"0 {token} </s>" for token in terms)
        yield from ("", "\\end\\")

    def _add_term(self, term: Term) -> None:
        token = build_spelling(term.text).replace(" ", WORD_SEPARATOR)
        if not _TOKEN.fullmatch(token):
            return
        # The stock dictionary reads an abbreviation as the word that has the same letters.
        needs_pronunciation = token not in self._pronunciations or term.text.isupper()
        if needs_pronunciation and (phones := convert_ipa_to_phones(term.ipa_us or "")):
            self._pronunciations[token].append(phones)
        is_most_frequent = term.frequency >= self.terms_by_token.get(token, term).frequency
        if token in self._pronunciations and is_most_frequent:
            self.terms_by_token[token] = term


def _compute_weight(term: Term) -> float:
    return math.pow(10, min(term.frequency, MAX_FREQUENCY) / FREQUENCY_POINTS_PER_DECADE)
