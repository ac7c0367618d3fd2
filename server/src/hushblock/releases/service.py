"""Releases one member's lock."""

from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.audit.models import AuditAction
from hushblock.audit.schemas import AuditDetails
from hushblock.audit.service import record_audit_entry
from hushblock.auth.caller import Caller
from hushblock.blocks.models import Block
from hushblock.devices.models import Device
from hushblock.errors import ApiError, NotFoundError
from hushblock.events.publisher import publish_releases
from hushblock.live_locks.visibility import IS_MEMBER_VISIBLE, build_visibility_parameters
from hushblock.lock_sessions.estimated_ends import end_member_sessions
from hushblock.lock_sessions.models import LockSession
from hushblock.members.models import Member
from hushblock.releases.models import ReleaseCommand


async def release_lock_session(
    db_session: AsyncSession, caller: Caller, lock_session_id: UUID, now: datetime
) -> None:
    lock_session, block_label = await get_visible_lock_session(db_session, caller, lock_session_id)
    if lock_session.ended_at is not None:
        raise ApiError(HTTPStatus.CONFLICT, "lock_session_ended", "That lock has already ended.")

    result = await db_session.exec(
        insert(ReleaseCommand)
        .values(lock_session_id=lock_session.id, issued_by=caller.member_id, issued_at=now)
        .on_conflict_do_nothing()
    )
    if result.rowcount > 0:
        record_audit_entry(
            db_session,
            caller,
            AuditAction.LOCK_RELEASED,
            now,
            target_member_id=lock_session.member_id,
            details=AuditDetails(block_label=block_label),
        )
    device_key = (lock_session.member_id, lock_session.device_id)
    await publish_releases(db_session, caller.organisation_id, [device_key])


async def get_visible_lock_session(
    db_session: AsyncSession, caller: Caller, lock_session_id: UUID
) -> tuple[LockSession, str]:
    """Return the session and its block's label, or raise `NotFoundError`."""
    rows = await db_session.exec(
        select(LockSession, Block.label)
        .join(Block)
        .join(Member, col(Member.id) == LockSession.member_id)
        .where(LockSession.id == lock_session_id, IS_MEMBER_VISIBLE),
        params=build_visibility_parameters(caller),
    )
    row = rows.one_or_none()
    if row is None:
        raise NotFoundError
    return row


async def release_removed_member(db_session: AsyncSession, member: Member) -> None:
    """End the member's locks, and make their phones poll and receive `member_removed`."""
    if member.removed_at is None:
        raise ValueError(f"removed_at of member {member.id} must be set")
    await end_member_sessions(db_session, member.id, member.removed_at)
    device_keys = await db_session.exec(
        select(Device.member_id, Device.id).where(Device.member_id == member.id)
    )
    await publish_releases(db_session, member.organisation_id, device_keys)
