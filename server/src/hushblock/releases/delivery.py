"""The phone's side of a release: it fetches the command and acknowledges it.

Like an upload, each request here updates sessions before any other table, to avoid deadlocks.
"""

from dataclasses import replace
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, update
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.caller import Caller
from hushblock.devices.models import Device
from hushblock.events.publisher import publish_live_locks_change
from hushblock.lock_sessions.estimated_ends import END_RELEASED_SESSIONS, keep_session_active
from hushblock.lock_sessions.models import IS_ACTIVE, LockSession
from hushblock.lock_sessions.ownership import IS_OWNED_BY_CALLER, build_ownership_parameters
from hushblock.releases.bulk import apply_earlier_bulk_releases
from hushblock.releases.models import ReleaseCommand
from hushblock.releases.schemas import (
    MAX_ACKNOWLEDGED_RELEASES,
    PendingRelease,
    PendingReleases,
    PendingReleasesQuery,
)

ACTIVE_SESSION_IDS = select(LockSession.id).where(IS_OWNED_BY_CALLER, IS_ACTIVE).scalar_subquery()
IS_ACKNOWLEDGED = col(ReleaseCommand.id) == any_(bindparam("release_ids", type_=ARRAY(Uuid)))

# A command is pending for as long as its session is active, so it is delivered again to a phone
# that has acknowledged it but still reports the lock. ARRAY() makes PostgreSQL find the sessions
# first: with a join, a plan cached before a bulk release would visit all of its commands.
SELECT_PENDING_RELEASES = (
    select(ReleaseCommand.id, ReleaseCommand.lock_session_id, ReleaseCommand.issued_at)
    .where(col(ReleaseCommand.lock_session_id) == any_(func.array(ACTIVE_SESSION_IDS)))
    .order_by(col(ReleaseCommand.issued_at).desc())
    .limit(MAX_ACKNOWLEDGED_RELEASES)
)
RECORD_DEVICE_CONTACT = (
    update(Device)
    .where(
        col(Device.member_id) == bindparam("caller_member_id"),
        col(Device.id) == bindparam("caller_device_id"),
    )
    .values(last_seen_at=bindparam("now"))
)

SELECT_RELEASED_SESSION_IDS = select(ReleaseCommand.lock_session_id).where(IS_ACKNOWLEDGED)
END_ACKNOWLEDGED_SESSIONS = END_RELEASED_SESSIONS.where(
    IS_OWNED_BY_CALLER, col(LockSession.id).in_(SELECT_RELEASED_SESSION_IDS)
)
MARK_RELEASES_DELIVERED = (
    update(ReleaseCommand)
    .where(
        IS_ACKNOWLEDGED,
        col(ReleaseCommand.delivered_at).is_(None),
        col(ReleaseCommand.lock_session_id) == LockSession.id,
        IS_OWNED_BY_CALLER,
    )
    .values(delivered_at=bindparam("released_at"))
)


async def list_pending_releases(
    db_session: AsyncSession, caller: Caller, query: PendingReleasesQuery, now: datetime
) -> PendingReleases:
    caller = replace(caller, device_id=caller.device_id or query.device_id)
    lock_session_id = query.active_session_id
    releases = await load_pending_releases(db_session, caller)
    # Delivering a command writes nothing, because a whole school fetches one at the same time.
    # The upload that follows records the contact.
    if any(release.session_id == lock_session_id for release in releases):
        return PendingReleases(releases=releases)

    if lock_session_id and await keep_session_active(db_session, caller, lock_session_id, now):
        await apply_earlier_bulk_releases(db_session, caller)
        await publish_live_locks_change(db_session, caller.organisation_id)
        releases = await load_pending_releases(db_session, caller)

    connection = await db_session.connection()
    await connection.execute(
        RECORD_DEVICE_CONTACT, {**build_ownership_parameters(caller), "now": now}
    )
    return PendingReleases(releases=releases)


async def load_pending_releases(db_session: AsyncSession, caller: Caller) -> list[PendingRelease]:
    connection = await db_session.connection()
    rows = await connection.execute(SELECT_PENDING_RELEASES, build_ownership_parameters(caller))
    return [
        PendingRelease(id=release_id, session_id=lock_session_id, issued_at=issued_at)
        for release_id, lock_session_id, issued_at in rows
    ]


async def acknowledge_releases(
    db_session: AsyncSession, caller: Caller, release_ids: list[UUID], now: datetime
) -> None:
    connection = await db_session.connection()
    parameters = {
        **build_ownership_parameters(caller),
        "release_ids": release_ids,
        "released_at": now,
    }
    # The phone has ended these locks, but may upload their exact end times much later.
    await connection.execute(END_ACKNOWLEDGED_SESSIONS, parameters)
    await connection.execute(MARK_RELEASES_DELIVERED, parameters)
    await publish_live_locks_change(db_session, caller.organisation_id)
