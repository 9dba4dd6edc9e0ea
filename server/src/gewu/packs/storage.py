"""Pack files. Each is named by its checksum, so a published file never changes."""

from pathlib import Path

from gewu.packs.models import Pack
from gewu.settings import Settings


def get_pack_directory(settings: Settings, dictionary_id: str) -> Path:
    return settings.data_directory / "packs" / dictionary_id


def get_pack_path(settings: Settings, pack: Pack) -> Path:
    return get_pack_directory(settings, pack.dictionary_id) / f"{pack.checksum}.sqlite"
