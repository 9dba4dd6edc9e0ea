"""Translates the pronouns whose Chinese depends on the noun that they refer to."""

from dataclasses import replace
from itertools import groupby, pairwise

from gewu.translation.chinese import join_texts
from gewu.translation.tokens import NOUN_PHRASE_TAGS, Tag
from gewu.translation.transfer.phrases import Phrase, Phrases

_PERSON_MEASURE_WORD = "名"


def resolve_pronouns(phrases: Phrases) -> Phrases:
    return [
        _resolve_pronoun(phrase, phrases[:index], phrases[index + 1 :])
        for index, phrase in enumerate(phrases)
    ]


def _resolve_pronoun(phrase: Phrase, preceding: Phrases, following: Phrases) -> Phrase:
    if phrase.lemma in ("one", "ones") and _is_noun_position(preceding, following):
        return _find_described_noun(preceding) or replace(phrase, category=Tag.NOUN, body="")
    if phrase.category is Tag.RELATIVE and phrase.lemma != "whose":
        return replace(phrase, body=_repeat_antecedent(preceding, following))
    if phrase.lemma in ("they", "them") and _refers_to_people(phrase, preceding):
        return replace(phrase, body="他们")
    if phrase.category is Tag.PRONOUN and phrase.lemma in ("that", "those"):
        return _find_compared_noun(preceding) or phrase
    return phrase


def _is_noun_position(preceding: Phrases, following: Phrases) -> bool:
    follows_adjective = bool(preceding) and preceding[-1].category is Tag.ADJECTIVE
    return follows_adjective and not any(p.category in NOUN_PHRASE_TAGS for p in following[:1])


def _find_described_noun(preceding: Phrases) -> Phrase | None:
    """Find "pump" before the "one" of "the new pump replaces the old one"."""
    for noun, word in pairwise(reversed(preceding)):
        if noun.category is Tag.NOUN and word.category is Tag.ADJECTIVE:
            return noun
    compared = _find_compared_noun(preceding)
    # A term such as "parallel mechanism" includes the adjective that "one" leaves out.
    return compared if compared and " " not in compared.lemma else None


def _find_compared_noun(preceding: Phrases) -> Phrase | None:
    """Find "cost" before the "that" of "the cost of A exceeds that of B"."""
    compared = None
    follows_preposition = False
    for is_noun_phrase, group in groupby(preceding, lambda p: p.category in NOUN_PHRASE_TAGS):
        *_, last = group
        if not is_noun_phrase:
            follows_preposition = last.category is Tag.PREPOSITION
        elif last.category is Tag.NOUN and not follows_preposition:
            compared = last
    return compared


def _repeat_antecedent(preceding: Phrases, following: Phrases) -> str:
    """Return the subject of a relative clause that stays after its noun: 该方法."""
    has_singular_verb = any(phrase.category is Tag.VERB_S for phrase in following[:1])
    match [phrase for phrase in preceding[-2:] if phrase.category is not Tag.COMMA]:
        case [*_, noun] if "plural" in noun.features and has_singular_verb:
            return "它"  # The antecedent is further back.
        case [*_, Phrase(category=Tag.NOUN) as noun]:
            return join_texts("这些" if "plural" in noun.features else "该", noun.text)
        case [*_, Phrase(category=Tag.NAME)]:
            return "它"
    return "这"


def _refers_to_people(pronoun: Phrase, preceding: Phrases) -> bool:
    """Assume that "they" is the sentence's first plural, and "them" the nearest."""
    plurals = [phrase for phrase in preceding if "plural" in phrase.features]
    antecedents = plurals[:1] if pronoun.lemma == "they" else plurals[-1:]
    return any(noun.measure_word == _PERSON_MEASURE_WORD for noun in antecedents)
