"""Chinese glosses: their terms, notes and script."""

import re
from collections.abc import Iterable
from functools import cache

from opencc import OpenCC

TERM_SEPARATOR = "；"

_HAN = "\u3400-\u9fff\U00020000-\U0003134f"
_HAN_RUN = re.compile(f"[{_HAN}]+")
# Most glosses have nothing to repair.
_PLAIN_GLOSS = re.compile(f" *[{_HAN}]+(?:[,;，；] *[{_HAN}]+)* *")
_COMMON_HAN_RANGE = range(0x4E00, 0xA000)
_NOTE = re.compile(r"（[^（）]*）")
_OUTSIDE_NOTE = r"(?![^（]*）)"
_SEPARATOR = re.compile(TERM_SEPARATOR + _OUTSIDE_NOTE)
# A comma between locants, as in 1,3-丁二烯 and N,N-二甲基, is part of the term.
_RAW_SEPARATOR = re.compile(
    rf"(?:[;；，。]|(?<![0-9A-Za-zα-ω'′]),|,(?![0-9A-Za-zα-ω])){_OUTSIDE_NOTE}"
)
# Brackets around a few Latin characters, as in 苯并[a]芘, are nomenclature and not a note.
_RAW_NOTE = re.compile(
    r"[(\[<〔【（](?![!-'*-Z^-z]{1,4}[)\]])\s*([^()\[\]<>〔〕【】（）]*?)\s*[)\]>〕】）]"
)
# A placeholder for a character that the source could not encode (such as a Cyrillic or Bopomofo
# letter), or the remains of a truncated or nested note.
_DAMAGE = re.compile(
    r"[\u0400-\u04ff\u2500-\u25ff\u3100-\u312f\ue000-\uf8ff\ufffd钅?\\=（）]"
    r"|-$|[(\[][^)\]]*$|^[^(\[]*[)\]]"
)
_ELLIPSIS = re.compile(r"\.{2,}|…+")


def split_terms(gloss: str) -> tuple[str, ...]:
    """Split a gloss that is already in the dictionary's own notation."""
    return tuple(term.strip() for term in _SEPARATOR.split(gloss) if term.strip())


def parse_raw_gloss(text: str) -> tuple[str, ...]:
    """Return the distinct, undamaged Chinese terms of an open source's gloss."""
    if _PLAIN_GLOSS.fullmatch(text):
        return tuple(dict.fromkeys(_HAN_RUN.findall(text)))
    text = _ELLIPSIS.sub("…", " ".join(text.split()))
    text = _RAW_NOTE.sub(lambda note: f"（{note[1]}）" if note[1] else "", text)
    terms = [term.strip(" .:：*") for term in _RAW_SEPARATOR.split(text)]
    return tuple(dict.fromkeys(filter(_is_usable_term, terms)))


def remove_notes(term: str) -> str:
    return _NOTE.sub("", term) if "（" in term else term


def normalize_term(term: str) -> str:
    """Remove what does not tell terms apart: notes, spaces and an adjective's final 的."""
    return remove_notes(term).replace(" ", "").removesuffix("的")


def contains_chinese(text: str) -> bool:
    return _HAN_RUN.search(text) is not None


def collect_characters(terms: Iterable[str]) -> set[str]:
    """Return the Chinese characters of `terms`, without those of notes and the particle 的."""
    return set("".join(_HAN_RUN.findall(remove_notes("".join(terms)))).replace("的", ""))


def simplify_characters(text: str) -> str:
    """Replace the characters that occur in Traditional Chinese only."""
    if _compile_traditional_character_pattern().search(text) is None:
        return text
    table = _build_simplification_table()
    return "".join(table.get(character, character) for character in text)


def _is_usable_term(term: str) -> bool:
    bare_term = remove_notes(term)
    return contains_chinese(bare_term) and not _DAMAGE.search(bare_term)


@cache
def _compile_traditional_character_pattern() -> re.Pattern[str]:
    return re.compile(f"[{''.join(_build_simplification_table())}]")


@cache
def _build_simplification_table() -> dict[str, str]:
    """Leave out GB 2312 characters (乾 is valid in both scripts) and results that phones lack."""
    converter = OpenCC("t2s")
    table = {}
    for code_point in _COMMON_HAN_RANGE:
        character = chr(code_point)
        simplified = converter.convert(character)
        is_traditional = simplified != character and not character.encode("gb2312", "ignore")
        if is_traditional and ord(simplified) in _COMMON_HAN_RANGE:
            table[character] = simplified
    # Mainland usage keeps these in chemistry and in names: 二噁英, 毕昇.
    del table["噁"], table["昇"]
    return table
