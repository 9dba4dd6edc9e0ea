"""The registry through which a domain supplies the engine of each of its jobs."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Protocol, TypeVar

from sqlalchemy.orm import Session

from gewu.errors import ApiError
from gewu.inference.jobs import InferenceJob, RequestT, ResultT
from gewu.inference.protocol import Reply
from gewu.queues import INFERENCE_QUEUES, Queue
from gewu.settings import Settings

RequestT_contra = TypeVar("RequestT_contra", contravariant=True)
ResultT_co = TypeVar("ResultT_co", covariant=True)


class Engine(Protocol[RequestT_contra, ResultT_co]):
    @property
    def name(self) -> str:
        """The name that /health reports."""

    def run(self, session: Session, request: RequestT_contra, /) -> ResultT_co:
        """Serve one request. An ApiError raised here reaches the client."""


@dataclass(frozen=True)
class LoadedEngine:
    """An engine behind a JSON interface, which is the same for every job."""

    # A function, because an engine may change its name when a model is installed.
    get_name: Callable[[], str]
    run_json: Callable[[Session, str | bytes], Reply]


EngineLoader = Callable[[Session, Settings], LoadedEngine]

_loaders: dict[Queue, dict[str, EngineLoader]] = {queue: {} for queue in INFERENCE_QUEUES}


def register_engine(
    job: InferenceJob[RequestT, ResultT],
    create_engine: Callable[[Session, Settings], Engine[RequestT, ResultT]],
) -> None:
    """Have each worker process of `job.queue` call `create_engine` once, when it starts."""

    def load_engine(startup_session: Session, settings: Settings) -> LoadedEngine:
        engine = create_engine(startup_session, settings)

        def run_json(session: Session, request_json: str | bytes) -> Reply:
            try:
                result = engine.run(session, job.request_type.model_validate_json(request_json))
            except ApiError as error:
                return Reply.from_error(error)
            return Reply(result_json=result.model_dump_json())

        return LoadedEngine(lambda: engine.name, run_json)

    _loaders[job.queue][job.name] = load_engine


def get_engine_loaders(queue: Queue) -> dict[str, EngineLoader]:
    """Return the loaders registered for `queue`, by job name."""
    return _loaders[queue]
