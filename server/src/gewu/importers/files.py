"""Readers for text, TSV and TOML files, whose errors name the file."""

import tomllib
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import Self

from pydantic import BaseModel, ConfigDict, ValidationError

from gewu.importers.content import ContentError


@dataclass(frozen=True, slots=True)
class TsvRow:
    # "path:line", the prefix of every message about the row.
    location: str
    cells: dict[str, str]

    def __getitem__(self, column: str) -> str:
        return self.cells[column]


class TomlModel(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)

    @classmethod
    def read_file(cls, path: Path) -> Self:
        try:
            return cls.model_validate(tomllib.loads(read_text_file(path)))
        except (tomllib.TOMLDecodeError, ValidationError) as error:
            raise ContentError(f"{path}: {error}") from error


def read_tsv(path: Path, columns: Sequence[str], optional: Collection[str] = ()) -> list[TsvRow]:
    """Read an unquoted TSV file whose header is `columns`. Only `optional` cells may be empty.

    Raises a ContentError that lists every malformed line.
    """
    lines = [
        (f"{path}:{line_number}", [" ".join(cell.split()) for cell in line.rstrip().split("\t")])
        for line_number, line in enumerate(read_text_file(path).split("\n"), start=1)
        if line.strip()
    ]
    if not lines or lines[0][1] != list(columns):
        raise ContentError(f"{path}:1: expected the tab-separated header {', '.join(columns)}")

    errors = [
        f"{location}: {error}"
        for location, cells in lines[1:]
        if (error := _find_cell_error(cells, columns, optional))
    ]
    if errors:
        raise ContentError("\n".join(errors))
    return [TsvRow(location, _name_cells(cells, columns)) for location, cells in lines[1:]]


def _name_cells(cells: Sequence[str], columns: Sequence[str]) -> dict[str, str]:
    return dict.fromkeys(columns, "") | dict(zip(columns, cells, strict=False))


def _find_cell_error(
    cells: Sequence[str], columns: Sequence[str], optional: Collection[str]
) -> str | None:
    if len(cells) > len(columns):
        return f"expected {len(columns)} cells, found {len(cells)}"
    for column, cell in _name_cells(cells, columns).items():
        if not cell and column not in optional:
            return f"{column} is empty"
        if not cell.isprintable():
            return f"{column} has an invisible character: {cell!r}"
        if cell.startswith('"') and cell.endswith('"'):
            return f"{column} is enclosed in quotes; save the file without quoting"
    return None


def read_text_file(path: Path) -> str:
    try:
        return path.read_text(encoding="utf-8-sig")
    except (OSError, UnicodeDecodeError) as error:
        raise ContentError(f"{path}: cannot be read as UTF-8 text: {error}") from error
