from itertools import permutations

import pytest

from gewu.importers.pipeline import read_content
from tests.importers.factories import (
    make_ecdict_row,
    make_full_row,
    write_daily_words,
    write_ecdict,
    write_glossary,
    write_scientist,
)


def read_book_entry_ids(paths, book_id):
    (book,) = (book for book in read_content(paths).word_books if book.id == book_id)
    return [item.entry_id for item in book.items]


def test_a_misspelling_is_flagged_but_a_glossary_word_never_is(paths):
    write_ecdict(
        paths,
        make_ecdict_row("protocol", "n. 协议", bnc=4000),
        make_ecdict_row("protocal", "n. 协议"),
        make_ecdict_row("protocoll", "n. 协议"),
    )
    write_glossary(paths, "computer-networks", make_full_row("protocoll", "协议"))

    entries = read_content(paths).entries

    assert [entry.headword for entry in entries if entry.is_suspected_misspelling] == ["protocal"]


def test_a_superlative_near_a_frequent_word_is_not_flagged(paths):
    write_ecdict(
        paths,
        make_ecdict_row("true", "a. 真实的", bnc=400, exchange="t:truest"),
        make_ecdict_row("trust", "n. 真实可信", bnc=900),
        make_ecdict_row("truest", "a. 最真实的"),
    )

    assert not any(entry.is_suspected_misspelling for entry in read_content(paths).entries)


def test_a_core_term_ranks_between_a_common_word_and_an_obscure_one(paths):
    write_ecdict(
        paths,
        make_ecdict_row("mute", "a. 哑的", bnc=900),
        make_ecdict_row("mutch", "n. 帽", bnc=45000),
    )
    write_glossary(paths, "computing", make_full_row("mutex", "互斥锁"))

    entries = sorted(read_content(paths).entries, key=lambda entry: -entry.frequency)

    assert [entry.headword for entry in entries] == ["mute", "mutex", "mutch"]


def test_each_accent_comes_from_its_own_source(paths):
    write_ecdict(paths, make_ecdict_row("lever", "n. 杠杆", phonetic="'li:vә"))
    paths.cmudict_file.write_text('  "lever": "L EH1 V ER0",\n  "lever(2)": "L IY1 V ER0"\n')

    (entry, *_) = read_content(paths).entries

    assert (entry.ipa_uk, entry.ipa_us) == ("ˈliːvə", "ˈlevər")


def test_a_book_follows_a_shared_term_to_the_dictionary_that_kept_it(paths):
    write_glossary(paths, "computer-networks", make_full_row("SLA", "服务等级协议"))
    write_glossary(
        paths,
        "cloud-computing",
        make_full_row("VM", "虚拟机"),
        make_full_row("SLA", "服务等级协议"),
    )

    assert read_book_entry_ids(paths, "cloud") == ["cloud-computing:VM", "computer-networks:SLA"]


def test_a_book_leaves_out_a_word_without_phonetics(paths):
    write_glossary(paths, "cloud-computing", make_full_row("zorvath"), make_full_row("VM"))

    assert read_book_entry_ids(paths, "cloud") == ["cloud-computing:VM"]


def test_the_starter_book_is_cut_to_100_words(paths):
    rows = [make_full_row("".join(letters)) for letters in permutations("ABCDE")]
    write_glossary(paths, "computer-networks", *rows)

    assert len(read_book_entry_ids(paths, "starter")) == 100


def test_an_exam_book_is_ordered_by_frequency_with_school_words_last(paths):
    write_ecdict(
        paths,
        make_ecdict_row("abide", "v. 遵守", tag="cet4", bnc=8000),
        make_ecdict_row("apple", "n. 苹果", tag="zk cet4", bnc=100),
        make_ecdict_row("sector", "n. 部门", tag="cet4", bnc=900),
    )

    assert read_book_entry_ids(paths, "cet4") == [
        "general-words:sector",
        "general-words:abide",
        "general-words:apple",
    ]


def test_daily_words_rotate_through_the_subjects(paths):
    write_glossary(paths, "deep-learning", make_full_row("epoch"), make_full_row("token"))
    write_glossary(paths, "naval-architecture", make_full_row("hull"))
    write_daily_words(
        paths, "ai", ["deep-learning", "epoch", "注"], ["deep-learning", "token", "注"]
    )
    write_daily_words(paths, "ships", ["naval-architecture", "hull", "注"])

    words = read_content(paths).daily_words

    assert [word.entry.headword for word in words] == ["epoch", "hull", "token"]


def test_two_subjects_of_one_field_do_not_follow_each_other_in_the_rotation(paths):
    for dictionary_id, headword in [
        ("big-data", "shard"),
        ("deep-learning", "epoch"),
        ("naval-architecture", "hull"),
    ]:
        write_glossary(paths, dictionary_id, make_full_row(headword))
        write_daily_words(paths, dictionary_id, [dictionary_id, headword, "注"])

    assert [word.field_id for word in read_content(paths).daily_words] == ["it", "ships", "it"]


def test_a_glossary_term_is_found_by_its_other_spelling(paths):
    write_glossary(paths, "computer-networks", make_full_row("fiber channel"))

    assert read_content(paths).entries[0].aliases == ("fibre channel",)


def test_a_scientist_is_found_by_surname(paths):
    write_scientist(paths)

    assert read_content(paths).entries[0].aliases == ("Bohr",)


@pytest.mark.parametrize(
    ("birth_year", "death_year", "dates"),
    [("1885", "1962", "1885—1962"), ("1950", "", "1950—"), ("c. -287", "-212", "约前287—前212")],
)
def test_a_biography_is_a_note_on_the_chinese_name(paths, birth_year, death_year, dates):
    write_scientist(paths, birth_year=birth_year, death_year=death_year)

    assert read_content(paths).entries[0].senses[0].gloss_zh == f"玻尔（{dates}，丹麦。物理学家。）"


def test_optional_sources_are_not_credited_unless_imported(paths):
    source_ids = [source.id for source in read_content(paths).sources]

    assert source_ids == ["glossary", "editor", "ecdict", "cedict", "wordnet", "cmudict"]


def test_a_model_edited_row_is_credited_to_the_glossary(paths):
    write_ecdict(
        paths,
        make_ecdict_row("the", "art. 那", bnc=1),
        make_ecdict_row("hull", "n. 外壳", bnc=7000),
    )

    entries = read_content(paths).entries

    source_ids = {entry.headword: entry.senses[0].source_id for entry in entries}
    assert source_ids == {"the": "glossary", "hull": "ecdict"}


def test_a_name_with_a_misplaced_apostrophe_is_flagged(paths):
    write_ecdict(paths, make_ecdict_row("Reynold's number", "[医] 雷诺氏数"))
    write_glossary(paths, "aerodynamics", make_full_row("Reynolds number", "雷诺数"))

    entries = read_content(paths).entries

    flagged_headwords = [entry.headword for entry in entries if entry.is_suspected_misspelling]
    assert flagged_headwords == ["Reynold's number"]


def test_an_archaic_form_is_not_an_alias(paths):
    write_ecdict(
        paths,
        make_ecdict_row("gin", "n. 杜松子酒", bnc=8000),
        make_ecdict_row("gan", "v. [古语]开始；着手（gin的过去式）"),
    )

    assert [entry.aliases for entry in read_content(paths).entries] == [()]


def test_a_derivative_with_its_own_entry_is_not_an_alias_of_its_stem(paths):
    write_ecdict(
        paths,
        make_ecdict_row("normalise", "v. 使正常化", bnc=24000),
        make_ecdict_row("normalisation", "n. normalise的变形", bnc=27000),
        make_ecdict_row("normalization", "n. 正常化", bnc=15000),
    )

    assert [entry.aliases for entry in read_content(paths).entries] == [(), ()]
