import pytest
from sqlalchemy import text

from gewu.catalogue.counts import build_count_tables
from gewu.catalogue.search_keys import fill_missing_search_keys
from gewu.catalogue.service import find_entries, is_published_text
from tests.factories import create_dictionary, create_entry


@pytest.mark.parametrize(
    ("candidate", "expected"),
    [("router", True), ("It routes.", True), ("rou-ter", False), ("tort", False), ("Sue.", False)],
)
def test_only_published_headwords_and_examples_are_published_text(session, candidate, expected):
    create_entry(session, "router", example_en="It routes.")
    create_dictionary(session, "law", is_published=False)
    create_entry(session, "tort", dictionary_id="law", example_en="Sue.")

    assert is_published_text(session, candidate) is expected


def test_a_renamed_headword_gets_a_new_search_key(session):
    create_entry(session, "ruoter", example_en="It routes.")

    session.execute(text("UPDATE entries SET headword = 'router'"))
    fill_missing_search_keys(session)

    assert [entry.id for entry in find_entries(session, "router")] == ["networks:router"]


def test_counts_are_grouped_and_totalled(session):
    create_entry(session, "router", source_id="ecdict")
    create_entry(session, "switch", source_id="ecdict")
    create_entry(session, "hub", source_id="glossary")

    *_, source_table = build_count_tables(session)

    sources, entry_counts, _ = (list(column.cells) for column in source_table.columns)
    assert (sources, entry_counts) == (["ecdict", "glossary", "Total"], ["2", "1", "3"])
