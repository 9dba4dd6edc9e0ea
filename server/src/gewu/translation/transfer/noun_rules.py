"""Rules that form noun phrases and move their modifiers in front of them."""

from dataclasses import replace
from itertools import takewhile

from gewu.translation.chinese import fill_template, join_texts
from gewu.translation.tokens import NOUN_TAGS, Tag
from gewu.translation.transfer.phrases import (
    DEFAULT_MEASURE_WORD,
    Chunk,
    Phrase,
    Phrases,
    join_phrases,
)
from gewu.translation.transfer.rules import Rule, use_template

# What a prepositional phrase takes over from its object.
_INHERITED_FEATURES = {"quantity", "duration", "agentive", "determined"}


def _build_noun_phrase(determiners: Phrases, words: Phrases) -> Phrase:
    head = words[-1]
    count = next((word for word in words[:-1] if _is_count(word, words)), None)
    body = _join_modifiers([word for word in words if word is not count])
    prefix = join_phrases(word for word in determiners if word.category is not Tag.ARTICLE)
    if count:
        determiner = prefix.removesuffix("些").removesuffix(DEFAULT_MEASURE_WORD)
        prefix = join_texts(determiner, count.text, DEFAULT_MEASURE_WORD)
    if prefix.endswith(DEFAULT_MEASURE_WORD):
        needs_measure_word = head.category is not Tag.NUMBER and "unit" not in head.features
        prefix = prefix[:-1] + (head.measure_word if needs_measure_word else "")

    phrase = replace(head, category=Chunk.NP, prefix=prefix.rstrip(), body=body)
    for word in determiners:
        phrase = phrase.add_features("determined", "agentive", *word.features)
    return phrase.add_features("counted") if count else phrase


def _is_count(word: Phrase, words: Phrases) -> bool:
    """Tell the number in "3 layers" from those in "layer 3 switch" and "3 mm plate"."""
    if word.category is not Tag.NUMBER or "quantity" in word.features:
        return False
    return not any(other.category in NOUN_TAGS for other in words[: words.index(word)])


def _join_modifiers(words: Phrases) -> str:
    """Put the leading adjectives that need 的 first, and let them share one: 基于图的新方法."""
    adjectives = list(takewhile(lambda word: word.category is Tag.ADJECTIVE, words))
    noun = join_phrases(words[len(adjectives) :])
    detached = [word for word in adjectives if _needs_particle(word, noun)]
    attached = [word for word in adjectives if word not in detached]
    return join_texts(
        "、".join(word.text.removesuffix("的") for word in detached),
        "的" if detached else "",
        *(word.text.removesuffix("的") for word in attached),
        noun,
    )


def _needs_particle(adjective: Phrase, noun: str) -> bool:
    """Tell whether 的 is needed. Two syllables join a longer noun directly: 显著差异."""
    if adjective.features & {"comparative", "graded"}:
        return True
    stem = adjective.text.removesuffix("的")
    joins_directly = len(stem) == 2 and len(noun) > 1 and "participial" not in adjective.features
    return stem != adjective.text and not joins_directly


def build_prepositional_phrase(prepositions: Phrases, objects: Phrases) -> Phrase:
    preposition, object_text = prepositions[0], join_phrases(objects)
    body = fill_template(preposition.body, object_text)
    phrase = replace(preposition, category=Chunk.PP, body=body, dependent=object_text)
    if preposition.lemma == "for" and "duration" in objects[-1].features:
        # It says how long, not what for.
        phrase = replace(phrase, frame=None, features=frozenset())
    return phrase.add_features(*objects[-1].features & _INHERITED_FEATURES)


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


NOUN_CHUNK_RULES = (
    Rule(
        "noun phrase",
        "(ARTICLE/DETERMINER*) (NUMBER/ADJECTIVE* NOUN/NAME/SYMBOL/NUMBER+"
        " (?: (?:POSSESSIVE NUMBER/ADJECTIVE* | ADJECTIVE+) NOUN/NAME/SYMBOL+ )*)",
        _build_noun_phrase,
    ),
    Rule("pronoun", "(PRONOUN)", use_template("{0}", Chunk.NP)),
    Rule("adjective as noun", "ARTICLE (ADJECTIVE)", use_template("{0}", Chunk.NP)),
)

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
        "(PREPOSITION) (ADVERB? NP | VP:gerund/participle | ADJECTIVE)",
        build_prepositional_phrase,
    ),
    Rule(
        "coordinated prepositions",
        "(?!PP:bound) (PP) (?!AND:clausal) (AND) (PP)",
        use_template("{0}{1}{2}"),
    ),
    Rule(
        "one of",
        "(NP=one) (PP=of)",
        use_template("{1_dependent}之一"),
    ),
    Rule(
        "quantity of",
        "(NP:quantity | NP=type/kind/class/category/set/group/pair:counted)"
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
