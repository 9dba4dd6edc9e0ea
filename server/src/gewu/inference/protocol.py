"""What the API and the workers exchange through Redis."""

from dataclasses import dataclass
from typing import Self

from gewu.errors import ApiError
from gewu.inference.jobs import ResultT
from gewu.localization import LocalizedText
from gewu.queues import Queue
from gewu.schemas import Schema

INFERENCE_TASK_NAME = "gewu.inference.run_job"


@dataclass(frozen=True)
class RedisKeys:
    prefix: str

    def build_request_key(self, call_id: str) -> str:
        return f"{self.prefix}inference:request:{call_id}"

    def build_reply_key(self, call_id: str) -> str:
        return f"{self.prefix}inference:reply:{call_id}"

    def build_engines_key(self, queue: Queue) -> str:
        return f"{self.prefix}engines:{queue}"


class Failure(Schema):
    status_code: int
    code: str
    message: LocalizedText


class RemoteError(ApiError):
    """An ApiError that was raised in a worker."""

    def __init__(self, failure: Failure) -> None:
        self.status_code = failure.status_code
        self.code = failure.code
        super().__init__()
        self.message = failure.message


class Reply(Schema):
    result_json: str = ""
    failure: Failure | None = None

    @classmethod
    def from_error(cls, error: ApiError) -> Self:
        return cls(failure=Failure.model_validate(error))

    def unwrap_result(self, result_type: type[ResultT]) -> ResultT:
        if self.failure:
            raise RemoteError(self.failure)
        return result_type.model_validate_json(self.result_json)
