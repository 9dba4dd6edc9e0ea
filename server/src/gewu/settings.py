"""Settings that every domain shares, read from environment variables."""

from pathlib import Path
from typing import Annotated

from pydantic import PostgresDsn, RedisDsn, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


class Settings(BaseSettings):
    # The URLs may hold passwords, which a validation error must not print.
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: PostgresDsn
    redis_url: RedisDsn
    # Lets several deployments, or test runs, share one Redis database.
    redis_key_prefix: str = "gewu:"
    # Holds packs and other generated files. API processes and workers share it.
    data_directory: Path
    # Comma-separated browser origins. The phone app needs none.
    cors_origins: Annotated[tuple[str, ...], NoDecode] = ()

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, origins: object) -> object:
        return origins.replace(",", " ").split() if isinstance(origins, str) else origins
