from pathlib import Path

from pydantic import DirectoryPath, FilePath
from pydantic_settings import BaseSettings


class SourceSettings(BaseSettings):
    """The files that every import reads. `SourcePaths` describes each."""

    ecdict_file: FilePath
    cedict_file: FilePath
    wordnet_directory: DirectoryPath
    cmudict_file: FilePath
    content_directory: DirectoryPath = Path(__file__).parents[3] / "content"
