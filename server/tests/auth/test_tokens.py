from datetime import UTC, datetime

import jwt
import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError
from sqlalchemy import delete, select

from gewu.auth.models import User
from gewu.auth.tokens import TOKEN_LIFETIME
from gewu.sync.models import SyncRecord
from tests.auth.factories import build_headers, create_token
from tests.sync.factories import build_favourite, post_sync


@pytest.mark.parametrize("secret", ["", "changeme"])
def test_the_server_does_not_start_without_a_real_secret(app, monkeypatch, secret):
    monkeypatch.setenv("AUTH_SECRET", secret)

    with pytest.raises(ValidationError, match="auth_secret"), TestClient(app):
        pass


@pytest.mark.parametrize(
    ("method", "path"), [("POST", "/sync"), ("POST", "/auth/sign-out"), ("DELETE", "/account")]
)
def test_a_request_without_a_token_gets_401(client, method, path):
    assert client.request(method, path).status_code == 401


def test_an_expired_token_gets_401(client, session):
    token = create_token(session, issued_at=datetime.now(UTC) - TOKEN_LIFETIME)

    assert post_sync(client, token).status_code == 401


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("another secret" * 3, "HS256"), "HS256"), (None, "none")]
)
def test_a_token_that_the_server_did_not_sign_gets_401(client, session, key, algorithm):
    claims = jwt.decode(create_token(session), options={"verify_signature": False})

    assert post_sync(client, jwt.encode(claims, key, algorithm)).status_code == 401


def test_signing_out_revokes_only_that_token(client, session):
    tokens = [create_token(session), create_token(session)]

    client.post("/auth/sign-out", headers=build_headers(tokens[0]))

    assert [post_sync(client, token).status_code for token in tokens] == [401, 200]


def test_deleting_the_account_revokes_all_of_its_tokens(client, session):
    tokens = [create_token(session), create_token(session)]

    client.delete("/account", headers=build_headers(tokens[0]))

    assert [post_sync(client, token).status_code for token in tokens] == [401, 401]


def test_deleting_the_account_erases_only_its_data(client, session):
    token, other_token = create_token(session), create_token(session, "grace@example.com")
    post_sync(client, token, favourites=[build_favourite("router")])
    post_sync(client, other_token, favourites=[build_favourite("enzyme")])

    client.delete("/account", headers=build_headers(token))

    assert session.scalars(select(User.email)).all() == ["grace@example.com"]
    assert session.scalars(select(SyncRecord.content)).all() == [build_favourite("enzyme")]


@pytest.mark.parametrize(
    ("method", "path", "expected_code"),
    [("POST", "/auth/sign-out", "invalid_token"), ("DELETE", "/account", "account_deleted")],
)
def test_a_revoked_token_tells_whether_its_account_was_deleted(
    client, session, method, path, expected_code
):
    token = create_token(session)

    client.request(method, path, headers=build_headers(token))

    assert post_sync(client, token).json()["code"] == expected_code


def test_an_account_missing_from_a_restored_backup_is_not_reported_as_deleted(client, session):
    token = create_token(session)

    session.execute(delete(User))

    assert post_sync(client, token).json()["code"] == "invalid_token"


def test_a_revoked_token_cannot_delete_the_account(client, session):
    headers = build_headers(create_token(session))
    client.post("/auth/sign-out", headers=headers)

    assert client.delete("/account", headers=headers).status_code == 401


def test_a_malformed_token_is_refused_before_the_body_is_validated(client):
    assert post_sync(client, "malformed", since="not a timestamp").status_code == 401
