"""Our own glossary: full rows in glossary/, short rows in terms/, one file for each dictionary."""

from collections.abc import Iterator, Sequence
from pathlib import Path
from typing import NamedTuple

from gewu.catalogue.records import ExampleRecord
from gewu.importers.content import ContentError
from gewu.importers.files import TsvRow, read_tsv
from gewu.importers.glosses import split_terms
from gewu.importers.senses import GLOSSARY_SOURCE_ID, Sense

SHORT_COLUMNS = ("headword", "pos", "gloss_zh")
FULL_COLUMNS = (*SHORT_COLUMNS, "definition_en", "example_en", "example_zh")


class GlossaryRow(NamedTuple):
    location: str
    sense: Sense


def read_glossary(content_directory: Path, dictionary_ids: Sequence[str]) -> list[GlossaryRow]:
    """Return the full rows and then the short ones, each in the order of `dictionary_ids`."""
    return [
        *_read_directory(content_directory / "glossary", FULL_COLUMNS, dictionary_ids),
        *_read_directory(content_directory / "terms", SHORT_COLUMNS, dictionary_ids),
    ]


def _read_directory(
    directory: Path, columns: Sequence[str], dictionary_ids: Sequence[str]
) -> Iterator[GlossaryRow]:
    paths = sorted(directory.glob("*.tsv"))
    for path in paths:
        if path.stem not in dictionary_ids:
            raise ContentError(f"{path}: dictionaries.tsv has no dictionary {path.stem!r}")
    for path in sorted(paths, key=lambda path: dictionary_ids.index(path.stem)):
        for row in read_tsv(path, columns):
            yield GlossaryRow(row.location, _build_sense(row, path.stem))


def _build_sense(row: TsvRow, dictionary_id: str) -> Sense:
    terms = split_terms(row["gloss_zh"])
    if not terms:
        raise ContentError(f"{row.location}: gloss_zh has no term")
    sense = Sense(row["headword"], dictionary_id, row["pos"], terms, GLOSSARY_SOURCE_ID)
    if "definition_en" not in row.cells:
        return sense
    example = ExampleRecord(row["example_en"], row["example_zh"], GLOSSARY_SOURCE_ID)
    return sense._replace(definition=row["definition_en"], examples=(example,))
