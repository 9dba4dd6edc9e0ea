from typing import Literal

from gewu.inference.jobs import InferenceJob
from gewu.queues import Queue
from gewu.schemas import Schema

Accent = Literal["uk", "us"]


class ClipRequest(Schema):
    accent: Accent
    text: str


class Clip(Schema):
    mp3: bytes


SYNTHESIZE = InferenceJob("audio", Queue.INTERACTIVE, ClipRequest, Clip)
