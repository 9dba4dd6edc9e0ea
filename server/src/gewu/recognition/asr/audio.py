"""Decodes an uploaded recording within its limits."""

from collections.abc import Iterator
from io import BytesIO

import av

from gewu.recognition.errors import AudioTooLongError, UnreadableAudioError
from gewu.recognition.jobs import BYTES_PER_SECOND, SAMPLE_RATE

MAX_AUDIO_BYTES = 1024 * 1024
MAX_DURATION_SECONDS = 15
# A recorder stops slightly after its timer, and its encoder adds padding.
DURATION_TOLERANCE_SECONDS = 1
AUDIO_CODECS = ("aac", "opus")

# FFmpeg would otherwise accept hundreds of formats, among them playlists that open files and URLs.
_CONTAINER_OPTIONS = {
    "format_whitelist": "m4a,webm",
    "codec_whitelist": ",".join(AUDIO_CODECS),
    "protocol_whitelist": "none",
}


def decode_audio(content: bytes) -> bytes:
    """Return mono 16-bit samples at SAMPLE_RATE. Decoding stops at the duration limit."""
    max_byte_count = (MAX_DURATION_SECONDS + DURATION_TOLERANCE_SECONDS) * BYTES_PER_SECOND
    samples = bytearray()
    try:
        for frame in _decode_frames(content):
            samples += frame.to_ndarray().tobytes()
            if len(samples) > max_byte_count:
                raise AudioTooLongError(max_seconds=MAX_DURATION_SECONDS)
    except (av.FFmpegError, ValueError) as error:
        raise UnreadableAudioError from error
    return bytes(samples)


def _decode_frames(content: bytes) -> Iterator[av.AudioFrame]:
    resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE)
    with av.open(BytesIO(content), "r", options=_CONTAINER_OPTIONS) as container:
        streams = container.streams.audio
        # FFmpeg applies `codec_whitelist` only while it probes the container.
        codec_context = streams[0].codec_context if streams else None
        if not codec_context or codec_context.name not in AUDIO_CODECS:
            raise UnreadableAudioError
        for frame in container.decode(audio=0):
            yield from resampler.resample(frame)
    yield from resampler.resample(None)
