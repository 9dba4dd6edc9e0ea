"""Rules that join a number with its unit and its modifiers."""

from dataclasses import replace

from gewu.translation.chinese import join_texts
from gewu.translation.tokens import Tag
from gewu.translation.transfer.phrases import Chunk, Phrase, Phrases
from gewu.translation.transfer.preposition_rules import build_prepositional_phrase
from gewu.translation.transfer.rules import Rule, use_template


def _build_quantity(numbers: Phrases, units: Phrases) -> Phrase:
    unit = units[0]
    measure_word = "" if "unit" in unit.features else unit.measure_word
    body = join_texts(numbers[0].text, measure_word, unit.text).replace(" %", "%")
    return replace(unit, category=Tag.NUMBER, body=body).add_features("quantity")


def _build_quantifier(adjectives: Phrases, nouns: Phrases) -> Phrase:
    body = join_texts(adjectives[0].text.removesuffix("的"), nouns[0].text, "的")
    return replace(adjectives[0], category=Tag.DETERMINER, prefix="", body=body)


def _apply_kind_classifier(counts: Phrases) -> Phrase:
    body = join_texts(counts[0].text.removesuffix("个"), "类")
    return replace(counts[0], category=Tag.DETERMINER, body=body)


def _build_multiple(factors: Phrases) -> Phrase:
    return Phrase(Tag.PREPOSITION, join_texts("…的", factors[0].text))


def _build_time_limit(durations: Phrases, markers: Phrases) -> Phrase:
    template = "在…前" if markers[0].lemma == "before" else "在…后"
    body = join_texts(template, durations[0].text, "内")
    return Phrase(Tag.PREPOSITION, body, "after")


def _append_duration(durations: Phrases, markers: Phrases) -> Phrase:
    return replace(markers[0], body=join_texts(markers[0].body, durations[0].text))


NUMBER_RULES = (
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
        "measured change",
        "(NUMBER:quantity) (?=NOUN=reduction/increase/improvement/decrease/gain/drop/saving)",
        use_template("{0}", Tag.ADJECTIVE, feature="comparative"),
    ),
    Rule("first few", "ADJECTIVE=first (NUMBER/DETERMINER)", use_template("前{0}")),
    Rule("last years", "ADJECTIVE=last/past (NUMBER:duration)", use_template("过去{0}")),
    Rule("time ago", "(NUMBER:duration) ADVERB=ago", use_template("{0}前", Tag.ADVERB)),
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
        "factor",
        "PREPOSITION=by_a_factor_of (NUMBER)",
        use_template("{0}倍", Tag.ADVERB, feature="trailing"),
    ),
    Rule(
        "time later", "(NUMBER:duration) ADVERB/ADJECTIVE=later", use_template("{0}后", Tag.ADVERB)
    ),
    Rule(
        "described amount",
        "ARTICLE=a/an (ADJECTIVE)"
        " (NOUN=number/amount/quantity/fraction/proportion/portion/percentage) PREPOSITION=of",
        _build_quantifier,
    ),
    Rule(
        "counted kinds",
        "(NUMBER/DETERMINER) NOUN=type/kind/sort PREPOSITION=of",
        _apply_kind_classifier,
    ),
)

RANGE_RULES = (
    Rule(
        "multiple",
        "(NUMBER=times) (?=ARTICLE=the | NOUN PREPOSITION=of | DETERMINER=its/their)",
        _build_multiple,
    ),
    Rule(
        "time limit",
        "PREPOSITION=within (NUMBER:duration) (PREPOSITION=of/after/from/before)",
        _build_time_limit,
    ),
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
