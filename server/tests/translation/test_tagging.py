import pytest

from gewu.translation.tokens import Tag
from tests.translation.factories import build_sense, read_tokens


@pytest.mark.parametrize(
    ("text", "word", "expected"),
    [
        ("The server forwards packets.", "forwards", Tag.VERB_S),
        ("The search results show errors.", "results", Tag.PLURAL),
        ("Sudden increases cause leaks.", "cause", Tag.VERB),
        ("It reduces cost and increases speed.", "increases", Tag.VERB_S),
        ("The data collected by sensors are noisy.", "collected", Tag.PARTICIPLE),
        ("The filtered signal is weak.", "filtered", Tag.ADJECTIVE),
        ("Check the valve.", "Check", Tag.VERB),
        ("We show that it works.", "that", Tag.THAT),
        ("A pump that leaks is unsafe.", "that", Tag.RELATIVE),
        ("It takes about 5 hours.", "about", Tag.ADVERB),
        ("It falls as the load increases.", "increases", Tag.VERB_S),
        ("They help to control floods.", "control", Tag.VERB),
        ("It converges quadratically.", "quadratically", Tag.ADVERB),
        ("The rework is costly.", "rework", Tag.NOUN),
        ("It fails when a program writes more data.", "writes", Tag.VERB_S),
        ("As the frequency increases, the loss grows.", "increases", Tag.VERB_S),
        ("It works without increasing cost.", "increasing", Tag.GERUND),
        ("Models trained in simulation often fail.", "trained", Tag.PARTICIPLE),
        ("The devices we tested use oil.", "use", Tag.VERB),
        ("It lets many hosts share one address.", "share", Tag.VERB),
        ("The size is limited by the link.", "limited", Tag.PARTICIPLE),
        ("It has received much attention.", "received", Tag.PARTICIPLE),
        ("Friction is difficult to model.", "model", Tag.VERB),
        ("The speed remains constant.", "constant", Tag.ADJECTIVE),
        ("It may result in a fine or a warning.", "fine", Tag.NOUN),
        ("Most marine accidents are small.", "Most", Tag.DETERMINER),
        ("In addition, it is cheap.", "In addition", Tag.ADVERB),
        ("Nodes collect data and forward it.", "forward", Tag.VERB),
        ("Once trained, it runs.", "Once", Tag.PREPOSITION),
        ("It is three times faster than steel.", "faster", Tag.ADJECTIVE),
        ("We study heat, shrinkage and creep.", "creep", Tag.NOUN),
        ("The load is below 40%.", "below", Tag.PREPOSITION),
        ("It is opened about two hours later.", "about", Tag.ADVERB),
        ("Then A is empty.", "A", Tag.SYMBOL),
    ],
)
def test_the_context_decides_the_tag(text, word, expected):
    assert read_tokens(text)[word].tag is expected


@pytest.mark.parametrize(
    ("word", "expected"),
    [
        ("batteries", "battery"),
        ("matrices", "matrix"),
        ("hypotheses", "hypothesis"),
        ("stopped", "stop"),
        ("chosen", "choose"),
        ("optimises", "optimize"),
        ("behaviour", "behavior"),
        ("carried out", "carry out"),
    ],
)
def test_a_form_is_traced_to_its_lemma(word, expected):
    assert read_tokens(word)[word].lemma == expected


def test_the_longest_term_is_one_token():
    senses = [build_sense("ballast", "压载"), build_sense("ballast tank", "压载舱")]

    reading = read_tokens("The ballast tanks are full.", senses)["ballast tanks"]

    assert (reading.meaning, reading.entry_id) == ("压载舱", "ships:ballast tank")


def test_a_term_is_split_if_the_sentence_needs_its_verb():
    readings = read_tokens("The data flows to the server.", [build_sense("data flow", "数据流")])

    assert readings["flows"].tag is Tag.VERB_S


def test_a_phrase_from_an_open_dictionary_is_no_term():
    senses = [build_sense("bolt hole", "换气孔", is_curated=False)]

    assert "bolt hole" not in read_tokens("The bolt hole is small.", senses)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("We use high throughput methods.", True),
        ("It achieves high throughput and low latency.", False),
        ("The goal is high throughput.", False),
    ],
)
def test_an_adjective_and_a_noun_form_a_compound_adjective_only_before_a_noun(text, expected):
    senses = [build_sense("high-throughput", "高通量的", pos="adj.")]

    assert ("high throughput" in read_tokens(text, senses)) is expected
