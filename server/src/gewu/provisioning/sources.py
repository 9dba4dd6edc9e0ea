"""The source files of an import. The optional ones are kept in the data directory."""

import shutil
from pathlib import Path

from gewu.importers.commands import download_sources
from gewu.importers.content import SourcePaths
from gewu.importers.settings import SourceSettings
from gewu.settings import Settings

NAER_DIRECTORY = "naer"
TATOEBA_FILE = "tatoeba/cmn.txt"


def get_optional_source_directory(settings: Settings) -> Path:
    return settings.data_directory / "sources"


def locate_sources(settings: Settings, source_settings: SourceSettings) -> SourcePaths:
    """Return the required sources, and the optional ones that the data directory holds."""
    naer_directory = get_optional_source_directory(settings) / NAER_DIRECTORY
    tatoeba_file = get_optional_source_directory(settings) / TATOEBA_FILE
    return SourcePaths(
        **source_settings.model_dump(),
        naer_directory=naer_directory if naer_directory.is_dir() else None,
        tatoeba_file=tatoeba_file if tatoeba_file.is_file() else None,
    )


def install_optional_sources(settings: Settings, input_directory: Path | None) -> None:
    """Copy the files that `input_directory` holds, download the others, and verify them all."""
    directory = get_optional_source_directory(settings)
    # An interrupted download stays out of imports, and the next one continues it.
    staging_directory = directory.with_suffix(".partial")
    if input_directory:
        _copy_source_files(input_directory, staging_directory)
    download_sources(staging_directory)
    shutil.rmtree(directory, ignore_errors=True)
    staging_directory.rename(directory)


def _copy_source_files(input_directory: Path, output_directory: Path) -> None:
    # Not copytree: it copies permissions, and a read-only copy could not be replaced later.
    for pattern in (f"{NAER_DIRECTORY}/*.csv", TATOEBA_FILE):
        for path in input_directory.glob(pattern):
            output_path = output_directory / path.relative_to(input_directory)
            output_path.parent.mkdir(parents=True, exist_ok=True)
            shutil.copyfile(path, output_path)
