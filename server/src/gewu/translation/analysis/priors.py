"""How often a word has each tag in general English, from HanTa's model."""

from functools import cache

from HanTa.HanoverTagger import HanoverTagger  # type: ignore[import-untyped]  # It has no types.

from gewu.translation.tokens import Reading, Tag

# Technical English differs from the model's corpus, so a prior only breaks near ties.
PRIOR_WEIGHT = 0.6
MAX_PRIOR_COST = 2.0

# The tags of the British National Corpus. Ours that are missing here cost nothing.
_CORPUS_TAGS = {
    Tag.NOUN: ("NN1", "NN0"),
    Tag.PLURAL: ("NN2", "NN0"),
    Tag.ADJECTIVE: ("AJ0", "AJC", "AJS", "ORD", "DT0"),
    Tag.ADVERB: ("AV0", "AVP", "ORD"),
    Tag.VERB: ("VVB", "VVI", "VHB", "VHI", "VDB", "VDI"),
    Tag.VERB_S: ("VVZ", "VHZ", "VDZ"),
    Tag.PAST: ("VVD", "VVN", "VHD", "VDD"),
    Tag.PARTICIPLE: ("VVD", "VVN", "VHN", "VDN"),
    Tag.GERUND: ("VVG", "VHG", "VDG"),
}


@cache
def load_tagger() -> HanoverTagger:
    return HanoverTagger("morphmodel_en.pgz")


def add_prior_costs(word: str, costs: dict[Reading, float]) -> dict[Reading, float]:
    if len(costs) == 1 or not word.isalpha():
        return costs
    log_probabilities = dict(load_tagger().tag_word(word))
    return {
        reading: cost + _compute_prior_cost(reading, log_probabilities)
        for reading, cost in costs.items()
    }


def _compute_prior_cost(reading: Reading, log_probabilities: dict[str, float]) -> float:
    # The next word decides these: "about 5", "filtered water".
    if reading.tag not in _CORPUS_TAGS or reading.features & {"numeric", "participial"}:
        return 0
    observed_costs = [
        PRIOR_WEIGHT * (max(log_probabilities.values()) - log_probabilities[corpus_tag])
        for corpus_tag in _CORPUS_TAGS[reading.tag]
        if corpus_tag in log_probabilities
    ]
    return min([MAX_PRIOR_COST, *observed_costs])
