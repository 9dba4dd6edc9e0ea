import math
from collections import defaultdict
from collections.abc import Sequence
from functools import cache
from heapq import nlargest

import numpy as np
from sqlalchemy.orm import Session

from gewu.inference.engines import register_engine
from gewu.packs.refreshing_index import RefreshingIndex
from gewu.recognition.handwriting.decoding import build_frames, search_texts
from gewu.recognition.handwriting.lexicon import Lexicon, convert_to_symbol
from gewu.recognition.handwriting.rendering import Points, Style, render_strokes
from gewu.recognition.jobs import HANDWRITING
from gewu.recognition.line_model import MODEL_NAME, load_line_model
from gewu.recognition.schemas import MAX_CANDIDATE_COUNT, Handwriting, RecognizedHandwriting
from gewu.recognition.vocabulary import iterate_terms
from gewu.settings import Settings

# Three quarters of the entries have frequency 0. They are read without the lexicon's help.
MIN_TERM_FREQUENCY = 1
LEXICON_BEAM_WIDTH = 64
# The model makes different mistakes on each, so their probabilities are added up.
STYLES = (
    Style(ink_height=34),
    Style(ink_height=40, horizontal_scale=0.75),
    Style(ink_height=40, horizontal_scale=1.4, shear=0.3),
    Style(ink_height=44, horizontal_scale=1.7),
)


class HandwritingEngine:
    name = MODEL_NAME

    def __init__(self, session: Session, settings: Settings) -> None:
        self._model = load_line_model()
        self._symbols = [convert_to_symbol(character) for character in self._model.characters]
        self._lexicon = RefreshingIndex(session, settings, _load_lexicon)

    def run(self, session: Session, request: Handwriting) -> RecognizedHandwriting:
        strokes = [
            np.array([(point.x, point.y) for point in stroke])
            for stroke in request.strokes
            if stroke
        ]
        if not strokes or not np.ptp(np.concatenate(strokes), axis=0).any():  # At most one dot.
            return RecognizedHandwriting(candidates=[])

        lexicon = self._lexicon.get_index(session)
        probabilities = self._read_strokes(strokes, lexicon)
        best_keys = nlargest(
            MAX_CANDIDATE_COUNT,
            probabilities,
            key=lambda key: math.log(probabilities[key]) + lexicon.score_key(key),
        )
        return RecognizedHandwriting(candidates=[lexicon.get_spelling(key) for key in best_keys])

    def _read_strokes(self, strokes: Sequence[Points], lexicon: Lexicon) -> dict[str, float]:
        """Return the probabilities of search keys, both in and outside `lexicon`."""
        has_prefix = cache(lexicon.has_prefix)  # Frames and styles try the same prefixes.
        probabilities: dict[str, float] = defaultdict(float)
        for style in STYLES:
            image = render_strokes(strokes, style)
            frames = build_frames(self._model.predict_characters(image), self._symbols)
            readings = search_texts(frames) | search_texts(frames, has_prefix, LEXICON_BEAM_WIDTH)
            # A widened character falls apart into its components: 好 would be read as 女子.
            allows_chinese = style.horizontal_scale <= 1
            for key, probability in readings.items():
                if key and probability > 0 and (allows_chinese or key.isascii()):
                    probabilities[key] += probability
        return probabilities


def _load_lexicon(session: Session) -> Lexicon:
    return Lexicon(iterate_terms(session, MIN_TERM_FREQUENCY))


register_engine(HANDWRITING, HandwritingEngine)
