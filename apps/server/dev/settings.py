from pathlib import Path

from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"
OIDC_PATH = "/dev/oidc"


class DevSettings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = "postgresql://127.0.0.1:5432/sundue_dev"
    # None selects Celery's SQLAlchemy transport on `database_url`.
    celery_broker_url: str | None = None
    api_host: str = "127.0.0.1"
    api_port: int = 8000
    api_reload: bool = True
    # The API's address as a phone on the LAN reaches it. Only provider sign-in needs it.
    public_url: str | None = None
    data_directory: Path = SERVER_DIRECTORY / ".data"
    # Without these three, the tutor is scripted.
    chat_model_url: str | None = None
    chat_model_name: str | None = None
    chat_model_api_key: str | None = None

    @property
    def api_url(self) -> str:
        return self.public_url or f"http://127.0.0.1:{self.api_port}"
