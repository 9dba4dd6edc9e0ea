"""The app's tests read this writer's packs, so they cover what each index finds."""

import json
import sqlite3
from contextlib import closing

import pytest

from gewu.catalogue.records import (
    DictionaryRecord,
    EntryRecord,
    InflectionRecord,
    SenseRecord,
    SourceRecord,
)
from gewu.packs.format.writer import PACK_FORMAT_VERSION, PackMetadata, write_pack

METADATA = PackMetadata(
    DictionaryRecord("networks", "it", "网络词典", "Networks", "", "", sort_index=3),
    content_version=7,
    sources=(SourceRecord("cedict", "词典", "CC-CEDICT", "CC BY-SA 4.0", "MDBG", None, False),),
)


@pytest.fixture
def pack_path(tmp_path):
    return tmp_path / "pack.sqlite"


def build_entry(headword, gloss_zh="网络", source_id="cedict", **fields):
    return EntryRecord("networks", headword, (SenseRecord("n.", gloss_zh, source_id),), **fields)


def select_rows(pack_path, sql):
    with closing(sqlite3.connect(pack_path)) as connection:
        return connection.execute(sql).fetchall()


def test_bytes_do_not_depend_on_the_order_of_entries(tmp_path):
    entries = [build_entry("router", "路由器"), build_entry("AM", "调幅"), build_entry("am", "是")]

    write_pack(tmp_path / "first", METADATA, entries)
    write_pack(tmp_path / "second", METADATA, reversed(entries))

    assert (tmp_path / "first").read_bytes() == (tmp_path / "second").read_bytes()


def test_metadata_holds_versions_licence_and_attribution(pack_path):
    write_pack(pack_path, METADATA, [])

    metadata = json.loads(select_rows(pack_path, "SELECT json FROM metadata")[0][0])

    assert metadata["formatVersion"] == PACK_FORMAT_VERSION
    assert metadata["contentVersion"] == 7
    assert metadata["sources"][0]["licence"] == "CC BY-SA 4.0"
    assert metadata["sources"][0]["attribution"] == "MDBG"


def test_entries_are_ranked_by_frequency_with_suspected_misspellings_last(pack_path):
    entries = [
        build_entry("protocal", frequency=20, is_suspected_misspelling=True),
        build_entry("mutex", frequency=10),
        build_entry("network", frequency=50),
    ]

    write_pack(pack_path, METADATA, entries)

    rows = select_rows(pack_path, "SELECT headword FROM entries ORDER BY rank")
    assert rows == [("network",), ("mutex",), ("protocal",)]


def test_inflections_that_equal_the_headword_are_indexed_once(pack_path):
    inflections = (InflectionRecord("past", "put"), InflectionRecord("pastParticiple", "put"))

    write_pack(pack_path, METADATA, [build_entry("put", inflections=inflections)])

    assert select_rows(pack_path, "SELECT search_key FROM search_keys") == [("put",)]


def test_only_traditional_characters_that_lead_to_a_gloss_are_stored(pack_path):
    write_pack(pack_path, METADATA, [build_entry("bandwidth", "带宽")])

    rows = select_rows(pack_path, "SELECT traditional, simplified FROM traditional_characters")

    assert dict(rows) == {"帶": "带", "寬": "宽"}


def test_an_existing_file_is_replaced(pack_path):
    write_pack(pack_path, METADATA, [build_entry("hub")])

    write_pack(pack_path, METADATA, [build_entry("switch")])

    assert select_rows(pack_path, "SELECT headword FROM entries") == [("switch",)]


def test_a_sense_from_an_uncredited_source_is_refused(pack_path):
    with pytest.raises(ValueError, match="source_id 'unknown'"):
        write_pack(pack_path, METADATA, [build_entry("hub", source_id="unknown")])

    assert not pack_path.exists()
