from dataclasses import replace

import pytest

from gewu.importers.content import ContentError
from gewu.importers.pipeline import read_content
from tests.importers.factories import (
    make_ecdict_row,
    write_cedict,
    write_ecdict,
    write_tsv,
    write_wordnet_nouns,
)


def read_senses(paths):
    return {
        entry.id: [f"{sense.pos} {sense.gloss_zh}" for sense in entry.senses]
        for entry in read_content(paths).entries
    }


def test_a_row_is_split_by_subject_and_part_of_speech(paths):
    write_ecdict(paths, make_ecdict_row("packet", r"n. 小包\nvt. 打包\nvi. 包装\n[医] 药包, 小袋"))

    assert read_senses(paths) == {
        "medicine:packet": ["n. 药包；小袋"],
        "general-words:packet": ["n. 小包", "v. 打包；包装"],
    }


@pytest.mark.parametrize(
    "translation",
    [
        "[网络] 琥珀绿",
        "[地名] [美国] 特里戈",
        "n. (Darnay)人名；(法)达尔奈",
        "n. 协议（protocol的复数）",
        r"(tuple 的复数) n. 元组\n[计] 元组",
        "n. lieutenant general",
    ],
)
def test_a_noise_row_gives_no_entry(paths, translation):
    write_ecdict(paths, make_ecdict_row("word", translation))

    assert read_senses(paths) == {}


@pytest.mark.parametrize(
    ("word", "translation", "expected"),
    [
        ("gpu", "abbr. 地面动力装置（ground power unit）", "GPU"),
        ("bsa", "[=bovine serum albumin]牛血清白蛋白", "BSA"),
        ("approx", "abbr. 大约（Approximate）", "approx"),
        ("CORE", "n. 核心", "core"),
        ("london", "n. 伦敦", "London"),
    ],
)
def test_the_case_of_a_headword_is_restored(paths, word, translation, expected):
    write_wordnet_nouns(paths, ("core", "the center"), ("London", "a city"))
    write_ecdict(paths, make_ecdict_row(word, translation, bnc=9000))

    assert [entry.headword for entry in read_content(paths).entries] == [expected]


def test_the_row_of_an_inflected_form_becomes_an_alias_of_its_lemma(paths):
    write_ecdict(
        paths, make_ecdict_row("model", "v. 建模"), make_ecdict_row("modeled", "model的过去式")
    )

    (entry,) = read_content(paths).entries

    assert (entry.headword, entry.aliases) == ("model", ("modeled",))


def test_an_unattested_plural_does_not_hide_its_common_lemma(paths):
    write_ecdict(
        paths,
        make_ecdict_row("approach", "n. 方法", bnc=500, exchange="s:approaches"),
        make_ecdict_row("approaches", "n. 处理", tag="ielts", exchange="0:approach/1:s"),
    )

    assert read_senses(paths) == {"general-words:approach": ["n. 方法"]}


def test_a_compound_adjective_of_common_words_is_general_english(paths):
    write_ecdict(
        paths,
        make_ecdict_row("high", "a. 高的", bnc=100),
        make_ecdict_row("quality", "n. 质量", bnc=500),
        make_ecdict_row("high-quality", "a. 高质量的"),
    )

    assert "general-words:high-quality" in read_senses(paths)


def test_a_misspelled_form_does_not_become_an_alias(paths):
    write_ecdict(
        paths,
        make_ecdict_row("occur", "v. 发生", bnc=700, exchange="p:occurred"),
        make_ecdict_row("occured", "occur的过去式"),
    )

    assert read_content(paths).entries[0].aliases == ()


@pytest.mark.parametrize(
    ("word", "translation"),
    [("the-", "art. 这"), ("U-S", "abbr. 上级"), ("at(unit price)", "[化] 单价")],
)
def test_a_noise_row_with_the_search_key_of_a_word_gives_no_entry(paths, word, translation):
    write_ecdict(paths, make_ecdict_row(word, translation))

    assert read_senses(paths) == {}


@pytest.mark.parametrize("translation", ["vt.vi. 裂开", "v. 裂开；rive的过去分词"])
def test_a_grammar_note_is_not_part_of_the_gloss(paths, translation):
    write_ecdict(paths, make_ecdict_row("riven", translation, bnc=9000))

    assert read_senses(paths) == {"general-words:riven": ["v. 裂开"]}


def test_a_wording_correction_applies_only_to_its_headwords(paths):
    write_ecdict(
        paths,
        make_ecdict_row("subprogram", "n. 子程式"),
        make_ecdict_row("equation", "n. 方程式"),
    )

    assert list(read_senses(paths).values()) == [["n. 方程式"], ["n. 子程序"]]


def test_chi_squared_is_not_split_at_its_superscript(paths):
    write_ecdict(paths, make_ecdict_row("chi-square test", "n. χ, 2检验; 卡方检验"))

    assert list(read_senses(paths).values()) == [["n. χ²检验；卡方检验"]]


def test_a_word_loses_the_senses_of_an_acronym_with_its_spelling(paths):
    write_ecdict(paths, make_ecdict_row("it", r"pron. 它\n[计] 信息论", bnc=9))

    assert read_senses(paths) == {"general-words:it": ["pron. 它"]}


@pytest.mark.parametrize(
    ("definitions", "expected"), [(["a unit of power"], "a unit of power"), (["one", "two"], None)]
)
def test_only_an_unambiguous_wordnet_definition_is_attached(paths, definitions, expected):
    write_wordnet_nouns(paths, *(("watt", definition) for definition in definitions))
    write_ecdict(paths, make_ecdict_row("watt", "n. 瓦特", bnc=9000))

    assert read_content(paths).entries[0].senses[0].gloss_en == expected


def test_a_labeled_cedict_definition_becomes_a_headword(paths):
    write_cedict(
        paths, {"指针": ["needle", "(computing) pointer"], "指标": "(Tw) (computing) pointer"}
    )

    assert read_senses(paths) == {"computing:pointer": ["n. 指针"]}


def test_naer_gives_the_simplified_mainland_term_with_its_optional_characters(paths, tmp_path):
    text = "英文名詞,中文名稱,中國大陸譯名\n<i>adaptive</i> fin {AF},調適鰭,[自]適應鰭【動】\n"
    (tmp_path / "海洋科學名詞-兩岸造船工程壓縮檔_0.csv").write_text(text, encoding="utf-8")

    assert read_senses(replace(paths, naer_directory=tmp_path)) == {
        "naval-architecture:adaptive fin": ["n. 自适应鳍；适应鳍"]
    }


def test_a_naer_directory_without_term_lists_is_refused(paths, tmp_path):
    with pytest.raises(ContentError, match="none of the NAER files"):
        read_content(replace(paths, naer_directory=tmp_path))


def test_a_tatoeba_sentence_illustrates_the_sense_that_its_translation_uses(paths, tmp_path):
    write_ecdict(paths, make_ecdict_row("book", r"n. 书\nv. 预订"))
    write_tsv(tmp_path / "cmn.txt", ["I want to book a room.", "我想预订房间。", "tatoeba.org #1"])

    (entry,) = read_content(replace(paths, tatoeba_file=tmp_path / "cmn.txt")).entries

    attributions = [[example.attribution for example in sense.examples] for sense in entry.senses]
    assert attributions == [[], ["tatoeba.org #1"]]
