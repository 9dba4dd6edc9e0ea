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
    "catenative",  # A word after which "to" marks an infinitive: help, difficult.
    "causal",  # A verb that states a consequence: reduce.
    "comparative",
    "degree",  # An adverb that grades an adjective: very.
    "deontic",  # A modal that states a duty: must.
    "duration",  # A unit of time.
    "embedded",  # The subject of a relative clause without "that".
    "finite",  # A verb that has a subject or gives an order, or a set phrase with one.
    "indefinite",  # The article "a".
    "negative",
    "nominal",  # A preposition that modifies the noun before it: between.
    "numeric",  # An adverb that modifies a number: about.
    "objectless",  # A verb that often has no object: increase.
    "ordinal",
    "participial",  # A word made from a verb, or a preposition that needs a participle.
    "particle",  # An adverb that can complete a phrasal verb: up.
    "plain",  # A word that never takes a glossary's specialist sense.
    "possessive",
    "predicating",  # A verb whose passive can take an adjective: be kept dry.
    "purpose",  # An infinitive marker that always states a purpose.
    "quantity",  # A number that includes its unit: 5%.
    "reporting",  # A verb whose passive subject follows it in Chinese: propose.
    "scalar",  # An adjective that takes 很 as a predicate, and not 是…的.
    "scholarly",  # A verb that says what a paper does, so it takes 了 in any tense: propose.
    "sentential",  # Modifies a whole clause: usually, compared with.
    "singular",  # A determiner or a verb that agrees with no plural: each, runs.
    "stative",  # A verb that takes no 了.
    "trailing",  # A preposition or subordinator whose phrase stays after the verb.
    "unit",  # A noun that follows a number without a measure word.
    "universal",  # A determiner whose subject takes 都: every.
]


def get_lemma_tag(tag: Tag) -> Tag:
    """Return the tag under which the lexicon lists a form that has `tag`."""
    if tag in VERB_TAGS:
        return Tag.VERB
    return Tag.NOUN if tag is Tag.PLURAL else tag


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
