"""Rules that form verb phrases."""

from dataclasses import replace

from gewu.translation.chinese import fill_template, join_texts
from gewu.translation.transfer.phrases import Chunk, Phrase, Phrases, join_phrases
from gewu.translation.transfer.predicates import build_predicate, render_object, surround_core
from gewu.translation.transfer.rules import Rule, use_template

_MODIFIERS = "((?: PP | ADVERB | VP:infinitive )*)"
_VERB_CONJUNCTIONS = {"and": "并", "as well as": "并", "or": "或"}


def _complete_adjective(amounts: Phrases, adjectives: Phrases, complements: Phrases) -> Phrase:
    adjective, complement = adjectives[0], complements[0]
    assert complement.frame
    is_infinitive = complement.category is Chunk.VP
    head = adjective.text.removesuffix("的")
    template = complement.frame.template
    if is_infinitive and head.startswith("太"):
        template = "{head}而无法…"
    text = fill_template(
        template,
        complement.text if is_infinitive else complement.dependent,
        head=head.removeprefix("更") if amounts else head,
    )
    phrase = replace(adjective, body=join_texts(text, join_phrases(amounts)))
    return phrase.add_features("graded", "impersonal" if is_infinitive else "bound")


def _build_adjective_predicate(verbs: Phrases, adjectives: Phrases, modifiers: Phrases) -> Phrase:
    verb, adjective = verbs[0], adjectives[0]
    stem = adjective.text.removesuffix("的")
    if adjective.features & {"graded", "comparative"} or verb.dependent:
        core = stem
    elif len(stem) == 1:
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
    core = location if location.startswith("在") else join_texts(verbs[0].body, location)
    return surround_core(verbs[0], core, modifiers)


def _build_causative(
    verbs: Phrases, objects: Phrases, results: Phrases, modifiers: Phrases
) -> Phrase:
    link = "保持" if verbs[0].lemma == "keep" else "成为" if results[0].category is Chunk.NP else ""
    core = join_texts("使", objects[0].text, link, results[0].text.removesuffix("的"))
    return surround_core(verbs[0], core, modifiers)


def _build_linking_predicate(verbs: Phrases, adjectives: Phrases, modifiers: Phrases) -> Phrase:
    verb = verbs[0]
    link = "变得" if verb.lemma in ("become", "get", "grow", "turn", "go") else verb.body
    return surround_core(verb, join_texts(link, adjectives[0].text.removesuffix("的")), modifiers)


def _coordinate_predicates(first: Phrases, conjunctions: Phrases, second: Phrases) -> Phrase:
    conjunction = conjunctions[0]
    link = _VERB_CONJUNCTIONS.get(conjunction.lemma, f"，{conjunction.text}")
    if link == "并" and second[0].text.startswith(("不", "未", "是", "无")):
        link = "，且"  # 并不 would be an emphatic negation.
    body = join_texts(first[0].body, link, second[0].text)
    return replace(first[0], body=body).add_features("list")


VERB_ATTACHMENT_RULES = (
    Rule("adjective with complement", "() (ADJECTIVE) (PP:bound | VP:bound)", _complete_adjective),
    Rule("measured comparison", "(NP:quantity) (ADJECTIVE:bound)", use_template("{1}{0}", head=1)),
    Rule(
        "causative",
        f"(?!VERB_GROUP:passive) (VERB_GROUP=make/keep/render/leave) (NP) (ADJECTIVE | NP (?!VP)) {_MODIFIERS}",
        _build_causative,
    ),
    Rule("linking verb", f"(VERB_GROUP) (ADJECTIVE) {_MODIFIERS}", _build_linking_predicate),
    Rule(
        "verb phrase",
        f"(VERB_GROUP) ((?: NP (?: NP (?!VP:finite) )? | VP:gerund )?) {_MODIFIERS}",
        build_predicate,
    ),
    Rule("copula with adjective", f"(COPULA) (ADJECTIVE) {_MODIFIERS}", _build_adjective_predicate),
    Rule("copula with noun", f"(COPULA) (NP | VP:infinitive) {_MODIFIERS}", _build_noun_predicate),
    Rule("copula with preposition", f"(COPULA) (PP?) {_MODIFIERS}", _build_location_predicate),
    Rule(
        "focused preposition",
        "(ADVERB=only/even/mainly/especially/particularly) (?!PP:bound) (PP)",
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
