"""The biographical dictionary, scientists.tsv."""

import re
from dataclasses import dataclass
from pathlib import Path

from gewu.importers.content import ContentError
from gewu.importers.files import TsvRow, read_tsv
from gewu.importers.senses import GLOSSARY_SOURCE_ID, Sense

SCIENTISTS_DICTIONARY_ID = "scientists"
SCIENTIST_COLUMNS = (
    "name",
    "surname",
    "name_zh",
    "birth_year",
    "death_year",
    "nationality_zh",
    "description_zh",
    "description_en",
)

_YEAR = re.compile(r"(?P<circa>c\. )?(?P<number>-?[1-9]\d{0,3})")
# The biography is a note on the name, and a note holds neither parentheses nor a term separator.
_NOTE_PUNCTUATION = str.maketrans("（）；", "()，")


@dataclass(frozen=True, slots=True)
class Year:
    # Negative for BC.
    number: int
    is_approximate: bool

    def format_chinese(self) -> str:
        circa = "约" if self.is_approximate else ""
        era = "前" if self.number < 0 else ""
        return f"{circa}{era}{abs(self.number)}"


@dataclass(frozen=True, slots=True)
class Scientist:
    location: str
    surname: str
    birth_year: Year
    death_year: Year | None
    sense: Sense


def read_scientists(content_directory: Path) -> list[Scientist]:
    path = content_directory / "scientists.tsv"
    rows = read_tsv(path, SCIENTIST_COLUMNS, optional={"death_year"}) if path.exists() else []
    return [_build_scientist(row) for row in rows]


def _build_scientist(row: TsvRow) -> Scientist:
    birth_year = _parse_year(row, "birth_year")
    death_year = _parse_year(row, "death_year") if row["death_year"] else None
    dates = f"{birth_year.format_chinese()}—{death_year.format_chinese() if death_year else ''}"
    biography = f"{dates}，{row['nationality_zh']}。{row['description_zh']}"
    sense = Sense(
        headword=row["name"],
        dictionary_id=SCIENTISTS_DICTIONARY_ID,
        pos="n.",
        terms=(f"{row['name_zh']}（{biography.translate(_NOTE_PUNCTUATION)}）",),
        source_id=GLOSSARY_SOURCE_ID,
        definition=row["description_en"],
    )
    return Scientist(row.location, row["surname"], birth_year, death_year, sense)


def _parse_year(row: TsvRow, column: str) -> Year:
    match = _YEAR.fullmatch(row[column])
    if match is None:
        raise ContentError(
            f"{row.location}: {column} is {row[column]!r}; expected a year such as 1885 or c. -287"
        )
    return Year(int(match["number"]), is_approximate=bool(match["circa"]))
