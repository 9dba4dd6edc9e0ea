"""Finds the lines of text in a photo."""

import math
from functools import cache

import numpy as np
from PIL import Image, ImageOps, ImageStat
from rapidocr import RapidOCR
from rapidocr.ch_ppocr_det import TextDetOutput

from gewu.recognition.line_model import MODEL_DIRECTORY, THREAD_COUNT
from gewu.recognition.ocr.geometry import Quad

# Time and memory grow with the area. Lines are still read from the image at its full size.
MAX_DETECTION_PIXELS = 700_000
# The detector misses text that touches the edge, as it does in a tight crop.
MARGIN_PIXELS = 32


@cache
def load_detector() -> RapidOCR:
    detector = RapidOCR(
        params={
            "Global.use_cls": False,
            "Global.use_rec": False,
            "Global.log_level": "critical",
            # With an explicit path, RapidOCR never downloads a model.
            "Det.model_path": str(MODEL_DIRECTORY / "PP-OCRv6_det_small.onnx"),
            # The shortest side that is not enlarged.
            "Det.limit_side_len": 2 * MARGIN_PIXELS,
            "EngineConfig.onnxruntime.intra_op_num_threads": THREAD_COUNT,
        }
    )
    detect_lines(detector, Image.new("RGB", (1, 1)))  # The first call loads the model.
    return detector


def detect_lines(detector: RapidOCR, image: Image.Image) -> list[Quad]:
    scale = min(1, math.sqrt(MAX_DETECTION_PIXELS / (image.width * image.height)))
    scaled_image = ImageOps.scale(image, scale)
    background_color = tuple(ImageStat.Stat(scaled_image).median)
    output = detector(ImageOps.expand(scaled_image, MARGIN_PIXELS, background_color))
    if not isinstance(output, TextDetOutput) or output.boxes is None:
        return []
    return list((output.boxes.astype(np.float64) - MARGIN_PIXELS) / scale)
