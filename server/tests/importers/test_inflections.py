import pytest

from gewu.importers.inflections import Inflector
from gewu.importers.sources.ecdict import WordFacts

INFLECTOR = Inflector(
    {
        "matrix": WordFacts(4000, exchange="s:matrices"),
        "information": WordFacts(200),
        "route": WordFacts(1200, exchange="s:routes/i:routing"),
        "rout": WordFacts(15000, exchange="i:routing"),
        "leave": WordFacts(150, exchange="3:leaves"),
        "leaf": WordFacts(1500, exchange="s:leaves"),
        "number": WordFacts(150),
        "numb": WordFacts(9000, exchange="r:number"),
        "grind": WordFacts(4000, exchange="p:ground"),
        "ground": WordFacts(450, exchange="p:grounded/i:grinding/3:grinds"),
        "helix": WordFacts(17000, exchange="s:helixes"),
        "helice": WordFacts(30000, exchange="s:helices"),
        "over": WordFacts(100),
        "fit": WordFacts(900, exchange="p:fitted/d:fitted/i:fitting/3:fits"),
        "set": WordFacts(300, exchange="p:set/d:set/i:setting/3:sets"),
    },
    forms_by_lemma={"helix": ["helices"]},
)


@pytest.mark.parametrize(
    ("headword", "pos", "expected"),
    [
        ("ballast tank", "n.", ["ballast tanks"]),
        ("angle of attack", "n.", ["angles of attack"]),
        ("sparse matrix", "n.", ["sparse matrices"]),
        ("mutual information", "n.", []),
        ("deep learning", "n.", []),
        ("BGP", "abbr.", []),
        ("log in", "v.", ["logs in", "logged in", "logged in", "logging in"]),
        ("fine-tune", "v.", ["fine-tunes", "fine-tuned", "fine-tuned", "fine-tuning"]),
        ("overfit", "v.", ["overfits", "overfitted", "overfitted", "overfitting"]),
        ("preset", "v.", ["presets", "preset", "preset", "presetting"]),
        ("greenwashing", "v.", []),
    ],
)
def test_the_head_word_of_a_term_is_inflected(headword, pos, expected):
    assert [item.form for item in INFLECTOR.compose_forms(headword, {pos})] == expected


def test_a_noun_has_no_verb_forms():
    assert [item.form for item in INFLECTOR.look_up_forms("route", {"n."})] == ["routes"]


def test_the_forms_of_another_verb_are_replaced():
    forms = [item.form for item in INFLECTOR.look_up_forms("ground", {"v."})]

    assert forms == ["grounds", "grounded", "grounding"]


def test_the_commonest_candidate_is_the_lemma():
    assert INFLECTOR.find_lemma("routing") == "route"


def test_a_word_much_commoner_than_its_supposed_lemma_has_none():
    assert INFLECTOR.find_lemma("ground") is None


@pytest.mark.parametrize(("headword", "pos"), [("rout", "v."), ("numb", "adj.")])
def test_a_rare_word_does_not_claim_the_spelling_of_a_common_one(headword, pos):
    assert INFLECTOR.look_up_forms(headword, {pos}) == ()


def test_two_common_words_share_a_form():
    assert [item.form for item in INFLECTOR.look_up_forms("leaf", {"n."})] == ["leaves"]


def test_an_obscure_noun_does_not_claim_the_irregular_plural_of_a_common_one():
    assert INFLECTOR.look_up_forms("helice", {"n."}) == ()
