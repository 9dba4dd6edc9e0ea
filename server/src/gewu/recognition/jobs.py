from gewu.inference.jobs import InferenceJob
from gewu.queues import Queue
from gewu.recognition.schemas import (
    Handwriting,
    RecognizedHandwriting,
    RecognizedImage,
    RecognizedSpeech,
)
from gewu.schemas import Schema

SAMPLE_RATE = 16_000
BYTES_PER_SECOND = 2 * SAMPLE_RATE


class OcrRequest(Schema):
    image: bytes
    # In Unix time, so that the wait in the queue counts against it.
    deadline: float


class AsrRequest(Schema):
    # Mono, 16 bits each, at SAMPLE_RATE.
    samples: bytes


OCR = InferenceJob("ocr", Queue.OCR, OcrRequest, RecognizedImage)
ASR = InferenceJob("asr", Queue.HEAVY, AsrRequest, RecognizedSpeech)
HANDWRITING = InferenceJob("handwriting", Queue.INTERACTIVE, Handwriting, RecognizedHandwriting)
