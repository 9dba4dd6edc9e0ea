from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient
from sqlalchemy import text

from gewu.app import create_app
from gewu.database import open_session
from tests.auth.factories import build_headers, create_token
from tests.sync.factories import build_favourite, post_sync


@pytest.fixture
def session(committing_settings):
    with open_session(committing_settings) as session:
        yield session


@pytest.fixture
def client(committing_settings):
    with TestClient(create_app(committing_settings)) as client:
        yield client


@contextmanager
def subscribe_to_events(client, token):
    with client.websocket_connect("/events") as websocket:
        websocket.send_json({"token": token})
        assert websocket.receive_json() == {"type": "ready"}
        yield websocket


def publish_content(session):
    session.execute(text("NOTIFY content_changes, 'packs'"))
    session.commit()


def push_and_wait_for_notification(client, session, token):
    with subscribe_to_events(client, create_token(session)) as websocket:
        post_sync(client, token, favourites=[build_favourite()])
        assert websocket.receive_json() == {"type": "sync"}


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()
    return disconnect.value.code


def test_a_push_reaches_a_device_on_another_api_instance(client, session, committing_settings):
    with (
        TestClient(create_app(committing_settings)) as other_client,
        subscribe_to_events(other_client, create_token(session)) as websocket,
    ):
        post_sync(client, create_token(session), favourites=[build_favourite()])

        assert websocket.receive_json() == {"type": "sync"}


def test_a_signed_out_device_receives_content_changes(client, session):
    with subscribe_to_events(client, None) as websocket:
        publish_content(session)

        assert websocket.receive_json() == {"type": "content"}


def test_a_push_is_not_announced_to_its_sender(client, session):
    token = create_token(session)
    with subscribe_to_events(client, token) as websocket:
        push_and_wait_for_notification(client, session, token)
        publish_content(session)

        assert websocket.receive_json() == {"type": "content"}


def test_a_pull_is_not_announced(client, session):
    token = create_token(session)
    with subscribe_to_events(client, token) as websocket:
        post_sync(client, create_token(session))
        push_and_wait_for_notification(client, session, token)
        publish_content(session)

        assert websocket.receive_json() == {"type": "content"}


def test_a_push_is_not_announced_to_another_user(client, session):
    with subscribe_to_events(client, create_token(session, "grace@example.com")) as websocket:
        push_and_wait_for_notification(client, session, create_token(session))
        publish_content(session)

        assert websocket.receive_json() == {"type": "content"}


@pytest.mark.parametrize(("message", "expected_code"), [('{"token": "x"}', 4401), ("hello", 1008)])
def test_an_invalid_first_message_closes_the_socket(client, message, expected_code):
    with client.websocket_connect("/events") as websocket:
        websocket.send_text(message)

        assert receive_close_code(websocket) == expected_code


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/account")])
def test_revoking_the_token_closes_its_socket(client, session, method, path):
    token = create_token(session)
    with subscribe_to_events(client, token) as websocket:
        client.request(method, path, headers=build_headers(token))

        assert receive_close_code(websocket) == 4401


def test_a_client_can_reconnect_after_the_listen_connection_fails(client, session):
    terminate_listener = text("""
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND query LIKE 'LISTEN%'
    """)
    with subscribe_to_events(client, None) as websocket:
        session.execute(terminate_listener)
        assert receive_close_code(websocket) == 1013

    with subscribe_to_events(client, None) as websocket:
        publish_content(session)

        assert websocket.receive_json() == {"type": "content"}
