"""The Celery queues. Each has its own workers, so a slow task never delays a quick one."""

from enum import StrEnum


class Queue(StrEnum):
    INTERACTIVE = "interactive"
    HEAVY = "heavy"
    OCR = "ocr"
    MAINTENANCE = "maintenance"


INFERENCE_QUEUES = (Queue.INTERACTIVE, Queue.HEAVY, Queue.OCR)
