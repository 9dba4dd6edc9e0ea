from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from gewu.api.dependencies import DatabaseSession, SessionFactory
from gewu.api.transactions import run_transaction
from gewu.app import create_app
from gewu.database import POOL_SIZE, open_session
from gewu.errors import InvalidInputError


def get_backend_pid(session):
    return session.scalar(text("SELECT pg_backend_pid()"))


@pytest.fixture
def client(committing_settings):
    with open_session(committing_settings) as session:
        session.execute(text("CREATE TABLE numbers (value int UNIQUE INITIALLY DEFERRED)"))
    app = create_app(committing_settings)

    @app.post("/numbers/{value}")
    def add_number(session: DatabaseSession, value: int) -> int:
        session.execute(text("INSERT INTO numbers VALUES (:value)"), {"value": value})
        if value < 0:
            raise InvalidInputError
        return value

    @app.get("/numbers")
    def list_numbers(session: DatabaseSession) -> list[int]:
        return list(session.scalars(text("SELECT value FROM numbers")))

    @app.get("/session-pid")
    def get_session_pid(session: DatabaseSession) -> int:
        return get_backend_pid(session)

    @app.get("/transaction-pid")
    async def get_transaction_pid(session_factory: SessionFactory) -> int:
        return await run_transaction(session_factory, get_backend_pid)

    with TestClient(app, raise_server_exceptions=False) as client:
        yield client


def test_a_successful_request_is_committed(client):
    client.post("/numbers/1")

    assert client.get("/numbers").json() == [1]


def test_a_failed_request_is_rolled_back(client):
    client.post("/numbers/-1")

    assert client.get("/numbers").json() == []


def test_a_failed_commit_is_reported_to_the_client(client):
    client.post("/numbers/1")

    assert client.post("/numbers/1").status_code == 500


def test_more_concurrent_requests_than_threads_and_connections_all_succeed(client):
    with ThreadPoolExecutor(150) as executor:
        responses = list(executor.map(client.get, ["/numbers"] * 150))

    assert {response.status_code for response in responses} == {200}


def test_a_backlog_uses_only_the_pooled_connections(client):
    with ThreadPoolExecutor(150) as executor:
        responses = list(executor.map(client.get, ["/session-pid", "/transaction-pid"] * 75))

    assert len({response.raise_for_status().json() for response in responses}) <= POOL_SIZE
