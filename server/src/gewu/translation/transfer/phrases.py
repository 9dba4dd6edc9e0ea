import re
from collections.abc import Iterable
from dataclasses import dataclass, replace
from enum import StrEnum, auto
from functools import cached_property
from typing import Literal, Self

from gewu.translation.chinese import join_texts
from gewu.translation.lexicon import Frame
from gewu.translation.tokens import Feature, Tag

DEFAULT_MEASURE_WORD = "个"


class Chunk(StrEnum):
    """The category of a phrase of several tokens."""

    NP = auto()  # Noun phrase.
    PP = auto()  # Prepositional phrase.
    VP = auto()  # A verb with its object and modifiers.
    VERB_GROUP = auto()  # A verb with its auxiliaries.
    COPULA = auto()  # "Be" as the main verb, with its auxiliaries.
    CLAUSE = auto()
    SUBCLAUSE = auto()


PhraseFeature = (
    Feature
    | Literal[
        "adjectival",  # Belongs to the frame of an adjective.
        "agentive",  # Determined, plural or a name, so "by" gives an agent and not a means.
        "bound",  # Belongs to the frame of a verb.
        "clausal",  # A comma or a conjunction between clauses.
        "completed",  # In the past or the perfect tense.
        "correlative",  # "The higher" in "the higher the speed".
        "counted",
        "determined",  # Has an article or a determiner.
        "fronting",  # A passive that ends with its reporting verb, so its subject can follow.
        "gerund",
        "graded",  # An adjective that is a predicate without 是…的.
        "impersonal",  # Its subject "it" refers to nothing.
        "infinitive",
        "list",
        "long",  # Too long to stand before a noun.
        "modal",
        "numeral",  # A number without a noun.
        "owned",  # Ends with 的 and a bare noun, as 信号的幅度 does.
        "participle",
        "passive",
        "plural",
        "postposed",  # An adjective after its noun, or that adjective's complement.
        "remote",  # Modifies the noun before the preceding of-phrase.
    ]
)


@dataclass(frozen=True)
class Phrase:
    category: Tag | Chunk
    # The Chinese text, without `prefix`.
    body: str
    # The English lemma of the head.
    lemma: str = ""
    features: frozenset[PhraseFeature] = frozenset()
    # What stays in front of later modifiers: a noun's determiner, or a verb's modal and negation.
    prefix: str = ""
    # A verb group's adverbs of manner, or the text after a preposition or a subordinator.
    dependent: str = ""
    frame: Frame | None = None
    # The frame of a verb whose object precedes it in Chinese: 使…加倍.
    object_frame: Frame | None = None
    measure_word: str = DEFAULT_MEASURE_WORD

    @property
    def text(self) -> str:
        return join_texts(self.prefix, self.body)

    @cached_property
    def label(self) -> str:
        """What rule patterns match, such as `<NP =router :determined >`."""
        lemma = re.sub("[^a-z]", "_", self.lemma)
        features = "".join(f":{feature} " for feature in self.features)
        return f"<{self.category.name} ={lemma} {features}>"

    def add_features(self, *features: PhraseFeature) -> Self:
        return replace(self, features=self.features.union(features))


Phrases = list[Phrase]


def join_phrases(phrases: Iterable[Phrase]) -> str:
    return join_texts(*(phrase.text for phrase in phrases))
