"""The panel's session cookie and its CSRF token."""

import hmac
from datetime import timedelta
from uuid import UUID

from fastapi import Request, Response

from hushblock.auth.errors import CsrfError
from hushblock.auth.models import AuthSession
from hushblock.auth.tokens import Audience, compute_hmac, encode_access_token
from hushblock.settings import Settings

SESSION_COOKIE = "hushblock_session"
CSRF_COOKIE = "XSRF-TOKEN"
CSRF_HEADER = "X-XSRF-TOKEN"
SAFE_METHODS = {"GET", "HEAD"}
PANEL_SESSION_LIFETIME = timedelta(days=14)


def build_panel_cookies(settings: Settings, auth_session: AuthSession) -> dict[str, str]:
    return {
        SESSION_COOKIE: encode_access_token(
            settings, auth_session, Audience.PANEL, auth_session.expires_at
        ),
        CSRF_COOKIE: compute_csrf_token(settings, auth_session.id),
    }


def set_panel_cookies(response: Response, settings: Settings, auth_session: AuthSession) -> None:
    for name, value in build_panel_cookies(settings, auth_session).items():
        response.set_cookie(
            name,
            value,
            max_age=int(PANEL_SESSION_LIFETIME.total_seconds()),
            secure=settings.uses_https,
            httponly=name == SESSION_COOKIE,
            samesite="lax",
        )


def delete_panel_cookies(response: Response) -> None:
    response.delete_cookie(SESSION_COOKIE)
    response.delete_cookie(CSRF_COOKIE)


def compute_csrf_token(settings: Settings, auth_session_id: UUID) -> str:
    return compute_hmac(settings, "csrf", str(auth_session_id))


def verify_csrf_token(request: Request, settings: Settings, auth_session_id: UUID) -> None:
    if request.method in SAFE_METHODS:
        return
    expected_token = compute_csrf_token(settings, auth_session_id)
    actual_token = request.headers.get(CSRF_HEADER, "")
    if not hmac.compare_digest(actual_token.encode(), expected_token.encode()):
        raise CsrfError
