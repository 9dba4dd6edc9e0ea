import threading
from unittest.mock import AsyncMock

from fastapi.testclient import TestClient

from gewu.app import create_app
from gewu.queues import Queue


def get_health(settings):
    with TestClient(create_app(settings)) as client:
        return client.get("/health")


def test_health_lists_the_engines_of_all_queues(client, inference):
    inference.get_engine_names = AsyncMock(
        return_value={
            Queue.INTERACTIVE: {"suggest": "speller"},
            Queue.HEAVY: {},
            Queue.OCR: {"ocr": "reader"},
        }
    )

    assert client.get("/health").json() == {
        "status": "ok",
        "database": "ok",
        "broker": "ok",
        "engines": {"suggest": "speller", "ocr": "reader"},
    }


def test_health_is_degraded_without_the_ocr_worker(client, inference):
    inference.get_engine_names = AsyncMock(return_value={Queue.INTERACTIVE: {}, Queue.HEAVY: {}})

    assert client.get("/health").json()["status"] == "degraded"


def test_health_is_degraded_without_workers(settings):
    health = get_health(settings).json()

    assert (health["status"], health["broker"]) == ("degraded", "ok")


def test_health_is_degraded_with_redis_down(settings_without_redis):
    health = get_health(settings_without_redis).json()

    assert (health["status"], health["broker"]) == ("degraded", "unavailable")


def test_health_is_503_with_postgresql_down(settings_without_database):
    response = get_health(settings_without_database)

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


def test_health_is_503_when_postgresql_does_not_respond(client, monkeypatch):
    ping_release = threading.Event()
    monkeypatch.setattr("gewu.health.router._ping_database", lambda _: ping_release.wait())
    monkeypatch.setattr("gewu.health.router.DATABASE_TIMEOUT_SECONDS", 0.01)

    response = client.get("/health")
    ping_release.set()

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
