from pathlib import Path

from pydantic import DirectoryPath
from pydantic_settings import BaseSettings


class TranslationSettings(BaseSettings):
    # Empty disables the download.
    translation_model_url: str = "https://argos-net.com/v1/translate-en_zh-1_9.argosmodel"
    translation_model_sha256: str = (
        "433e7c4f034d87fbe2353161e05f18646d7999452f801a4e1f0378522b9850ab"
    )
    content_directory: DirectoryPath = Path(__file__).parents[3] / "content"
