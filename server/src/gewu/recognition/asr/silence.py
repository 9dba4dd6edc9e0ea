"""Finds the speech in a recording by its loudness."""

import numpy as np

from gewu.recognition.jobs import SAMPLE_RATE

FRAME_SIZE = SAMPLE_RATE // 50
MIN_SPEECH_FRAME_COUNT = 5
# These keep a quiet first and last consonant. A longer echo would be heard as another syllable.
LEADING_FRAME_COUNT = 14
TRAILING_FRAME_COUNT = 6
NOISE_PERCENTILE = 10
# Levels are root mean squares of 16-bit samples. Speech exceeds all three limits.
MIN_SPEECH_LEVEL = 30
MIN_RATIO_TO_NOISE = 2.5
MIN_RATIO_TO_PEAK = 0.1


def trim_silence(samples: bytes) -> bytes:
    """Return the part from the first to the last sound of speech, or nothing if there is none."""
    amplitudes = np.frombuffer(samples, dtype=np.int16)
    frame_count = len(amplitudes) // FRAME_SIZE
    if frame_count < MIN_SPEECH_FRAME_COUNT:
        return b""
    frames = amplitudes[: frame_count * FRAME_SIZE].reshape(frame_count, FRAME_SIZE)
    levels = frames.std(axis=1)
    threshold = max(
        MIN_SPEECH_LEVEL,
        MIN_RATIO_TO_NOISE * np.percentile(levels, NOISE_PERCENTILE),
        MIN_RATIO_TO_PEAK * levels.max(),
    )
    speech_indexes = np.flatnonzero(levels > threshold)
    if len(speech_indexes) < MIN_SPEECH_FRAME_COUNT:
        return b""
    start = max(speech_indexes[0] - LEADING_FRAME_COUNT, 0)
    return frames[start : speech_indexes[-1] + 1 + TRAILING_FRAME_COUNT].tobytes()
