import pytest

from gewu.importers.phonetics.accents import derive_uk_ipa, derive_us_ipa
from gewu.importers.phonetics.headwords import HeadwordTranscriber
from gewu.importers.phonetics.notation import convert_arpabet, convert_ecdict_phonetic
from gewu.importers.phonetics.words import PronunciationRules, WordTranscriber
from tests.importers.factories import CONTENT_DIRECTORY


@pytest.fixture
def transcriber():
    phonetics = {
        "block": "blɒk",
        "chain": "tʃein",
        "filter": "'filtә",
        "five": "faiv",
        "two": "tu:",
    }
    rules = PronunciationRules.read_file(CONTENT_DIRECTORY / "rules/pronunciation.toml")
    return HeadwordTranscriber(WordTranscriber(phonetics, {"ram": "R AE1 M"}, rules), rules)


@pytest.mark.parametrize(
    ("phonetic", "expected"),
    [
        ("'prәutәkɒl", "ˈprəʊtəkɒl"),
        ("'єәbɒ:n", "ˈeəbɔːn"),
        (".retri'bju:ʃәn", "ˌretrɪˈbjuːʃən"),
        ("'ru:tә(r), 'raj-", "ˈruːtə"),
        ("'snәjkri:p", "ˈsnəʊkriːp"),
        ("'tʃili", "ˈtʃɪli"),
        ("'mi:diәm", "ˈmiːdiəm"),
        ("^\\\\:l", "ɡɜːl"),
        ("-tәns", None),
        ("ˈf?:m", None),
    ],
)
def test_ecdict_notation_becomes_modern_ipa(phonetic, expected):
    assert convert_ecdict_phonetic(phonetic) == expected


@pytest.mark.parametrize(
    ("arpabet", "expected"),
    [
        ("N EH1 T W ER2 K", "ˈnetwɜːrk"),
        ("K AH0 M P Y UW1 T ER0", "kəmˈpjuːtər"),
        ("EH2 N JH AH0 N IH1 R", "ˌendʒəˈnɪr"),
        ("L IH1 B ER0 T IY2", "ˈlɪbərti"),
        ("S T R IY1 M", "striːm"),
    ],
)
def test_arpabet_becomes_ipa_with_stress_before_the_syllable(arpabet, expected):
    assert convert_arpabet(arpabet) == expected


ACCENT_PAIRS = [
    ("server", "ˈsɜːvə", "ˈsɜːrvər"),
    ("protocol", "ˈprəʊtəkɒl", "ˈproʊtəkɑːl"),
    ("carbon", "ˈkɑːbən", "ˈkɑːrbən"),
    ("wireless", "ˈwaɪələs", "ˈwaɪərləs"),
    ("gear", "ɡɪə", "ɡɪr"),
]


@pytest.mark.parametrize(("word", "uk_ipa", "us_ipa"), ACCENT_PAIRS)
def test_the_us_accent_is_derived_from_the_uk_one(word, uk_ipa, us_ipa):
    assert derive_us_ipa(uk_ipa, word) == us_ipa


@pytest.mark.parametrize(("word", "uk_ipa", "us_ipa"), ACCENT_PAIRS)
def test_the_uk_accent_is_derived_from_the_us_one(word, uk_ipa, us_ipa):
    assert derive_uk_ipa(us_ipa, word) == uk_ipa


@pytest.mark.parametrize(
    ("headword", "uk_ipa", "us_ipa"),
    [
        ("block filter", "blɒk ˈfɪltə", "blɑːk ˈfɪltər"),
        ("blockchain", "ˈblɒktʃeɪn", "ˈblɑːktʃeɪn"),
        ("unblocked", "ˌʌnˈblɒkt", "ˌʌnˈblɑːkt"),
        ("filtering", "ˈfɪltərɪŋ", "ˈfɪltərɪŋ"),
        ("NRZ", "ˌen ɑː ˈzed", "ˌen ɑːr ˈziː"),
        ("5G", "faɪv dʒiː", "faɪv dʒiː"),
        ("RAM", "ræm", "ræm"),
    ],
)
def test_a_headword_is_composed_from_its_parts(transcriber, headword, uk_ipa, us_ipa):
    assert transcriber.compose_headword(headword) == (uk_ipa, us_ipa)


def test_a_phrase_with_an_unknown_word_has_no_transcription(transcriber):
    assert transcriber.compose_headword("Zorvath filter") is None


def test_a_correction_may_give_each_accent_its_own_transcription(transcriber):
    assert transcriber.look_up_headword("router") == ("ˈruːtə", "ˈraʊtər")


def test_an_element_symbol_in_a_formula_is_read_letter_by_letter(transcriber):
    assert transcriber.compose_headword("Na2S").uk == "ˌen ˈeɪ tuː es"
