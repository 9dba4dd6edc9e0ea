"""Rules that coordinate noun phrases."""

from dataclasses import replace

from gewu.translation.chinese import join_texts
from gewu.translation.transfer.phrases import Phrase, Phrases
from gewu.translation.transfer.preposition_rules import build_prepositional_phrase
from gewu.translation.transfer.rules import Rule, use_template


def _coordinate_nouns(first: Phrases, conjunctions: Phrases, second: Phrases) -> Phrase:
    link = "或" if conjunctions[0].lemma == "nor" else conjunctions[0].text
    body = join_texts(first[0].body, link, second[0].text)
    return replace(first[0], body=body).add_features("list")


_CONJUNCTION = "(?!COMMA:clausal) COMMA? (?!AND:clausal) (AND)"
_NOUN_LIST = Rule(
    "noun list", "(NP) (?!COMMA:clausal) COMMA (NP:list)", use_template("{0}、{1}", feature="list")
)

# "The size and shape of the wing" shares its modifier; "the pump and the size of it" does not.
_BEFORE_SEPARATE_NOUN = (
    "NP (?=COMMA? AND NP:determined PREPOSITION/PP=of)"
    " | NP (?=AND=rather_than/as_well_as/but_also NP)"
    " | (?!NP:determined) NP (?=AND NP:determined)"
)

BARE_NOUN_LIST_RULES = (
    Rule(
        "end of an of-phrase",
        f"(PREPOSITION=of) ({_BEFORE_SEPARATE_NOUN})",
        build_prepositional_phrase,
    ),
    Rule(
        "end of a phrase before a remote relative clause",
        "(PREPOSITION (?=NP:plural) | PREPOSITION=for/based_on (?!NP:determined)) (NP)"
        " (?=RELATIVE VERB_GROUP:singular)",
        build_prepositional_phrase,
    ),
    Rule(
        "coordinated nouns",
        f"(?!{_BEFORE_SEPARATE_NOUN}) (NP) {_CONJUNCTION} (NP)",
        _coordinate_nouns,
    ),
    _NOUN_LIST,
)

MODIFIED_NOUN_LIST_RULES = (
    Rule("coordinated noun phrases", f"(NP) {_CONJUNCTION} (NP)", _coordinate_nouns),
    _NOUN_LIST,
)
