"""What the tagger remembers of a sentence so far, and what each next reading costs."""

from collections.abc import Mapping
from typing import NamedTuple

from gewu.translation.tokens import (
    AUXILIARY_TAGS,
    CLAUSE_OPENER_TAGS,
    NOUN_TAGS,
    VERB_TAGS,
    Reading,
    Tag,
)

UNLISTED_TRANSITION_COST = 11.0
MISSING_VERB_COST = 7.0
SURPLUS_VERB_COST = 6.0
DISAGREEMENT_COST = 5.0
NONPARALLEL_VERB_COST = 2.5
COORDINATED_CLAUSE_COST = 1.0
PARALLEL_VERB_BONUS = 1.0
ADVERB_COST = 0.7
AMBIGUOUS_PREPOSITION_COST = 0.8
EXPECTED_TAG_BONUS = 1.0
UNEXPECTED_TAG_COST = 6.0
MAX_OPEN_CLAUSE_COUNT = 3

_TAGS_AFTER_PARTICIPIAL = {
    Tag.ADJECTIVE: (*NOUN_TAGS, Tag.ADJECTIVE),
    Tag.PREPOSITION: (Tag.GERUND, Tag.PARTICIPLE, Tag.ADVERB),
}
# A coordinated or inverted subject agrees with either form of a verb.
_ANY_SUBJECT = Tag.AND
_DISAGREEING_SUBJECTS = {Tag.VERB: Tag.NOUN, Tag.VERB_S: Tag.PLURAL}

TransitionCosts = Mapping[tuple[Tag, Tag], float]


class State(NamedTuple):
    # Skips adverbs and bracketed text.
    previous_tag: Tag = Tag.STOP
    # The clauses that still lack their finite verb.
    open_clause_count: int = 1
    # The tag of the head of the clause's first noun phrase.
    subject_tag: Tag | None = None
    last_verb_tag: Tag | None = None
    is_last_verb_catenative: bool = False
    # A comma or a conjunction since the last finite verb allows a further clause.
    is_coordinated: bool = False
    # The tags that the preceding word needs after it, if it is restricted.
    expected_tags: tuple[Tag, ...] = ()
    # The state to return to after a closing bracket.
    outer_state: "State | None" = None


def is_finite(state: State, reading: Reading) -> bool:
    if reading.tag is not Tag.VERB and reading.tag not in AUXILIARY_TAGS:
        return reading.tag in (Tag.VERB_S, Tag.PAST)
    is_governed = state.previous_tag in (Tag.TO, Tag.MODAL, Tag.DO)
    return not is_governed and reading.lemma not in ("be", "been", "being")


def advance_state(
    state: State, reading: Reading, transition_costs: TransitionCosts
) -> tuple[State, float]:
    """Return the state after `reading`, and the cost of `reading` in `state`."""
    next_state, cost = _skip_word(state, reading.tag) or _consume_word(
        state, reading, transition_costs
    )
    if state.expected_tags:
        is_expected = reading.tag in state.expected_tags
        cost += -EXPECTED_TAG_BONUS if is_expected else UNEXPECTED_TAG_COST
    return next_state._replace(expected_tags=_get_expected_tags(state, reading)), cost


def _skip_word(state: State, tag: Tag) -> tuple[State, float] | None:
    """Pass over a word that does not separate its neighbors grammatically, if `tag` is one."""
    match tag:
        case Tag.CITATION | Tag.QUOTE:
            return state, 0
        case Tag.ADVERB:
            return state, ADVERB_COST
        case Tag.NOT:
            return state, UNEXPECTED_TAG_COST if state.previous_tag in VERB_TAGS else 0
        case Tag.DO | Tag.MODAL if state.previous_tag in (Tag.STOP, Tag.QUESTION):
            return state._replace(subject_tag=_ANY_SUBJECT), 0  # It opens a question or an order.
        case Tag.OPEN:
            outer_state = state.outer_state or state
            return State(Tag.COMMA, 0, is_coordinated=True, outer_state=outer_state), 0
        case Tag.CLOSE:
            return state.outer_state or state, 0
    return None


def _consume_word(
    state: State, reading: Reading, transition_costs: TransitionCosts
) -> tuple[State, float]:
    tag = reading.tag
    cost = transition_costs.get((state.previous_tag, tag), UNLISTED_TRANSITION_COST)
    if tag is Tag.STOP:
        cost += MISSING_VERB_COST * state.open_clause_count
        return State(open_clause_count=0, is_coordinated=True), cost
    if tag in VERB_TAGS or tag in AUXILIARY_TAGS:
        return _advance_past_verb(state, reading), cost + _compute_verb_cost(state, reading)
    if tag is Tag.PREPOSITION:
        cost += _compute_preposition_cost(state, reading)
    return _advance_past_word(state, tag), cost


def _compute_preposition_cost(state: State, preposition: Reading) -> float:
    if "sentential" in preposition.features and state.previous_tag is Tag.BE:
        return UNLISTED_TRANSITION_COST  # "Is compared with" is a passive.
    if preposition.lemma == "to" and state.is_last_verb_catenative:
        return UNEXPECTED_TAG_COST
    # If "as the load increases" or "to form acids" can have a verb, it usually does.
    return AMBIGUOUS_PREPOSITION_COST if preposition.lemma in ("as", "to") else 0


def _get_expected_tags(state: State, reading: Reading) -> tuple[Tag, ...]:
    follows_article = reading.tag is Tag.ADVERB and state.previous_tag is Tag.ARTICLE
    if "degree" in reading.features or follows_article:
        return (Tag.ADJECTIVE, Tag.ADVERB, Tag.PARTICIPLE)
    if reading.tag is Tag.TO:
        return (Tag.VERB, Tag.BE, Tag.HAVE, Tag.ADVERB)
    if "numeric" in reading.features and "sentential" not in reading.features:
        return (Tag.NUMBER,)
    if "participial" in reading.features:
        return _TAGS_AFTER_PARTICIPIAL.get(reading.tag, ())
    return ()


def _compute_verb_cost(state: State, verb: Reading) -> float:
    follows_conjunction = state.previous_tag in (Tag.AND, Tag.COMMA)
    if follows_conjunction and verb.tag is state.last_verb_tag:
        return -PARALLEL_VERB_BONUS
    if not is_finite(state, verb):
        return 0
    if follows_conjunction:
        return 0 if verb.tag in AUXILIARY_TAGS else NONPARALLEL_VERB_COST

    cost = 0.0
    if not state.open_clause_count:
        cost += COORDINATED_CLAUSE_COST if state.is_coordinated else SURPLUS_VERB_COST
    subject_tags = {state.previous_tag, state.subject_tag or state.previous_tag}
    if subject_tags == {_DISAGREEING_SUBJECTS.get(verb.tag)}:
        cost += DISAGREEMENT_COST
    return cost


def _advance_past_verb(state: State, verb: Reading) -> State:
    # A perfect takes an object as a past tense does, unlike a passive.
    is_perfect = verb.tag is Tag.PARTICIPLE and state.previous_tag is Tag.HAVE
    previous_tag = Tag.PAST if is_perfect else verb.tag
    next_state = state._replace(
        previous_tag=previous_tag,
        last_verb_tag=verb.tag,
        is_last_verb_catenative="catenative" in verb.features,
    )
    if not is_finite(state, verb):
        return next_state
    closed_count = 0 if state.previous_tag is Tag.AND else 1
    return next_state._replace(
        open_clause_count=max(state.open_clause_count - closed_count, 0), is_coordinated=False
    )


def _advance_past_word(state: State, tag: Tag) -> State:
    is_predicative = tag is Tag.ADJECTIVE and state.previous_tag is Tag.BE
    next_state = state._replace(previous_tag=Tag.PREDICATIVE if is_predicative else tag)
    if tag in (Tag.QUESTION, Tag.THAT) and state.previous_tag in (Tag.STOP, Tag.COMMA, Tag.THAT):
        # "Why" or "it follows that" needs one verb.
        return next_state._replace(is_coordinated=True)
    if tag in CLAUSE_OPENER_TAGS:
        count = min(state.open_clause_count + 1, MAX_OPEN_CLAUSE_COUNT)
        subject_tag = state.previous_tag if tag is Tag.RELATIVE else None
        return next_state._replace(open_clause_count=count, subject_tag=subject_tag)
    if tag in (Tag.AND, Tag.COMMA):
        joins_subjects = tag is Tag.AND and state.open_clause_count > 0
        subject_tag = _ANY_SUBJECT if joins_subjects else None
        return next_state._replace(is_coordinated=True, subject_tag=subject_tag)
    if not state.subject_tag and state.previous_tag in NOUN_TAGS and tag is Tag.PREPOSITION:
        return next_state._replace(subject_tag=state.previous_tag)
    return next_state
