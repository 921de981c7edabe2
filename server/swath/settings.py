"""Configuration, read from environment variables of the same names in upper case."""

from contextlib import suppress
from pathlib import Path
from typing import Annotated
from urllib.parse import urlsplit

from fastapi import Depends, Request
from pydantic import Field, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

PLACEHOLDER_MARKERS = ("changeme", "change-me", "change_me", "changethis", "placeholder", "replace-me")


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True, frozen=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://")
    redis_url: str = Field(pattern=r"^rediss?://")
    jwt_secret: str = Field(min_length=32)
    media_directory: Path
    public_url: str = Field(pattern=r"^https?://[^/]")
    smtp_url: str = Field(pattern=r"^(smtp|smtps|smtp\+starttls)://[^/]")
    mail_from: str = Field(pattern=r"\S@\S")

    database_pool_size: int = Field(default=16, ge=2)
    # Lets several deployments share one Redis database.
    redis_key_prefix: str = "swath:"
    bcrypt_rounds: int = Field(default=12, ge=4, le=16)
    # Scales every limit in swath.rate_limits, for deployments whose users share one IP address.
    rate_limit_multiplier: int = Field(default=1, ge=1)

    @field_validator("*", mode="before")
    @classmethod
    def reject_placeholder(cls, value: object) -> object:
        if isinstance(value, str) and any(marker in value.lower() for marker in PLACEHOLDER_MARKERS):
            raise ValueError("the value is a placeholder")
        return value

    @field_validator("smtp_url")
    @classmethod
    def check_smtp_address(cls, smtp_url: str) -> str:
        # The error of urlsplit quotes the port, which is then a part of the password.
        with suppress(ValueError):
            url = urlsplit(smtp_url)
            if url.hostname and url.port != 0 and "@" not in url.path + url.query + url.fragment:
                return smtp_url
        raise ValueError("the host or port is invalid; percent-encode /, ? and # in the password")

    @field_validator("public_url")
    @classmethod
    def remove_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")


def load_settings() -> Settings:
    """Read the environment, or exit with the name of each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"  {str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *problems])) from None


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
