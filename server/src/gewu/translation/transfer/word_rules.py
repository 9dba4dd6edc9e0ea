"""Rules that join numbers, symbols, adverbs and adjectives before noun phrases are formed."""

from dataclasses import replace

from gewu.translation.chinese import join_texts
from gewu.translation.tokens import Tag
from gewu.translation.transfer.phrases import Phrase, Phrases
from gewu.translation.transfer.rules import Rule, use_template


def _build_quantity(numbers: Phrases, units: Phrases) -> Phrase:
    unit = units[0]
    measure_word = "" if "unit" in unit.features else unit.measure_word
    body = join_texts(numbers[0].text, measure_word, unit.text).replace(" %", "%")
    return replace(unit, category=Tag.NUMBER, body=body).add_features("quantity")


def _grade_adjective(adverbs: Phrases, adjectives: Phrases) -> Phrase:
    adverb, adjective = adverbs[0], adjectives[0]
    stem = adjective.text.removesuffix("的")
    if adverb.lemma in ("much", "far"):
        body = f"{stem.removeprefix('更')}得多的"
    else:
        body = join_texts(adverb.text.removesuffix("地"), stem, "的")
    return replace(adjective, body=body).add_features("graded")


def _coordinate_adjectives(first: Phrases, conjunctions: Phrases, second: Phrases) -> Phrase:
    is_descriptive = first[0].text.endswith("的") or "comparative" in first[0].features
    conjunction = conjunctions[0]
    link = "且" if conjunction.lemma == "and" and is_descriptive else conjunction.text
    body = join_texts(first[0].text.removesuffix("的"), link, second[0].text)
    return replace(second[0], body=body).add_features("list")


WORD_RULES = (
    Rule(
        "compound number",
        "(NUMBER) (NUMBER=hundred/thousand/million/billion)",
        use_template("{0}{1}"),
    ),
    Rule("quantity", "(?!NUMBER:quantity) (NUMBER) (NOUN:unit/duration)", _build_quantity),
    Rule("unit symbol", "(NUMBER) (SYMBOL)", use_template("{0}{1}", feature="quantity")),
    Rule("formula", "(SYMBOL) (SYMBOL/NUMBER)", use_template("{0}{1}")),
    Rule("approximation", "(ADVERB:numeric) (NUMBER/DETERMINER)", use_template("{0}{1}", head=1)),
    Rule("graded adverb", "(ADVERB:degree) (ADVERB)", use_template("{0}{1}", head=1)),
    Rule(
        "correlative", "ADVERB=both (NOUN/NAME/ARTICLE/ADJECTIVE/PREPOSITION)", use_template("{0}")
    ),
    Rule(
        "correlative determiner",
        "DETERMINER=both (NOUN/NAME/ARTICLE/ADJECTIVE) (?=NOUN/NAME/ADJECTIVE* AND=and)",
        use_template("{0}"),
    ),
    Rule(
        "graded adjective", "(?!ADVERB:sentential/numeric) (ADVERB) (ADJECTIVE)", _grade_adjective
    ),
    Rule(
        "coordinated adjectives",
        "(ADJECTIVE) COMMA? (?!AND:clausal) (AND) (ADJECTIVE)",
        _coordinate_adjectives,
    ),
    Rule(
        "adjective list",
        "(ADJECTIVE) (?!COMMA:clausal) COMMA (ADJECTIVE)",
        use_template("{0}、{1}", head=1),
    ),
)
