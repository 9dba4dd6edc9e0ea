"""Small source files and values for the importer tests."""

import csv
import json
from pathlib import Path

from gewu.catalogue.records import ExampleRecord
from gewu.importers.glossary import FULL_COLUMNS
from gewu.importers.scientists import SCIENTIST_COLUMNS
from gewu.importers.senses import Sense

CONTENT_DIRECTORY = Path(__file__).parents[2] / "content"
ECDICT_HEADER = "word,phonetic,definition,translation,pos,collins,oxford,tag,bnc,frq,exchange"


def make_sense(dictionary_id, gloss, *, source_id="ecdict", pos="n.", headword="word"):
    return Sense(headword, dictionary_id, pos, tuple(gloss.split("；")), source_id)


def make_glossary_sense(dictionary_id, gloss, **changes):
    sense = make_sense(dictionary_id, gloss, source_id="glossary", **changes)
    return sense._replace(examples=(ExampleRecord("An example.", "例句。", "glossary"),))


def make_full_row(headword="router", gloss="路由器", *, pos="n.", example=None):
    return [headword, pos, gloss, "A definition.", example or f"Use the {headword}.", "例句。"]


def write_tsv(path, *rows):
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_text("".join("\t".join(row) + "\n" for row in rows), encoding="utf-8")


def write_glossary(paths, dictionary_id, *rows):
    write_tsv(paths.content_directory / f"glossary/{dictionary_id}.tsv", FULL_COLUMNS, *rows)


def write_daily_words(paths, subject, *rows):
    header = ["dictionary", "headword", "note"]
    write_tsv(paths.content_directory / f"daily/words/{subject}.tsv", header, *rows)


def write_scientist(paths, *, birth_year="1885", death_year="1962"):
    names = ["Niels Bohr", "Bohr", "玻尔"]
    row = [*names, birth_year, death_year, "丹麦", "物理学家。", "A physicist."]
    write_tsv(paths.content_directory / "scientists.tsv", SCIENTIST_COLUMNS, row)


def make_ecdict_row(word, translation, **cells):
    return {"word": word, "translation": translation, **cells}


def write_ecdict(paths, *rows):
    with paths.ecdict_file.open("w", encoding="utf-8", newline="") as file:
        writer = csv.DictWriter(file, ECDICT_HEADER.split(","))
        writer.writeheader()
        writer.writerows(rows)


def write_cedict(paths, meanings_by_word):
    rows = [
        [word, word, "pin1 yin1", meaning, [], []] for word, meaning in meanings_by_word.items()
    ]
    paths.cedict_file.write_text("export default " + json.dumps({"all": rows}))


def write_wordnet_nouns(paths, *synsets):
    lines = [
        f"{offset:08} 06 n 01 {word.replace(' ', '_')} 0 000 | {definition}  \n"
        for offset, (word, definition) in enumerate(synsets)
    ]
    (paths.wordnet_directory / "data.noun").write_text("  1 Licence text\n" + "".join(lines))
