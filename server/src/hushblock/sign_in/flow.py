"""The state that the steps of one sign-in share, and the redirect that completes it."""

import logging
from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus
from typing import Annotated, Literal
from urllib.parse import urlencode

from fastapi import Depends, Request, Response
from fastapi.datastructures import URL
from fastapi.responses import RedirectResponse
from pydantic import BaseModel, Field, ValidationError
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.authorization_codes import issue_authorization_code
from hushblock.auth.cookies import set_panel_cookies
from hushblock.auth.models import Account
from hushblock.auth.service import start_panel_session
from hushblock.context import AppContext
from hushblock.dependencies import Context, DbSession
from hushblock.error_handlers import DATABASE_ERRORS
from hushblock.errors import ApiError
from hushblock.panel import PANEL_PATH
from hushblock.rate_limits.service import RateLimit, consume_attempt
from hushblock.settings import Settings
from hushblock.sign_in.errors import InvalidLinkError, SignInUnavailableError
from hushblock.sign_in.forms import SignInForm
from hushblock.sign_in.pages import render_page

logger = logging.getLogger(__name__)

# A whole school shares one IP address, and one sign-in counts twice.
IP_ADDRESS_LIMIT = RateLimit("sign_in_ip", max_attempts=10_000, window=timedelta(minutes=15))


class AuthorizationRequest(BaseModel):
    """The query that the app opens the page with. Other parameters are ignored."""

    redirect_uri: str
    state: str = Field(min_length=1, max_length=512)
    code_challenge: str = Field(pattern=r"^[A-Za-z0-9_-]{43}$")
    code_challenge_method: Literal["S256"]


@dataclass(frozen=True)
class SignInFlow:
    db_session: AsyncSession
    context: AppContext
    ip_address: str
    # None when the panel is signing in.
    authorization_request: AuthorizationRequest | None

    async def enforce_ip_address_limit(self) -> None:
        await consume_attempt(self.db_session, self.context, IP_ADDRESS_LIMIT, self.ip_address)

    def render_step(
        self, page_name: str, form: SignInForm, error: ApiError | None = None, notice: str = ""
    ) -> Response:
        request = self.authorization_request
        query = f"?{urlencode(request.model_dump())}" if request else ""
        return render_page(page_name, error, form=form, query=query, notice=notice)

    def complete_sign_in(self, account: Account) -> Response:
        if self.authorization_request is None:
            return self.redirect_to_panel(account)
        return self.redirect_to_app(account, self.authorization_request)

    def redirect_to_panel(self, account: Account) -> Response:
        auth_session = start_panel_session(self.db_session, account.id, self.context.clock())
        response = RedirectResponse(f"{PANEL_PATH}/", HTTPStatus.SEE_OTHER)
        set_panel_cookies(response, self.context.settings, auth_session)
        return response

    def redirect_to_app(self, account: Account, request: AuthorizationRequest) -> Response:
        code = issue_authorization_code(
            self.db_session,
            account.id,
            self.context.clock(),
            code_challenge=request.code_challenge,
            redirect_uri=request.redirect_uri,
        )
        url = URL(request.redirect_uri).include_query_params(code=code, state=request.state)
        return RedirectResponse(url, HTTPStatus.SEE_OTHER)


def parse_authorization_request(
    request: Request, settings: Settings
) -> AuthorizationRequest | None:
    redirect_uri = request.query_params.get("redirect_uri")
    if redirect_uri is None:
        return None
    if redirect_uri not in settings.app_redirect_uris:
        raise InvalidLinkError
    try:
        return AuthorizationRequest.model_validate(dict(request.query_params))
    except ValidationError as error:
        raise InvalidLinkError from error


async def get_sign_in_flow(
    request: Request, db_session: DbSession, context: Context
) -> AsyncIterator[SignInFlow]:
    # A form on another site could otherwise sign the browser in to that site's choice of account.
    is_cross_origin = request.headers.get("Sec-Fetch-Site") in {"cross-site", "same-site"}
    if request.method == "POST" and is_cross_origin:
        raise InvalidLinkError
    ip_address = request.client.host if request.client else ""
    authorization_request = parse_authorization_request(request, context.settings)
    try:
        yield SignInFlow(db_session, context, ip_address, authorization_request)
    except DATABASE_ERRORS as error:
        logger.exception("A database error interrupted a sign-in")
        raise SignInUnavailableError from error


Flow = Annotated[SignInFlow, Depends(get_sign_in_flow, scope="function")]
