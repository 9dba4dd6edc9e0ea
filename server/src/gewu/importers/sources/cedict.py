"""CC-CEDICT, reversed: a short English definition becomes a headword for its Chinese word."""

import json
import re
from collections.abc import Collection, Iterator
from pathlib import Path

from gewu.importers.glosses import contains_chinese
from gewu.importers.senses import CEDICT_SOURCE_ID, LabeledSense

_NOTE = re.compile(r"\s*\(([^()]*)\)\s*")
_NONSTANDARD_USAGE = re.compile(r"\((Tw|HK|old|coll\.|slang|dialect|archaic|literary|Cantonese)\b")
_TERM = re.compile(r"[A-Za-z][A-Za-z0-9'-]+( [A-Za-z0-9'-]+){0,3}")
# Words that mark a description or a cross-reference rather than a term.
_DESCRIPTION = re.compile(
    r"\b(a|an|the|to|or|and|in|on|for|with|by|as|at|from|is|be|not|that|who|it|you|one's|sb|sth"
    r"|if|etc|see|also|used|variant|surname|abbr|very)\b"
)


def read_cedict(path: Path, subject_labels: Collection[str]) -> Iterator[LabeledSense]:
    """Yield the definitions that have one of `subject_labels`, and those of unambiguous nouns."""
    module = json.loads(path.read_text(encoding="utf-8").removeprefix("export default "))
    for _traditional, word, pinyin, meaning, *_ in module["all"]:
        definitions = [meaning] if isinstance(meaning, str) else meaning
        # Capitalized pinyin marks a proper name.
        is_unambiguous = len(definitions) == 1 and len(word) > 1 and pinyin.islower()
        for definition in definitions:
            if not contains_chinese(word) or _NONSTANDARD_USAGE.search(definition):
                continue
            labels = [note for note in _NOTE.findall(definition) if note in subject_labels]
            if labels:
                yield from _reverse_definition(word, definition, labels[0])
            elif is_unambiguous and _is_term(definition):
                yield LabeledSense(definition, "", "", (word,), CEDICT_SOURCE_ID)


def _reverse_definition(word: str, definition: str, label: str) -> Iterator[LabeledSense]:
    for synonym in map(str.strip, _NOTE.sub(" ", definition).split(";")):
        headword = synonym.removeprefix("to ")
        if _is_term(headword):
            pos = "v." if synonym.startswith("to ") else ""
            yield LabeledSense(headword, label, pos, (word,), CEDICT_SOURCE_ID)


def _is_term(text: str) -> bool:
    return _TERM.fullmatch(text) is not None and not _DESCRIPTION.search(text)
