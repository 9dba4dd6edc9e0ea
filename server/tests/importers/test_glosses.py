import pytest

from gewu.importers.glosses import parse_raw_gloss, simplify_characters, split_terms


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("分组, 包;数据包；分组", ("分组", "包", "数据包")),
        ("1,3-丁二烯, N,N-二甲基苯胺", ("1,3-丁二烯", "N,N-二甲基苯胺")),
        ("对价(英美法, 合同)", ("对价（英美法, 合同）",)),
        ("<美>卡车", ("（美）卡车",)),
        ("苯并[a]芘", ("苯并[a]芘",)),
        ("对...起诉", ("对…起诉",)),
    ],
)
def test_a_raw_gloss_is_split_into_terms(text, expected):
    assert parse_raw_gloss(text) == expected


@pytest.mark.parametrize(
    "damaged_term", ["氯\ue143嗪", "氯┭嗪", "蜡Ж法", "枞油ㄅ", "2-羟-", "纤维(高强", "see hull"]
)
def test_a_damaged_term_is_dropped(damaged_term):
    assert parse_raw_gloss(f"船体; {damaged_term}") == ("船体",)


def test_a_separator_inside_a_note_does_not_split_the_term():
    assert split_terms("对价（合同；英美法）；约因") == ("对价（合同；英美法）", "约因")


def test_characters_that_are_valid_in_both_scripts_are_not_simplified():
    assert simplify_characters("槓桿、乾坤、二噁英") == "杠杆、乾坤、二噁英"
