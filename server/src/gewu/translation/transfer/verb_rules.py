"""Rules that form verb phrases."""

from dataclasses import replace

from gewu.translation.chinese import fill_template, join_texts
from gewu.translation.transfer.phrases import Chunk, Phrase, Phrases, join_phrases
from gewu.translation.transfer.predicates import build_predicate, render_object, surround_core
from gewu.translation.transfer.rules import Rule, use_template

_OBJECTS = "((?: NP (?: NP (?!VP:finite) )? | VP:gerund )?)"
_MODIFIERS = "((?: PP | ADVERB | VP:infinitive )*)"
_VERB_CONJUNCTIONS = {"and": "并", "as well as": "并", "or": "或"}


def _complete_adjective(adjectives: Phrases, complements: Phrases) -> Phrase:
    adjective, complement = adjectives[0], complements[0]
    assert complement.frame
    is_infinitive = complement.category is Chunk.VP
    head = adjective.text.removesuffix("的")
    template = complement.frame.template
    if is_infinitive and head.startswith("太"):
        template = "{head}而无法…"
    complement_text = complement.text if is_infinitive else complement.dependent
    # A template that replaces the adjective must not drop its "less" or its "-er".
    degree = adjective.body[0] if adjective.body.startswith(("更", "最")) else ""
    prefix = "" if "{head}" in template else adjective.prefix + degree
    body = fill_template(template, complement_text, head=head)
    phrase = replace(adjective, prefix=prefix, body=body)
    return phrase.add_features("graded", "impersonal" if is_infinitive else "adjectival")


def _move_adverb_forward(adjectives: Phrases, adverbs: Phrases) -> Phrase:
    return replace(adjectives[0], prefix=adverbs[0].text + adjectives[0].prefix)


def _measure_comparison(amounts: Phrases, adjectives: Phrases) -> Phrase:
    body = join_texts(adjectives[0].text.replace("更", ""), amounts[0].text)
    return replace(adjectives[0], prefix="", body=body)


def _build_adjective_predicate(verbs: Phrases, adjectives: Phrases, modifiers: Phrases) -> Phrase:
    verb, adjective = verbs[0], adjectives[0]
    stem = adjective.text.removesuffix("的")
    if adjective.features & {"graded", "comparative", "list"} or verb.dependent:
        core = stem
    elif "scalar" in adjective.features:
        core = stem if "negative" in verb.features else f"很{stem}"
    else:
        core = join_texts("是", stem, "的")
    return surround_core(verb, core, modifiers).add_features(*adjective.features & {"impersonal"})


def _build_noun_predicate(verbs: Phrases, nouns: Phrases, modifiers: Phrases) -> Phrase:
    verb, noun = verbs[0], nouns[0]
    copula = "为" if "quantity" in noun.features else verb.body
    return surround_core(verb, join_texts(copula, render_object(verb, noun)), modifiers)


def _build_location_predicate(verbs: Phrases, locations: Phrases, modifiers: Phrases) -> Phrase:
    location = join_phrases(locations)
    is_verbal = location.startswith("在") or any("stative" in p.features for p in locations)
    core = location if is_verbal else join_texts(verbs[0].body, location)
    return surround_core(verbs[0], core, modifiers)


def _build_causative(
    verbs: Phrases, objects: Phrases, results: Phrases, modifiers: Phrases
) -> Phrase:
    link = "保持" if verbs[0].lemma == "keep" else "成为" if results[0].category is Chunk.NP else ""
    causee = (
        "得"
        if "impersonal" in results[0].features and objects[0].lemma == "it"
        else objects[0].text
    )
    core = join_texts("使", causee, link, results[0].text.removesuffix("的"))
    return surround_core(verbs[0], core, modifiers)


def _build_ditransitive(verbs: Phrases, objects: Phrases, modifiers: Phrases) -> Phrase:
    return surround_core(verbs[0], join_texts("给予", join_phrases(objects)), modifiers)


def _build_linking_predicate(verbs: Phrases, adjectives: Phrases, modifiers: Phrases) -> Phrase:
    verb = verbs[0]
    link = (
        "变得" if verb.lemma in ("become", "get", "grow", "turn") else verb.body.removesuffix("是")
    )
    return surround_core(verb, join_texts(link, adjectives[0].text.removesuffix("的")), modifiers)


def _coordinate_predicates(first: Phrases, conjunctions: Phrases, second: Phrases) -> Phrase:
    conjunction = conjunctions[0]
    link = _VERB_CONJUNCTIONS.get(conjunction.lemma, f"，{conjunction.text}")
    if link == "并" and second[0].text.startswith(("不", "未", "是", "无")):
        link = "，且"  # 并不 would be an emphatic negation.
    body = join_texts(first[0].body, link, second[0].text)
    return replace(first[0], body=body).add_features("list")


VERB_ATTACHMENT_RULES = (
    Rule("let", "(VERB_GROUP=let) (NP) (VP=be)", use_template("设{1}{2}", Chunk.VP)),
    Rule(
        "adverb before a complement", "(ADJECTIVE) (ADVERB) (?=PP:adjectival)", _move_adverb_forward
    ),
    Rule("adjective with complement", "(ADJECTIVE) (PP/VP:adjectival)", _complete_adjective),
    Rule(
        "measured comparison",
        "(NP:quantity) (ADJECTIVE:adjectival/comparative)",
        _measure_comparison,
    ),
    Rule(
        "causative",
        "(?!VERB_GROUP:passive) (VERB_GROUP=make/keep/render/leave)"
        f" (NP) (ADJECTIVE | NP (?!VP) | (?!VP:modal | VP=is/are/was/were) VP:finite)"
        f" {_MODIFIERS}",
        _build_causative,
    ),
    Rule("give", f"(VERB_GROUP=give) (NP NP) (?!VP:finite) {_MODIFIERS}", _build_ditransitive),
    Rule("linking verb", f"(VERB_GROUP) (ADJECTIVE) {_MODIFIERS}", _build_linking_predicate),
    Rule(
        "verb phrase",
        f"(VERB_GROUP) ((?: ADVERB (?=NP) )?) {_OBJECTS} {_MODIFIERS}",
        build_predicate,
    ),
    Rule("copula with adjective", f"(COPULA) (ADJECTIVE) {_MODIFIERS}", _build_adjective_predicate),
    Rule("copula with noun", f"(COPULA) (NP | VP:infinitive) {_MODIFIERS}", _build_noun_predicate),
    Rule("copula with preposition", f"(COPULA) (PP?) {_MODIFIERS}", _build_location_predicate),
    Rule(
        "focused preposition",
        "(ADVERB=only/even/mainly/especially/particularly) (?!PP:bound/adjectival) (PP)",
        use_template("{0}{1}", head=1),
    ),
    Rule(
        "coordinated finite verbs", "(VP:finite) COMMA? (AND) (VP:finite)", _coordinate_predicates
    ),
    Rule(
        "coordinated verbs",
        "(VP) COMMA? (?!AND:clausal) (AND) (?!VP:finite) (VP)",
        _coordinate_predicates,
    ),
    Rule(
        "verb list", "(VP:finite) COMMA (VP:finite:list)", use_template("{0}，{1}", feature="list")
    ),
)
