"""Splits text into words and sentences without losing a character."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

from gewu.text.normalization import build_spelling
from gewu.translation.chinese import CHINESE_CHARACTERS
from gewu.translation.tokens import Tag

_CLITIC = r"(?:n['’]t|['’](?:s|re|ve|ll|d|m))\b"
_WORD_SLASH = r"(?<=[a-z]{4})/(?=[a-z]{4})"
_CHARACTER = rf"""(?!{_CLITIC}|{_WORD_SLASH})[^\s.,;:!?()\[\]"“”'‘’—{CHINESE_CHARACTERS}]"""
# A named group gives its match the tag of that name.
_WORD = re.compile(
    rf"""(?:
      (?P<CITATION> \[\d[\d,;\ –-]*\] | \([A-Z][^()\n]{{0,120}}\ (?:19|20)\d\d[a-z]?\) )
    | (?P<SYMBOL>
        (?:https?://|www\.)\S*[\w/] | \$[^\d\s$][^$\n]{{0,80}}\$ | `[^`\n]+`
        | [{CHINESE_CHARACTERS}]+
      )
    | (?i: e\.g | i\.e | al | etc | vs | cf | figs? | eqs? | refs? | vol | approx | resp )\.
    | (?: Dr | Mrs? | Ms | Prof | Inc | Ltd | Sec | pp | No(?=\.\ ?\d) )\.
    | (?:[A-Z]\.){{2,}}
    | (?<=\w){_CLITIC} | (?<=s)['’](?=\ \w)
    | (?:{_CHARACTER})
      (?: {_CHARACTER}
        | (?!{_CLITIC})[.:'’](?=\w)          # 3.14, os.path, 10:30, O'Neill
        | (?<=\d),(?=\d)                     # 1,000
        | (?<![a-z]{{4}})[(\[][^()\[\]\n]{{0,30}}[)\]] | \(\)   # O(n log n), close()
      )*
    | (?P<COMMA>,) | (?P<STOP>[.!?]+|[;:—]) | (?P<OPEN>[(\[]) | (?P<CLOSE>[)\]])
    | (?P<QUOTE>["“”'‘’])
    | \S
    )""",
    re.VERBOSE,
)
_ABBREVIATIONS_AT_SENTENCE_END = {"etc."}


@dataclass(frozen=True)
class Word:
    text: str
    trailing_space: str
    # Set if the characters alone decide the tag.
    tag: Tag | None = None

    @cached_property
    def spelling(self) -> str:
        return build_spelling(self.text)


def split_words(text: str) -> list[Word]:
    """Split `text`, which must not start with whitespace."""
    matches = list(_WORD.finditer(text))
    next_starts = [*(match.start() for match in matches), len(text)][1:]
    return [
        Word(match[0], text[match.end() : end], Tag[match.lastgroup] if match.lastgroup else None)
        for match, end in zip(matches, next_starts, strict=True)
    ]


def split_sentences(words: Sequence[Word]) -> list[list[Word]]:
    sentences: list[list[Word]] = []
    for word in words:
        if not sentences or _ends_before(sentences[-1], word):
            sentences.append([])
        sentences[-1].append(word)
    return sentences


def ends_paragraph(word: Word) -> bool:
    return "\n" in word.trailing_space


def _ends_before(sentence: Sequence[Word], next_word: Word) -> bool:
    if ends_paragraph(sentence[-1]):
        return True
    if not sentence[-1].trailing_space or next_word.tag is Tag.CITATION:
        return False
    closing_tags = (Tag.CLOSE, Tag.QUOTE, Tag.CITATION)
    last_word = next((w for w in reversed(sentence) if w.tag not in closing_tags), sentence[-1])
    if last_word.text in _ABBREVIATIONS_AT_SENTENCE_END:
        return next_word.text.istitle()
    if last_word.tag is not Tag.STOP or last_word.text[-1] not in ".!?":
        return False
    return not _ends_with_initial(sentence, next_word)


def _ends_with_initial(sentence: Sequence[Word], next_word: Word) -> bool:
    """Tell "E. coli" and "by J. Smith" from "the matrix A. It"."""
    ending = " ".join(word.text for word in sentence[-3:])
    if next_word.text.islower():
        return bool(re.search(r"(^| )[A-Z] \.$", ending))
    return bool(re.search(r"(^|\. |\bby )[A-Z] \.$", ending))
