from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, delete, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.cookies import PANEL_SESSION_LIFETIME
from hushblock.auth.errors import InvalidTokenError
from hushblock.auth.models import AuthSession
from hushblock.auth.schemas import TokenPair
from hushblock.auth.tokens import (
    Audience,
    compute_hmac,
    encode_access_token,
    generate_token,
    hash_token,
)
from hushblock.context import AppContext
from hushblock.devices.models import Device
from hushblock.members.models import Member

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
# Counted from the last refresh, and longer than a school's summer holiday.
REFRESH_TOKEN_LIFETIME = timedelta(days=120)


def start_panel_session(db_session: AsyncSession, account_id: UUID, now: datetime) -> AuthSession:
    auth_session = AuthSession(account_id=account_id, expires_at=now + PANEL_SESSION_LIFETIME)
    db_session.add(auth_session)
    return auth_session


def start_app_session(db_session: AsyncSession, context: AppContext, account_id: UUID) -> TokenPair:
    refresh_token = generate_token()
    auth_session = AuthSession(
        account_id=account_id,
        refresh_token_hash=hash_token(refresh_token),
        expires_at=context.clock() + REFRESH_TOKEN_LIFETIME,
    )
    db_session.add(auth_session)
    return build_token_pair(context, auth_session, refresh_token)


async def rotate_refresh_token(
    db_session: AsyncSession, context: AppContext, refresh_token: str
) -> TokenPair:
    """Issue the successor of `refresh_token`, which stays valid until that successor is used."""
    auth_session = await find_app_session(db_session, refresh_token)
    if auth_session is None or auth_session.expires_at <= context.clock():
        raise InvalidTokenError
    # Deriving the successor gives repeated and concurrent refreshes the same result.
    next_refresh_token = compute_hmac(context.settings, "refresh_token", refresh_token)
    auth_session.previous_refresh_token_hash = hash_token(refresh_token)
    auth_session.refresh_token_hash = hash_token(next_refresh_token)
    auth_session.expires_at = context.clock() + REFRESH_TOKEN_LIFETIME
    return build_token_pair(context, auth_session, next_refresh_token)


async def end_app_session(db_session: AsyncSession, refresh_token: str, device_id: UUID) -> None:
    auth_session = await find_app_session(db_session, refresh_token)
    if auth_session is None:
        return
    member_ids = select(Member.id).where(Member.account_id == auth_session.account_id)
    await db_session.exec(
        update(Device)
        .where(col(Device.id) == device_id, col(Device.member_id).in_(member_ids))
        .values(token_hash=None)
    )
    await db_session.delete(auth_session)


async def end_panel_session(db_session: AsyncSession, auth_session_id: UUID) -> None:
    await db_session.exec(delete(AuthSession).where(col(AuthSession.id) == auth_session_id))


async def find_app_session(db_session: AsyncSession, refresh_token: str) -> AuthSession | None:
    token_hash = hash_token(refresh_token)
    statement = select(AuthSession).where(
        or_(
            AuthSession.refresh_token_hash == token_hash,
            AuthSession.previous_refresh_token_hash == token_hash,
        )
    )
    return (await db_session.exec(statement.with_for_update())).one_or_none()


def build_token_pair(
    context: AppContext, auth_session: AuthSession, refresh_token: str
) -> TokenPair:
    expires_at = context.clock() + ACCESS_TOKEN_LIFETIME
    access_token = encode_access_token(context.settings, auth_session, Audience.APP, expires_at)
    return TokenPair(access_token=access_token, refresh_token=refresh_token)
