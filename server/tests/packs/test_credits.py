import pytest

from gewu.catalogue.records import EntryRecord, ExampleRecord, SenseRecord
from gewu.packs.credits import list_credited_source_ids

TATOEBA_EXAMPLES = (ExampleRecord("A cell.", "细胞。", "tatoeba"),)


@pytest.mark.parametrize(
    ("sense", "ipa_us", "expected"),
    [
        (SenseRecord("n.", "细胞", "ecdict", "A unit."), None, {"ecdict", "wordnet"}),
        (SenseRecord("n.", "细胞", "glossary", "A unit."), None, {"glossary"}),
        (SenseRecord("n.", "细胞", "glossary"), "sel", {"glossary", "ecdict", "cmudict"}),
        (SenseRecord("n.", "细胞", "editor", "A unit."), "sel", {"editor"}),
        (SenseRecord("n.", "细胞", "cedict", None, TATOEBA_EXAMPLES), None, {"cedict", "tatoeba"}),
    ],
)
def test_a_pack_credits_the_sources_of_every_part_of_an_entry(sense, ipa_us, expected):
    entry = EntryRecord("biology", "cell", (sense,), ipa_us=ipa_us)

    assert list_credited_source_ids([entry]) == expected
