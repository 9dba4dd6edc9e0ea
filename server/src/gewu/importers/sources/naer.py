"""NAER's cross-strait term lists. Only their mainland column is used."""

import csv
import html
import io
import re
from collections.abc import Iterator, Mapping
from pathlib import Path

from gewu.importers.content import ContentError
from gewu.importers.files import read_text_file
from gewu.importers.glosses import parse_raw_gloss, simplify_characters
from gewu.importers.senses import NAER_SOURCE_ID, LabeledSense

_ENGLISH_COLUMNS = ("英文名稱", "英文名詞", "英文詞彙")
_MAINLAND_COLUMN = "中國大陸譯名"
_MARKUP = re.compile(r"</?[A-Za-z][^>]*>|\{[^}]*\}|【[^】]*】")
_OPTIONAL_PART = re.compile(r"\[([^\[\]]*)\]")
_OPTIONAL_CHINESE = re.compile(r"\[([\u4e00-\u9fff]+)\]")
_ENGLISH_NOTE = re.compile(r"\s\([^()]*\)|\([^()]*\)$")
_VALID_HEADWORD = re.compile(r"(?!See )(?!.*, )[A-Za-z0-9α-ω][A-Za-z0-9À-žα-ω .,'/+-]{1,79}")


def read_naer(directory: Path, labels_by_file_name: Mapping[str, str]) -> Iterator[LabeledSense]:
    """Yield the terms of those files of `labels_by_file_name` that `directory` holds."""
    paths = [directory / name for name in labels_by_file_name if (directory / name).is_file()]
    if not paths:
        raise ContentError(f"{directory}: holds none of the NAER files named in downloads.tsv")
    for path in paths:
        for english, chinese in _read_term_pairs(path):
            terms = _parse_terms(chinese)
            for headword in _parse_headwords(english) if terms else ():
                label = labels_by_file_name[path.name]
                yield LabeledSense(headword, label, "", terms, NAER_SOURCE_ID)


def _read_term_pairs(path: Path) -> Iterator[tuple[str, str]]:
    reader = csv.DictReader(io.StringIO(read_text_file(path)), restval="")
    columns = reader.fieldnames or ()
    english_column = next((name for name in _ENGLISH_COLUMNS if name in columns), None)
    if english_column is None or _MAINLAND_COLUMN not in columns:
        raise ContentError(f"{path}:1: expected an English column and {_MAINLAND_COLUMN}")
    for row in reader:
        yield _remove_markup(row[english_column]), _remove_markup(row[_MAINLAND_COLUMN])


def _remove_markup(text: str) -> str:
    return _MARKUP.sub("", html.unescape(text))


def _parse_terms(text: str) -> tuple[str, ...]:
    """Expand optional characters: [自]适应 stands for both 自适应 and 适应."""
    variants = [_OPTIONAL_CHINESE.sub(replacement, text) for replacement in (r"\1", "")]
    return parse_raw_gloss(simplify_characters("；".join(variants)))


def _parse_headwords(text: str) -> list[str]:
    synonyms = re.split("[;；]", _OPTIONAL_PART.sub(r"\1", text))
    headwords = (" ".join(_ENGLISH_NOTE.sub("", synonym.strip()).split()) for synonym in synonyms)
    return [headword for headword in headwords if _VALID_HEADWORD.fullmatch(headword)]
