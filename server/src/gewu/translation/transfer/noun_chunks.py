"""Rules that join a noun with the determiners, numbers and adjectives before it."""

from dataclasses import replace
from itertools import takewhile

from gewu.translation.chinese import join_texts
from gewu.translation.tokens import NOUN_TAGS, Tag
from gewu.translation.transfer.phrases import (
    DEFAULT_MEASURE_WORD,
    Chunk,
    Phrase,
    PhraseFeature,
    Phrases,
    join_phrases,
)
from gewu.translation.transfer.rules import Rule, use_template


def _build_noun_phrase(determiners: Phrases, words: Phrases) -> Phrase:
    head = words[-1]
    count = next((word for word in words[:-1] if _is_count(word, words)), None)
    body = _join_modifiers([word for word in words if word is not count])
    prefix = join_phrases(word for word in determiners if word.category is not Tag.ARTICLE)
    if count:
        determiner = prefix.removesuffix("些").removesuffix(DEFAULT_MEASURE_WORD)
        prefix = join_texts(determiner, count.text, DEFAULT_MEASURE_WORD)
    if prefix.endswith(DEFAULT_MEASURE_WORD):
        needs_measure_word = head.category is not Tag.NUMBER and "unit" not in head.features
        prefix = prefix[:-1] + (head.measure_word if needs_measure_word else "")

    phrase = replace(head, category=Chunk.NP, prefix=prefix.rstrip(), body=body)
    return phrase.add_features(*_collect_features(determiners, words))


def _collect_features(determiners: Phrases, words: Phrases) -> set[PhraseFeature]:
    features: set[PhraseFeature] = set()
    for word in determiners:
        features |= {"determined", "agentive", *word.features}
    if any("comparative" in word.features for word in words):
        features.add("comparative")
    if " and " in words[-1].lemma:
        features.add("list")
    if any(_is_count(word, words) for word in words):
        features.add("counted" if len(words) > 1 else "numeral")
    return features


def _is_count(word: Phrase, words: Phrases) -> bool:
    """Tell the number in "3 layers" from those in "layer 3 switch" and "3 mm plate"."""
    is_number = word.category is Tag.NUMBER or "ordinal" in word.features
    if not is_number or "quantity" in word.features:
        return False
    return not any(other.category in NOUN_TAGS for other in words[: words.index(word)])


def _join_modifiers(words: Phrases) -> str:
    """Put the leading adjectives that need 的 first, and let them share one: 基于图的新方法."""
    adjectives = list(takewhile(lambda word: word.category is Tag.ADJECTIVE, words))
    noun = _join_nouns(words[len(adjectives) :])
    detached = [word for word in adjectives if _needs_particle(word, noun)]
    attached = [word for word in adjectives if word not in detached]
    return join_texts(
        "、".join(word.text.removesuffix("的") for word in detached),
        "的" if detached else "",
        *(word.text.removesuffix("的") for word in attached),
        noun,
    )


def _join_nouns(nouns: Phrases) -> str:
    """Omit a head noun that the noun before it already ends with: 封装格式, not 封装格式格式."""
    modifier = join_phrases(nouns[:-1])
    head = join_phrases(nouns[-1:])
    is_repeated = len(head) > 1 and not head.isascii() and modifier.endswith(head)
    return modifier if is_repeated and modifier != head else join_texts(modifier, head)


def _needs_particle(adjective: Phrase, noun: str) -> bool:
    """Tell whether 的 is needed. Two syllables join a longer noun directly: 显著差异."""
    if adjective.features & {"comparative", "graded"}:
        return True
    stem = adjective.text.removesuffix("的")
    joins_directly = len(stem) == 2 and len(noun) > 1 and "participial" not in adjective.features
    return stem != adjective.text and not joins_directly


NOUN_CHUNK_RULES = (
    Rule(
        "noun phrase",
        "(ARTICLE/DETERMINER*) (NUMBER/ADJECTIVE* NOUN/NAME/SYMBOL/NUMBER+"
        " (?: (?:POSSESSIVE NUMBER/ADJECTIVE* | ADJECTIVE+) NOUN/NAME/SYMBOL+ )*)",
        _build_noun_phrase,
    ),
    Rule("emphatic pronoun", "(NP) PRONOUN=itself/themselves", use_template("{0}本身")),
    Rule("partitive pronoun", "(NP) (PRONOUN=of_which/of_them)", use_template("{1}{0}")),
    Rule("pronoun", "(PRONOUN)", use_template("{0}", Chunk.NP)),
    Rule(
        "correlative comparative",
        "ARTICLE (ADJECTIVE:comparative)",
        use_template("{0}", Chunk.NP, feature="correlative"),
    ),
    Rule("adjective as noun", "ARTICLE (ADJECTIVE)", use_template("{0}", Chunk.NP)),
)
