"""Rules that join an adjective with its complement."""

from dataclasses import replace

from gewu.translation.chinese import fill_template, join_texts
from gewu.translation.transfer.frames import INFINITIVE_KEY
from gewu.translation.transfer.phrases import Chunk, Phrase, Phrases
from gewu.translation.transfer.rules import Rule, use_template

# By the adjective's degree adverb and the word that opens its complement.
_TEMPLATES_BY_DEGREE = {
    ("太", INFINITIVE_KEY): "太{head}而无法…",
    ("足够", INFINITIVE_KEY): "足够{head}，能够…",
    ("不太", "than"): "不如…{head}",
    ("不如", "as"): "不如…{head}",
    ("两倍", "as"): "比…{head}一倍",
}


def _complete_adjective(adjectives: Phrases, complements: Phrases) -> Phrase:
    adjective, complement = adjectives[0], complements[0]
    assert complement.frame
    is_infinitive = complement.category is Chunk.VP
    head, template = adjective.text.removesuffix("的"), complement.frame.template
    key = (adjective.prefix, INFINITIVE_KEY if is_infinitive else complement.lemma)
    if key in _TEMPLATES_BY_DEGREE:
        head, template = adjective.body.removesuffix("的"), _TEMPLATES_BY_DEGREE[key]
    complement_text = complement.text if is_infinitive else complement.dependent
    # A template that replaces the adjective must not drop its "less" or its "-er".
    is_graded = adjective.body.startswith(("更", "最")) and complement.lemma != "than"
    degree = adjective.body[0] if is_graded else ""
    prefix = "" if "{head}" in template else adjective.prefix + degree
    body = fill_template(template, complement_text, head=head)
    phrase = replace(adjective, prefix=prefix, body=body)
    phrase = phrase.add_features(*complement.features & {"postposed"})
    return phrase.add_features("graded", "impersonal" if is_infinitive else "adjectival")


def _add_agent(adjectives: Phrases, agents: Phrases, infinitives: Phrases) -> Phrase:
    """Put the agent first in "hard for users to read", and last in "too long for users to read"."""
    agent, infinitive = agents[0].dependent, infinitives[0]
    if (adjectives[0].prefix, INFINITIVE_KEY) in _TEMPLATES_BY_DEGREE:
        return _complete_adjective(
            adjectives, [replace(infinitive, prefix=join_texts("让", agent))]
        )
    phrase = _complete_adjective(adjectives, infinitives)
    return replace(phrase, prefix=join_texts(agent, phrase.prefix))


def _move_adverb_forward(adjectives: Phrases, adverbs: Phrases) -> Phrase:
    return replace(adjectives[0], prefix=adverbs[0].text + adjectives[0].prefix)


def _build_differential_comparative(amounts: Phrases, adjectives: Phrases) -> Phrase:
    body = join_texts(adjectives[0].text.replace("更", "").removesuffix("的"), amounts[0].text)
    return replace(adjectives[0], prefix="", body=body)


ADJECTIVE_RULES = (
    Rule(
        "adverb before a complement", "(ADJECTIVE) (ADVERB) (?=PP:adjectival)", _move_adverb_forward
    ),
    Rule("infinitive with an agent", "(ADJECTIVE) (PP=for) (VP:adjectival)", _add_agent),
    Rule("adjective with complement", "(ADJECTIVE) (PP/VP:adjectival)", _complete_adjective),
    Rule(
        "coordinated adjective phrases",
        "(ADJECTIVE) (?!AND:clausal) AND=and (ADJECTIVE)",
        use_template("{0}，且{1}", feature="graded"),
    ),
    Rule(
        "measured comparison",
        "(NP:quantity) (ADJECTIVE:adjectival/comparative)",
        _build_differential_comparative,
    ),
)
