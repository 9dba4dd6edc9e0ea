"""Pack files. Each is named by its checksum, so a published file never changes."""

from pathlib import Path

from gewu.packs.models import Pack
from gewu.settings import Settings


def get_pack_directory(settings: Settings, dictionary_id: str) -> Path:
    return settings.data_directory / "packs" / dictionary_id


def get_pack_path(settings: Settings, pack: Pack) -> Path:
    return get_pack_directory(settings, pack.dictionary_id) / f"{pack.checksum}.sqlite"


def has_complete_file(settings: Settings, pack: Pack) -> bool:
    """A power failure or an interrupted copy can leave a truncated file."""
    path = get_pack_path(settings, pack)
    return path.is_file() and path.stat().st_size == pack.size_bytes
