"""Adjusts the readings that depend on neighboring tokens."""

import re
from dataclasses import replace

from gewu.translation.analysis.collocations import DURATION_SYMBOL, Tokens, find_contextual_meaning
from gewu.translation.lexicon import Lexicon
from gewu.translation.tokens import Reading, Tag, Token

_UNIT_SYMBOL = re.compile(r"[kMGTmμn]?(Pa|Hz|Wh?|V|A|N|J|B|L|M|bps|bar)|dB[A-Za-z]?|mol|pp[mb]|rpm")
_COMPARISON_TAGS = (Tag.ADJECTIVE, Tag.ADVERB, Tag.ARTICLE, Tag.DETERMINER, Tag.PRONOUN)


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
    follows_number = preceding and preceding[0].reading.tag is Tag.NUMBER
    if follows_number and (unit := _read_unit(token, following, lexicon)):
        return unit
    if meaning := find_contextual_meaning(token.reading, preceding, following, lexicon):
        return replace(token.reading, meaning=meaning, glossary_terms=())
    return token.reading


def _read_unit(token: Token, following: Tokens, lexicon: Lexicon) -> Reading | None:
    if _UNIT_SYMBOL.fullmatch(token.text):
        return Reading(Tag.SYMBOL)  # In "5 MW", MW is no molecular weight.
    if DURATION_SYMBOL.fullmatch(token.text):
        return Reading(Tag.SYMBOL, features=frozenset({"duration"}))
    if token.text == "times":
        is_factor = following and following[0].reading.tag in _COMPARISON_TAGS
        meaning = "倍" if is_factor else "次"
        return Reading(Tag.NOUN, "times", meaning, frozenset({"unit"}), token.reading.entry_id)
    unit = lexicon.find_reading(token.reading.lemma, Tag.NOUN)
    if unit and "unit" in token.reading.features:
        # In "5 meters", a meter is no instrument.
        return replace(token.reading, meaning=unit.meaning, glossary_terms=())
    return None
