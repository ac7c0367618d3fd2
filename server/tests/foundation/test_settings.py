import pytest
from pydantic import ValidationError

from hushblock.app import create_app
from hushblock.settings import Settings


@pytest.mark.parametrize("secret_key", ["", "x" * 31])
def test_server_refuses_to_start_without_a_long_secret_key(monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(ValidationError, match="secret_key"):
        create_app()


def test_settings_error_does_not_quote_the_value():
    with pytest.raises(ValidationError) as error_info:
        Settings(secret_key="short-key", database_url="mysql://user:db-password@localhost")

    assert "short-key" not in str(error_info.value)
    assert "db-password" not in str(error_info.value)


def test_list_setting_is_split_at_commas(monkeypatch):
    monkeypatch.setenv("ORGANISATION_CREATORS", "a@example.com, b@example.com,")

    settings = Settings(secret_key="x" * 32)

    assert settings.organisation_creators == ["a@example.com", "b@example.com"]
