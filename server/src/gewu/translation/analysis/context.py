"""Adjusts the meanings that depend on neighboring tokens."""

import re
from collections.abc import Sequence
from dataclasses import replace
from itertools import dropwhile, takewhile

from gewu.translation.lexicon import Lexicon
from gewu.translation.tokens import (
    AUXILIARY_TAGS,
    NOUN_PHRASE_TAGS,
    VERB_TAGS,
    Reading,
    Tag,
    Token,
)

_YEAR = re.compile(r"(1[6-9]|20)\d\d")
_UNIT_SYMBOL = re.compile(r"[kMGTmμn]?(Pa|Hz|Wh?|V|A|N|J|B|L|M|bps|bar)|dB[A-Za-z]?|mol|pp[mb]|rpm")
_DURATION_SYMBOL = re.compile(r"[mμn]?s|min|h|d")
_OBJECT_START_TAGS = NOUN_PHRASE_TAGS | {Tag.THAT, Tag.QUESTION}
_VERB_GROUP_TAGS = AUXILIARY_TAGS | {Tag.ADVERB, Tag.NOT, Tag.RELATIVE}

Tokens = Sequence[Token]


def refine_meanings(tokens: Tokens, lexicon: Lexicon) -> list[Token]:
    return [
        replace(
            token,
            reading=_refine_reading(token, tokens[:index][::-1], tokens[index + 1 :], lexicon),
        )
        for index, token in enumerate(tokens)
    ]


def _refine_reading(
    token: Token, preceding: Tokens, following: Tokens, lexicon: Lexicon
) -> Reading:
    """`preceding` has the nearest token first."""
    follows_number = _get_first_tag(preceding) is Tag.NUMBER
    if follows_number and _UNIT_SYMBOL.fullmatch(token.text):
        return Reading(Tag.SYMBOL)  # In "5 MW", MW is no molecular weight.
    if follows_number and _DURATION_SYMBOL.fullmatch(token.text):
        return Reading(Tag.SYMBOL, features=frozenset({"duration"}))
    if meaning := _find_meaning(token.reading, preceding, following, lexicon):
        return replace(token.reading, meaning=meaning, glossary_terms=())
    return token.reading


def _find_meaning(
    reading: Reading, preceding: Tokens, following: Tokens, lexicon: Lexicon
) -> str | None:
    if reading.tag is Tag.ADJECTIVE and reading.meaning.startswith(("更", "最")):
        return None
    if reading.tag not in VERB_TAGS:
        return _find_collocation(reading.lemma, reading.tag, _list_collocates(following), lexicon)
    is_passive = reading.tag is Tag.PARTICIPLE and _get_first_tag(preceding) is not Tag.HAVE
    if not is_passive:
        if _get_first_tag(following) in _OBJECT_START_TAGS:
            return _find_collocation(reading.lemma, Tag.VERB, _list_collocates(following), lexicon)
        if intransitive := lexicon.find_reading(reading.lemma, Tag.VERB, intransitive=True):
            return intransitive.meaning
    subject = list(dropwhile(lambda token: token.reading.tag in _VERB_GROUP_TAGS, preceding))
    return _find_collocation(reading.lemma, Tag.VERB, _list_collocates(subject[:1]), lexicon)


def _find_collocation(lemma: str, tag: Tag, collocates: list[str], lexicon: Lexicon) -> str | None:
    meanings = (lexicon.collocation_meanings.get((lemma, tag, word)) for word in collocates)
    return next(filter(None, meanings), None)


def _get_first_tag(tokens: Tokens) -> Tag | None:
    tags = (token.reading.tag for token in tokens)
    return next((tag for tag in tags if tag is not Tag.ADVERB), None)


def _list_collocates(tokens: Tokens) -> list[str]:
    """Describe the phrase that `tokens` start with as collocations.tsv does: by head or kind."""
    if _get_first_tag(tokens) is Tag.GERUND:
        return ["(gerund)"]
    if _get_first_tag(tokens) is Tag.THAT:
        return ["(clause)"]
    phrase = list(takewhile(_is_in_noun_phrase, tokens))
    if not phrase:
        return []
    head = phrase[-1]
    if _YEAR.fullmatch(head.text):
        return ["(year)"]
    is_duration = len(phrase) > 1 and _DURATION_SYMBOL.fullmatch(head.text)
    collocates = ["second"] if is_duration else head.reading.lemma.split()[-1:]
    if any(token.reading.tag is Tag.NUMBER for token in phrase):
        collocates.append("(number)")
    return collocates


def _is_in_noun_phrase(token: Token) -> bool:
    reading = token.reading
    return reading.tag in NOUN_PHRASE_TAGS or not reading.features.isdisjoint({"degree", "numeric"})
