"""Restricts a prebuilt statement to the sessions of the calling member or device."""

from uuid import UUID

from sqlalchemy import Uuid, and_, bindparam, func
from sqlmodel import col

from hushblock.auth.caller import Caller
from hushblock.lock_sessions.models import LockSession

IS_OWNED_BY_CALLER = and_(
    col(LockSession.organisation_id) == bindparam("caller_organisation_id"),
    col(LockSession.member_id) == bindparam("caller_member_id"),
    # A null caller_device_id matches all of the member's devices.
    col(LockSession.device_id)
    == func.coalesce(bindparam("caller_device_id", type_=Uuid), LockSession.device_id),
)


def build_ownership_parameters(caller: Caller) -> dict[str, UUID | None]:
    return {
        "caller_organisation_id": caller.organisation_id,
        "caller_member_id": caller.member_id,
        "caller_device_id": caller.device_id,
    }
