from io import BytesIO

import pytest
from fastapi.testclient import TestClient
from PIL import ExifTags, Image
from sqlalchemy import select

from gewu.app import create_app
from gewu.auth.models import User
from gewu.feedback.models import Feedback
from gewu.feedback.router import MAX_FEEDBACK_BYTES
from tests.auth.factories import build_headers, create_token

TEXT = "The UK audio for “router” is cut off."


def post_feedback(client, screenshot=None, headers=None, **fields):
    parts = {
        name: (None, value) for name, value in {"category": "bug", "text": TEXT, **fields}.items()
    }
    if screenshot:
        parts["screenshot"] = ("screenshot.jpg", screenshot)
    return client.post("/feedback", files=parts, headers=headers)


def build_jpeg(width=40):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "Ada Lovelace"
    output = BytesIO()
    Image.new("RGB", (width, 20)).save(output, "JPEG", exif=exif, comment="Ada Lovelace")
    return output.getvalue()


def test_feedback_is_accepted_signed_out(client, session):
    post_feedback(client)

    feedback = session.scalars(select(Feedback)).one()
    assert (feedback.category, feedback.text, feedback.user_id) == ("bug", TEXT, None)


def test_a_content_report_keeps_its_headword(client, session):
    post_feedback(client, category="content", headword="TCP/IP")

    assert session.scalar(select(Feedback.headword)) == "TCP/IP"


def test_the_token_names_the_sender(client, session):
    post_feedback(client, headers=build_headers(create_token(session)))

    assert session.scalar(select(Feedback.user_id)) == session.scalars(select(User.id)).one()


def test_deleting_the_account_unlinks_its_feedback(client, session):
    headers = build_headers(create_token(session))
    post_feedback(client, headers=headers)

    client.delete("/account", headers=headers)

    assert session.scalars(select(Feedback.user_id)).all() == [None]


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({"text": "a" * 10}, 204),
        ({"text": "🙂" * 1000}, 204),
        ({"text": "a\r\n" * 499 + "aa"}, 204),
        ({"text": " " + "a" * 9}, 422),
        ({"text": "a" * 1001}, 422),
        ({"text": "a" * 10 + "\0"}, 422),
        ({"category": "praise"}, 422),
    ],
)
def test_the_fields_are_validated(client, fields, expected_status):
    assert post_feedback(client, **fields).status_code == expected_status


def test_a_screenshot_is_stored_without_metadata(client, session, settings):
    post_feedback(client, build_jpeg())

    path = settings.data_directory / session.scalar(select(Feedback.screenshot_path))
    assert b"Ada Lovelace" not in path.read_bytes()


@pytest.mark.parametrize(
    ("screenshot", "expected_code"),
    [
        (b"not an image", "unreadable_image"),
        (build_jpeg(width=1601), "image_too_large"),
        (bytes(MAX_FEEDBACK_BYTES), "content_too_large"),
    ],
    ids=["corrupt", "pixels", "bytes"],
)
def test_a_bad_screenshot_stores_nothing(client, session, screenshot, expected_code):
    response = post_feedback(client, screenshot)

    assert response.json()["code"] == expected_code
    assert session.scalars(select(Feedback)).all() == []


def test_no_screenshot_is_kept_while_the_database_is_down(settings_without_database):
    with TestClient(create_app(settings_without_database)) as client:
        assert post_feedback(client, build_jpeg()).status_code == 503

    assert list(settings_without_database.data_directory.rglob("*.jpg")) == []


def test_feedback_is_rate_limited(client):
    *_, last_allowed, refused = [post_feedback(client) for _ in range(61)]

    assert (last_allowed.status_code, refused.status_code) == (204, 429)
