"""Rules that join adverbs and adjectives before noun phrases are formed."""

from dataclasses import replace

from gewu.translation.chinese import join_texts
from gewu.translation.tokens import Tag
from gewu.translation.transfer.phrases import Phrase, Phrases
from gewu.translation.transfer.rules import Rule, use_template


def _grade_adjective(adverbs: Phrases, adjectives: Phrases) -> Phrase:
    adverb, adjective = adverbs[0], adjectives[0].add_features("graded")
    if adverb.lemma in ("more", "less"):
        adjective = adjective.add_features("comparative")
    if adverb.lemma not in ("much", "far"):
        return replace(adjective, prefix=adverb.text.removesuffix("地") + adjective.prefix)
    return replace(adjective, body=f"{adjective.body.removeprefix('更').removesuffix('的')}得多")


def _coordinate_adjectives(first: Phrases, conjunctions: Phrases, second: Phrases) -> Phrase:
    link = conjunctions[0].text.replace("，", "、")
    prefix = join_texts(first[0].text.removesuffix("的"), link, second[0].prefix)
    return replace(second[0], prefix=prefix).add_features("list")


def _coordinate_qualities(first: Phrases, conjunctions: Phrases, second: Phrases) -> Phrase:
    """Join two qualities of one thing with 且, and two kinds of thing with 和."""
    if first[0].text.endswith("的") or first[0].features & {"comparative", "scalar"}:
        conjunctions = [replace(conjunctions[0], body="且")]
    return _coordinate_adjectives(first, conjunctions, second)


def _compare_with_phrase(markers: Phrases) -> Phrase:
    return replace(markers[0], body="与…相比")


def _grade_as_sufficient(adjectives: Phrases) -> Phrase:
    return replace(adjectives[0], prefix="足够").add_features("graded")


def _build_result_construction(adjectives: Phrases) -> Phrase:
    body = join_texts("非常", adjectives[0].text.removesuffix("的"), "，以至于")
    return replace(adjectives[0], prefix="", body=body).add_features("graded")


WORD_RULES = (
    Rule(
        "as possible",
        "ADVERB=as (ADJECTIVE/ADVERB) ADVERB=as_possible",
        use_template("尽可能{0}", Tag.ADVERB),
    ),
    Rule("than with a preposition", "(PREPOSITION=than) PREPOSITION", _compare_with_phrase),
    Rule("enough", "(ADJECTIVE) ADVERB/DETERMINER=enough", _grade_as_sufficient),
    Rule("so that", "ADVERB=so (ADJECTIVE) THAT", _build_result_construction),
    Rule("graded adverb", "(ADVERB:degree) (ADVERB)", use_template("{0}{1}", head=1)),
    Rule(
        "correlative",
        "ADVERB=both/either (NOUN/NAME/ARTICLE/DETERMINER/ADJECTIVE/PREPOSITION)",
        use_template("{0}"),
    ),
    Rule(
        "correlative determiner",
        "DETERMINER=both/either"
        " (ADJECTIVE/NOUN:list | NOUN/NAME/ARTICLE/ADJECTIVE (?=NOUN/NAME/ADJECTIVE* AND))",
        use_template("{0}"),
    ),
    Rule(
        "graded adjective",
        "((?!ADVERB:sentential) ADVERB | ADVERB=almost/nearly/previously/commonly) (ADJECTIVE)",
        _grade_adjective,
    ),
    Rule(
        "coordinated qualities",
        "(ADJECTIVE) (?:COMMA (?=AND))? (?!AND:clausal) (AND=and) (ADJECTIVE)"
        " (?!NOUN* NOUN:plural)",
        _coordinate_qualities,
    ),
    Rule(
        "coordinated adjectives",
        "(ADJECTIVE) (?:COMMA (?=AND))? (?!AND/COMMA:clausal) (AND/COMMA) (ADJECTIVE)",
        _coordinate_adjectives,
    ),
    Rule(
        "adjective coordinated with a term",
        "(ADJECTIVE) (?!AND:clausal) (AND=and/or) (NOUN)",
        use_template("{0}{1}{2}", head=2, feature="list"),
    ),
    Rule(
        "adjective list before a term",
        "(ADJECTIVE) (?!COMMA:clausal) COMMA (NOUN:list)",
        use_template("{0}、{1}", head=1),
    ),
)
