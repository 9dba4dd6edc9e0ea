"""The inference client against real Redis and a real Celery worker."""

import asyncio
import socket
from contextlib import aclosing
from types import SimpleNamespace

import pytest

from gewu.errors import ApiError
from gewu.inference.client import CeleryInferenceClient
from gewu.inference.errors import InferenceTimeoutError, InferenceUnavailableError
from gewu.queues import Queue
from tests.fixtures.settings import create_redis_namespace, override_settings
from tests.inference.echo_worker import ECHO, Echo
from tests.inference.processes import build_environment, run_module

pytestmark = pytest.mark.anyio


@pytest.fixture(scope="module")
def worker(database_url, tmp_path_factory, pytestconfig):
    log_path = tmp_path_factory.mktemp("worker") / "worker.log"
    with create_redis_namespace() as key_prefix:
        environment = build_environment(database_url, key_prefix, log_path.parent)
        with run_module(
            ["tests.inference.echo_worker"], log_path, cwd=pytestconfig.rootpath, env=environment
        ):
            yield SimpleNamespace(key_prefix=key_prefix, log_path=log_path)


@pytest.fixture
def worker_settings(settings, worker):
    return override_settings(settings, redis_key_prefix=worker.key_prefix)


async def run_echo(settings, request, timeout_seconds=30):
    async with aclosing(CeleryInferenceClient(settings, timeout_seconds)) as client:
        return await client.run_job(ECHO, request)


async def test_text_and_binary_data_make_the_round_trip(worker_settings):
    request = Echo(text="带宽", data=bytes(range(256)))

    assert await run_echo(worker_settings, request) == request


async def test_concurrent_calls_each_get_their_own_result(worker_settings):
    requests = [Echo(text=str(number)) for number in range(60)]

    async with aclosing(CeleryInferenceClient(worker_settings)) as client:
        results = await asyncio.gather(*(client.run_job(ECHO, request) for request in requests))

    assert results == requests


async def test_a_typed_error_reaches_the_caller(worker_settings):
    with pytest.raises(ApiError) as raised:
        await run_echo(worker_settings, Echo(action="refuse"))

    error = raised.value
    assert (error.status_code, error.code, error.message.zh) == (422, "echo_refused", "最多 3。")


async def test_an_unexpected_error_is_logged_without_the_request(worker_settings, worker):
    with pytest.raises(ApiError, match="internal_error"):
        await run_echo(worker_settings, Echo(action="raise", text="unpublished paper"))

    log = worker.log_path.read_text()
    assert "KeyError" in log
    assert "unpublished paper" not in log


async def test_a_finished_call_leaves_nothing_in_redis(worker_settings, redis):
    await run_echo(worker_settings, Echo(text="unpublished paper"))

    assert redis.keys(f"{worker_settings.redis_key_prefix}inference:*") == []


async def test_a_worker_reports_its_engines(worker_settings):
    await run_echo(worker_settings, Echo())

    async with aclosing(CeleryInferenceClient(worker_settings)) as client:
        assert await client.get_engine_names() == {Queue.INTERACTIVE: {"echo": "echo 1.0"}}


async def test_a_killed_worker_process_fails_only_its_own_call(worker_settings):
    await run_echo(worker_settings, Echo())

    with pytest.raises(InferenceTimeoutError):
        await run_echo(worker_settings, Echo(action="kill"), timeout_seconds=0.5)

    assert await run_echo(worker_settings, Echo(text="next")) == Echo(text="next")


async def test_a_request_that_no_worker_takes_expires(settings, redis):
    with pytest.raises(InferenceTimeoutError):
        await run_echo(settings, Echo(text="unpublished paper"), timeout_seconds=0.1)

    assert redis.keys(f"{settings.redis_key_prefix}inference:*") == []


async def test_inference_is_unavailable_with_redis_down(settings_without_redis):
    with pytest.raises(InferenceUnavailableError):
        await run_echo(settings_without_redis, Echo())


async def test_inference_is_unavailable_when_redis_does_not_answer(settings):
    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        redis_url = f"redis://127.0.0.1:{silent_server.getsockname()[1]}"

        with pytest.raises(InferenceUnavailableError):
            await run_echo(override_settings(settings, redis_url=redis_url), Echo())
