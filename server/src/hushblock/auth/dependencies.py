"""A route declares who may call it with one of the aliases at the end of this module."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel import select

from hushblock.auth.caller import Caller, get_caller_by_auth_session, get_caller_by_device_token
from hushblock.auth.cookies import SESSION_COOKIE, verify_csrf_token
from hushblock.auth.errors import InvalidTokenError, MemberRemovedError, RoleRequiredError
from hushblock.auth.models import Account, AuthSession
from hushblock.auth.tokens import DEVICE_TOKEN_PREFIX, Audience, decode_access_token
from hushblock.dependencies import DbSession, get_context
from hushblock.members.models import MemberRole

Bearer = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_auth_session_id(request: Request, bearer: Bearer) -> UUID:
    """Verify the app's access token or, without one, the panel's cookie and CSRF token."""
    context = await get_context(request)
    settings, now = context.settings, context.clock()
    if bearer:
        return decode_access_token(settings, bearer.credentials, Audience.APP, now)
    cookie = request.cookies.get(SESSION_COOKIE, "")
    auth_session_id = decode_access_token(settings, cookie, Audience.PANEL, now)
    verify_csrf_token(request, settings, auth_session_id)
    return auth_session_id


AuthSessionId = Annotated[UUID, Depends(get_auth_session_id)]


def reject_removed_member(caller: Caller) -> Caller:
    if caller.removed_at is not None:
        raise MemberRemovedError
    return caller


async def require_account(db_session: DbSession, auth_session_id: AuthSessionId) -> Account:
    statement = select(Account).join(AuthSession).where(AuthSession.id == auth_session_id)
    account = (await db_session.exec(statement)).one_or_none()
    if account is None:
        raise InvalidTokenError
    return account


async def require_member(db_session: DbSession, auth_session_id: AuthSessionId) -> Caller:
    return reject_removed_member(await get_caller_by_auth_session(db_session, auth_session_id))


async def require_staff_or_admin(caller: Annotated[Caller, Depends(require_member)]) -> Caller:
    if caller.role not in {MemberRole.STAFF, MemberRole.ADMIN}:
        raise RoleRequiredError
    return caller


async def require_admin(caller: Annotated[Caller, Depends(require_member)]) -> Caller:
    if caller.role != MemberRole.ADMIN:
        raise RoleRequiredError
    return caller


async def require_device(db_session: DbSession, bearer: Bearer) -> Caller:
    if bearer is None:
        raise InvalidTokenError
    return reject_removed_member(await get_caller_by_device_token(db_session, bearer.credentials))


async def identify_phone(request: Request, db_session: DbSession, bearer: Bearer) -> Caller:
    if bearer and bearer.credentials.startswith(DEVICE_TOKEN_PREFIX):
        return await get_caller_by_device_token(db_session, bearer.credentials)
    return await get_caller_by_auth_session(db_session, await get_auth_session_id(request, bearer))


async def require_phone(caller: Annotated[Caller, Depends(identify_phone)]) -> Caller:
    return reject_removed_member(caller)


# An access token or the panel's cookie.
CurrentAccount = Annotated[Account, Depends(require_account)]
MemberCaller = Annotated[Caller, Depends(require_member)]
StaffOrAdminCaller = Annotated[Caller, Depends(require_staff_or_admin)]
AdminCaller = Annotated[Caller, Depends(require_admin)]

# A device token.
DeviceCaller = Annotated[Caller, Depends(require_device)]

# Any of those credentials.
PhoneCaller = Annotated[Caller, Depends(require_phone)]
PhoneCallerIncludingRemoved = Annotated[Caller, Depends(identify_phone)]
