"""What a reading costs after the words before it. A lower cost is likelier."""

from collections.abc import Mapping

from gewu.translation.analysis.expectations import UNEXPECTED_TAG_COST
from gewu.translation.analysis.state import State, is_finite, is_inverted_auxiliary
from gewu.translation.tokens import AUXILIARY_TAGS, NOUN_TAGS, VERB_TAGS, Reading, Tag

UNLISTED_TRANSITION_COST = 11.0
MISSING_VERB_COST = 7.0
SURPLUS_VERB_COST = 6.0
DISAGREEMENT_COST = 5.0
NONPARALLEL_VERB_COST = 2.5
COORDINATED_CLAUSE_COST = 1.0
PARALLEL_VERB_BONUS = 1.5
ADVERB_COST = 0.7
AMBIGUOUS_PREPOSITION_COST = 0.8
UNLIKELY_PREPOSITION_COST = 2.5
COMPOUND_NOUN_COST = 0.5

_DISAGREEING_SUBJECTS = {Tag.VERB: Tag.NOUN, Tag.VERB_S: Tag.PLURAL}

TransitionCosts = Mapping[tuple[Tag, Tag], float]


def compute_reading_cost(
    state: State, reading: Reading, transition_costs: TransitionCosts
) -> float:
    if is_inverted_auxiliary(state, reading):
        return 0
    return (
        state.expectation.get_cost(reading.tag)
        + _get_transition_cost(state.previous_tag, reading.tag, transition_costs)
        + _compute_role_cost(state, reading)
    )


def _get_transition_cost(previous_tag: Tag, tag: Tag, transition_costs: TransitionCosts) -> float:
    match tag:
        case Tag.CITATION | Tag.QUOTE | Tag.OPEN | Tag.CLOSE:
            return 0
        case Tag.ADVERB:
            return ADVERB_COST
        case Tag.NOT:
            return UNEXPECTED_TAG_COST if previous_tag in VERB_TAGS else 0
    return transition_costs.get((previous_tag, tag), UNLISTED_TRANSITION_COST)


def _compute_role_cost(state: State, reading: Reading) -> float:
    if reading.tag in VERB_TAGS or reading.tag in AUXILIARY_TAGS:
        return _compute_verb_cost(state, reading)
    match reading.tag:
        case Tag.STOP:
            return MISSING_VERB_COST * state.open_clause_count
        case Tag.NOUN | Tag.PLURAL:
            return _compute_noun_cost(state, reading)
        case Tag.PREPOSITION:
            return _compute_preposition_cost(state, reading)
    return 0


def _compute_noun_cost(state: State, noun: Reading) -> float:
    is_plural = noun.tag is Tag.PLURAL and not noun.lemma.endswith("s")  # Unlike "a series".
    if is_plural and state.is_singular:
        return DISAGREEMENT_COST
    return COMPOUND_NOUN_COST if state.previous_tag is Tag.NOUN else 0


def _compute_preposition_cost(state: State, preposition: Reading) -> float:
    if "sentential" in preposition.features and state.previous_tag is Tag.BE:
        return UNLISTED_TRANSITION_COST  # "Is compared with" is a passive.
    follows_adjective = state.previous_tag is Tag.ADJECTIVE
    if preposition.lemma == "to" and state.is_last_verb_catenative and not follows_adjective:
        return UNEXPECTED_TAG_COST
    # If "as the load increases" or "to form acids" can have a verb, it usually does.
    if preposition.lemma == "as" and state.previous_tag not in (Tag.PARTICIPLE, *NOUN_TAGS):
        return UNLIKELY_PREPOSITION_COST
    return AMBIGUOUS_PREPOSITION_COST if preposition.lemma in ("as", "to") else 0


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
