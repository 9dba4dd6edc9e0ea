"""The disk cache of clips, which all API processes share."""

import hashlib
import uuid
from contextlib import suppress
from pathlib import Path

import aiofiles
import aiofiles.os

from gewu.settings import Settings
from gewu.speech.jobs import ClipRequest


def get_clip_path(settings: Settings, request: ClipRequest) -> Path:
    digest = hashlib.sha256(request.text.encode()).hexdigest()
    # The two-character prefix keeps each directory small.
    return settings.data_directory / "clips" / request.accent / digest[:2] / f"{digest}.mp3"


async def save_clip(path: Path, mp3: bytes) -> None:
    """Write `mp3` to `path` atomically, so that a concurrent request never reads part of it."""
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    temporary_path = path.with_name(f"{uuid.uuid4()}.tmp")
    try:
        async with aiofiles.open(temporary_path, "wb") as file:
            await file.write(mp3)
        await aiofiles.os.replace(temporary_path, path)
    finally:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(temporary_path)
