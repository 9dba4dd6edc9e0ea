"""Rules that move the modifiers of a noun in front of it."""

from dataclasses import replace

from gewu.translation.chinese import join_texts
from gewu.translation.transfer.phrases import Chunk, Phrase, Phrases, join_phrases
from gewu.translation.transfer.rules import Rule, use_template


def _prepend_possessor(nouns: Phrases, modifiers: Phrases) -> Phrase:
    """Put a modifier before the determiner: 网络中的每个节点."""
    noun, modifier = nouns[0], modifiers[0].text.removeprefix("在").removesuffix("的")
    if modifiers[0].lemma == "of" and "owned" in modifiers[0].features:
        modifier = join_texts(*modifier.rsplit("的", 1))  # 信号幅度的变化, not 信号的幅度的变化
    if "negative" in noun.features or "quantity" in modifiers[0].features:
        return replace(noun, body=join_texts(modifier, "的", noun.body))
    body = join_texts(modifier, "的", noun.text)
    phrase = replace(noun, prefix="", body=body, features=noun.features - {"indefinite"})
    is_bare = not noun.prefix and "的" not in noun.body
    return phrase.add_features("owned") if is_bare else phrase


def _insert_location(nouns: Phrases, locations: Phrases) -> Phrase:
    """Keep a possessive first: 我们在数据集上的评估."""
    noun, location = nouns[0], locations[0].text
    preposition = "在" if location.endswith(("中", "上")) and location[0] != "在" else ""
    body = join_texts(noun.prefix.removesuffix("的"), preposition, location, "的", noun.body)
    return replace(noun, prefix="", body=body)


def _form_compound(nouns: Phrases, modifiers: Phrases) -> Phrase:
    """Put a modifier between the adjective and its noun: 更高的癌症风险."""
    adjective, particle, noun = nouns[0].body.rpartition("的")
    return replace(nouns[0], body=join_texts(adjective, particle, modifiers[0].dependent, noun))


def insert_description(nouns: Phrases, modifiers: Phrases) -> Phrase:
    """Put a modifier after the determiner: 每个转发分组的节点."""
    modifier = join_phrases(modifiers).removesuffix("的").removeprefix("是").replace("，以", "以")
    return replace(nouns[0], body=join_texts(modifier, "的", nouns[0].body))


NOUN_ATTACHMENT_RULES = (
    Rule("one of", "(NP=one) (PP=of)", use_template("{1_dependent}之一")),
    Rule("some of", "(NP:numeral) (PP=of:determined)", use_template("{1_dependent}中的{0}个")),
    Rule(
        "quantity of",
        "(NP:quantity | NP=class/category/set/group/pair/unit/molecule/layer:counted)"
        " (?!PP:determined) (PP=of)",
        use_template("{0}的{1_dependent}", Chunk.NP, head=1),
    ),
    Rule("rate", "(NP) (PP=per)", use_template("{1}{0}")),
    Rule(
        "removal from",
        "(NP=removal/extraction/recovery/separation) (PP=of) (PP=from:remote)",
        use_template("{2}{0}{1_dependent}"),
    ),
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
    Rule(
        "comparative with an of-phrase",
        "(NP:comparative) (?!PP:determined/bound/quantity) (PP=of | PP=in:nominal)",
        _form_compound,
    ),
    Rule("compared noun", "(NP:comparative) (PP=than)", use_template("{1}{0}")),
    Rule(
        "from and to after a noun",
        "(NP) (PP=from:nominal) (PP=to:remote)",
        use_template("从{1_dependent}到{2_dependent}的{0}"),
    ),
    Rule("of-phrase", "(NP) (?!PP:bound) (PP=of)", _prepend_possessor),
    Rule(
        "descriptive preposition",
        "(NP) (PP=for/with/without/based_on/using/to/called/named/termed:nominal)",
        insert_description,
    ),
    Rule(
        "location after a possessive", "(NP:possessive) (PP=in/on/over:nominal)", _insert_location
    ),
    Rule("locative modifier", "(NP) (PP:nominal)", _prepend_possessor),
    Rule(
        "postposed adjective",
        "(?!NP:quantity) (NP) (ADJECTIVE:postposed | ADJECTIVE=available/present (?=VP:finite))",
        insert_description,
    ),
    Rule(
        "indefinite pronoun", "(NP=anything/something/everything) (ADJECTIVE)", insert_description
    ),
    Rule("infinitive modifier", "(NP) (VP:nominal)", insert_description),
    Rule(
        "passive infinitive",
        "(NP) (?!VP:bound/purpose/adjectival) (VP:infinitive:passive)",
        use_template("要{1}的{0}"),
    ),
    Rule("participle clause", "(NP) (?!VP=be) (VP:participle/gerund)", insert_description),
    Rule(
        "inserted modifier",
        "(NP) (?!COMMA:clausal) COMMA RELATIVE? (VP | NP | PP:trailing) COMMA (?=VP:finite)",
        use_template("{0}（{1}）"),
    ),
)
