from typing import Annotated

import pytest
from fastapi.testclient import TestClient

from gewu.app import DEFAULT_MAX_BODY_BYTES
from gewu.errors import NotFoundError
from gewu.localization import LocalizedText
from gewu.schemas import Schema, TrimmedText

JSON_HEADERS = {"Content-Type": "application/json"}


class Note(Schema):
    text: Annotated[str, TrimmedText(max_length=5)]


class NoteNotFoundError(NotFoundError):
    code = "note_not_found"
    message = LocalizedText(en="No note {number}.", zh="没有笔记 {number}。")


@pytest.fixture
def client(app):
    @app.post("/notes", max_body_size=100)
    def create_note(note: Note):
        return note

    @app.get("/notes/7")
    def get_missing_note():
        raise NoteNotFoundError(number=7)

    @app.get("/crash")
    def raise_unexpected_error():
        raise RuntimeError("internal detail")

    with TestClient(app, raise_server_exceptions=False) as client:
        yield client


@pytest.mark.parametrize(("language", "message"), [("en", "No note 7."), ("zh-CN", "没有笔记 7。")])
def test_a_domain_error_is_in_the_language_of_the_request(client, language, message):
    response = client.get("/notes/7", headers={"Accept-Language": language})

    assert response.status_code == 404
    assert response.json() == {"code": "note_not_found", "message": message}


@pytest.mark.parametrize(
    ("path", "status_code", "code"),
    [
        ("/unknown", 404, "not_found"),
        ("/notes", 405, "method_not_allowed"),
        ("/crash", 500, "internal_error"),
    ],
)
def test_framework_errors_have_the_common_body(client, path, status_code, code):
    response = client.get(path)

    assert (response.status_code, response.json()["code"]) == (status_code, code)
    assert response.json().keys() == {"code", "message"}


@pytest.mark.parametrize("body", [b"{", b"[]", b'{"text": "\\ud83d"}', b'{"text": "\\u0000"}'])
def test_an_invalid_body_gets_422(client, body):
    response = client.post("/notes", content=body, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")


def test_a_validation_message_names_the_limit(client):
    response = client.post("/notes", json={"text": "abcdef"}, headers={"Accept-Language": "zh"})

    assert response.json()["message"] == "“text”不能超过 5 个字符。"


@pytest.mark.parametrize("content", [b"x" * 101, [b"x" * 60] * 2], ids=["declared", "chunked"])
def test_a_body_over_the_limit_gets_a_413_that_names_the_limit(client, content):
    response = client.post("/notes", content=content, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "content_too_large")
    assert "100 B" in response.json()["message"]


@pytest.mark.parametrize(("method", "path"), [("POST", "/suggest"), ("GET", "/fields")])
def test_a_route_without_its_own_body_limit_has_the_default(client, method, path):
    response = client.request(method, path, content=bytes(DEFAULT_MAX_BODY_BYTES + 1))

    assert "64.0 KiB" in response.json()["message"]


def test_a_browser_can_read_an_internal_error(client):
    response = client.get("/crash", headers={"Origin": "http://preview.test"})

    assert response.headers["Access-Control-Allow-Origin"] == "http://preview.test"


def test_openapi_describes_only_the_common_error_body(app):
    schemas = app.openapi()["components"]["schemas"]

    assert "ErrorResponse" in schemas
    assert "HTTPValidationError" not in schemas
