"""Tatoeba's sentence pairs: lines of English, Chinese and attribution, separated by tabs."""

import re
from collections import defaultdict
from pathlib import Path

from gewu.catalogue.records import ExampleRecord
from gewu.importers.content import ContentError
from gewu.importers.files import read_text_file
from gewu.importers.glosses import simplify_characters
from gewu.importers.senses import TATOEBA_SOURCE_ID

_MAX_EXAMPLES_PER_WORD = 2
# Shorter sentences show nothing of a word's use.
_MIN_WORD_COUNT = 5
_WORD = re.compile(r"[a-z]+(?:['-][a-z]+)*")


def read_tatoeba(path: Path) -> dict[str, tuple[ExampleRecord, ...]]:
    """Return the first examples of each lowercase word.

    Pairs in Traditional characters are left out, since conversion would keep their Taiwan wording.
    """
    examples_by_word: dict[str, dict[str, ExampleRecord]] = defaultdict(dict)
    lines = read_text_file(path).rstrip().splitlines()
    for line_number, line in enumerate(lines, start=1):
        try:
            english, chinese, attribution = line.split("\t")
        except ValueError as error:
            raise ContentError(f"{path}:{line_number}: expected 3 tab-separated cells") from error
        words = _WORD.findall(english.lower())
        if len(words) < _MIN_WORD_COUNT or simplify_characters(chinese) != chinese:
            continue
        example = ExampleRecord(english, chinese, TATOEBA_SOURCE_ID, attribution)
        for word in words:
            if len(examples_by_word[word]) < _MAX_EXAMPLES_PER_WORD:
                examples_by_word[word].setdefault(english, example)
    return {word: tuple(examples.values()) for word, examples in examples_by_word.items()}
