"""Typed configuration, read from environment variables."""

from pathlib import Path
from typing import Any

from pydantic import Field, HttpUrl, ValidationError
from pydantic_core import from_json
from pydantic_settings import BaseSettings
from sqlalchemy import make_url

MAX_JSON_BODY_BYTES = 1024**2
DATABASE_TIMEOUT_SECONDS = 5

CONNECTION_SETTINGS = [
    "timezone=UTC",
    # The default of 4 assumes a hard disk, and makes a page of 50 rows scan all users.
    "random_page_cost=1.1",
    # Compiling a statement takes longer than running any of ours.
    "jit=off",
]


class Settings(BaseSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://")
    redis_url: str = Field(pattern=r"^rediss?://")
    secret_key: str = Field(min_length=32)
    public_url: HttpUrl
    upload_directory: Path
    push_gateway_url: HttpUrl | None = None
    push_ios_bundle_id: str = "com.staffroom.mobile"
    mail_server: str | None = None
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: str | None = None
    mail_default_sender: str | None = None

    @property
    def base_url(self) -> str:
        """`public_url` without a trailing slash."""
        return str(self.public_url).rstrip("/")

    @property
    def redis_key_prefix(self) -> str:
        """Separates installations that share a Redis. Its channels ignore the database number."""
        return f"staffroom:{self.public_url.host}:{self.public_url.port}:"


def load_settings() -> Settings:
    """Read the environment, or exit with the name of each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit(f"Invalid configuration. {'; '.join(problems)}") from None


def build_flask_config(settings: Settings) -> dict[str, Any]:
    return {
        "SETTINGS": settings,
        "SECRET_KEY": settings.secret_key,
        "MAX_CONTENT_LENGTH": MAX_JSON_BODY_BYTES,
        "SQLALCHEMY_DATABASE_URI": make_url(settings.database_url).set("postgresql+psycopg"),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_size": 20,
            # An overflow connection would be opened, and plan every statement, for a single call.
            "max_overflow": 0,
            "pool_use_lifo": True,
            "json_deserializer": from_json,
            "pool_timeout": DATABASE_TIMEOUT_SECONDS,
            # Bound parameters hold message text, which must not reach the logs.
            "hide_parameters": True,
            "connect_args": {
                "connect_timeout": DATABASE_TIMEOUT_SECONDS,
                "options": " ".join(f"-c {setting}" for setting in CONNECTION_SETTINGS),
            },
        },
        "MAIL_SERVER": settings.mail_server,
        "MAIL_PORT": settings.mail_port,
        "MAIL_USE_TLS": settings.mail_use_tls,
        "MAIL_USERNAME": settings.mail_username,
        "MAIL_PASSWORD": settings.mail_password,
        "MAIL_DEFAULT_SENDER": (
            settings.mail_default_sender or f"staffroom@{settings.public_url.host}"
        ),
    }
