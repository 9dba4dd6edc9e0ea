"""Removes the ECDICT terms that are mistranslated or off subject, by rules/agreement.toml."""

import re
from collections import Counter, defaultdict
from collections.abc import Iterable, Iterator, Mapping, Sequence

from gewu.importers.definitions import GENERAL_FIELD_ID
from gewu.importers.files import TomlModel
from gewu.importers.glosses import collect_characters, normalize_term
from gewu.importers.senses import ECDICT_SOURCE_ID, Sense
from gewu.importers.words import list_possible_stems, split_words

_INFLECTION_SUFFIXES = ("s", "ed", "ing")


class AgreementRules(TomlModel):
    fields: frozenset[str]
    ignored_words: frozenset[str]
    ignored_characters: str
    min_glossary_row_count: int
    min_character_share: float
    min_bigram_share: float
    subject_patterns: dict[str, re.Pattern[str]]


class AgreementChecker:
    def __init__(
        self,
        glossary_senses: Sequence[Sense],
        general_senses: Iterable[Sense],
        rules: AgreementRules,
    ) -> None:
        self._rules = rules
        self._glossary_senses_by_word: dict[str, list[Sense]] = defaultdict(list)
        for sense in glossary_senses:
            for word in set(split_words(sense.headword)):
                self._glossary_senses_by_word[word].append(sense)
        self._terms_by_headword: dict[str, list[str]] = defaultdict(list)
        for sense in (*glossary_senses, *general_senses):
            self._terms_by_headword[sense.headword.lower()].extend(sense.terms)
        self._translation_cache: dict[str, set[str]] = {}

    def select_terms(self, sense: Sense) -> tuple[str, ...]:
        pattern = self._rules.subject_patterns.get(sense.dictionary_id)
        terms = filter(pattern.search, sense.terms) if pattern else sense.terms
        return tuple(term for term in terms if self._is_translation(term, sense.headword))

    def _is_translation(self, term: str, headword: str) -> bool:
        """Return whether `term` translates every word of `headword`, and nothing else."""
        translated_characters = set(self._rules.ignored_characters)
        for word in set(split_words(headword)) - self._rules.ignored_words:
            if word not in self._translation_cache:
                self._translation_cache[word] = self._find_translations(word)
            matches = [text for text in self._translation_cache[word] if text in term]
            if not matches:
                return False
            translated_characters.update(*matches)
        return collect_characters([term]) <= translated_characters

    def _find_translations(self, word: str) -> set[str]:
        forms = [word]
        for suffix in _INFLECTION_SUFFIXES:
            forms += list_possible_stems(word, suffix)
        senses = [sense for form in forms for sense in self._glossary_senses_by_word[form]]
        if len(senses) < self._rules.min_glossary_row_count:
            terms = (term for form in forms for term in self._terms_by_headword[form])
            return set(filter(None, map(normalize_term, terms)))
        characters = _find_frequent_ngrams(senses, 1, self._rules.min_character_share)
        return characters | _find_frequent_ngrams(senses, 2, self._rules.min_bigram_share)


def remove_disagreeing_terms(
    senses: Sequence[Sense],
    glossary_senses: Sequence[Sense],
    field_ids: Mapping[str, str],
    rules: AgreementRules,
) -> Iterator[Sense]:
    """Yield those of `senses` that have a term left. `field_ids` is by dictionary id."""
    general_senses = (
        sense for sense in senses if field_ids[sense.dictionary_id] == GENERAL_FIELD_ID
    )
    checker = AgreementChecker(glossary_senses, general_senses, rules)
    for sense in senses:
        is_checked_field = field_ids[sense.dictionary_id] in rules.fields
        if sense.source_id != ECDICT_SOURCE_ID or not is_checked_field:
            yield sense
        elif terms := checker.select_terms(sense):
            yield sense._replace(terms=terms)


def _find_frequent_ngrams(senses: Sequence[Sense], length: int, min_share: float) -> set[str]:
    """Return the substrings of `length` characters that occur in `min_share` of `senses`."""
    counts = Counter(ngram for sense in senses for ngram in _collect_ngrams(sense.terms, length))
    # An n-gram of one sense alone may translate any other word of that sense's headword.
    min_count = max(2, min_share * len(senses))
    return {ngram for ngram, count in counts.items() if count >= min_count}


def _collect_ngrams(terms: Iterable[str], length: int) -> set[str]:
    return {
        term[index : index + length]
        for term in map(normalize_term, terms)
        for index in range(len(term) - length + 1)
    }
