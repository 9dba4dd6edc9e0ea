from pathlib import Path
from tempfile import TemporaryDirectory

import pooch  # type: ignore[import-untyped]  # It has no types.

from gewu.settings import Settings

TOKENIZER_FILE_NAME = "sentencepiece.model"


def get_model_directory(settings: Settings) -> Path:
    """Return the directory that exists only once the model is complete."""
    return settings.data_directory / "models" / "translation"


def download_model(url: str, sha256: str, model_directory: Path) -> None:
    """Download and unpack an Argos package, then rename it to `model_directory` atomically."""
    model_directory.parent.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(prefix="download-", dir=model_directory.parent) as staging_directory:
        pooch.retrieve(url, f"sha256:{sha256}", path=staging_directory, processor=pooch.Unzip())
        tokenizer_path = next(Path(staging_directory).rglob(TOKENIZER_FILE_NAME), None)
        if not tokenizer_path:
            raise ValueError(f"The archive has no {TOKENIZER_FILE_NAME}")
        tokenizer_path.parent.rename(model_directory)
