"""Rules that form prepositional phrases."""

from dataclasses import replace

from gewu.translation.chinese import fill_template, join_texts
from gewu.translation.transfer.phrases import Chunk, Phrase, Phrases, join_phrases
from gewu.translation.transfer.rules import Rule, use_template

# What a prepositional phrase takes over from its object.
_INHERITED_FEATURES = {"quantity", "duration", "agentive", "determined", "owned"}


def build_prepositional_phrase(prepositions: Phrases, objects: Phrases) -> Phrase:
    preposition, object_text = prepositions[0], join_phrases(objects)
    body = fill_template(preposition.body, object_text)
    if body.startswith("在在"):
        body = body.removeprefix("在")
    phrase = replace(preposition, category=Chunk.PP, body=body, dependent=object_text)
    if preposition.lemma == "for" and "duration" in objects[-1].features:
        # It says how long, not what for.
        phrase = replace(phrase, frame=None, features=frozenset())
    is_means = preposition.lemma == "by" and objects[-1].category is Chunk.VP
    if is_means and "bound" in preposition.features:
        phrase = replace(phrase, frame=None)  # The verb's frame is for an agent.
    return phrase.add_features(*objects[-1].features & _INHERITED_FEATURES)


def _coordinate_prepositions(first: Phrases, conjunctions: Phrases, second: Phrases) -> Phrase:
    dependent = join_texts(first[0].dependent, conjunctions[0].text, second[0].dependent)
    return replace(first[0], body=join_phrases(first + conjunctions + second), dependent=dependent)


PREPOSITION_RULES = (
    Rule(
        "compared figure",
        "(PREPOSITION=compared_with/compared_to) (NP:quantity/numeral) (PP=for/in)",
        use_template("而{2_dependent}为{1}", Chunk.PP),
    ),
    Rule(
        "prepositional phrase",
        "(PREPOSITION) (ADVERB? NP | ADVERB:duration | VP:gerund/participle | ADJECTIVE)",
        build_prepositional_phrase,
    ),
    Rule(
        "coordinated prepositions",
        "(PP | (?!ADVERB:trailing/particle) ADVERB) (?!AND:clausal) (AND)"
        " (PP | ADVERB (?=STOP/COMMA))",
        _coordinate_prepositions,
    ),
)
