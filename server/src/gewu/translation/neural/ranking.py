from collections.abc import Sequence

from gewu.translation.tokens import Token


def select_hypothesis(hypotheses: Sequence[str], tokens: Sequence[Token]) -> str:
    """Return the hypothesis that translates most of `tokens` as the glossary does.

    `hypotheses` are in the model's order, which breaks ties.
    """

    def count_agreements(hypothesis: str) -> int:
        return sum(
            any(term.removesuffix("的") in hypothesis for term in token.reading.glossary_terms)
            for token in tokens
        )

    return max(hypotheses, key=count_agreements)
