from http import HTTPStatus

from fastapi import APIRouter, Response

from hushblock.auth import service
from hushblock.auth.authorization_codes import redeem_authorization_code
from hushblock.auth.cookies import delete_panel_cookies
from hushblock.auth.dependencies import AuthSessionId
from hushblock.auth.schemas import RefreshRequest, SignOutRequest, TokenPair, TokenRequest
from hushblock.dependencies import Context, DbSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/token")
async def exchange_authorization_code(
    body: TokenRequest, db_session: DbSession, context: Context
) -> TokenPair:
    """Exchange the sign-in page's one-time code for tokens."""
    account_id = await redeem_authorization_code(db_session, body, context.clock())
    return service.start_app_session(db_session, context, account_id)


@router.post("/refresh")
async def refresh_tokens(
    body: RefreshRequest, db_session: DbSession, context: Context
) -> TokenPair:
    """Rotate the refresh token. The previous one stays valid until its successor is used."""
    return await service.rotate_refresh_token(db_session, context, body.refresh_token)


@router.post("/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(body: SignOutRequest, db_session: DbSession) -> None:
    """Revoke the app's access, refresh and device tokens. Idempotent."""
    await service.end_app_session(db_session, body.refresh_token, body.device_id)


@router.post("/panel-sign-out", status_code=HTTPStatus.NO_CONTENT)
async def sign_out_of_panel(
    auth_session_id: AuthSessionId, db_session: DbSession, response: Response
) -> None:
    """Revoke and clear the panel's cookies."""
    await service.end_panel_session(db_session, auth_session_id)
    delete_panel_cookies(response)
