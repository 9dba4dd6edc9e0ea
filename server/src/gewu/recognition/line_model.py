"""PP-OCRv6's recognizer of one line of text, which reads both photos and handwriting.

It runs on ONNX Runtime directly, because RapidOCR returns only the best text and not the
probabilities behind it.
"""

from functools import cache
from importlib.resources import files

import numpy as np
import onnxruntime  # type: ignore[import-untyped]  # It ships no py.typed marker.
from numpy.typing import NDArray
from PIL import Image

MODEL_NAME = "pp-ocrv6"
MODEL_DIRECTORY = files("rapidocr") / "models"
LINE_HEIGHT = 48
THREAD_COUNT = 2
# The class of a frame that starts no character.
BLANK_CLASS = 0
SPACE_CLASS = -1

# One row for each frame, from left to right, and one column for each character class.
Probabilities = NDArray[np.float32]


class LineModel:
    def __init__(self) -> None:
        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = THREAD_COUNT
        # Lines differ in width, and the runtime would keep a memory plan for each width.
        options.enable_mem_pattern = False
        # Idle threads would otherwise take processor time from the other workers.
        options.add_session_config_entry("session.intra_op.allow_spinning", "0")
        model_path = MODEL_DIRECTORY / "PP-OCRv6_rec_small.onnx"
        self._session = onnxruntime.InferenceSession(str(model_path), options)
        metadata = self._session.get_modelmeta().custom_metadata_map
        # The character of each class.
        self.characters: list[str] = ["", *metadata["character"].splitlines(), " "]

    def predict_characters(self, line: Image.Image) -> Probabilities:
        """`line` is LINE_HEIGHT pixels high."""
        bgr_pixels = np.asarray(line.convert("RGB"), dtype=np.float32)[..., ::-1]
        batch = (bgr_pixels / 127.5 - 1).transpose(2, 0, 1)[np.newaxis]
        probabilities: Probabilities = self._session.run(None, {"x": batch})[0][0]
        return probabilities


@cache
def load_line_model() -> LineModel:
    return LineModel()
