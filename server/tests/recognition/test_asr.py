import wave
from io import BytesIO

import numpy as np
import pytest
from py_nanotts import NanoTTS

from evaluation.media import transcode_audio
from gewu.recognition.asr.audio import MAX_AUDIO_BYTES, decode_audio
from gewu.recognition.asr.decoder import SpeechDecoder
from gewu.recognition.asr.pronunciation import convert_ipa_to_phones
from gewu.recognition.asr.silence import trim_silence
from gewu.recognition.asr.tasks import transcribe_speech
from gewu.recognition.jobs import BYTES_PER_SECOND, SAMPLE_RATE
from gewu.recognition.vocabulary import Term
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


@pytest.fixture(scope="module")
def decoder():
    """Shared, because it takes seconds to load."""
    return SpeechDecoder(
        [
            Term("Bayesian network", frequency=23, ipa_us="ˈbeɪʒən ˈnetwɜːrk"),
            Term("colonel", frequency=30),
            Term("kernel", frequency=35),
            Term("LED", frequency=30, ipa_us="ˌel iː ˈdiː"),
            Term("memory", frequency=40),
        ]
    )


def test_transcribes_a_published_headword(client, session):
    create_entry(session, "Ethernet", frequency=40)

    response = post_audio(client, encode_audio(synthesize_speech("ethernet")))

    assert response.json()["transcript"] == "Ethernet"


@pytest.mark.parametrize(
    ("spoken_text", "expected"), [("bayesian network", "Bayesian network"), ("L E D", "LED")]
)
def test_recognizes_a_term_by_its_ipa(decoder, spoken_text, expected):
    assert transcribe_speech(decoder, synthesize_speech(spoken_text)).transcript == expected


def test_offers_a_homophone_as_an_alternative(decoder):
    result = transcribe_speech(decoder, synthesize_speech("kernel"))

    assert result.transcript == "kernel"
    assert "colonel" in result.alternatives


def test_does_not_force_a_sentence_into_a_term(decoder):
    result = transcribe_speech(decoder, synthesize_speech("we need more memory"))

    assert result.transcript == "we need more memory"


def test_silence_gives_an_empty_result(decoder):
    result = transcribe_speech(decoder, create_silence(1))

    assert (result.transcript, result.alternatives) == ("", [])


@pytest.mark.parametrize("encoding", [("ipod", "aac"), ("webm", "libopus")], ids=["M4A", "WebM"])
def test_decodes_a_recording_slightly_over_the_duration_limit(encoding):
    samples = decode_audio(encode_audio(create_silence(15.5), *encoding))

    assert len(samples) / BYTES_PER_SECOND == pytest.approx(15.5, abs=0.1)


def test_constant_noise_is_not_speech():
    noise = np.random.default_rng(0).normal(scale=2000, size=SAMPLE_RATE).astype(np.int16)

    assert trim_silence(noise.tobytes()) == b""


def test_trims_the_silence_around_speech():
    samples = create_silence(2) + synthesize_speech("network") + create_silence(2)

    assert 0.4 < len(trim_silence(samples)) / BYTES_PER_SECOND < 1.2


def test_rejects_a_long_recording_and_names_the_limit(client):
    response = post_audio(client, encode_audio(create_silence(17)))

    assert response.status_code == 413
    assert "15 seconds" in response.json()["message"]


def test_rejects_too_many_bytes_and_names_the_limit(client):
    response = post_audio(client, bytes(MAX_AUDIO_BYTES + 1))

    assert response.status_code == 413
    assert "1.0 MiB" in response.json()["message"]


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
