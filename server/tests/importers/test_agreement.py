import pytest

from gewu.importers.agreement import AgreementRules, remove_disagreeing_terms
from tests.importers.factories import CONTENT_DIRECTORY, make_glossary_sense, make_sense

FIELD_IDS = {
    "electrical": "engineering",
    "medicine": "medicine",
    "economics": "economics",
    "words": "general",
}
GLOSSARY_SENSES = [
    make_glossary_sense("electrical", gloss, headword=headword)
    for headword, gloss in [
        ("forced response", "强迫响应"),
        ("free response", "自由响应"),
        ("impulse response", "冲激响应"),
        ("ramp response", "斜坡响应"),
        ("step response", "阶跃响应"),
        ("transient response", "瞬态响应"),
    ]
]
GENERAL_SENSES = [
    make_sense("words", "电压", headword="voltage"),
    make_sense("words", "回答", headword="response"),
    make_sense("words", "公众的", headword="public"),
    make_sense("words", "债务", headword="debt"),
]


def list_remaining_terms(sense):
    rules = AgreementRules.read_file(CONTENT_DIRECTORY / "rules/agreement.toml")
    senses = remove_disagreeing_terms([*GENERAL_SENSES, sense], GLOSSARY_SENSES, FIELD_IDS, rules)
    return [term for kept in senses if kept.headword == sense.headword for term in kept.terms]


@pytest.mark.parametrize(
    "headword", ["voltage response", "voltage responses", "response of voltage"]
)
def test_a_term_that_translates_each_word_stays(headword):
    sense = make_sense("electrical", "电压响应", headword=headword)

    assert list_remaining_terms(sense) == ["电压响应"]


@pytest.mark.parametrize(
    ("headword", "gloss"),
    [
        pytest.param("voltage response", "电压回答", id="everyday sense"),
        pytest.param("voltage response", "电压", id="truncated term"),
        pytest.param("voltage response", "差动电压响应", id="surplus characters"),
        pytest.param("voltage responce", "电压响应", id="misspelled headword"),
        pytest.param("public response", "公众响应", id="off subject"),
    ],
)
def test_a_doubtful_term_is_removed(headword, gloss):
    assert list_remaining_terms(make_sense("electrical", gloss, headword=headword)) == []


@pytest.mark.parametrize(
    ("dictionary_id", "source_id"), [("medicine", "ecdict"), ("electrical", "naer")]
)
def test_other_fields_and_sources_are_not_checked(dictionary_id, source_id):
    sense = make_sense(dictionary_id, "倍增极", headword="dynode", source_id=source_id)

    assert list_remaining_terms(sense) == ["倍增极"]


def test_a_contracted_term_stays_in_a_character_level_field():
    sense = make_sense("economics", "公债", headword="public debt")

    assert list_remaining_terms(sense) == ["公债"]


@pytest.mark.parametrize(
    ("headword", "gloss"),
    [
        pytest.param("public debt", "公种债务", id="mistyped character"),
        pytest.param("public debt", "债务", id="untranslated word"),
        pytest.param("public dept", "公债", id="misspelled headword"),
        pytest.param("public response", "公众回答", id="off subject"),
        pytest.param("debtage", "债务", id="word that no other dictionary has"),
    ],
)
def test_a_doubtful_term_is_removed_from_a_character_level_field(headword, gloss):
    assert list_remaining_terms(make_sense("economics", gloss, headword=headword)) == []
