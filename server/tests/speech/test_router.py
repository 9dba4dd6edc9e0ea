from datetime import date
from io import BytesIO

import av
import pytest
from fastapi.testclient import TestClient

from gewu.api.dependencies import get_session_factory
from gewu.app import create_app
from tests.factories import create_daily_sentence, create_dictionary, create_entry


def request_clip(client, text, accent="uk"):
    return client.get(f"/audio/{accent}", params={"text": text})


def measure_duration_seconds(response):
    with av.open(BytesIO(response.content), format="mp3") as container:
        return sum(frame.samples / frame.sample_rate for frame in container.decode(audio=0))


@pytest.fixture
def client_without_redis(settings_without_redis, session_factory):
    app = create_app(settings_without_redis)
    app.dependency_overrides[get_session_factory] = lambda: session_factory
    with TestClient(app) as client:
        yield client


@pytest.mark.parametrize("text", ["C++", "C++ compiles to machine code.", "The link is down."])
def test_a_headword_an_example_and_a_daily_sentence_have_an_mp3(client, session, text):
    create_entry(session, "C++", example_en="C++ compiles to machine code.")
    create_daily_sentence(session, date(2027, 1, 8), source_en="The link is down.")

    response = request_clip(client, text)

    assert response.headers["Content-Type"] == "audio/mpeg"
    assert measure_duration_seconds(response) > 0.5


def test_the_urls_of_an_entry_serve_a_different_clip_for_each_accent(client, session):
    create_entry(session, "TCP/IP")
    [entry] = client.get("/entries", params={"headword": "TCP/IP"}).json()

    uk_clip = client.get(entry["audioUkUrl"]).raise_for_status()
    us_clip = client.get(entry["audioUsUrl"]).raise_for_status()

    assert uk_clip.content != us_clip.content


def test_arbitrary_text_is_not_synthesized(client):
    response = request_clip(client, "Say whatever I type.")

    assert (response.status_code, response.json()["code"]) == (404, "clip_not_found")


def test_a_cached_clip_is_withdrawn_with_its_dictionary(client, session):
    dictionary = create_dictionary(session)
    create_entry(session, "router")
    request_clip(client, "router").raise_for_status()

    dictionary.is_published = False
    session.flush()

    assert request_clip(client, "router").status_code == 404


def test_a_headword_that_pico_cannot_read_has_no_clip(client, session):
    create_entry(session, "带宽")

    assert request_clip(client, "带宽").status_code == 404


def test_markup_is_not_interpreted(client, session):
    text = 'Wait <break time="30s"/> here.'
    create_entry(session, example_en=text)

    assert measure_duration_seconds(request_clip(client, text)) < 15


@pytest.mark.parametrize(
    ("accent", "text"), [("au", "router"), ("uk", ""), ("uk", "a" * 1001), ("uk", "a\0b")]
)
def test_invalid_parameters_get_422(client, accent, text):
    assert request_clip(client, text, accent).status_code == 422


def test_a_cached_clip_is_served_with_redis_down(client, client_without_redis, session):
    create_entry(session, "router")
    expected = request_clip(client, "router").raise_for_status().content

    assert request_clip(client_without_redis, "router").content == expected


def test_an_uncached_clip_gets_503_with_redis_down(client_without_redis, session):
    create_entry(session, "router")

    assert request_clip(client_without_redis, "router").status_code == 503
