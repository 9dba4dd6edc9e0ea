import pytest

from gewu.importers.merging import merge_senses
from tests.importers.factories import make_glossary_sense, make_sense

FIELD_IDS = {"networks": "it", "ai": "it", "ships": "ships", "words": "general"}


def merge_glosses(*senses):
    merged = merge_senses(senses, FIELD_IDS)
    return [(sense.dictionary_id, "；".join(sense.terms)) for sense in merged]


def test_the_first_row_of_a_field_takes_the_variants_of_later_ones():
    glosses = merge_glosses(
        make_glossary_sense("networks", "时延；延迟"), make_glossary_sense("ai", "延迟；延时")
    )

    assert glosses == [("networks", "时延；延迟；延时")]


def test_a_row_with_another_standard_term_stays_a_separate_sense():
    glosses = merge_glosses(
        make_glossary_sense("networks", "令牌"), make_glossary_sense("ai", "词元；令牌")
    )

    assert glosses == [("networks", "令牌"), ("ai", "词元")]


def test_two_fields_may_use_the_same_term():
    glosses = merge_glosses(make_sense("networks", "节点"), make_sense("ships", "节点"))

    assert glosses == [("networks", "节点"), ("ships", "节点")]


def test_a_verb_with_its_own_example_survives_the_noun():
    senses = [make_glossary_sense("ships", "横摇"), make_glossary_sense("ships", "横摇", pos="v.")]

    assert merge_senses(senses, FIELD_IDS) == senses


@pytest.mark.parametrize("source_id", ["ecdict", "cedict"])
def test_the_glossary_supersedes_an_unedited_source_in_its_field(source_id):
    glosses = merge_glosses(
        make_glossary_sense("networks", "防火墙"),
        make_sense("ai", "防火墙；隔离", source_id=source_id),
    )

    assert glosses == [("networks", "防火墙")]


def test_an_expert_term_follows_the_glossary():
    glosses = merge_glosses(
        make_glossary_sense("networks", "时间戳"), make_sense("ai", "时戳", source_id="naer")
    )

    assert glosses == [("networks", "时间戳"), ("ai", "时戳")]


def test_a_word_keeps_its_everyday_senses_after_the_academic_one():
    glosses = merge_glosses(
        make_glossary_sense("words", "新颖的", pos="adj."), make_sense("words", "小说")
    )

    assert glosses == [("words", "新颖的"), ("words", "小说")]


def test_an_unrelated_sense_of_a_glossary_phrase_is_dropped_in_other_fields():
    glosses = merge_glosses(
        make_glossary_sense("ships", "方形系数", headword="block coefficient"),
        make_sense("ai", "嵌段共聚物", headword="block coefficient"),
    )

    assert glosses == [("ships", "方形系数")]


def test_a_general_abbreviation_of_the_glossary_supersedes_an_unedited_one():
    glosses = merge_glosses(
        make_glossary_sense("words", "图形处理器", pos="abbr."),
        make_sense("words", "地面动力装置", pos="abbr."),
    )

    assert glosses == [("words", "图形处理器")]
