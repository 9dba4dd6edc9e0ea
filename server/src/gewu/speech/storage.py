"""The disk cache of clips, which all API processes share."""

import hashlib
import uuid
from pathlib import Path

from gewu.settings import Settings
from gewu.speech.jobs import ClipRequest


def get_clip_path(settings: Settings, request: ClipRequest) -> Path:
    digest = hashlib.sha256(request.text.encode()).hexdigest()
    # The two-character prefix keeps each directory small.
    return settings.data_directory / "clips" / request.accent / digest[:2] / f"{digest}.mp3"


def save_clip(path: Path, mp3: bytes) -> None:
    """Write `mp3` to `path` atomically, so that a concurrent request never reads part of it."""
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f"{uuid.uuid4()}.tmp")
    try:
        temporary_path.write_bytes(mp3)
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
