"""Estimates how common a headword is, on the scale of EntryRecord.frequency."""

import math
from collections.abc import Sequence

from gewu.importers.senses import GLOSSARY_SOURCE_ID, Sense

# By Zipf's law, a word that ranks ten times lower is about ten times rarer.
_TOP_FREQUENCY = 75
_DECREASE_PER_RANK_DECADE = 10.5
# Readers of papers meet core terms as often as words ranked near 10,000, the rest near 40,000.
_CORE_TERM_FREQUENCY = 33
_TERM_FREQUENCY = 27
_PHRASE_OR_ABBREVIATION_PENALTY = 4
# Indirect evidence never lifts a word above one that the corpora rank.
_MAX_UNRANKED_FREQUENCY = 22
_WORDNET_POINTS = 8
_CMUDICT_POINTS = 5
_POINTS_PER_FURTHER_DICTIONARY = 3
_POINTS_PER_USAGE_DOUBLING = 2


def estimate_frequency(
    senses: Sequence[Sense],
    *,
    rank: int,
    is_in_wordnet: bool,
    is_in_cmudict: bool,
    usage_count: int,
) -> int:
    """Estimate the frequency of the headword of `senses`.

    `rank` is its corpus rank or 0, and `usage_count` is the number of headwords that contain it.
    """
    if rank:
        frequency = _TOP_FREQUENCY - _DECREASE_PER_RANK_DECADE * math.log10(rank)
    else:
        dictionary_count = len({sense.dictionary_id for sense in senses})
        points = (
            _WORDNET_POINTS * is_in_wordnet
            + _CMUDICT_POINTS * is_in_cmudict
            + _POINTS_PER_FURTHER_DICTIONARY * (dictionary_count - 1)
            + _POINTS_PER_USAGE_DOUBLING * math.log2(usage_count or 1)
        )
        frequency = min(points, _MAX_UNRANKED_FREQUENCY)
    return max(round(frequency), _get_glossary_frequency(senses[0]))


def _get_glossary_frequency(best_sense: Sense) -> int:
    if best_sense.source_id != GLOSSARY_SOURCE_ID:
        return 0
    frequency = _CORE_TERM_FREQUENCY if best_sense.examples else _TERM_FREQUENCY
    is_word = " " not in best_sense.headword and best_sense.pos != "abbr."
    return frequency if is_word else frequency - _PHRASE_OR_ABBREVIATION_PENALTY
