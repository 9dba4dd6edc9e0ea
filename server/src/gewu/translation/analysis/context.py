"""Adjusts the meanings that depend on neighboring tokens."""

import re
from collections.abc import Sequence
from dataclasses import replace
from itertools import takewhile

from gewu.translation.lexicon import Lexicon
from gewu.translation.tokens import NOUN_PHRASE_TAGS, VERB_TAGS, Reading, Tag, Token

_YEAR = re.compile(r"(1[6-9]|20)\d\d")
_UNIT_SYMBOL = re.compile(r"[kMGTmμn]?(Pa|Hz|Wh?|V|A|N|J|B|L|M|bps)|dB[A-Za-z]?")
_OBJECT_START_TAGS = NOUN_PHRASE_TAGS | {Tag.THAT, Tag.QUESTION}


def refine_meanings(tokens: Sequence[Token], lexicon: Lexicon) -> list[Token]:
    return [
        replace(token, reading=_refine_reading(tokens[:index], token, tokens[index + 1 :], lexicon))
        for index, token in enumerate(tokens)
    ]


def _refine_reading(
    preceding: Sequence[Token], token: Token, following: Sequence[Token], lexicon: Lexicon
) -> Reading:
    reading = token.reading
    if reading.tag is Tag.PREPOSITION:
        for collocate in _list_collocates(following):
            if frame := lexicon.frames.get((reading.lemma, Tag.PREPOSITION, collocate)):
                return replace(reading, meaning=frame.template)
    if reading.tag in VERB_TAGS:
        intransitive = lexicon.find_reading(reading.lemma, Tag.VERB, intransitive=True)
        if intransitive and not _is_transitive(preceding, reading, following):
            return (
                reading
                if reading.glossary_terms
                else replace(reading, meaning=intransitive.meaning)
            )
    if preceding and preceding[-1].reading.tag is Tag.NUMBER and _UNIT_SYMBOL.fullmatch(token.text):
        return Reading(Tag.SYMBOL)  # In "5 MW", MW is no molecular weight.
    return reading


def _is_transitive(preceding: Sequence[Token], verb: Reading, following: Sequence[Token]) -> bool:
    is_passive = verb.tag is Tag.PARTICIPLE and _get_first_tag(preceding[::-1]) is not Tag.HAVE
    return is_passive or _get_first_tag(following) in _OBJECT_START_TAGS


def _get_first_tag(tokens: Sequence[Token]) -> Tag | None:
    return next((t.reading.tag for t in tokens if t.reading.tag is not Tag.ADVERB), None)


def _list_collocates(following: Sequence[Token]) -> list[str]:
    """Describe a preposition's object as frames.tsv does: by its head noun, or by its kind."""
    if _get_first_tag(following) is Tag.GERUND:
        return ["(gerund)"]
    phrase = list(takewhile(_is_in_noun_phrase, following))
    if not phrase:
        return []
    head = phrase[-1]
    if _YEAR.fullmatch(head.text):
        return ["(year)"]
    collocates = head.reading.lemma.split()[-1:]
    if head.text.endswith(("°C", "°F", "℃")):
        collocates.append("temperature")
    if any(token.reading.tag is Tag.NUMBER for token in phrase) and not head.reading.meaning:
        collocates.append("(number)")
    return collocates


def _is_in_noun_phrase(token: Token) -> bool:
    reading = token.reading
    return reading.tag in NOUN_PHRASE_TAGS or not reading.features.isdisjoint({"degree", "numeric"})
