"""Fuzzes the source parsers with the fragments that their notations consist of."""

from contextlib import suppress

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from gewu.importers.content import ContentError
from gewu.importers.corrections import read_corrections
from gewu.importers.files import read_tsv
from gewu.importers.glosses import TERM_SEPARATOR, contains_chinese, parse_raw_gloss, split_terms
from gewu.importers.phonetics.notation import PRIMARY_STRESS, convert_ecdict_phonetic
from gewu.importers.sources.cedict import read_cedict
from gewu.importers.sources.cmudict import read_cmudict
from gewu.importers.sources.ecdict import read_ecdict
from gewu.importers.sources.ecdict_case import CaseRestorer
from gewu.importers.sources.naer import read_naer
from gewu.importers.sources.tatoeba import read_tatoeba
from gewu.importers.sources.wordnet import Synset, WordNet, read_wordnet
from tests.importers.factories import (
    CONTENT_DIRECTORY,
    make_ecdict_row,
    write_cedict,
    write_ecdict,
    write_wordnet_nouns,
)

CORRECTIONS = read_corrections(CONTENT_DIRECTORY)
NAER_HEADER = "英文名詞,中國大陸譯名\n"


def join_fragments(*fragments):
    return st.lists(st.sampled_from(fragments), max_size=12).map("".join)


headwords = join_fragments("cell", "GPU", "to ", "(computing)", "<i>", *" ()[]-.';é1")
glosses = join_fragments(
    "分组", "網路", "[计]", "n. ", "abbr. ", r"\n", "cell的复数", "人名", *" ()（）[]<>,;；.a1=\t"
)
single_lines = st.text(
    st.characters(categories=["L", "N", "P", "S"], exclude_characters=';"('), min_size=1
)
# Each example overwrites the file of the one before, so they can share a directory.
seeded = settings(
    derandomize=True,
    deadline=None,
    max_examples=150,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


def assert_well_formed(senses):
    for sense in senses:
        assert sense.headword == " ".join(sense.headword.split()) != ""
        assert sense.terms
        assert all(map(contains_chinese, sense.terms))


def read_naer_file(path):
    return list(read_naer(path.parent, {path.name: "船"}))


@seeded
@given(glosses)
def test_parsed_terms_survive_joining_and_splitting(gloss):
    terms = parse_raw_gloss(gloss)

    assert split_terms(TERM_SEPARATOR.join(terms)) == terms


@seeded
@given(join_fragments(*"aeiouәɔ:',.()\\ bjrst"))
def test_a_transcription_has_at_most_one_primary_stress(phonetic):
    assert (convert_ecdict_phonetic(phonetic) or "").count(PRIMARY_STRESS) <= 1


@seeded
@given(word=st.just("cell") | headwords, translation=glosses, tag=st.sampled_from(["", "cet4"]))
def test_any_ecdict_row_gives_well_formed_senses(paths, word, translation, tag):
    write_ecdict(paths, make_ecdict_row(word, translation, tag=tag))

    ecdict = read_ecdict(paths.ecdict_file, {"计"}, CORRECTIONS, CaseRestorer(WordNet({}), []))

    assert_well_formed(ecdict.senses)


@seeded
@given(definition=headwords)
def test_any_cedict_definition_gives_well_formed_senses(paths, definition):
    write_cedict(paths, {"单元": definition})

    assert_well_formed(read_cedict(paths.cedict_file, {"computing"}))


@seeded
@given(english=headwords, chinese=glosses)
def test_any_naer_row_gives_well_formed_senses(tmp_path, english, chinese):
    path = tmp_path / "terms.csv"
    path.write_text(f'{NAER_HEADER}{english},"{chinese}"\n', encoding="utf-8")

    assert_well_formed(read_naer_file(path))


@seeded
@given(definition=single_lines)
def test_any_wordnet_definition_is_read_unchanged(paths, definition):
    write_wordnet_nouns(paths, ("cell", definition))

    assert read_wordnet(paths.wordnet_directory).get_synsets("cell") == [Synset("n.", definition)]


@seeded
@given(word=single_lines, comment=single_lines)
def test_any_cmudict_word_is_read_without_its_comment(paths, word, comment):
    paths.cmudict_file.write_text(f'  "{word}": "S EH1 L #{comment}",\n', encoding="utf-8")

    assert read_cmudict(paths.cmudict_file) == {word: "S EH1 L"}


@pytest.mark.parametrize(
    ("read_file", "header"),
    [
        pytest.param(read_tatoeba, "", id="Tatoeba"),
        pytest.param(read_naer_file, NAER_HEADER, id="NAER"),
        pytest.param(lambda path: read_tsv(path, ["headword"]), "headword\n", id="TSV"),
    ],
)
@seeded
@given(body=st.binary() | join_fragments(*'a包",\t\r\n\0').map(str.encode))
def test_any_bytes_are_read_or_refused_with_a_content_error(tmp_path, read_file, header, body):
    path = tmp_path / "source.txt"
    path.write_bytes(header.encode() + body)

    with suppress(ContentError):
        assert isinstance(read_file(path), list | dict)
