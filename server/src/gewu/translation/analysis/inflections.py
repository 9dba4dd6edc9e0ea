"""Reads a word or a term in each of the forms that it may have."""

from dataclasses import replace

from gewu.translation.analysis.morphology import (
    COMPARATIVE_PREFIX,
    Analysis,
    list_adjectives_of_adverb,
    list_analyses,
)
from gewu.translation.analysis.senses import SenseSelector
from gewu.translation.tokens import Reading, Tag, get_lemma_tag

# For a part of speech that neither the lexicon nor the subject's glossary gives a word.
FALLBACK_COST = 0.7
COMMON_WORD_FALLBACK_COST = 4.0

_OPEN_TAGS = (Tag.NOUN, Tag.VERB, Tag.ADJECTIVE, Tag.ADVERB)
# The verb's tag, the tag that it can serve as, the suffix of its meaning, and the cost.
_CONVERSIONS = (
    (Tag.PARTICIPLE, Tag.ADJECTIVE, "的", 2.2),
    (Tag.GERUND, Tag.NOUN, "", 2.2),
    (Tag.VERB, Tag.NOUN, "", 7.0),
    (Tag.VERB_S, Tag.PLURAL, "", 7.0),
)


def read_inflections(spelling: str, selector: SenseSelector) -> dict[Reading, float]:
    """Return at most one reading of `spelling` for each tag, with its cost."""
    trusted, fallbacks = _select_readings(spelling, selector)
    is_common = any(r.lemma in selector.lexicon.readings_by_lemma for r in trusted.values())
    fallback_cost = COMMON_WORD_FALLBACK_COST if is_common else FALLBACK_COST
    costs = {tag: (reading, fallback_cost) for tag, reading in fallbacks.items()}
    if adverb := _derive_adverb(spelling, selector):
        costs[Tag.ADVERB] = (adverb, FALLBACK_COST)
    for tag, (reading, cost) in _convert_verb_forms(trusted, fallbacks).items():
        costs[tag] = (reading, min(cost, COMMON_WORD_FALLBACK_COST) if tag in costs else cost)
    costs |= {tag: (reading, 0) for tag, reading in trusted.items()}
    return dict(_merge_plural_headword(costs).values())


def _select_readings(
    spelling: str, selector: SenseSelector
) -> tuple[dict[Tag, Reading], dict[Tag, Reading]]:
    """Return the trusted readings and the fallback readings, each by tag."""
    trusted: dict[Tag, Reading] = {
        reading.tag: selector.select_curated_reading(spelling, reading.tag) or reading
        for reading in selector.lexicon.readings_by_lemma.get(spelling, [])
        if reading.tag not in (*_OPEN_TAGS, Tag.PREFIX, Tag.SUFFIX)
    }
    is_function_word = bool(trusted)
    fallbacks: dict[Tag, Reading] = {}
    for analysis in list_analyses(spelling, selector.lexicon):
        lemma_tag = get_lemma_tag(analysis.tag)
        if reading := selector.select_curated_reading(analysis.lemma, lemma_tag):
            trusted.setdefault(analysis.tag, _inflect_reading(reading, analysis))
        elif reading := selector.select_fallback(analysis.lemma, lemma_tag):
            fallbacks.setdefault(analysis.tag, _inflect_reading(reading, analysis))

    adjective = fallbacks.get(Tag.ADJECTIVE)
    if adjective and "comparative" in adjective.features and Tag.NOUN in fallbacks | trusted:
        del fallbacks[Tag.ADJECTIVE]  # A chiller is not "more chill".
    return trusted, {} if is_function_word else fallbacks


def _inflect_reading(reading: Reading, analysis: Analysis) -> Reading:
    features = reading.features
    if analysis.meaning_prefix == COMPARATIVE_PREFIX:
        features |= {"comparative"}
    meaning = analysis.meaning_prefix + reading.meaning
    return replace(reading, tag=analysis.tag, meaning=meaning, features=features)


def _derive_adverb(spelling: str, selector: SenseSelector) -> Reading | None:
    for lemma in list_adjectives_of_adverb(spelling):
        if adjective := selector.select_curated_reading(lemma, Tag.ADJECTIVE):
            meaning = adjective.meaning.removesuffix("的") + "地"
            return Reading(Tag.ADVERB, spelling, meaning, entry_id=adjective.entry_id)
    return None


def _convert_verb_forms(
    trusted: dict[Tag, Reading], fallbacks: dict[Tag, Reading]
) -> dict[Tag, tuple[Reading, float]]:
    """Read "filtered water" and "the rework" from the verb, unless a dictionary knows better."""
    readings = fallbacks | trusted
    conversions = {}
    for verb_tag, tag, suffix, cost in _CONVERSIONS:
        if verb := readings.get(verb_tag):
            converted = Reading(
                tag, verb.lemma, verb.meaning + suffix, frozenset({"participial"}), verb.entry_id
            )
            listed = readings.get(tag, converted)
            # "Mining" follows from the common verb. The nouns "mine" and "clothing" do not.
            is_regular = verb_tag in trusted and verb_tag in (Tag.PARTICIPLE, Tag.GERUND)
            reading = converted if is_regular and not listed.glossary_terms else listed
            conversions[tag] = (reading, cost)
    return conversions


def _merge_plural_headword(
    costs: dict[Tag, tuple[Reading, float]],
) -> dict[Tag, tuple[Reading, float]]:
    """Keep one reading of a plural that is also a headword: its own for "damages" in law."""
    if Tag.NOUN not in costs or Tag.PLURAL not in costs:
        return costs
    merged = dict(costs)
    headword, headword_cost = merged.pop(Tag.NOUN)
    plural, plural_cost = merged[Tag.PLURAL]
    if (headword_cost, not headword.glossary_terms) <= (plural_cost, not plural.glossary_terms):
        merged[Tag.PLURAL] = (replace(headword, tag=Tag.PLURAL), headword_cost)
    return merged
