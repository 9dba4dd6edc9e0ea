"""Beam search over the model's frames, by the rules of connectionist temporal classification."""

from collections import defaultdict
from collections.abc import Callable, Sequence
from heapq import nlargest
from operator import itemgetter

import numpy as np

from gewu.recognition.line_model import Probabilities

DEFAULT_BEAM_WIDTH = 16
MAX_CLASSES_PER_FRAME = 24
BLANK = ""

# The probability of each likely symbol.
Frame = dict[str, float]


def build_frames(probabilities: Probabilities, symbols: Sequence[str | None]) -> list[Frame]:
    """Add up the classes that share a symbol, and drop those whose symbol is None."""
    frames = []
    for row in probabilities:
        frame: Frame = defaultdict(float)
        for index in np.argpartition(row, -MAX_CLASSES_PER_FRAME)[-MAX_CLASSES_PER_FRAME:]:
            if (symbol := symbols[index]) is not None:
                frame[symbol] += float(row[index])
        frames.append(frame)
    return frames


def search_texts(
    frames: Sequence[Frame],
    is_allowed_prefix: Callable[[str], bool] = lambda _: True,
    beam_width: int = DEFAULT_BEAM_WIDTH,
) -> dict[str, float]:
    """Return the most likely texts, with their probabilities."""
    # A state is the text so far and the last frame's symbol: a repeated symbol adds nothing.
    beam = [(("", BLANK), 1.0)]
    for frame in frames:
        states: dict[tuple[str, str], float] = defaultdict(float)
        for (text, last_symbol), probability in beam:
            for symbol, symbol_probability in frame.items():
                next_text = text if symbol == last_symbol else text + symbol
                if next_text == text or is_allowed_prefix(next_text):
                    states[next_text, symbol] += probability * symbol_probability
        beam = nlargest(beam_width, states.items(), key=itemgetter(1))

    probabilities: dict[str, float] = defaultdict(float)
    for (text, _), probability in beam:
        probabilities[text] += probability
    return probabilities
