import textwrap
from pathlib import Path

import ctranslate2  # type: ignore[import-untyped]  # It has no types.
from sentencepiece import SentencePieceProcessor

from gewu.translation.chinese import join_texts
from gewu.translation.neural.download import TOKENIZER_FILE_NAME
from gewu.translation.neural.ranking import select_hypothesis
from gewu.translation.tokens import Sentence

# These two are Argos Translate's own settings.
HYPOTHESIS_COUNT = 4
LENGTH_PENALTY = 0.2
# Keeps a segment's translation under the 256 pieces at which CTranslate2 cuts it off.
MAX_SEGMENT_LENGTH = 500


class NeuralTranslator:
    def __init__(self, model_directory: Path) -> None:
        self._model = ctranslate2.Translator(str(model_directory / "model"), compute_type="auto")
        self._tokenizer = SentencePieceProcessor(str(model_directory / TOKENIZER_FILE_NAME))

    def translate_sentence(self, sentence: Sentence) -> str:
        if not any(token.reading.meaning for token in sentence.tokens):
            return sentence.text  # The model would invent a translation of a formula or a URL.
        segments = textwrap.wrap(sentence.text, MAX_SEGMENT_LENGTH, break_on_hyphens=False)
        hypothesis_lists = map(self.generate_hypotheses, segments)
        return join_texts(
            *(select_hypothesis(texts, sentence.tokens) for texts in hypothesis_lists)
        )

    def generate_hypotheses(self, text: str) -> list[str]:
        [result] = self._model.translate_batch(
            [self._tokenizer.encode(text, out_type=str)],
            beam_size=HYPOTHESIS_COUNT,
            num_hypotheses=HYPOTHESIS_COUNT,
            length_penalty=LENGTH_PENALTY,
            replace_unknowns=True,
        )
        # A target piece that the tokenizer lacks is decoded with its space marker.
        return [
            self._tokenizer.decode_pieces(pieces).replace("▁", " ").strip()
            for pieces in result.hypotheses
        ]
