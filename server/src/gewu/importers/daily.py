"""The pools of daily words and sentences: one file of each for a subject, under daily/."""

from collections import defaultdict
from collections.abc import Callable, Collection, Mapping, Sequence
from pathlib import Path

from gewu.importers.content import (
    ContentError,
    DailySentenceRecord,
    DailyWordRecord,
    EntryReference,
)
from gewu.importers.files import TsvRow, read_tsv
from gewu.importers.references import interleave_lists


def read_word_rows(content_directory: Path, field_ids: Mapping[str, str]) -> list[TsvRow]:
    """`field_ids` is by dictionary id."""
    return _read_rotation(
        content_directory / "daily/words",
        ("dictionary", "headword", "note"),
        get_field_id=lambda row: field_ids.get(row["dictionary"]),
    )


def read_sentence_rows(content_directory: Path) -> list[TsvRow]:
    return _read_rotation(
        content_directory / "daily/sentences",
        ("field", "source_en", "target_zh", "note"),
        get_field_id=lambda row: row["field"],
    )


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


def _read_rotation(
    directory: Path, columns: Sequence[str], get_field_id: Callable[[TsvRow], str | None]
) -> list[TsvRow]:
    """Take a row of each subject in turn. The field with the most subjects gets every other day."""
    subjects_by_field: dict[str | None, list[list[TsvRow]]] = defaultdict(list)
    for path in sorted(directory.glob("*.tsv")):
        if rows := read_tsv(path, columns):
            subjects_by_field[get_field_id(rows[0])].append(rows)
    if not subjects_by_field:
        return []
    largest_field, *other_fields = sorted(subjects_by_field.values(), key=len, reverse=True)
    subjects = interleave_lists([largest_field, interleave_lists(other_fields)])
    return interleave_lists(subjects)
