"""Fills in what an open source leaves out: the part of speech and the English definition."""

from collections.abc import Collection, Sequence

from gewu.importers.glosses import remove_notes
from gewu.importers.senses import Sense
from gewu.importers.sources.wordnet import Synset, WordNet

# A phrase with one of these is more likely a verb phrase or an idiom than a noun.
_NON_NOMINAL_WORDS = frozenset({
    "a", "about", "against", "an", "as", "at", "away", "be", "by", "down", "for", "from", "in",
    "into", "it", "not", "off", "on", "one's", "oneself", "out", "over", "sb", "sb.", "sth", "sth.",
    "the", "to", "under", "up", "upon", "with", "without",
})  # fmt: skip


def infer_pos(sense: Sense, other_senses: Sequence[Sense], wordnet: WordNet) -> str:
    """Return the part of speech of `sense`, or "" if the evidence is ambiguous."""
    if remove_notes(sense.terms[0]).endswith("的") and not sense.terms[0].endswith(
        ("目的", "标的")
    ):
        return "adj."
    if sense.headword.isupper():
        return "abbr."
    if " " in sense.headword:
        return "n." if _is_noun_phrase(sense.headword.split(), wordnet) else "phr."
    candidates = {
        other.pos for other in other_senses if other.pos and sense.terms[0] in other.terms
    } or wordnet.get_parts_of_speech(sense.headword)
    if not candidates:
        return "" if sense.headword.endswith(("ed", "ly", "ize", "ise", "fy", "-")) else "n."
    if len(candidates) == 1:
        return candidates.pop()
    # Term lists name things, so a word that can be a noun is taken for one.
    return "n." if "n." in candidates else ""


def find_definition(
    sense: Sense, all_senses: Sequence[Sense], synsets: Sequence[Synset], topics: Collection[str]
) -> str | None:
    """Return the WordNet definition that surely belongs to `sense`, if there is one.

    `all_senses` and `synsets` are those of its headword; `topics` are those of its field.
    """
    candidates = [synset for synset in synsets if synset.pos == sense.pos]
    on_topic = [synset for synset in candidates if synset.topic in topics]
    if len(on_topic) == 1 and len(sense.terms) == 1:
        return on_topic[0].definition
    # WordNet's only meaning may still be the wrong one where the dictionaries disagree.
    is_undisputed = all(
        not set(other.terms).isdisjoint(sense.terms)
        for other in all_senses
        if other.pos == sense.pos
    )
    return candidates[0].definition if len(candidates) == 1 and is_undisputed else None


def _is_noun_phrase(words: Sequence[str], wordnet: WordNet) -> bool:
    if not _NON_NOMINAL_WORDS.isdisjoint(words) or "of" in (words[0], words[-1]):
        return False
    last_word_pos = wordnet.get_parts_of_speech(words[-1])
    ends_in_noun = not last_word_pos or "n." in last_word_pos
    return ends_in_noun and wordnet.get_parts_of_speech(words[0]) != {"v."}
