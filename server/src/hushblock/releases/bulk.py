"""Releases every lock of an organisation, a block or a roster."""

from datetime import datetime
from uuid import UUID

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.audit.models import AuditAction
from hushblock.audit.schemas import AuditDetails
from hushblock.audit.service import record_audit_entry
from hushblock.auth.caller import Caller
from hushblock.auth.errors import RoleRequiredError
from hushblock.blocks.models import Block
from hushblock.errors import NotFoundError
from hushblock.events.publisher import publish_releases
from hushblock.lock_sessions.models import IS_ACTIVE, LockSession
from hushblock.lock_sessions.ownership import build_ownership_parameters
from hushblock.members.models import MemberRole
from hushblock.releases.bulk_statements import (
    ACQUIRE_EXCLUSIVE_LOCK,
    ACQUIRE_SHARED_LOCK,
    INSERT_COMMANDS_FOR_CALLER,
    INSERT_COMMANDS_FOR_RELEASE,
)
from hushblock.releases.models import BulkRelease, ReleaseCommand
from hushblock.releases.schemas import BulkReleaseCreate, BulkReleaseProgress
from hushblock.rosters.access import get_roster
from hushblock.scoping import get_in_organisation


async def release_all_locks(
    db_session: AsyncSession, caller: Caller, scope: BulkReleaseCreate, now: datetime
) -> BulkReleaseProgress:
    audit_details = await authorise_scope(db_session, caller, scope)
    connection = await db_session.connection()
    await connection.execute(ACQUIRE_EXCLUSIVE_LOCK, {"organisation_id": caller.organisation_id})

    bulk_release = BulkRelease(
        organisation_id=caller.organisation_id,
        block_id=scope.block_id,
        roster_id=scope.roster_id,
        issued_by=caller.member_id,
        issued_at=now,
    )
    db_session.add(bulk_release)
    await db_session.flush()
    result = await connection.execute(
        INSERT_COMMANDS_FOR_RELEASE, {"new_bulk_release_id": bulk_release.id}
    )
    device_keys = result.all()
    await publish_releases(db_session, caller.organisation_id, device_keys)

    audit_details.lock_count = len(device_keys)
    record_audit_entry(
        db_session, caller, AuditAction.ALL_LOCKS_RELEASED, now, details=audit_details
    )
    return BulkReleaseProgress(id=bulk_release.id, lock_count=len(device_keys), ended_count=0)


async def authorise_scope(
    db_session: AsyncSession, caller: Caller, scope: BulkReleaseCreate
) -> AuditDetails:
    """Raise unless `caller` may release `scope`. Return the scope's names for the audit log."""
    details = AuditDetails()
    if scope.roster_id is not None:
        details.roster_name = (await get_roster(db_session, caller, scope.roster_id)).name
    elif caller.role != MemberRole.ADMIN:
        raise RoleRequiredError
    if scope.block_id is not None:
        block = await get_in_organisation(db_session, caller, Block, scope.block_id)
        details.block_label = block.label
    return details


async def apply_earlier_bulk_releases(db_session: AsyncSession, caller: Caller) -> None:
    """Release the caller's active locks that started before a bulk release but arrived after."""
    connection = await db_session.connection()
    await connection.execute(ACQUIRE_SHARED_LOCK, {"organisation_id": caller.organisation_id})
    result = await connection.execute(
        INSERT_COMMANDS_FOR_CALLER, build_ownership_parameters(caller)
    )
    if device_keys := result.all():
        await publish_releases(db_session, caller.organisation_id, device_keys)


async def get_bulk_release_progress(
    db_session: AsyncSession, caller: Caller, bulk_release_id: UUID
) -> BulkReleaseProgress:
    bulk_release = await get_in_organisation(db_session, caller, BulkRelease, bulk_release_id)
    if caller.role != MemberRole.ADMIN and bulk_release.issued_by != caller.member_id:
        raise NotFoundError
    counts = await db_session.exec(
        select(func.count(), func.count().filter(~IS_ACTIVE))
        .join_from(ReleaseCommand, LockSession)
        .where(ReleaseCommand.bulk_release_id == bulk_release.id)
    )
    lock_count, ended_count = counts.one()
    return BulkReleaseProgress(id=bulk_release.id, lock_count=lock_count, ended_count=ended_count)
