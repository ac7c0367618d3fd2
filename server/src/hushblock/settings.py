from pathlib import Path
from typing import Annotated, Literal

from pydantic import BeforeValidator, Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def split_comma_separated(value: str | list[str]) -> list[str]:
    items = value.split(",") if isinstance(value, str) else value
    return [item.strip() for item in items if item.strip()]


CommaSeparated = Annotated[list[str], NoDecode, BeforeValidator(split_comma_separated)]


class DatabaseSettings(BaseSettings):
    """The subset of `Settings` that migrations need."""

    # A validation error would otherwise print secrets from the environment.
    model_config = SettingsConfigDict(
        hide_input_in_errors=True, env_ignore_empty=True, extra="ignore"
    )

    database_url: str = Field(
        default="postgresql://postgres:postgres@localhost:5432/hushblock",
        pattern=r"^postgres(ql)?://",
        repr=False,
    )
    database_pool_size: int = Field(default=10, ge=2)


class Settings(DatabaseSettings):
    """Each field is read from the environment variable of the same name, in upper case."""

    # The default fails validation, so the server does not start without a key.
    secret_key: SecretStr = Field(default=SecretStr(""), min_length=32)
    public_url: HttpUrl = HttpUrl("http://localhost:8000")

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_from: str = "Hushblock <hushblock@localhost>"

    organisation_creators: CommaSeparated = []
    app_redirect_uris: CommaSeparated = ["hushblock://sign-in"]
    cors_origins: CommaSeparated = []
    panel_directory: Path = Path("../panel/dist")

    @property
    def uses_https(self) -> bool:
        return self.public_url.scheme == "https"
