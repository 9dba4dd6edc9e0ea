"""Rules that join numbers, symbols, adverbs and adjectives before noun phrases are formed."""

from dataclasses import replace

from gewu.translation.chinese import join_texts
from gewu.translation.tokens import Tag
from gewu.translation.transfer.noun_rules import build_prepositional_phrase
from gewu.translation.transfer.phrases import Chunk, Phrase, Phrases
from gewu.translation.transfer.rules import Rule, use_template


def _build_quantity(numbers: Phrases, units: Phrases) -> Phrase:
    unit = units[0]
    measure_word = "" if "unit" in unit.features else unit.measure_word
    body = join_texts(numbers[0].text, measure_word, unit.text).replace(" %", "%")
    return replace(unit, category=Tag.NUMBER, body=body).add_features("quantity")


def _grade_adjective(adverbs: Phrases, adjectives: Phrases) -> Phrase:
    adverb, adjective = adverbs[0], adjectives[0].add_features("graded")
    if adverb.lemma not in ("much", "far"):
        return replace(adjective, prefix=adverb.text.removesuffix("地") + adjective.prefix)
    return replace(adjective, body=f"{adjective.body.removeprefix('更').removesuffix('的')}得多")


def _coordinate_adjectives(first: Phrases, conjunctions: Phrases, second: Phrases) -> Phrase:
    is_descriptive = first[0].text.endswith("的") or "comparative" in first[0].features
    conjunction = conjunctions[0]
    link = "且" if conjunction.lemma == "and" and is_descriptive else conjunction.text
    prefix = join_texts(
        first[0].text.removesuffix("的"), link.replace("，", "、"), second[0].prefix
    )
    return replace(second[0], prefix=prefix).add_features("list")


def _compare_with_phrase(markers: Phrases) -> Phrase:
    return replace(markers[0], body="与…相比")


def _append_duration(durations: Phrases, markers: Phrases) -> Phrase:
    return replace(markers[0], body=join_texts(markers[0].body, durations[0].text))


WORD_RULES = (
    Rule(
        "compound number",
        "(NUMBER) (NUMBER=hundred/thousand/million/billion)",
        use_template("{0}{1}"),
    ),
    Rule("quantity", "(?!NUMBER:quantity) (NUMBER) (NOUN:unit/duration)", _build_quantity),
    Rule(
        "unit symbol",
        "(NUMBER) (SYMBOL)",
        use_template("{0}{1}", Tag.NUMBER, head=1, feature="quantity"),
    ),
    Rule(
        "numbered part",
        "(NOUN=section/chapter/article/step/line/page) (NUMBER)",
        use_template("第{1}{0}"),
    ),
    Rule(
        "substitute one",
        "(ADJECTIVE) NUMBER/PRONOUN=one/ones (?!NOUN/ADJECTIVE)",
        use_template("{0}", Tag.NOUN),
    ),
    Rule("formula", "(SYMBOL) (SYMBOL/NUMBER)", use_template("{0}{1}")),
    Rule(
        "approximation",
        "(?!ADVERB=only/just) (ADVERB:numeric) (NUMBER/DETERMINER)",
        use_template("{0}{1}", head=1),
    ),
    Rule(
        "frequency",
        "DETERMINER=every/each (NUMBER:quantity | NOUN:duration | NUMBER NOUN)",
        use_template("每{0}", Tag.ADVERB),
    ),
    Rule(
        "as possible",
        "ADVERB=as (ADJECTIVE/ADVERB) ADVERB=as_possible",
        use_template("尽可能{0}", Tag.ADVERB),
    ),
    Rule(
        "factor",
        "PREPOSITION=by_a_factor_of (NUMBER)",
        use_template("{0}倍", Tag.ADVERB, feature="trailing"),
    ),
    Rule("than with a preposition", "(PREPOSITION=than) PREPOSITION", _compare_with_phrase),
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
        "graded adjective",
        "((?!ADVERB:sentential) ADVERB | ADVERB=almost/nearly/previously/commonly) (ADJECTIVE)",
        _grade_adjective,
    ),
    Rule(
        "coordinated adjectives",
        "(ADJECTIVE) (?:COMMA (?=AND))? (?!AND/COMMA:clausal) (AND/COMMA) (ADJECTIVE)",
        _coordinate_adjectives,
    ),
)

RANGE_RULES = (
    Rule(
        "length of time",
        "(PREPOSITION=for/within/in) (NUMBER:duration) (?=PREPOSITION/SUBORDINATOR=after/before)",
        build_prepositional_phrase,
    ),
    Rule(
        "elapsed time",
        "(NUMBER:duration) (PREPOSITION/SUBORDINATOR=after/before)",
        _append_duration,
    ),
    Rule(
        "start of a change",
        "(PREPOSITION=from) (NUMBER) (?=PREPOSITION=to)",
        use_template("从{1}", Chunk.PP),
    ),
    Rule(
        "ranging from",
        "PREPOSITION=ranging_from (NUMBER) PREPOSITION=to (NUMBER)",
        use_template("{0}至{1}", Chunk.PP, feature="nominal"),
    ),
    Rule("range", "(NUMBER) PREPOSITION=to (NUMBER)", use_template("{0}至{1}", head=1)),
)
