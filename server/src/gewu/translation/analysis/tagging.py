"""Finds the cheapest sequence of readings that covers a sentence (the Viterbi algorithm)."""

import heapq
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace
from typing import NamedTuple

from gewu.translation.analysis.grammar import TransitionCosts, compute_reading_cost
from gewu.translation.analysis.readings import Candidate
from gewu.translation.analysis.segmentation import Word
from gewu.translation.analysis.state import State, advance_state, is_finite, opens_contact_clause
from gewu.translation.tokens import Token

BEAM_SIZE = 12
# Lower than before a full stop, because a title or a phrase needs no verb.
UNPUNCTUATED_MISSING_VERB_COST = 1.0


class Step(NamedTuple):
    """The last step of a path: `candidate` was read in `state`."""

    candidate: Candidate
    state: State
    previous: "Step | None"


class Path(NamedTuple):
    cost: float
    state: State
    last_step: Step | None


def tag_words(
    words: Sequence[Word], candidates: Sequence[Candidate], transition_costs: TransitionCosts
) -> list[Token]:
    tokens = []
    step = _find_cheapest_path(len(words), candidates, transition_costs).last_step
    while step:
        tokens.append(_build_token(words, step))
        step = step.previous
    return tokens[::-1]


def _find_cheapest_path(
    word_count: int, candidates: Sequence[Candidate], transition_costs: TransitionCosts
) -> Path:
    paths_by_end: dict[int, dict[State, Path]] = defaultdict(dict)
    paths_by_end[0][State()] = Path(0, State(), None)
    for candidate in sorted(candidates, key=lambda candidate: candidate.start):
        paths = paths_by_end[candidate.start].values()
        next_paths = paths_by_end[candidate.end]
        for path in heapq.nsmallest(BEAM_SIZE, paths, key=lambda path: path.cost):
            state = advance_state(path.state, candidate.reading)
            step_cost = compute_reading_cost(path.state, candidate.reading, transition_costs)
            cost = path.cost + candidate.cost + step_cost
            if state not in next_paths or cost < next_paths[state].cost:
                next_paths[state] = Path(cost, state, Step(candidate, path.state, path.last_step))
    return min(
        paths_by_end[word_count].values(),
        key=lambda path: path.cost + UNPUNCTUATED_MISSING_VERB_COST * path.state.open_clause_count,
    )


def _build_token(words: Sequence[Word], step: Step) -> Token:
    *leading_words, last_word = words[step.candidate.start : step.candidate.end]
    text = "".join(word.text + word.trailing_space for word in leading_words) + last_word.text
    reading = step.candidate.reading
    if is_finite(step.state, reading):
        reading = replace(reading, features=reading.features | {"finite"})
    if opens_contact_clause(step.state, reading):
        reading = replace(reading, features=reading.features | {"embedded"})
    return Token(text, last_word.trailing_space, reading)
