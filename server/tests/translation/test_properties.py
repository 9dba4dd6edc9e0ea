import re

from hypothesis import given, settings
from hypothesis import strategies as st

from gewu.text.repair import join_lines
from gewu.translation.analysis.analyzer import AnalyzedText
from gewu.translation.serializers import serialize_translation
from gewu.translation.tokens import Tag
from tests.translation.factories import LEXICON, analyze_text, translate_text

NAME_PLACEHOLDER = "NAME"
OTHER_WORDS = [NAME_PLACEHOLDER, "used", "removes", "making", "larger", "5", "5%", "x", "[1]"]


def list_lemmas(tag):
    return [lemma for lemma in LEXICON.readings_by_lemma if LEXICON.find_reading(lemma, tag)]


def fill_name_placeholders(words):
    return " ".join(f"N{i}X" if word == NAME_PLACEHOLDER else word for i, word in enumerate(words))


# Each tag is equally likely, so that the rules for function words are reached.
word_groups = [*filter(None, map(list_lemmas, Tag)), OTHER_WORDS, list(',.;()"')]
words = st.one_of(*map(st.sampled_from, word_groups))
phrases = st.one_of(st.tuples(words), st.tuples(words, st.just(NAME_PLACEHOLDER)))
english_texts = st.lists(phrases, max_size=12).map(
    lambda groups: fill_name_placeholders(sum(groups, ()))
)
seeded = settings(derandomize=True, deadline=None, max_examples=200)


@seeded
@given(st.text() | english_texts)
def test_the_tokens_of_any_text_spell_it_exactly(text):
    source = join_lines(text)

    analyzed_text = AnalyzedText(source, analyze_text(source), None)
    tokens = serialize_translation(analyzed_text, [], "dictionary").tokens

    assert "".join(token.text + token.trailing_space for token in tokens) == source


@seeded
@given(english_texts)
def test_reordering_neither_loses_nor_repeats_a_name(text):
    names = re.compile(r"N\d+X")

    assert sorted(names.findall(translate_text(text))) == sorted(names.findall(text))


@seeded
@given(english_texts)
def test_no_template_placeholder_reaches_the_translation(text):
    assert not re.search("[{}…]", translate_text(text))
