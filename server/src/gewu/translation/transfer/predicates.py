"""Orders a verb, its object and its modifiers."""

from dataclasses import replace
from operator import attrgetter

from gewu.translation.chinese import fill_template, join_texts
from gewu.translation.tokens import Tag
from gewu.translation.transfer.phrases import Chunk, Phrase, Phrases, join_phrases

MAX_ATTRIBUTIVE_LENGTH = 20

_ENDINGS_BY_JUNCTION = {"是是": "", "在在": "", "将将": "将会", "不有": "没", "未有": "没"}
_TIME_PREPOSITIONS = ("after", "before", "during", "when")


def build_predicate(
    verbs: Phrases, adverbs: Phrases, objects: Phrases, modifiers: Phrases
) -> Phrase:
    """Put prepositional phrases and adverbs before the verb, and results and purposes after it."""
    verb = replace(verbs[0], prefix=join_texts(join_phrases(adverbs), verbs[0].prefix))
    if objects and "negative" in objects[0].features:
        negation = "未" if "completed" in verb.features else "不"
        verb = replace(verb, prefix=negation + verb.prefix).add_features("negative")
        objects = [replace(objects[0], prefix=""), *objects[1:]]
    if "passive" in verb.features:
        modifiers = [_mark_agent(verb, phrase) for phrase in modifiers]

    core, others = _build_core(verb, objects, modifiers)
    predicate = attach_verb_modifiers(verb, core, others)
    is_reported = verb.features >= {"passive", "reporting"} and not any(map(_is_agent, others))
    is_fronting = is_reported and core.partition("，")[0] == verb.body
    return predicate.add_features("fronting") if is_fronting else predicate


def _build_core(verb: Phrase, objects: Phrases, modifiers: Phrases) -> tuple[str, Phrases]:
    """Return the verb with its object, frame and extent, and the modifiers that remain."""
    # In "from A to B", the frame of "to" shapes the verb.
    framed = min(
        filter(attrgetter("frame"), modifiers), key=lambda p: p.lemma == "from", default=None
    )
    extents = [phrase for phrase in modifiers if _is_extent(phrase) and phrase is not framed]
    # The origin follows the object: 将油从泵输送到罐.
    is_moved = objects and framed and framed.lemma in ("to", "into")
    origins = [phrase for phrase in modifiers if is_moved and phrase.lemma == "from"]
    others = [phrase for phrase in modifiers if phrase not in [framed, *extents, *origins]]

    object_text = join_texts(
        *(render_object(verb, noun) for noun in objects), join_phrases(origins)
    )
    extent = join_texts(*(phrase.dependent for phrase in extents))
    if framed:
        core = join_texts(_apply_frame(verb, object_text, framed), extent)
    elif extents and extents[0].lemma == "for":
        core = join_texts(verb.body, object_text, extent)
    elif extents:
        core = join_texts("将" if objects else "", object_text, verb.body, extent)
    elif objects and verb.object_frame:
        core = fill_template(verb.object_frame.template, object_text, head=verb.body)
    else:
        core = join_texts(_inflect_verb(verb, objects, others), object_text)
    return core, others


def attach_verb_modifiers(verb: Phrase, core: str, modifiers: Phrases) -> Phrase:
    """Return the verb phrase that has `modifiers` around `core`, the verb with its object."""
    trailing = [p for p in modifiers if p.category is Chunk.VP or "trailing" in p.features]
    leading = [phrase for phrase in modifiers if phrase not in trailing]
    prepositions = join_phrases(p for p in reversed(leading) if p.category is Chunk.PP)
    adverbs = [p for p in leading if p.category is Tag.ADVERB and "particle" not in p.features]
    prefix = join_texts(join_phrases(p for p in adverbs if "sentential" in p.features), verb.prefix)
    if "negative" in verb.features and prepositions.startswith("在"):
        prefix, prepositions = join_texts(prepositions, prefix), ""  # 在高温下不稳定
    body = join_texts(
        prepositions,
        verb.dependent,
        join_phrases(p for p in adverbs if "sentential" not in p.features),
        core,
        *(_render_trailing(verb, core, phrase) for phrase in trailing),
    )
    phrase = replace(verb, category=Chunk.VP, prefix=_adapt_prefix(prefix, body), body=body)
    return phrase.add_features("long") if len(body) > MAX_ATTRIBUTIVE_LENGTH else phrase


def _adapt_prefix(prefix: str, body: str) -> str:
    """Mend the junctions that Chinese avoids: 总是是, 正在在, 将将 and 不有."""
    ending = _ENDINGS_BY_JUNCTION.get(prefix[-1:] + body[:1])
    return prefix if ending is None else prefix[:-1] + ending


def render_object(verb: Phrase, noun: Phrase) -> str:
    """Translate "a" only where a sentence introduces something: 提出了一种方法."""
    introduces = "scholarly" in verb.features or verb.body in ("是", "存在")
    if introduces and "indefinite" in noun.features and "list" not in noun.features:
        return join_texts(noun.prefix or f"一{noun.measure_word}", noun.body)
    return noun.text


def is_completed_action(verb: Phrase) -> bool:
    features = verb.features
    is_asserted = "finite" in features and features.isdisjoint({"modal", "negative", "stative"})
    return is_asserted and not features.isdisjoint({"completed", "scholarly"})


def _is_extent(phrase: Phrase) -> bool:
    """Tell whether `phrase` says by how much or for how long, which follows the verb."""
    if phrase.lemma == "by":
        return "quantity" in phrase.features
    return phrase.lemma == "for" and "duration" in phrase.features


def _is_agent(phrase: Phrase) -> bool:
    return phrase.lemma == "by" and "agentive" in phrase.features


def _mark_agent(verb: Phrase, phrase: Phrase) -> Phrase:
    if _is_agent(phrase):
        marker = "被" if "negative" in verb.features else "由"
        return replace(phrase, body=join_texts(marker, phrase.dependent))
    return phrase


def _apply_frame(verb: Phrase, object_text: str, framed: Phrase) -> str:
    assert framed.frame
    template = framed.frame.template
    if "passive" in verb.features and framed.frame.passive_template:
        template = framed.frame.passive_template + "{object}"
    elif not object_text:
        template = template.replace("将{object}", "")
    elif "{object}" not in template:
        template += "{object}"
    complement = framed.dependent if framed.category is Chunk.PP else framed.text
    return fill_template(template, complement, head=verb.body, object=object_text)


def _inflect_verb(verb: Phrase, objects: Phrases, modifiers: Phrases) -> str:
    """Add 被 to a passive that nothing else marks, and 了 to a completed action."""
    if "passive" in verb.features:
        return join_texts("被", verb.body) if _needs_passive_marker(verb, modifiers) else verb.body
    return join_texts(verb.body, "了") if objects and is_completed_action(verb) else verb.body


def _needs_passive_marker(verb: Phrase, modifiers: Phrases) -> bool:
    """An agent, a location or a manner shows that the subject does not act. A time does not."""
    if verb.dependent or verb.features & {"participle", "deontic", "reporting", "stative"}:
        return False
    return all(p.category is Chunk.VP or p.lemma in _TIME_PREPOSITIONS for p in modifiers)


def _render_trailing(verb: Phrase, core: str, phrase: Phrase) -> str:
    if phrase.category is Tag.ADVERB:
        return phrase.text
    if phrase.category is Chunk.PP:
        return join_texts("，", phrase.text)
    is_purpose = core != verb.body or "passive" in verb.features or "purpose" in phrase.features
    link = "，以便" if phrase.text.startswith("以") else "，以"
    return join_texts(link, phrase.text) if is_purpose else phrase.text
