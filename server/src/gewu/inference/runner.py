"""The worker's side of inference: load a queue's engines once, then serve its jobs."""

import json
import logging
import threading
import time
import traceback
from contextlib import suppress

from celery import Celery
from celery.signals import worker_process_init
from redis import Redis, RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import sessionmaker

from gewu.database import create_database_engine
from gewu.errors import ApiError, DatabaseUnavailableError
from gewu.inference.engines import LoadedEngine, get_engine_loaders
from gewu.inference.protocol import INFERENCE_TASK_NAME, RedisKeys, Reply
from gewu.queues import Queue
from gewu.settings import Settings

logger = logging.getLogger(__name__)

ENGINE_LOAD_TIMEOUT_SECONDS = 120
# Celery replaces a process that is stuck in one job for this long.
JOB_TIME_LIMIT_SECONDS = 30
# Applies to a reply that nobody reads, because the API has timed out.
REPLY_TTL_SECONDS = 5
HEARTBEAT_INTERVAL_SECONDS = 3
HEARTBEAT_TTL_SECONDS = 15


class InferenceRunner:
    def __init__(self, settings: Settings, queue: Queue) -> None:
        self._settings = settings
        self._queue = queue
        self._keys = RedisKeys(settings.redis_key_prefix)
        self._redis = Redis.from_url(str(settings.redis_url))
        self._session_factory = sessionmaker(create_database_engine(settings))
        self._engines: dict[str, LoadedEngine] = {}

    def start(self) -> None:
        for job_name in get_engine_loaders(self._queue):
            try:
                self._load_engine(job_name)
            except Exception:
                logger.exception("Engine of job %r failed to load; its next job retries", job_name)
        threading.Thread(target=self._send_heartbeats, daemon=True).start()

    def run_job(self, job_name: str, call_id: str) -> None:
        request_json = self._redis.getdel(self._keys.build_request_key(call_id))
        if request_json is None:
            return  # The request expired: the API has answered with a 504.
        reply = self._compute_reply(job_name, request_json)
        reply_key = self._keys.build_reply_key(call_id)
        with self._redis.pipeline() as pipeline:
            pipeline.rpush(reply_key, reply.model_dump_json())
            pipeline.expire(reply_key, REPLY_TTL_SECONDS)
            pipeline.execute()

    def _load_engine(self, job_name: str) -> LoadedEngine:
        if job_name not in self._engines:
            load_engine = get_engine_loaders(self._queue)[job_name]
            with self._session_factory() as session:
                self._engines[job_name] = load_engine(session, self._settings)
        return self._engines[job_name]

    def _compute_reply(self, job_name: str, request_json: str | bytes) -> Reply:
        try:
            with self._session_factory() as session:
                return self._load_engine(job_name).run_json(session, request_json)
        except Exception as error:
            # The exception's message may quote the request, so only its type and stack are logged.
            stack = "".join(traceback.format_tb(error.__traceback__))
            logger.error("Job %r raised %s\n%s", job_name, type(error).__name__, stack)
            is_database_down = isinstance(error, OperationalError)
            return Reply.from_error(DatabaseUnavailableError() if is_database_down else ApiError())

    def _send_heartbeats(self) -> None:
        key = self._keys.build_engines_key(self._queue)
        while True:
            engines = self._engines.copy()
            names = {job_name: engine.get_name() for job_name, engine in engines.items()}
            with suppress(RedisError):  # Celery already reports a lost connection.
                self._redis.set(key, json.dumps(names), ex=HEARTBEAT_TTL_SECONDS)
            time.sleep(HEARTBEAT_INTERVAL_SECONDS)


def register_inference_task(celery: Celery, settings: Settings, queue: Queue) -> None:
    runner = InferenceRunner(settings, queue)

    # Engines load after the fork, because their thread pools would not survive it.
    def start_runner(**_: object) -> None:
        runner.start()

    worker_process_init.connect(start_runner, weak=False)
    celery.conf.worker_proc_alive_timeout = ENGINE_LOAD_TIMEOUT_SECONDS

    @celery.task(name=INFERENCE_TASK_NAME, time_limit=JOB_TIME_LIMIT_SECONDS)
    def run_job(job_name: str, call_id: str) -> None:
        runner.run_job(job_name, call_id)
