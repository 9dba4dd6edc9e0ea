"""What the tagger remembers of a sentence so far."""

from typing import NamedTuple

from gewu.translation.analysis.expectations import Expectation, build_expectation
from gewu.translation.tokens import (
    AUXILIARY_TAGS,
    CLAUSE_OPENER_TAGS,
    NOUN_TAGS,
    VERB_TAGS,
    Reading,
    Tag,
)

MAX_OPEN_CLAUSE_COUNT = 3

# A coordinated or inverted subject agrees with either form of a verb.
_ANY_SUBJECT = Tag.AND


class State(NamedTuple):
    # Skips adverbs and bracketed text.
    previous_tag: Tag = Tag.STOP
    # The clauses that still lack their finite verb.
    open_clause_count: int = 1
    # The tag of the head of the clause's first noun phrase.
    subject_tag: Tag | None = None
    last_verb_tag: Tag | None = None
    is_last_verb_catenative: bool = False
    is_last_verb_infinitive: bool = False
    # A comma or a conjunction since the last finite verb allows a further clause.
    is_coordinated: bool = False
    # The noun phrase began with "a" or "each", so its head is no plural.
    is_singular: bool = False
    # The words so far precede the main clause, as "In this case" does.
    is_introduction: bool = False
    expectation: Expectation = Expectation()
    # The state to return to after a closing bracket.
    outer_state: "State | None" = None


def is_finite(state: State, reading: Reading) -> bool:
    if reading.tag is not Tag.VERB and reading.tag not in AUXILIARY_TAGS:
        return reading.tag in (Tag.VERB_S, Tag.PAST)
    is_governed = state.previous_tag in (Tag.TO, Tag.MODAL, Tag.DO)
    continues_infinitive = state.previous_tag is Tag.AND and state.is_last_verb_infinitive
    if continues_infinitive and reading.tag is Tag.VERB:
        return False  # "to add or remove"
    return not is_governed and reading.lemma not in ("be", "been", "being")


def opens_contact_clause(state: State, reading: Reading) -> bool:
    """Tell whether `reading` starts a relative clause without "that": the data we use."""
    is_subject = reading.tag is Tag.PRONOUN and reading.lemma in ("we", "they", "it", "you")
    return is_subject and state.previous_tag in NOUN_TAGS and not state.is_introduction


def is_inverted_auxiliary(state: State, reading: Reading) -> bool:
    """Tell whether `reading` opens a question or an order, as "does" and "do" can."""
    return reading.tag in (Tag.DO, Tag.MODAL) and state.previous_tag in (Tag.STOP, Tag.QUESTION)


def advance_state(state: State, reading: Reading) -> State:
    expectation = build_expectation(state.previous_tag, reading)
    return _advance_past_reading(state, reading)._replace(expectation=expectation)


def _advance_past_reading(state: State, reading: Reading) -> State:
    if is_inverted_auxiliary(state, reading):
        return state._replace(subject_tag=_ANY_SUBJECT)
    if reading.tag in VERB_TAGS or reading.tag in AUXILIARY_TAGS:
        return _advance_past_verb(state, reading)
    match reading.tag:
        case Tag.ADVERB | Tag.NOT | Tag.CITATION | Tag.QUOTE:
            return state  # These do not separate their neighbors grammatically.
        case Tag.OPEN:
            return State(Tag.COMMA, 0, is_coordinated=True, outer_state=state.outer_state or state)
        case Tag.CLOSE:
            return state.outer_state or state
        case Tag.STOP:
            return State(open_clause_count=0, is_coordinated=True)
    return _advance_past_word(state, reading)


def _advance_past_verb(state: State, verb: Reading) -> State:
    # What follows a perfect or a progressive is what follows a past tense, unlike a passive.
    is_active = (state.previous_tag, verb.tag) in ((Tag.HAVE, Tag.PARTICIPLE), (Tag.BE, Tag.GERUND))
    previous_tag = Tag.PAST if is_active else verb.tag
    next_state = state._replace(
        previous_tag=previous_tag,
        last_verb_tag=verb.tag,
        is_last_verb_infinitive=state.previous_tag is Tag.TO,
        is_singular=False,
        is_last_verb_catenative="catenative" in verb.features,
    )
    if verb.tag is Tag.GERUND and state.previous_tag is Tag.COMMA:
        return next_state._replace(is_coordinated=False)  # The comma opened no further clause.
    if is_finite(state, verb):
        closed_count = 0 if state.previous_tag is Tag.AND else 1
        count = max(state.open_clause_count - closed_count, 0)
        next_state = next_state._replace(open_clause_count=count, is_coordinated=False)
    if verb.lemma in ("let", "help", "make"):
        # A bare infinitive may follow the object: it lets the host share the link.
        return next_state._replace(is_coordinated=True, subject_tag=_ANY_SUBJECT)
    return next_state


def _advance_past_word(state: State, reading: Reading) -> State:
    next_state = state._replace(
        is_singular=_continues_singular_phrase(state, reading),
        is_introduction=_continues_introduction(state, reading.tag),
    )
    if "finite" in reading.features:
        next_state = next_state._replace(open_clause_count=0)  # "Little is known about"
    if opens_contact_clause(state, reading):
        next_state = _advance_past_tag(next_state, Tag.RELATIVE)
    return _advance_past_tag(next_state, reading.tag)


def _advance_past_tag(state: State, tag: Tag) -> State:
    is_predicative = tag is Tag.ADJECTIVE and state.previous_tag is Tag.BE
    next_state = state._replace(previous_tag=Tag.PREDICATIVE if is_predicative else tag)
    if tag in (Tag.QUESTION, Tag.THAT) and state.previous_tag in (Tag.STOP, Tag.COMMA, Tag.THAT):
        # "Why" or "it follows that" needs one verb.
        return next_state._replace(is_coordinated=True)
    if tag in CLAUSE_OPENER_TAGS:
        count = min(state.open_clause_count + 1, MAX_OPEN_CLAUSE_COUNT)
        return next_state._replace(open_clause_count=count, subject_tag=None)
    if tag in (Tag.AND, Tag.COMMA):
        joins_subjects = tag is Tag.AND and state.open_clause_count > 0
        subject_tag = _ANY_SUBJECT if joins_subjects else None
        return next_state._replace(is_coordinated=True, subject_tag=subject_tag)
    if tag in NOUN_TAGS and state.previous_tag is Tag.COMMA:
        return next_state._replace(last_verb_tag=None)  # A list of nouns goes on with a noun.
    if not state.subject_tag and state.previous_tag in NOUN_TAGS and tag is Tag.PREPOSITION:
        return next_state._replace(subject_tag=state.previous_tag)
    return next_state


def _continues_singular_phrase(state: State, reading: Reading) -> bool:
    if state.is_singular and reading.tag in (Tag.ADJECTIVE, Tag.NOUN, Tag.NAME):
        return True
    return "singular" in reading.features


def _continues_introduction(state: State, tag: Tag) -> bool:
    if state.previous_tag is Tag.STOP:
        return tag in (Tag.PREPOSITION, Tag.TO, Tag.SUBORDINATOR)
    return state.is_introduction and tag not in (Tag.COMMA, Tag.PRONOUN)
