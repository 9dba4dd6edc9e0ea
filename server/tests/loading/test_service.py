from dataclasses import replace
from datetime import date

import pytest
from sqlalchemy import text

from gewu.catalogue.records import EntryRecord, ExampleRecord, InflectionRecord, SenseRecord
from gewu.daily.scheduling import fill_daily_items
from gewu.loading.service import load_content
from gewu.packs.snapshot import read_snapshot
from tests.loading.factories import build_content, build_entry

HUB = build_entry("hub", "集线器")
ROUTER = build_entry("router", "路由器")
REVISED_ROUTER = build_entry("router", "选路器")


def check_deferred_constraints(session):
    """Run the checks of a commit, which the test's transaction never reaches."""
    session.execute(text("SET CONSTRAINTS ALL IMMEDIATE; SET CONSTRAINTS ALL DEFERRED"))


def import_content(session, content):
    check_deferred_constraints(session)
    load_content(session, content)
    check_deferred_constraints(session)


def query_values(session, query):
    return sorted(session.scalars(text(query)))


@pytest.fixture(autouse=True)
def first_import(session):
    import_content(session, build_content(HUB, ROUTER))


def test_every_part_of_an_entry_round_trips_through_the_database(session):
    example = ExampleRecord('Type "C:\\N".', "输入\t路径。", "glossary", "A. Author")
    entry = EntryRecord(
        dictionary_id="networks",
        headword="C:\\N",
        senses=(
            SenseRecord("n.", "路径", "glossary", "A path.", (example, replace(example, en="B."))),
            SenseRecord("", "盘符", "glossary"),
        ),
        ipa_uk="siː",
        ipa_us="si",
        frequency=42,
        is_suspected_misspelling=True,
        lemma="C",
        inflections=(InflectionRecord("plural", 'C"s'),),
        aliases=("{a,b}", "NULL"),
        exam_tags=("cet4", "gre"),
    )

    import_content(session, build_content(entry))

    assert read_snapshot(session, "networks").entries == [entry]


def test_an_import_adds_changes_and_removes_entries(session):
    import_content(session, build_content(REVISED_ROUTER, build_entry("switch", "交换机")))

    assert query_values(session, "SELECT gloss_zh FROM senses") == ["交换机", "选路器"]


@pytest.mark.parametrize(("router", "expected"), [(ROUTER, []), (REVISED_ROUTER, ["networks"])])
def test_only_a_changed_dictionary_is_marked_for_a_build(session, router, expected):
    session.execute(text("DELETE FROM pack_build_requests"))

    import_content(session, build_content(HUB, router))

    assert query_values(session, "SELECT dictionary_id FROM pack_build_requests") == expected


def test_an_import_is_not_recorded_as_an_editors_change(session):
    import_content(session, build_content(REVISED_ROUTER))

    assert query_values(session, "SELECT row_id FROM editor_changes") == []


@pytest.mark.parametrize(
    ("edit", "query"),
    [
        ("UPDATE senses SET gloss_zh = '网关'", "SELECT gloss_zh FROM senses"),
        ("DELETE FROM senses", "SELECT gloss_zh FROM senses"),
        ("DELETE FROM word_books; DELETE FROM entries", "SELECT id FROM entries"),
        (
            "INSERT INTO spreadsheet_rows VALUES ('networks', 'a', '', '甲')",
            "SELECT id FROM entries",
        ),
        ("UPDATE dictionaries SET is_published = false", "SELECT is_published FROM dictionaries"),
        ("DELETE FROM word_books; DELETE FROM dictionaries", "SELECT id FROM dictionaries"),
        ("DELETE FROM word_book_items WHERE position = 1", "SELECT headword FROM word_book_items"),
        ("DELETE FROM word_books", "SELECT id FROM word_books"),
        ("UPDATE fields SET name_en = 'Computing'", "SELECT name_en FROM fields"),
        ("UPDATE sources SET licence = 'CC0'", "SELECT licence FROM sources"),
    ],
)
def test_an_import_preserves_an_editors_change(session, edit, query):
    session.execute(text(edit))
    edited_values = query_values(session, query)

    import_content(session, build_content(HUB, REVISED_ROUTER))

    assert query_values(session, query) == edited_values


def test_unedited_entries_of_the_same_dictionary_are_updated(session):
    session.execute(text("UPDATE senses SET gloss_zh = '中枢' WHERE entry_id = 'networks:hub'"))

    import_content(session, build_content(HUB, REVISED_ROUTER))

    assert query_values(session, "SELECT gloss_zh FROM senses") == ["中枢", "选路器"]


def test_an_entry_whose_change_record_is_deleted_is_restored(session):
    session.execute(text("UPDATE senses SET gloss_zh = '网关'"))
    session.execute(text("UPDATE entries SET import_checksum = NULL; DELETE FROM editor_changes"))

    import_content(session, build_content(HUB, ROUTER))

    assert query_values(session, "SELECT gloss_zh FROM senses") == ["路由器", "集线器"]


def test_an_entry_in_an_editors_book_is_not_removed(session):
    session.execute(text("UPDATE word_books SET title_en = 'First words'"))

    import_content(session, build_content(ROUTER))

    assert query_values(session, "SELECT headword FROM word_book_items") == ["hub", "router"]


def test_removing_an_entry_deletes_its_automatic_daily_items(session):
    fill_daily_items(session, date(2027, 3, 1))

    import_content(session, build_content(ROUTER))

    query = "SELECT DISTINCT entry_id FROM daily_items WHERE kind = 'word'"
    assert query_values(session, query) == ["networks:router"]


def test_a_dictionary_missing_from_the_content_is_removed(session):
    import_content(session, replace(build_content(), dictionaries=(), word_books=()))

    assert query_values(session, "SELECT id FROM dictionaries") == []
