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
    word_level_fields: frozenset[str]
    character_level_fields: frozenset[str]
    character_evidence_fields: frozenset[str]
    ignored_words: frozenset[str]
    ignored_characters: str
    min_glossary_row_count: int
    min_character_share: float
    min_bigram_share: float
    subject_patterns: dict[str, re.Pattern[str]]


class _WordLevelChecker:
    """Accepts a term that consists of a known translation of each word of its headword."""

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
        self._terms_by_word = _index_terms([*glossary_senses, *general_senses])
        self._translation_cache: dict[str, set[str]] = {}

    def is_translation(self, term: str, words: Iterable[str]) -> bool:
        translated_characters = set(self._rules.ignored_characters)
        for word in words:
            if word not in self._translation_cache:
                self._translation_cache[word] = self._find_translations(word)
            matches = [text for text in self._translation_cache[word] if text in term]
            if not matches:
                return False
            translated_characters.update(*matches)
        return collect_characters([term]) <= translated_characters

    def _find_translations(self, word: str) -> set[str]:
        forms = _list_base_forms(word)
        senses = [sense for form in forms for sense in self._glossary_senses_by_word[form]]
        if len(senses) < self._rules.min_glossary_row_count:
            terms = (term for form in forms for term in self._terms_by_word[form])
            return set(filter(None, map(normalize_term, terms)))
        characters = _find_frequent_ngrams(senses, 1, self._rules.min_character_share)
        return characters | _find_frequent_ngrams(senses, 2, self._rules.min_bigram_share)


class _CharacterLevelChecker:
    """Accepts a term that takes its characters from the translations of its headword's words."""

    def __init__(self, evidence_senses: Iterable[Sense], rules: AgreementRules) -> None:
        self._ignored_characters = set(rules.ignored_characters)
        self._terms_by_word = _index_terms(evidence_senses)
        self._character_cache: dict[str, set[str]] = {}

    def is_translation(self, term: str, words: Iterable[str]) -> bool:
        unexplained_characters = collect_characters([term]) - self._ignored_characters
        for word in words:
            if word not in self._character_cache:
                self._character_cache[word] = self._find_characters(word)
            if self._character_cache[word].isdisjoint(term):
                return False
            unexplained_characters -= self._character_cache[word]
        return not unexplained_characters

    def _find_characters(self, word: str) -> set[str]:
        forms = _list_base_forms(word)
        return collect_characters(term for form in forms for term in self._terms_by_word[form])


def remove_disagreeing_terms(
    senses: Sequence[Sense],
    glossary_senses: Sequence[Sense],
    field_ids: Mapping[str, str],
    rules: AgreementRules,
) -> Iterator[Sense]:
    """Yield those of `senses` that have a term left. `field_ids` is by dictionary id."""
    checkers = _build_checkers(senses, glossary_senses, field_ids, rules)
    for sense in senses:
        checker = checkers.get(field_ids[sense.dictionary_id])
        if checker is None or sense.source_id != ECDICT_SOURCE_ID:
            yield sense
            continue
        pattern = rules.subject_patterns.get(sense.dictionary_id)
        subject_terms = filter(pattern.search, sense.terms) if pattern else sense.terms
        words = set(split_words(sense.headword)) - rules.ignored_words
        if terms := tuple(term for term in subject_terms if checker.is_translation(term, words)):
            yield sense if terms == sense.terms else sense._replace(terms=terms)


def _build_checkers(
    senses: Sequence[Sense],
    glossary_senses: Sequence[Sense],
    field_ids: Mapping[str, str],
    rules: AgreementRules,
) -> dict[str, _WordLevelChecker | _CharacterLevelChecker]:
    """Return the checker of each checked field."""
    word_senses_by_field: dict[str, list[Sense]] = defaultdict(list)
    for sense in senses:
        if sense.headword.isalpha():
            word_senses_by_field[field_ids[sense.dictionary_id]].append(sense)
    evidence_senses = list(glossary_senses)
    for field_id in rules.character_evidence_fields:
        evidence_senses += word_senses_by_field[field_id]
    word_checker = _WordLevelChecker(glossary_senses, word_senses_by_field[GENERAL_FIELD_ID], rules)
    character_checker = _CharacterLevelChecker(evidence_senses, rules)
    return {
        **dict.fromkeys(rules.word_level_fields, word_checker),
        **dict.fromkeys(rules.character_level_fields, character_checker),
    }


def _index_terms(senses: Iterable[Sense]) -> defaultdict[str, list[str]]:
    terms_by_headword: defaultdict[str, list[str]] = defaultdict(list)
    for sense in senses:
        terms_by_headword[sense.headword.lower()].extend(sense.terms)
    return terms_by_headword


def _list_base_forms(word: str) -> list[str]:
    stems = (stem for suffix in _INFLECTION_SUFFIXES for stem in list_possible_stems(word, suffix))
    return [word, *stems]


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
