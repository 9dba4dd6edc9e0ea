"""Links the words of the recognized text to their positions in the photo."""

import re
from collections.abc import Iterable

from gewu.recognition.ocr.geometry import build_bounding_box
from gewu.recognition.ocr.lines import TextLine
from gewu.recognition.schemas import RecognizedWord
from gewu.text.repair import join_lines

_CHINESE_RANGE = "\u4e00-\u9fff"
_ALPHANUMERIC = rf"[^\W_{_CHINESE_RANGE}]"
_WORD = re.compile(rf"[{_CHINESE_RANGE}]+|{_ALPHANUMERIC}+(?:[-'’]{_ALPHANUMERIC}+)*")


def locate_words(
    lines: Iterable[TextLine], text: str, image_size: tuple[int, int]
) -> list[RecognizedWord]:
    """`text` is the repaired text of `lines`, in which one word may be made of two parts."""
    words_by_offset = {
        offset: word for word in _WORD.finditer(text) for offset in range(*word.span())
    }
    words = []
    search_start = 0
    for line in lines:
        for part in _WORD.finditer(line.text):
            repaired_part = join_lines(part.group())
            part_start = text.index(repaired_part, search_start)
            search_start = part_start + len(repaired_part)
            word = words_by_offset[part_start]
            if any(map(str.isalpha, word.group())):
                box = build_bounding_box(line.locate_characters(*part.span()), image_size)
                words.append(
                    RecognizedWord(text=word.group(), start=word.start(), end=word.end(), box=box)
                )
    return words
