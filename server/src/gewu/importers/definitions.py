"""The definitions of fields, dictionaries and sources."""

from pathlib import Path

from gewu.catalogue.records import DictionaryRecord, FieldRecord, SourceRecord
from gewu.importers.content import ContentError
from gewu.importers.files import TomlModel, read_tsv

GENERAL_FIELD_ID = "general"

_DICTIONARY_TEXT_COLUMNS = ("title_zh", "title_en", "description_zh", "description_en")


class _Source(TomlModel):
    id: str
    title_zh: str
    title_en: str
    licence: str
    attribution: str
    url: str | None = None
    is_model_written: bool = False


class _SourceFile(TomlModel):
    sources: list[_Source]


def read_fields(content_directory: Path) -> tuple[FieldRecord, ...]:
    rows = read_tsv(content_directory / "fields.tsv", ("id", "name_zh", "name_en"))
    return tuple(FieldRecord(**row.cells, sort_index=index) for index, row in enumerate(rows))


def read_dictionaries(content_directory: Path) -> tuple[DictionaryRecord, ...]:
    field_ids = {field.id for field in read_fields(content_directory)}
    rows = read_tsv(
        content_directory / "dictionaries.tsv",
        ("id", "field", "subject", *_DICTIONARY_TEXT_COLUMNS),
        optional={"subject"},
    )
    for row in rows:
        if row["field"] not in field_ids:
            raise ContentError(f"{row.location}: unknown field {row['field']!r}")
    return tuple(
        DictionaryRecord(
            id=row["id"],
            field_id=row["field"],
            subject_id=row["subject"] or None,
            sort_index=index,
            **{column: row[column] for column in _DICTIONARY_TEXT_COLUMNS},
        )
        for index, row in enumerate(rows)
    )


def read_sources(content_directory: Path) -> tuple[SourceRecord, ...]:
    sources = _SourceFile.read_file(content_directory / "sources.toml").sources
    return tuple(SourceRecord(**source.model_dump()) for source in sources)
