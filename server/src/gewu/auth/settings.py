from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32


class AuthSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    # Signs tokens and keys the hashes of sign-in codes. Generate it with `openssl rand -hex 32`.
    auth_secret: SecretStr = Field(min_length=MIN_SECRET_LENGTH)
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    # The From header: "codes@example.com" or "Gewu <codes@example.com>".
    smtp_sender: str
