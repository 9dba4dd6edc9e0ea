"""A weighted edit distance, in which an error costs more the less probable it is."""

from itertools import pairwise, product

from rapidfuzz.distance import Postfix, Prefix

# Negative log-odds, fitted by logistic regression on the tuning half of the evaluation set.
OMITTED_DOUBLE_COST = 0.2
OMISSION_COST = 2.0
DOUBLING_COST = 2.3
SIMILAR_SOUND_COST = 2.9
TRANSPOSITION_COST = 3.3
ADJACENT_KEY_COST = 3.4
SUBSTITUTION_COST = 4.7
INSERTION_COST = 5.0
FIRST_LETTER_COST = 1.6

_SIMILAR_SOUNDS = ("aeiouy", "ckq", "csz", "ct", "dt", "mn", "bp", "fv", "gj", "sx")
_KEYBOARD_ROWS = ("qwertyuiop", "asdfghjkl", "zxcvbnm")
_SIMILAR_SOUND_PAIRS = {pair for group in _SIMILAR_SOUNDS for pair in product(group, group)}
_ADJACENT_KEY_PAIRS = {pair for row in _KEYBOARD_ROWS for pair in pairwise(row + row[::-1])}


def compute_typo_cost(typed: str, intended: str) -> float:
    """Return the least cost of the errors that turn `intended` into `typed`."""
    start = Prefix.similarity(typed, intended)
    suffix_length = Postfix.similarity(typed[start:], intended[start:])
    typed_part = typed[start : len(typed) - suffix_length]
    intended_part = intended[start : len(intended) - suffix_length]
    omission_costs = [
        OMITTED_DOUBLE_COST if _is_double_letter(intended, start + j) else OMISSION_COST
        for j in range(len(intended_part))
    ]

    # costs[i][j] is the cost of typing typed_part[:i] for intended_part[:j].
    costs = [[sum(omission_costs[:j]) for j in range(len(intended_part) + 1)]]
    for i, typed_letter in enumerate(typed_part):
        insertion_cost = DOUBLING_COST if _is_double_letter(typed, start + i) else INSERTION_COST
        row = [costs[i][0] + insertion_cost]
        for j, letter in enumerate(intended_part):
            cost = min(
                costs[i][j] + _get_substitution_cost(typed_letter, letter),
                costs[i][j + 1] + insertion_cost,
                row[j] + omission_costs[j],
            )
            if i and j and typed_letter == intended_part[j - 1] and letter == typed_part[i - 1]:
                cost = min(cost, costs[i - 1][j - 1] + TRANSPOSITION_COST)
            row.append(cost)
        costs.append(row)
    return costs[-1][-1] + (FIRST_LETTER_COST if start == 0 else 0)


def _get_substitution_cost(typed_letter: str, intended_letter: str) -> float:
    pair = (typed_letter, intended_letter)
    if typed_letter == intended_letter:
        return 0
    if pair in _SIMILAR_SOUND_PAIRS:
        return SIMILAR_SOUND_COST
    return ADJACENT_KEY_COST if pair in _ADJACENT_KEY_PAIRS else SUBSTITUTION_COST


def _is_double_letter(text: str, index: int) -> bool:
    return text[index] * 2 in text[max(index - 1, 0) : index + 2]
