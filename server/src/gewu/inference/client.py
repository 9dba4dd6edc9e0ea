"""The API's side of inference: submit a job and await its reply without holding a thread."""

import asyncio
import json
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from typing import Protocol
from uuid import uuid4

from kombu.exceptions import OperationalError
from redis import RedisError
from redis.asyncio import Redis

from gewu.broker import REDIS_TIMEOUT_SECONDS, create_celery
from gewu.inference.errors import InferenceTimeoutError, InferenceUnavailableError
from gewu.inference.jobs import JOB_TIMEOUT_SECONDS, InferenceJob, RequestT, ResultT
from gewu.inference.protocol import INFERENCE_TASK_NAME, RedisKeys, Reply
from gewu.queues import INFERENCE_QUEUES, Queue
from gewu.settings import Settings

# Each waiting request holds one Redis connection. Further requests get a 503.
MAX_WAITING_REQUESTS = 500


class InferenceClient(Protocol):
    async def run_job(self, job: InferenceJob[RequestT, ResultT], request: RequestT) -> ResultT:
        """Return the engine's result, or raise its ApiError, a 503 or a 504."""

    async def get_engine_names(self) -> dict[Queue, dict[str, str]]:
        """Return the engine names by job name, for each queue that has a running worker."""


class CeleryInferenceClient:
    def __init__(self, settings: Settings, timeout_seconds: float = JOB_TIMEOUT_SECONDS) -> None:
        self._timeout_seconds = timeout_seconds
        self._keys = RedisKeys(settings.redis_key_prefix)
        self._celery = create_celery(settings)
        self._redis = Redis.from_url(
            str(settings.redis_url), max_connections=MAX_WAITING_REQUESTS, socket_timeout=None
        )

    async def run_job(self, job: InferenceJob[RequestT, ResultT], request: RequestT) -> ResultT:
        call_id = uuid4().hex
        async with _require_redis(REDIS_TIMEOUT_SECONDS):
            await self._redis.set(
                self._keys.build_request_key(call_id),
                request.model_dump_json(),
                px=timedelta(seconds=self._timeout_seconds),
            )
        async with _require_redis(self._timeout_seconds + REDIS_TIMEOUT_SECONDS):
            await asyncio.to_thread(
                self._celery.send_task,
                INFERENCE_TASK_NAME,
                args=(job.name, call_id),
                queue=job.queue.value,
                expires=self._timeout_seconds,
            )
            reply = await self._wait_for_reply(call_id)
        return reply.unwrap_result(job.result_type)

    async def get_engine_names(self) -> dict[Queue, dict[str, str]]:
        keys = [self._keys.build_engines_key(queue) for queue in INFERENCE_QUEUES]
        async with _require_redis(REDIS_TIMEOUT_SECONDS):
            heartbeats = await self._redis.mget(keys)
        return {
            queue: json.loads(heartbeat)
            for queue, heartbeat in zip(INFERENCE_QUEUES, heartbeats, strict=True)
            if heartbeat
        }

    async def aclose(self) -> None:
        await self._redis.aclose()
        self._celery.close()

    async def _wait_for_reply(self, call_id: str) -> Reply:
        reply_key = self._keys.build_reply_key(call_id)
        popped = await self._redis.blpop([reply_key], timeout=self._timeout_seconds)
        if popped is None:
            raise InferenceTimeoutError
        _, reply_json = popped
        return Reply.model_validate_json(reply_json)


@asynccontextmanager
async def _require_redis(timeout_seconds: float) -> AsyncIterator[None]:
    """Raise InferenceUnavailableError if Redis fails or is silent for `timeout_seconds`."""
    try:
        async with asyncio.timeout(timeout_seconds):
            yield
    except (RedisError, OperationalError, TimeoutError) as error:
        raise InferenceUnavailableError from error
