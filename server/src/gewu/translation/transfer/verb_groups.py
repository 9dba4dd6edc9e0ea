"""Rules that join a verb with its auxiliaries, negation and adverbs."""

from dataclasses import replace

from gewu.translation.chinese import join_texts
from gewu.translation.tokens import Tag
from gewu.translation.transfer.phrases import Chunk, Phrase, PhraseFeature, Phrases, join_phrases
from gewu.translation.transfer.rules import Rule

_AUXILIARIES = "TO? MODAL/DO/HAVE/BE/NOT/ADVERB*"


def _build_verb_group(preceding: Phrases, verbs: Phrases, following: Phrases) -> Phrase:
    verb, auxiliaries = verbs[0], preceding + following
    features = _collect_features(auxiliaries, verb) | {_find_form(auxiliaries, verb)}
    adverbs = _select_words(auxiliaries, Tag.ADVERB)
    leading_adverbs = [word for word in adverbs if word.features & {"sentential", "numeric"}]
    is_progressive = verb.category is Tag.GERUND and _select_words(auxiliaries, Tag.BE)
    is_passive_event = "passive" in features and "stative" not in verb.features
    prefix = join_texts(
        join_phrases(leading_adverbs),
        _render_negation(auxiliaries, verb, is_event="completed" in features or is_passive_event),
        join_phrases(_select_words(auxiliaries, Tag.MODAL)),
        "正在" if is_progressive else "",
    )
    manner = join_phrases(word for word in adverbs if word not in leading_adverbs)
    group = replace(verb, category=Chunk.VERB_GROUP, prefix=prefix, dependent=manner)
    for marker in _select_words(auxiliaries, Tag.TO):
        group = replace(group, frame=marker.frame).add_features(*marker.features)
    return group.add_features(*features)


def _render_negation(auxiliaries: Phrases, verb: Phrase, *, is_event: bool) -> str:
    negation = join_phrases(_select_words(auxiliaries, Tag.NOT))
    if negation != "不":
        return negation
    if "finite" in verb.features and _select_words(auxiliaries, Tag.DO):
        return "不要"  # Only in an order is the verb after "do" finite.
    return "未" if is_event else negation


def _find_form(auxiliaries: Phrases, verb: Phrase) -> PhraseFeature:
    if _select_words(auxiliaries, Tag.TO):
        return "infinitive"
    if any("finite" in word.features for word in [*auxiliaries, verb]):
        return "finite"
    is_bare_participle = verb.category is Tag.PARTICIPLE and not _select_words(auxiliaries, Tag.BE)
    return "participle" if is_bare_participle else "gerund"


def _collect_features(auxiliaries: Phrases, verb: Phrase) -> set[PhraseFeature]:
    tags = {word.category for word in auxiliaries}
    features: set[PhraseFeature] = set()
    if verb.category is Tag.PARTICIPLE and (Tag.BE in tags or Tag.HAVE not in tags):
        features.add("passive")
    if verb.category is Tag.VERB_S:
        features.add("singular")
    if Tag.NOT in tags:
        features.add("negative")
    is_past = verb.category is Tag.PAST or any(w.lemma in ("was", "were") for w in auxiliaries)
    if Tag.MODAL in tags:
        features.add("modal")
        features.update(*(word.features & {"deontic", "negative"} for word in auxiliaries))
    elif (is_past or Tag.HAVE in tags) and verb.category is not Tag.BE:
        features.add("completed")
    return features


def _select_words(words: Phrases, tag: Tag) -> Phrases:
    return [word for word in words if word.category is tag]


def _build_copula(preceding: Phrases, verbs: Phrases, following: Phrases) -> Phrase:
    return replace(_build_verb_group(preceding, verbs, following), category=Chunk.COPULA)


def _build_existential(preceding: Phrases, verbs: Phrases, following: Phrases) -> Phrase:
    group = _build_verb_group(preceding, verbs, following)
    return replace(group, body="存在").add_features("stative")


VERB_GROUP_RULES = (
    Rule(
        "there is",
        f"THERE ({_AUXILIARIES}) (BE | VERB/VERB_S=exist) (NOT/ADVERB*)",
        _build_existential,
    ),
    Rule(
        "verb group",
        f"({_AUXILIARIES}) (VERB/VERB_S/PAST/PARTICIPLE/GERUND)"
        " ((?: (?!ADVERB:sentential) ADVERB (?=BE/MODAL/HAVE) )?)",
        _build_verb_group,
    ),
    Rule("copula", f"({_AUXILIARIES}) (BE) (NOT/ADVERB*)", _build_copula),
)
