"""The pools of daily words and sentences: one file of each for a subject, under daily/."""

from collections.abc import Collection, Mapping, Sequence
from pathlib import Path

from gewu.importers.content import (
    ContentError,
    DailySentenceRecord,
    DailyWordRecord,
    EntryReference,
)
from gewu.importers.files import TsvRow, read_tsv
from gewu.importers.references import interleave_lists


def read_word_rows(content_directory: Path) -> list[TsvRow]:
    return _read_rotation(content_directory / "daily/words", ("dictionary", "headword", "note"))


def read_sentence_rows(content_directory: Path) -> list[TsvRow]:
    columns = ("field", "source_en", "target_zh", "note")
    return _read_rotation(content_directory / "daily/sentences", columns)


def build_daily_word(
    row: TsvRow, courses: Mapping[str, Sequence[EntryReference]], field_ids: Mapping[str, str]
) -> DailyWordRecord:
    """`courses` holds, by dictionary id, the entries that kept that dictionary's full rows."""
    for entry in courses.get(row["dictionary"], ()):
        if entry.headword == row["headword"]:
            return DailyWordRecord(field_ids[entry.dictionary_id], entry, row["note"])
    raise ContentError(describe_missing_headword(row))


def describe_missing_headword(row: TsvRow) -> str:
    return f"{row.location}: glossary/{row['dictionary']}.tsv has no headword {row['headword']!r}"


def build_daily_sentence(row: TsvRow, field_ids: Collection[str]) -> DailySentenceRecord:
    if row["field"] not in field_ids:
        raise ContentError(f"{row.location}: unknown field {row['field']!r}")
    return DailySentenceRecord(row["field"], row["source_en"], row["target_zh"], row["note"])


def _read_rotation(directory: Path, columns: Sequence[str]) -> list[TsvRow]:
    return interleave_lists(read_tsv(path, columns) for path in sorted(directory.glob("*.tsv")))
