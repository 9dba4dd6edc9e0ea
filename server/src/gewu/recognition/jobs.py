from gewu.inference.jobs import InferenceJob
from gewu.queues import Queue
from gewu.recognition.schemas import (
    Handwriting,
    RecognizedHandwriting,
    RecognizedImage,
    RecognizedSpeech,
)
from gewu.schemas import Schema


class OcrRequest(Schema):
    image: bytes
    # In Unix time, so that the wait in the queue counts against it.
    deadline: float


class AsrRequest(Schema):
    # As `decode_audio` returns them.
    samples: bytes


OCR = InferenceJob("ocr", Queue.HEAVY, OcrRequest, RecognizedImage)
ASR = InferenceJob("asr", Queue.HEAVY, AsrRequest, RecognizedSpeech)
HANDWRITING = InferenceJob("handwriting", Queue.INTERACTIVE, Handwriting, RecognizedHandwriting)
