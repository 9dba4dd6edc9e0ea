"""Rules that coordinate noun phrases and move their modifiers in front of them."""

from dataclasses import replace

from gewu.translation.chinese import fill_template, join_texts
from gewu.translation.transfer.phrases import (
    Chunk,
    Phrase,
    Phrases,
    join_phrases,
)
from gewu.translation.transfer.rules import Rule, use_template

# What a prepositional phrase takes over from its object.
_INHERITED_FEATURES = {"quantity", "duration", "agentive", "determined"}


def build_prepositional_phrase(prepositions: Phrases, objects: Phrases) -> Phrase:
    preposition, object_text = prepositions[0], join_phrases(objects)
    body = fill_template(preposition.body, object_text)
    phrase = replace(preposition, category=Chunk.PP, body=body, dependent=object_text)
    if preposition.lemma == "for" and "duration" in objects[-1].features:
        # It says how long, not what for.
        phrase = replace(phrase, frame=None, features=frozenset())
    return phrase.add_features(*objects[-1].features & _INHERITED_FEATURES)


def _coordinate_prepositions(first: Phrases, conjunctions: Phrases, second: Phrases) -> Phrase:
    dependent = join_texts(first[0].dependent, conjunctions[0].text, second[0].dependent)
    return replace(first[0], body=join_phrases(first + conjunctions + second), dependent=dependent)


def _prepend_owner(nouns: Phrases, modifiers: Phrases) -> Phrase:
    """Put a modifier before the determiner: 网络中的每个节点."""
    noun, modifier = nouns[0], modifiers[0].text.removeprefix("在").removesuffix("的")
    if "negative" in noun.features:
        return replace(noun, body=join_texts(modifier, "的", noun.body))
    body = join_texts(modifier, "的", noun.text)
    return replace(noun, prefix="", body=body, features=noun.features - {"indefinite"})


def _insert_description(nouns: Phrases, modifiers: Phrases) -> Phrase:
    """Put a modifier after the determiner: 每个转发分组的节点."""
    modifier = join_phrases(modifiers).removesuffix("的").removeprefix("是").replace("，以", "以")
    return replace(nouns[0], body=join_texts(modifier, "的", nouns[0].body))


_CONJUNCTION = "(?!COMMA:clausal) COMMA? (?!AND:clausal) (AND)"
_JOIN_NOUNS = use_template("{0}{1}{2}", feature="list")
_NOUN_LIST = Rule(
    "noun list", "(NP) (?!COMMA:clausal) COMMA (NP:list)", use_template("{0}、{1}", feature="list")
)

# "The size and shape of the wing" shares its modifier; "the pump and the size of it" does not.
NOUN_COORDINATION_RULES = (
    Rule(
        "parallel of-phrases",
        "(PREPOSITION=of) (NP) (?=AND NP:determined PREPOSITION/PP=of)",
        build_prepositional_phrase,
    ),
    Rule(
        "coordinated nouns",
        f"(NP) {_CONJUNCTION} (?!NP:determined PREPOSITION/PP=of) (NP)",
        _JOIN_NOUNS,
    ),
    _NOUN_LIST,
)

NOUN_ATTACHMENT_RULES = (
    Rule(
        "prepositional phrase",
        "(PREPOSITION) (ADVERB? NP | ADVERB:duration | VP:gerund/participle | ADJECTIVE)",
        build_prepositional_phrase,
    ),
    Rule(
        "coordinated prepositions",
        "(PP) (?!AND:clausal) (AND) (PP)",
        _coordinate_prepositions,
    ),
    Rule(
        "one of",
        "(NP=one) (PP=of)",
        use_template("{1_dependent}之一"),
    ),
    Rule(
        "quantity of",
        "(NP:quantity | NP=type/kind/class/category/set/group/pair/unit/molecule/layer:counted)"
        " (?!PP:determined) (PP=of)",
        use_template("{0}的{1_dependent}", Chunk.NP, head=1),
    ),
    Rule("that of", "NP=that/those (PP=of)", use_template("{0_dependent}", Chunk.NP)),
    Rule("rate", "(NP) (PP=per)", use_template("{1}{0}")),
    Rule(
        "of-phrase with a second modifier",
        "(NP) (PP=of) (PP:remote | VP:remote)",
        use_template("{1_dependent}{2}的{0}"),
    ),
    Rule(
        "examples",
        "(NP) COMMA? (PP=such_as) (?:COMMA (?=VP:finite))?",
        use_template("{1_dependent}等{0}"),
    ),
    Rule("of-phrase", "(NP) (?!PP:bound) (PP=of)", _prepend_owner),
    Rule(
        "descriptive preposition",
        "(NP) (PP=for/with/without/based_on/using/to:nominal)",
        _insert_description,
    ),
    Rule("locative modifier", "(NP) (PP:nominal)", _prepend_owner),
    Rule(
        "postposed adjective",
        "(?!NP:quantity) (NP) (ADJECTIVE:adjectival) (?=VP:finite)",
        _insert_description,
    ),
    Rule("infinitive modifier", "(NP) (VP:nominal)", _insert_description),
    Rule("participle clause", "(NP) (?!VP=be) (VP:participle/gerund)", _insert_description),
    Rule(
        "relative clause",
        "(NP) RELATIVE (?!VP:long (?!VP:finite)) (NP? VP:finite)",
        _insert_description,
    ),
    Rule(
        "inserted modifier",
        "(NP) (?!COMMA:clausal) COMMA RELATIVE? (VP | NP | PP:trailing) COMMA (?=VP:finite)",
        use_template("{0}（{1}）"),
    ),
    Rule(
        "indirect question",
        "(QUESTION=whether/whether_or_not/how/why) DO/MODAL? (NP) (VP:finite)",
        use_template("{1}{0}{2}", Chunk.NP),
    ),
    Rule(
        "adverbial relative clause",
        "(NP) SUBORDINATOR:nominal (NP (?!VP:long (?!VP:finite)) VP:finite)",
        _insert_description,
    ),
    Rule("how to", "(QUESTION) (VP:infinitive)", use_template("{0}{1}", Chunk.NP)),
    Rule("coordinated noun phrases", f"(NP) {_CONJUNCTION} (NP)", _JOIN_NOUNS),
    _NOUN_LIST,
)
