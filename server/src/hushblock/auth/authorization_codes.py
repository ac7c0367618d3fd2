import base64
import hashlib
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.errors import InvalidTokenError
from hushblock.auth.models import AuthorizationCode
from hushblock.auth.schemas import TokenRequest
from hushblock.auth.tokens import generate_token, hash_token

AUTHORIZATION_CODE_LIFETIME = timedelta(minutes=2)


def compute_code_challenge(code_verifier: str) -> str:
    """PKCE's S256 method."""
    digest = hashlib.sha256(code_verifier.encode()).digest()
    return base64.urlsafe_b64encode(digest).decode().rstrip("=")


def issue_authorization_code(
    db_session: AsyncSession,
    account_id: UUID,
    now: datetime,
    *,
    code_challenge: str,
    redirect_uri: str,
) -> str:
    code = generate_token()
    db_session.add(
        AuthorizationCode(
            code_hash=hash_token(code),
            account_id=account_id,
            code_challenge=code_challenge,
            redirect_uri=redirect_uri,
            expires_at=now + AUTHORIZATION_CODE_LIFETIME,
        )
    )
    return code


async def redeem_authorization_code(
    db_session: AsyncSession, token_request: TokenRequest, now: datetime
) -> UUID:
    """Delete the code and return its account id, or raise `InvalidTokenError`."""
    authorization_code = await db_session.get(
        AuthorizationCode, hash_token(token_request.code), with_for_update=True
    )
    if (
        authorization_code is None
        or authorization_code.expires_at <= now
        or authorization_code.redirect_uri != token_request.redirect_uri
        or authorization_code.code_challenge != compute_code_challenge(token_request.code_verifier)
    ):
        raise InvalidTokenError
    await db_session.delete(authorization_code)
    return authorization_code.account_id
