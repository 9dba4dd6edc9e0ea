"""The contract between a route and an engine. It imports no model, so the API stays small."""

from dataclasses import dataclass
from typing import Generic, TypeVar

from gewu.queues import Queue
from gewu.schemas import Schema

# Below the app's 15 s, so that the app receives the 504.
JOB_TIMEOUT_SECONDS = 13

RequestT = TypeVar("RequestT", bound=Schema)
ResultT = TypeVar("ResultT", bound=Schema)


@dataclass(frozen=True)
class InferenceJob(Generic[RequestT, ResultT]):
    name: str
    queue: Queue
    request_type: type[RequestT]
    result_type: type[ResultT]
