"""Selects general English. Every user downloads it, so it holds only what is worth its size."""

from gewu.importers.senses import ECDICT_SOURCE_ID, LabeledSense
from gewu.importers.sources.ecdict import NO_FACTS, Ecdict, WordFacts
from gewu.importers.sources.wordnet import WordNet

_MAX_UNATTESTED_PHRASE_WORDS = 3
_AFFIX_POS = frozenset({"pref.", "suff."})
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

    def is_attested_ecdict_sense(self, sense: LabeledSense) -> bool:
        return sense.source_id == ECDICT_SOURCE_ID and self._get_facts(sense.headword).is_attested

    def is_inflection_only(self, sense: LabeledSense) -> bool:
        """Return whether `sense` would only hide a common word, as "approaches 处理" does."""
        if sense.source_id != ECDICT_SOURCE_ID or not sense.headword.endswith(("s", "ed")):
            return False
        facts = self._get_facts(sense.headword)
        # The IELTS tag is no evidence of a word of its own, since that list has mere plurals.
        is_independent = facts.rank > 0 or facts.tags not in ("", "ielts")
        if is_independent or facts.lemma is None or self._wordnet.get_synsets(sense.headword):
            return False
        return self._get_facts(facts.lemma).is_common

    def is_notable(self, sense: LabeledSense) -> bool:
        if self.is_attested_ecdict_sense(sense):
            return True
        headword = sense.headword
        if headword.strip("-") != headword:
            # ECDICT also lists copies of whole words as affixes: "the-", "-its".
            return sense.pos in _AFFIX_POS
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
        if "-" in headword:
            has_common_parts = all(self._get_facts(part).is_common for part in headword.split("-"))
            return is_in_wordnet or (sense.pos == "adj." and has_common_parts)
        return is_in_wordnet or bool(sense.pos) or headword in self._phrase_words

    def _get_facts(self, headword: str) -> WordFacts:
        return self._facts_by_headword.get(headword, NO_FACTS)
