"""Selects general English. Every user downloads it, so it holds only what is worth its size."""

from gewu.importers.senses import ECDICT_SOURCE_ID, LabeledSense
from gewu.importers.sources.ecdict import NO_FACTS, Ecdict
from gewu.importers.sources.wordnet import WordNet

_MAX_UNATTESTED_PHRASE_WORDS = 3
# No text contains "compliment sb into", so nobody looks it up.
_PLACEHOLDERS = frozenset({"sb", "sb.", "sb's", "sb.'s", "sth", "sth.", "one's", "oneself"})


def choose_general_dictionary(headword: str) -> str:
    if not headword.islower():
        return "general-names"
    return "general-phrases" if " " in headword else "general-words"


class GeneralSelector:
    def __init__(self, ecdict: Ecdict, wordnet: WordNet) -> None:
        self._facts_by_headword = ecdict.facts_by_headword
        self._ecdict_headwords = {sense.headword for sense in ecdict.senses}
        phrases = (headword for headword in self._ecdict_headwords if " " in headword)
        self._phrase_words = set(" ".join(phrases).split())
        self._wordnet = wordnet

    def is_everyday(self, sense: LabeledSense) -> bool:
        facts = self._facts_by_headword.get(sense.headword, NO_FACTS)
        return sense.source_id == ECDICT_SOURCE_ID and facts.is_attested

    def is_notable(self, sense: LabeledSense) -> bool:
        if self.is_everyday(sense):
            return True
        headword = sense.headword
        words = headword.split()
        is_in_wordnet = bool(self._wordnet.get_synsets(headword))
        if sense.source_id != ECDICT_SOURCE_ID:
            # Reversed definitions would crowd a word with near-synonyms, so they only fill gaps.
            return headword not in self._ecdict_headwords and (len(words) == 1 or is_in_wordnet)
        if sense.pos == "abbr." or headword.isupper():
            return True
        if not headword.islower():
            # The corpora rank single words only: a well-known name without a rank is a phrase.
            return is_in_wordnet and len(words) > 1
        if len(words) > 1:
            is_short = len(words) <= _MAX_UNATTESTED_PHRASE_WORDS
            return is_in_wordnet or (is_short and _PLACEHOLDERS.isdisjoint(words))
        is_compound = "-" in headword.strip("-")
        is_established = bool(sense.pos) or headword in self._phrase_words
        return is_in_wordnet or (is_established and not is_compound)
