"""Chooses the meanings that depend on the other words of a sentence."""

import re
from collections.abc import Iterator, Sequence
from itertools import chain, dropwhile, takewhile, zip_longest

from gewu.translation.lexicon import Lexicon
from gewu.translation.tokens import (
    AUXILIARY_TAGS,
    NOUN_PHRASE_TAGS,
    NOUN_TAGS,
    Reading,
    Tag,
    Token,
    get_lemma_tag,
)

DURATION_SYMBOL = re.compile(r"[mμn]?s|min|h|d")

_YEAR = re.compile(r"(1[6-9]|20)\d\d")
_OBJECT_START_TAGS = NOUN_PHRASE_TAGS | {Tag.GERUND, Tag.THAT, Tag.QUESTION}
_VERB_GROUP_TAGS = AUXILIARY_TAGS | {Tag.ADVERB, Tag.NOT, Tag.RELATIVE}

Tokens = Sequence[Token]


def find_contextual_meaning(
    reading: Reading, preceding: Tokens, following: Tokens, lexicon: Lexicon
) -> str | None:
    """`preceding` has the nearest token first."""
    if reading.tag is Tag.ADJECTIVE and reading.meaning.startswith(("更", "最")):
        return None
    tag = get_lemma_tag(reading.tag)
    if tag is Tag.VERB:
        collocates = _list_verb_collocates(reading, preceding, following)
        if phrasal_verb := _find_split_phrasal_verb(reading, following, lexicon):
            return phrasal_verb.meaning
    else:
        collocates = _list_collocates(following) + ([] if preceding else ["(start)"])
    meanings = chain(
        (lexicon.collocation_meanings.get((reading.lemma, tag, word)) for word in collocates),
        _iterate_cued_meanings(
            lexicon.cued_meanings.get((reading.lemma, tag)), preceding, following
        ),
    )
    return next(filter(None, meanings), None)


def _iterate_cued_meanings(
    meanings_by_cue: dict[str, str] | None, preceding: Tokens, following: Tokens
) -> Iterator[str | None]:
    """Yield what each other word of the sentence suggests, nearest first."""
    if meanings_by_cue:
        for token in filter(None, chain.from_iterable(zip_longest(preceding, following))):
            yield from map(meanings_by_cue.get, token.reading.lemma.split())


def _list_verb_collocates(verb: Reading, preceding: Tokens, following: Tokens) -> list[str]:
    """Describe the object of `verb`, or its subject if it has none."""
    subject = list(dropwhile(lambda token: token.reading.tag in _VERB_GROUP_TAGS, preceding))
    next_tag = _get_first_tag(following)
    is_passive = verb.tag is Tag.PARTICIPLE and _get_first_tag(preceding) is not Tag.HAVE
    if is_passive and next_tag in (Tag.ARTICLE, Tag.NUMBER, Tag.PRONOUN):
        return ["(passive with object)"]
    if is_passive and next_tag is not Tag.ADJECTIVE:
        return [*_list_collocates(subject[:1]), "(passive)"]
    if next_tag in _OBJECT_START_TAGS:
        return _list_collocates(following)
    if antecedents := _find_relativized_object(subject):
        return _list_collocates(antecedents)
    subjects = _list_collocates(subject[:1])
    return [*(f"{noun} (intransitive)" for noun in subjects), "(intransitive)", *subjects]


def _find_split_phrasal_verb(verb: Reading, following: Tokens, lexicon: Lexicon) -> Reading | None:
    """Find "pick up" in "picks the part up"."""
    particle = next(dropwhile(_is_in_noun_phrase, following), None)
    if particle and "particle" in particle.reading.features:
        return lexicon.find_reading(f"{verb.lemma} {particle.reading.lemma}", Tag.VERB)
    return None


def _find_relativized_object(preceding: Tokens) -> Tokens:
    """Find "force" in "the force that a motor applies" and in "the force it applies"."""
    if preceding and "embedded" in preceding[0].reading.features:
        return preceding[1:2]
    before_subject = list(dropwhile(_is_in_noun_phrase, preceding))
    return before_subject[1:2] if _get_first_tag(before_subject) is Tag.RELATIVE else []


def _get_first_tag(tokens: Tokens) -> Tag | None:
    tags = (token.reading.tag for token in tokens)
    return next((tag for tag in tags if tag is not Tag.ADVERB), None)


def _list_collocates(tokens: Tokens) -> list[str]:
    """Describe the phrase that `tokens` start with as collocations.tsv does: by head or kind."""
    if _get_first_tag(tokens) is Tag.GERUND:
        return ["(gerund)"]
    if _get_first_tag(tokens) is Tag.THAT:
        return ["(clause)"]
    if tokens and tokens[0].reading.tag is Tag.PREPOSITION:
        preposition = tokens[0].reading.lemma
        objects = _describe_noun_phrase(tokens[1:])
        return [*(f"{preposition} {collocate}" for collocate in objects), preposition]
    return _describe_noun_phrase(tokens)


def _describe_noun_phrase(tokens: Tokens) -> list[str]:
    phrase = list(takewhile(_is_in_noun_phrase, tokens))
    if not phrase:
        return []
    head = phrase[-1]
    if _YEAR.fullmatch(head.text):
        return ["(year)"]
    is_duration = len(phrase) > 1 and DURATION_SYMBOL.fullmatch(head.text)
    collocates = ["second"] if is_duration else head.reading.lemma.split()[-1:]
    if any(token.reading.tag is Tag.NUMBER for token in phrase):
        collocates.append("(number)")
    if head.reading.tag is Tag.ADJECTIVE:
        has_object = any(token.reading.tag in (*NOUN_TAGS, Tag.PRONOUN) for token in phrase)
        collocates.append("(object and adjective)" if has_object else "(adjective)")
    if tokens[0].reading.tag in NOUN_TAGS:
        collocates.append("(noun)")
    return collocates


def _is_in_noun_phrase(token: Token) -> bool:
    reading = token.reading
    return reading.tag in NOUN_PHRASE_TAGS or not reading.features.isdisjoint({"degree", "numeric"})
