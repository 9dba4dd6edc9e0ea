import re
from io import BytesIO

import av
import numpy as np
from py_nanotts import NanoTTS  # type: ignore[import-untyped]  # It ships no py.typed marker.
from sqlalchemy.orm import Session

from gewu.inference.engines import register_engine
from gewu.settings import Settings
from gewu.speech.errors import ClipNotFoundError
from gewu.speech.jobs import SYNTHESIZE, Accent, Clip, ClipRequest
from gewu.speech.spoken_text import build_spoken_text

VOICES: dict[Accent, str] = {"uk": "en-GB", "us": "en-US"}
# At full volume Pico clips its loudest samples.
VOLUME = 0.7
SAMPLE_RATE = 16_000
MP3_BIT_RATE = 32_000

# Pico returns silence for other scripts.
_SPEAKABLE_CHARACTER = re.compile("[A-Za-z0-9]")


class PicoEngine:
    name = "pico"

    def __init__(self, session: Session, settings: Settings) -> None:
        self._synthesizer = NanoTTS()

    def run(self, session: Session, request: ClipRequest) -> Clip:
        spoken_text = build_spoken_text(request.text)
        if not _SPEAKABLE_CHARACTER.search(spoken_text):
            raise ClipNotFoundError
        samples = self._synthesizer.speak(spoken_text, voice=VOICES[request.accent], volume=VOLUME)
        return Clip(mp3=encode_mp3(samples))


def encode_mp3(samples: bytes) -> bytes:
    """Encode mono 16-bit `samples` at SAMPLE_RATE."""
    frame = av.AudioFrame.from_ndarray(
        np.frombuffer(samples, dtype=np.int16).reshape(1, -1), format="s16", layout="mono"
    )
    frame.sample_rate = SAMPLE_RATE
    output = BytesIO()
    with av.open(output, "w", format="mp3") as container:
        stream = container.add_stream("mp3", rate=SAMPLE_RATE, layout="mono", bit_rate=MP3_BIT_RATE)
        container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return output.getvalue()


register_engine(SYNTHESIZE, PicoEngine)
