"""Resolves a verified credential to a member, in one query."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import SQLColumnExpression, bindparam, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.errors import InvalidTokenError, MembershipRequiredError
from hushblock.auth.models import AuthSession
from hushblock.auth.tokens import hash_token
from hushblock.devices.models import Device
from hushblock.members.models import Member, MemberRole


@dataclass(frozen=True)
class Caller:
    member_id: UUID
    organisation_id: UUID
    role: MemberRole
    removed_at: datetime | None
    # Set only when the credential is a device token.
    device_id: UUID | None = None


# The active membership sorts first, then the one that was removed last.
LATEST_MEMBERSHIP_FIRST = col(Member.removed_at).desc().nulls_first()

# These run on every request, so they are built once and load no ORM objects.
CALLER_COLUMNS: list[SQLColumnExpression[Any]] = [
    col(Member.id).label("member_id"),
    col(Member.organisation_id),
    col(Member.role),
    col(Member.removed_at),
]
SELECT_BY_AUTH_SESSION = (
    select(*CALLER_COLUMNS)
    .select_from(AuthSession)
    .outerjoin(Member, col(Member.account_id) == AuthSession.account_id)
    .where(col(AuthSession.id) == bindparam("auth_session_id"))
    .order_by(LATEST_MEMBERSHIP_FIRST)
)
SELECT_BY_DEVICE_TOKEN = (
    select(*CALLER_COLUMNS, col(Device.id).label("device_id"))
    .join_from(Device, Member)
    .where(col(Device.token_hash) == bindparam("token_hash"))
)


async def get_caller_by_auth_session(db_session: AsyncSession, auth_session_id: UUID) -> Caller:
    connection = await db_session.connection()
    result = await connection.execute(SELECT_BY_AUTH_SESSION, {"auth_session_id": auth_session_id})
    row = result.mappings().first()
    if row is None:
        raise InvalidTokenError
    if row["member_id"] is None:
        raise MembershipRequiredError
    return Caller(**row)


async def get_caller_by_device_token(db_session: AsyncSession, token: str) -> Caller:
    connection = await db_session.connection()
    result = await connection.execute(SELECT_BY_DEVICE_TOKEN, {"token_hash": hash_token(token)})
    row = result.mappings().first()
    if row is None:
        raise InvalidTokenError
    return Caller(**row)
