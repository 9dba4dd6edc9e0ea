import wave
from io import BytesIO

import numpy as np
import pytest
from py_nanotts import NanoTTS

from evaluation.media import transcode_audio
from gewu.recognition.asr.audio import MAX_AUDIO_BYTES
from gewu.recognition.asr.pronunciation import convert_ipa_to_phones
from gewu.recognition.asr.silence import trim_silence
from gewu.recognition.jobs import BYTES_PER_SECOND, SAMPLE_RATE
from tests.factories import create_entry


def synthesize_speech(text):
    return NanoTTS().speak(text, voice="en-US", volume=0.7)


def create_silence(seconds):
    return bytes(round(seconds * BYTES_PER_SECOND))


def encode_audio(samples, *encoding):
    output = BytesIO()
    with wave.open(output, "wb") as file:
        file.setnchannels(1)
        file.setsampwidth(2)
        file.setframerate(SAMPLE_RATE)
        file.writeframes(samples)
    return transcode_audio(output.getvalue(), *encoding)


def post_audio(client, content):
    return client.post("/asr", files={"audio": content}, headers={"Accept-Language": "en"})


def recognize_speech(client, text, *encoding):
    content = encode_audio(synthesize_speech(text), *encoding)
    return post_audio(client, content).raise_for_status().json()


@pytest.mark.parametrize("encoding", [("ipod", "aac"), ("webm", "libopus")], ids=["M4A", "WebM"])
def test_transcribes_a_word(client, session, encoding):
    create_entry(session, "network", frequency=40)

    assert recognize_speech(client, "network", *encoding)["transcript"] == "network"


def test_recognizes_a_multi_word_term_by_its_transcription(client, session):
    create_entry(session, "Bayesian network", ipa_us="ˈbeɪʒən ˈnetwɜːrk", frequency=23)

    assert recognize_speech(client, "Bayesian network")["transcript"] == "Bayesian network"


def test_offers_a_homophone_as_an_alternative(client, session):
    create_entry(session, "kernel", frequency=35)
    create_entry(session, "colonel", frequency=30)

    result = recognize_speech(client, "kernel")

    assert result["transcript"] == "kernel"
    assert "colonel" in result["alternatives"]


def test_does_not_force_a_sentence_into_a_term(client, session):
    create_entry(session, "memory", frequency=40)

    assert recognize_speech(client, "we need more memory")["transcript"] == "we need more memory"


def test_silence_slightly_over_the_time_limit_gives_an_empty_result(client):
    response = post_audio(client, encode_audio(create_silence(15.5)))

    assert response.json() == {"transcript": "", "alternatives": []}


def test_steady_noise_is_not_speech():
    noise = np.random.default_rng(0).normal(scale=2000, size=SAMPLE_RATE).astype(np.int16)

    assert trim_silence(noise.tobytes()) == b""


def test_trims_the_silence_around_speech():
    samples = create_silence(2) + synthesize_speech("network") + create_silence(2)

    assert 0.4 < len(trim_silence(samples)) / BYTES_PER_SECOND < 1.2


def test_rejects_a_long_recording_and_names_the_limit(client):
    response = post_audio(client, encode_audio(create_silence(17)))

    assert response.status_code == 413
    assert "15 seconds" in response.json()["message"]


def test_rejects_too_many_bytes(client):
    assert post_audio(client, bytes(MAX_AUDIO_BYTES + 1)).status_code == 413


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"not a recording", id="text"),
        pytest.param(encode_audio(create_silence(1))[:200], id="truncated"),
        pytest.param(encode_audio(create_silence(1), "ogg", "libopus"), id="other container"),
        pytest.param(encode_audio(create_silence(1), "ipod", "alac"), id="other codec"),
    ],
)
def test_rejects_unreadable_audio(client, content):
    response = post_audio(client, content)

    assert (response.status_code, response.json()["code"]) == (422, "unreadable_audio")


def test_does_not_open_a_file_that_a_playlist_names(client, tmp_path, monkeypatch):
    (tmp_path / "local.m4a").write_bytes(encode_audio(create_silence(1)))
    monkeypatch.chdir(tmp_path)

    response = post_audio(client, b"ffconcat version 1.0\nfile local.m4a\n")

    assert response.json()["code"] == "unreadable_audio"


@pytest.mark.parametrize(
    ("ipa", "expected"),
    [
        ("ˈaɪɡənvæljuː", "AY G AH N V AE L Y UW"),
        ("ˈθɜːrmoʊkʌpəl", "TH ER M OW K AH P AH L"),
        ("tʃɑːrdʒ ˈpɔɪntər", "CH AA R JH P OY N T ER"),
    ],
)
def test_converts_ipa_to_phones(ipa, expected):
    assert convert_ipa_to_phones(ipa) == expected
