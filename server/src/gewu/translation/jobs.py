from gewu.inference.jobs import InferenceJob
from gewu.queues import Queue
from gewu.translation.schemas import Translation, TranslationRequest

TRANSLATE = InferenceJob("translate", Queue.HEAVY, TranslationRequest, Translation)
