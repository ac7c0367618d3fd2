import hashlib
import hmac
import secrets
from datetime import datetime
from enum import StrEnum
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from hushblock.auth.errors import InvalidTokenError
from hushblock.auth.models import AuthSession
from hushblock.settings import Settings

DEVICE_TOKEN_PREFIX = "hbd_"
JWT_ALGORITHM = "HS256"


class Audience(StrEnum):
    """Keeps the app's bearer token and the panel's cookie from being used as each other."""

    APP = "app"
    PANEL = "panel"


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def generate_device_token() -> str:
    return DEVICE_TOKEN_PREFIX + generate_token()


def hash_token(token: str) -> str:
    """Hash a random token for storage. A guessable value needs `compute_hmac` instead."""
    return hashlib.sha256(token.encode()).hexdigest()


def compute_hmac(settings: Settings, purpose: str, value: str) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{value}".encode(), hashlib.sha256).hexdigest()


@cache
def load_jwt_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret_key.get_secret_value(), JWT_ALGORITHM)


def encode_access_token(
    settings: Settings, auth_session: AuthSession, audience: Audience, expires_at: datetime
) -> str:
    claims = {
        "sub": str(auth_session.account_id),
        "sid": str(auth_session.id),
        "aud": audience,
        "exp": expires_at,
    }
    return jwt.encode(claims, load_jwt_key(settings.secret_key), JWT_ALGORITHM)


def decode_access_token(settings: Settings, token: str, audience: Audience, now: datetime) -> UUID:
    """Return the id of the token's `AuthSession`, or raise `InvalidTokenError`."""
    try:
        claims = jwt.decode(
            token,
            load_jwt_key(settings.secret_key),
            algorithms=[JWT_ALGORITHM],
            audience=audience,
            # PyJWT reads the system clock, so the expiry is compared with `now` below.
            options={"verify_exp": False, "require": ["exp", "sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error
    if claims["exp"] <= now.timestamp():
        raise InvalidTokenError
    return UUID(claims["sid"])
