"""Rules that form verb phrases."""

from dataclasses import replace

from gewu.translation.chinese import fill_template, join_texts
from gewu.translation.transfer.phrases import Chunk, Phrase, Phrases, join_phrases
from gewu.translation.transfer.predicates import (
    attach_verb_modifiers,
    build_predicate,
    render_object,
)
from gewu.translation.transfer.rules import Rule, use_template

MAX_UNPUNCTUATED_LENGTH = 16

_OBJECTS = "((?: NP (?: NP (?!VP:finite) )? | VP:gerund )?)"
_MODIFIERS = "((?: PP | ADVERB | VP:infinitive )*)"
_DITRANSITIVE_TEMPLATES = {
    "assign": "为…分配{object}",
    "call": "将…称为{object}",
    "consider": "将…视为{object}",
    "give": "给予…{object}",
    "offer": "为…提供{object}",
    "pay": "向…支付{object}",
    "send": "向…发送{object}",
}
_VERB_CONJUNCTIONS = {"and": "并", "as well as": "并", "or": "或"}


def _remove_particle(adjective: Phrase) -> str:
    """Remove a final 的, unless it closes 是…的."""
    return adjective.text if "是" in adjective.text else adjective.text.removesuffix("的")


def _build_adjective_predicate(verbs: Phrases, adjectives: Phrases, modifiers: Phrases) -> Phrase:
    verb, adjective = verbs[0], adjectives[0]
    stem = _remove_particle(adjective)
    if (
        adjective.features & {"graded", "comparative", "list"}
        or verb.dependent
        or stem.startswith("最")
    ):
        core = stem
    elif "scalar" in adjective.features:
        core = stem if "negative" in verb.features else f"很{stem}"
    else:
        core = join_texts("是", stem, "的")
    return attach_verb_modifiers(verb, core, modifiers).add_features(
        *adjective.features & {"impersonal"}
    )


def _build_noun_predicate(verbs: Phrases, nouns: Phrases, modifiers: Phrases) -> Phrase:
    verb, noun = verbs[0], nouns[0]
    copula = "为" if "quantity" in noun.features else verb.body
    return attach_verb_modifiers(verb, join_texts(copula, render_object(verb, noun)), modifiers)


def _build_location_predicate(verbs: Phrases, locations: Phrases, modifiers: Phrases) -> Phrase:
    location = join_phrases(locations)
    is_verbal = location.startswith("在") or any("stative" in p.features for p in locations)
    is_adverbial = verbs[0].dependent and not locations  # "The ship is at sea."
    core = location if is_verbal or is_adverbial else join_texts(verbs[0].body, location)
    return attach_verb_modifiers(verbs[0], core, modifiers)


def _build_causative(
    verbs: Phrases, objects: Phrases, results: Phrases, modifiers: Phrases
) -> Phrase:
    link = "保持" if verbs[0].lemma == "keep" else "成为" if results[0].category is Chunk.NP else ""
    causee = (
        "得"
        if "impersonal" in results[0].features and objects[0].lemma == "it"
        else objects[0].text
    )
    core = join_texts("使", causee, link, _remove_particle(results[0]))
    return attach_verb_modifiers(verbs[0], core, modifiers)


def _build_ditransitive(verbs: Phrases, objects: Phrases, modifiers: Phrases) -> Phrase:
    verb, (recipient, theme) = verbs[0], objects
    template = _DITRANSITIVE_TEMPLATES[verb.lemma]
    return attach_verb_modifiers(
        verb, fill_template(template, recipient.text, object=theme.text), modifiers
    )


def _build_linking_predicate(verbs: Phrases, adjectives: Phrases, modifiers: Phrases) -> Phrase:
    core = join_texts(verbs[0].body, _remove_particle(adjectives[0]))
    return attach_verb_modifiers(verbs[0], core, modifiers)


def _coordinate_predicates(first: Phrases, conjunctions: Phrases, second: Phrases) -> Phrase:
    conjunction = conjunctions[0]
    link = _VERB_CONJUNCTIONS.get(conjunction.lemma, f"，{conjunction.text}")
    if link == "并" and second[0].text.startswith(("不", "未", "是", "无")):
        link = "，且"  # 并不 would be an emphatic negation.
    if link == "或" and "要么" in first[0].prefix:
        link = "，要么"
    if link == "并" and len(first[0].body + second[0].body) > MAX_UNPUNCTUATED_LENGTH:
        link = "，并"
    body = join_texts(first[0].body, link, second[0].text)
    return replace(first[0], body=body).add_features("list")


VERB_ATTACHMENT_RULES = (
    Rule("let", "(VERB_GROUP=let) (NP) (VP=be)", use_template("设{1}{2}", Chunk.VP)),
    Rule(
        "causative",
        "(?!VERB_GROUP:passive) (VERB_GROUP=make/keep/render/leave)"
        f" (NP) (ADJECTIVE | NP (?!VP) | (?!VP:modal | VP=is/are/was/were) VP:finite)"
        f" {_MODIFIERS}",
        _build_causative,
    ),
    Rule(
        "two objects",
        f"(VERB_GROUP={'/'.join(_DITRANSITIVE_TEMPLATES)}) (NP NP) (?!VP:finite) {_MODIFIERS}",
        _build_ditransitive,
    ),
    Rule("linking verb", f"(VERB_GROUP) (ADJECTIVE) {_MODIFIERS}", _build_linking_predicate),
    Rule(
        "verb phrase",
        f"(VERB_GROUP) ((?: ADVERB (?=NP) )?) {_OBJECTS} {_MODIFIERS}",
        build_predicate,
    ),
    Rule("copula with adjective", f"(COPULA) (ADJECTIVE) {_MODIFIERS}", _build_adjective_predicate),
    Rule("copula with noun", f"(COPULA) (NP | VP:infinitive) {_MODIFIERS}", _build_noun_predicate),
    Rule("copula with preposition", f"(COPULA) (PP?) {_MODIFIERS}", _build_location_predicate),
    Rule("respectively", "(VP:finite) COMMA (ADVERB=respectively)", use_template("{1}{0}")),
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
