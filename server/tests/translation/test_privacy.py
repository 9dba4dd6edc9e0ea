"""A marked text is translated through a real Uvicorn server and a real Celery worker."""

import asyncio
import socket
from contextlib import aclosing
from types import SimpleNamespace
from uuid import uuid4

import httpx2
import pytest

from gewu.inference.client import CeleryInferenceClient
from gewu.inference.runner import ENGINE_LOAD_TIMEOUT_SECONDS
from gewu.settings import Settings
from gewu.translation.jobs import TRANSLATE
from gewu.translation.schemas import TranslationRequest
from tests.fixtures.settings import REDIS_URL, create_redis_namespace
from tests.inference.processes import build_environment, run_module

MARKER = f"marker{uuid4().hex}"
READ_COMMANDS_BY_TYPE = {
    "string": "GET {key}",
    "list": "LRANGE {key} 0 -1",
    "set": "SMEMBERS {key}",
    "zset": "ZRANGE {key} 0 -1",
    "hash": "HGETALL {key}",
    "none": "GET {key}",  # The key has just expired.
}


async def wait_for_worker(settings):
    async with aclosing(CeleryInferenceClient(settings, ENGINE_LOAD_TIMEOUT_SECONDS)) as client:
        await client.run_job(TRANSLATE, TranslationRequest(text="Ready."))


@pytest.fixture(scope="module")
def stack_settings(database_url, tmp_path_factory):
    with create_redis_namespace() as key_prefix:
        yield Settings(
            database_url=database_url,
            redis_url=REDIS_URL,
            redis_key_prefix=key_prefix,
            data_directory=tmp_path_factory.mktemp("stack"),
        )


@pytest.fixture(scope="module")
def marked_translation(stack_settings, database_url, pytestconfig):
    """The response, and all that both processes logged until they stopped."""
    directory = stack_settings.data_directory
    log_path = directory / "stack.log"
    environment = build_environment(database_url, stack_settings.redis_key_prefix, directory)
    options = {"cwd": pytestconfig.rootpath, "env": environment}
    # The socket queues the request until Uvicorn has started.
    with (
        socket.create_server(("127.0.0.1", 0)) as listener,
        run_module(["tests.translation.translation_worker"], log_path, **options),
        run_module(
            ["uvicorn", "gewu.app:create_app", "--factory", f"--fd={listener.fileno()}"],
            log_path,
            pass_fds=[listener.fileno()],
            **options,
        ),
    ):
        asyncio.run(wait_for_worker(stack_settings))
        response = httpx2.post(
            f"http://127.0.0.1:{listener.getsockname()[1]}/translate",
            json={"text": f"The router forwards {MARKER}."},
            timeout=ENGINE_LOAD_TIMEOUT_SECONDS,
            trust_env=False,
        )
    return SimpleNamespace(response=response, log=log_path.read_text())


def test_the_marked_text_is_translated(marked_translation):
    assert MARKER in marked_translation.response.json()["targetZh"]


def test_the_request_is_logged_without_its_text(marked_translation):
    assert "POST /translate" in marked_translation.log
    assert MARKER not in marked_translation.log


@pytest.mark.usefixtures("marked_translation")
def test_the_text_is_nowhere_in_redis(stack_settings, redis):
    values_by_key = {
        key: redis.execute_command(READ_COMMANDS_BY_TYPE[redis.type(key)].format(key=key))
        for key in redis.scan_iter(f"{stack_settings.redis_key_prefix}*")
    }

    assert values_by_key
    assert MARKER not in str(values_by_key)
