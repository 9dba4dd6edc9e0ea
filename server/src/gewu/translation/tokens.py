"""What the analysis produces and both engines consume."""

from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Literal


class Tag(StrEnum):
    """A word class, finer than the part of speech that the API reports."""

    NOUN = auto()
    PLURAL = auto()
    NAME = auto()  # An abbreviation or an unknown word.
    SYMBOL = auto()  # A formula, a unit, a URL or text in another script.
    NUMBER = auto()
    PRONOUN = auto()
    ARTICLE = auto()
    DETERMINER = auto()
    POSSESSIVE = auto()  # 's
    ADJECTIVE = auto()
    PREDICATIVE = auto()  # An adjective after "be". Only the tagger's state has this tag.
    ADVERB = auto()
    VERB = auto()  # The base form.
    VERB_S = auto()  # The third person singular.
    PAST = auto()
    PARTICIPLE = auto()
    GERUND = auto()
    BE = auto()
    HAVE = auto()
    DO = auto()
    MODAL = auto()
    NOT = auto()
    TO = auto()  # The infinitive marker.
    THERE = auto()
    PREPOSITION = auto()
    AND = auto()  # Any coordinating conjunction.
    SUBORDINATOR = auto()
    THAT = auto()  # Opens a content clause.
    RELATIVE = auto()
    QUESTION = auto()
    PREFIX = auto()  # The first part of a hyphenated word: non-
    SUFFIX = auto()  # The last part of a hyphenated word: -based
    CITATION = auto()
    COMMA = auto()
    STOP = auto()  # Ends a sentence or an independent part of one.
    OPEN = auto()
    CLOSE = auto()
    QUOTE = auto()


NOUN_TAGS = frozenset({Tag.NOUN, Tag.PLURAL, Tag.NAME, Tag.SYMBOL})
NOUN_PHRASE_TAGS = NOUN_TAGS | {
    Tag.NUMBER,
    Tag.PRONOUN,
    Tag.ARTICLE,
    Tag.DETERMINER,
    Tag.POSSESSIVE,
    Tag.ADJECTIVE,
}
VERB_TAGS = frozenset({Tag.VERB, Tag.VERB_S, Tag.PAST, Tag.PARTICIPLE, Tag.GERUND})
AUXILIARY_TAGS = frozenset({Tag.BE, Tag.HAVE, Tag.DO, Tag.MODAL})
CLAUSE_OPENER_TAGS = frozenset({Tag.SUBORDINATOR, Tag.THAT, Tag.RELATIVE, Tag.QUESTION})
PUNCTUATION_TAGS = frozenset({Tag.COMMA, Tag.STOP, Tag.OPEN, Tag.CLOSE, Tag.QUOTE})

Feature = Literal[
    "catenative",  # A verb after which "to" marks an infinitive: help.
    "comparative",
    "degree",  # An adverb that grades an adjective: very.
    "duration",  # A unit of time.
    "finite",  # A verb or auxiliary that has a subject or gives an order.
    "indefinite",  # The article "a".
    "intransitive",  # The meaning of a verb without an object.
    "negative",
    "nominal",  # A preposition that modifies the noun before it: between.
    "numeric",  # An adverb that modifies a number: about.
    "participial",  # A word made from a verb, or a preposition that needs a participle.
    "plain",  # A word that never takes a glossary's specialist sense.
    "purpose",  # An infinitive marker that always states a purpose.
    "quantity",  # A number that includes its unit: 5%.
    "reporting",  # A verb whose passive subject follows it in Chinese: propose.
    "scalar",  # An adjective that takes 很 as a predicate, and not 是…的.
    "sentential",  # Modifies a whole clause: usually, compared with.
    "stative",  # A verb that takes no 了.
    "trailing",  # A preposition or subordinator whose phrase stays after the verb.
    "unit",  # A noun that follows a number without a measure word.
    "universal",  # A determiner whose subject takes 都: every.
]


@dataclass(frozen=True)
class Reading:
    """One way to understand a word or a term."""

    tag: Tag
    lemma: str = ""
    meaning: str = ""
    features: frozenset[Feature] = frozenset()
    entry_id: str | None = None
    # The glossary's accepted translations, if `meaning` is one of them.
    glossary_terms: tuple[str, ...] = ()


@dataclass(frozen=True)
class Token:
    text: str
    trailing_space: str
    reading: Reading


@dataclass(frozen=True)
class Sentence:
    tokens: list[Token]
    paragraph_index: int

    @property
    def text(self) -> str:
        return "".join(token.text + token.trailing_space for token in self.tokens).rstrip()
