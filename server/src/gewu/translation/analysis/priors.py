"""How often a word has each tag in general English, from HanTa's model."""

from collections.abc import Collection
from functools import cache

from HanTa.HanoverTagger import HanoverTagger

from gewu.translation.tokens import Tag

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


def compute_prior_costs(word: str, tags: Collection[Tag]) -> dict[Tag, float]:
    costs = dict.fromkeys(tags, 0.0)
    if len(tags) == 1 or not word.isalpha():
        return costs
    log_probabilities: dict[str, float] = dict(load_tagger().tag_word(word))
    best = max(log_probabilities.values(), default=0)
    for tag in costs.keys() & _CORPUS_TAGS.keys():
        observed_costs = [
            PRIOR_WEIGHT * (best - log_probabilities[corpus_tag])
            for corpus_tag in _CORPUS_TAGS[tag]
            if corpus_tag in log_probabilities
        ]
        costs[tag] = min([MAX_PRIOR_COST, *observed_costs])
    return costs
