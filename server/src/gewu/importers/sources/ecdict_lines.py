"""The lines of ECDICT's translation column, such as "vt. 转发" and "[计] 分组, 包"."""

import re
from collections.abc import Collection
from typing import NamedTuple

from gewu.importers.glosses import parse_raw_gloss

_POS_BY_MARKER = {
    **dict.fromkeys(["n", "pl"], "n."),
    **dict.fromkeys(["v", "vt", "vi", "vbl"], "v."),
    **dict.fromkeys(["a", "adj"], "adj."),
    **dict.fromkeys(["ad", "adv"], "adv."),
    **dict.fromkeys(["int", "interj"], "interj."),
    **dict.fromkeys(["suf", "suff"], "suff."),
    **{pos: f"{pos}." for pos in ["abbr", "art", "aux", "conj", "num", "pref", "prep", "pron"]},
}
_LINE = re.compile(
    r"\s*(?:(?P<marker>[a-z]+)\.(?:\s*&\s*[a-z]+\.|\s*v[it]\.)*)?"
    r"\s*(?P<body>(?:\[(?P<label>[^\]]+)\])?(?P<gloss>.*))",
    re.DOTALL,
)
_FORM_NAME = (
    r"的\s*(?:名词)?(?:复数|过去[式时分]|现在[式时分]|第三人称|单数第|比较级|最高级|变形|ing形式)"
)
_ANY_FORM_NAME = re.compile(_FORM_NAME)
_INFLECTION_NOTE = re.compile(rf"[A-Za-z]”?\s*{_FORM_NAME}")
_NOTED_LEMMA = re.compile(rf"\b([a-z][a-z -]*?)\s*{_FORM_NAME}")
_ARCHAIC_LABEL = re.compile(r"[\[<(（〈]古语?[\]>)）〉]")
# A row that starts with such a note only repeats the senses of its lemma.
_COPIED_ROW = re.compile(rf"\s*\([^()]+{_FORM_NAME}")
# Such a note beside real terms: "细菌（bacterium的复数）", "存在；be的现在分词".
_SIDE_INFLECTION_NOTE = re.compile(
    rf"[(（][^()（）]*{_FORM_NAME}[^()（）]*[)）]|[;；][^;；]*[A-Za-z]”?\s*{_FORM_NAME}[^;；]*"
)
_NAME_NOTE = re.compile(r"[)）(（\[]\s*[人地]名|[(（①]姓氏|[男女]子名")
# "[=bovine serum albumin]牛血清白蛋白"
_BRACKETED_EXPANSION = re.compile(r"\s*\[=\s*([^\] ]+ [^\]]+)\]\s*")
# "ground power unit 地面动力装置"
_LEADING_EXPANSION = re.compile(
    r"(^|[;；])\s*([A-Za-z][A-Za-z ,.'&/-]{5,}) ([^\x00-\x7f][^;；,，]*)"
)


class TranslationLine(NamedTuple):
    label: str
    pos: str
    terms: tuple[str, ...]


def parse_translation(
    translation: str, subject_labels: Collection[str], *, is_common_word: bool
) -> list[TranslationLine]:
    """Return the lines that hold a sense.

    Lines about a name or an inflected form are left out, unless `is_common_word`: London and
    bacteria deserve an entry. A label that is not in `subject_labels` stays in the gloss as a note.
    """
    texts = translation.replace("\\r", "").split("\\n")
    if _ANY_FORM_NAME.search(translation):
        texts = _remove_inflection_notes(texts, is_common_word=is_common_word)
    lines: list[TranslationLine] = []
    for text in texts:
        if (lines or not is_common_word) and _NAME_NOTE.search(text):
            continue
        line = _parse_line(text, subject_labels)
        if line.terms:
            lines.append(line)
    return lines


def find_noted_lemma(translation: str) -> str | None:
    """Return "model" for a translation with the note "model的过去式", unless it is archaic."""
    match = _NOTED_LEMMA.search(translation)
    if match is None or _ARCHAIC_LABEL.search(translation[: match.start()]):
        return None
    return match[1]


def _remove_inflection_notes(texts: list[str], *, is_common_word: bool) -> list[str]:
    if is_common_word:
        texts = [_SIDE_INFLECTION_NOTE.sub("", text) for text in texts]
    elif _COPIED_ROW.match(texts[0]):
        return []
    return [text for text in texts if not _INFLECTION_NOTE.search(text)]


def _parse_line(text: str, subject_labels: Collection[str]) -> TranslationLine:
    match = _LINE.match(text)
    assert match is not None, "every part of the pattern is optional"
    marker, body, label, gloss = match.groups()
    pos = _POS_BY_MARKER.get(marker, "")
    if label not in subject_labels:
        label, gloss = "", body
    if expansion := _BRACKETED_EXPANSION.match(gloss):
        pos, gloss = "abbr.", f"{expansion[1]} {gloss[expansion.end() :]}"
    if pos == "abbr.":
        gloss = _LEADING_EXPANSION.sub(r"\1\3（\2）", gloss)
    return TranslationLine(label, pos, parse_raw_gloss(gloss))
