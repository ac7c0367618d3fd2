"""The phone's side of a release: it is notified, fetches the command and acknowledges it."""

from collections.abc import AsyncIterator
from dataclasses import replace
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession
from sse_starlette import ServerSentEvent

from hushblock.auth.caller import Caller
from hushblock.devices.service import record_device_contact
from hushblock.events.broker import EventBroker
from hushblock.events.publisher import publish_live_locks_change
from hushblock.events.topics import build_device_topic
from hushblock.lock_sessions.estimated_ends import end_released_sessions, keep_session_active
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

MAX_STREAMS_PER_DEVICE = 2

# A command is pending for as long as its session is active, so it is delivered again to a phone
# that has acknowledged it but still reports the lock.
SELECT_PENDING_RELEASES = (
    select(
        col(ReleaseCommand.id),
        col(ReleaseCommand.lock_session_id).label("session_id"),
        col(ReleaseCommand.issued_at),
    )
    .join(LockSession)
    .where(IS_OWNED_BY_CALLER, IS_ACTIVE)
    .order_by(col(ReleaseCommand.issued_at).desc())
    .limit(MAX_ACKNOWLEDGED_RELEASES)
)
MARK_RELEASES_DELIVERED = (
    update(ReleaseCommand)
    .where(
        col(ReleaseCommand.id).in_(bindparam("release_ids")),
        col(ReleaseCommand.lock_session_id) == LockSession.id,
        IS_OWNED_BY_CALLER,
    )
    .values(delivered_at=func.coalesce(ReleaseCommand.delivered_at, bindparam("now")))
    .returning(col(ReleaseCommand.lock_session_id))
)


async def generate_release_events(
    broker: EventBroker, caller: Caller
) -> AsyncIterator[ServerSentEvent]:
    if caller.device_id is None:
        raise ValueError("caller.device_id must be set")
    topic = build_device_topic(caller.member_id, caller.device_id)
    with broker.open_subscription(topic, MAX_STREAMS_PER_DEVICE) as subscription:
        # Some proxies withhold the response headers until the body starts.
        yield ServerSentEvent(comment="connected")
        async for _ in subscription:
            yield ServerSentEvent(event="release", data="{}")


async def list_pending_releases(
    db_session: AsyncSession, caller: Caller, query: PendingReleasesQuery, now: datetime
) -> PendingReleases:
    caller = replace(caller, device_id=caller.device_id or query.device_id)
    # Sessions are updated before devices here and in an upload, so that the two cannot deadlock.
    if query.active_session_id is not None:
        await record_active_session(db_session, caller, query.active_session_id, now)
    if caller.device_id is not None:
        await record_device_contact(db_session, caller, caller.device_id, now)

    connection = await db_session.connection()
    rows = await connection.execute(SELECT_PENDING_RELEASES, build_ownership_parameters(caller))
    return PendingReleases(releases=[PendingRelease.model_validate(row) for row in rows])


async def record_active_session(
    db_session: AsyncSession, caller: Caller, lock_session_id: UUID, now: datetime
) -> None:
    if await keep_session_active(db_session, caller, lock_session_id, now):
        await apply_earlier_bulk_releases(db_session, caller)
        await publish_live_locks_change(db_session, caller.organisation_id)


async def acknowledge_releases(
    db_session: AsyncSession, caller: Caller, release_ids: list[UUID], now: datetime
) -> None:
    connection = await db_session.connection()
    lock_session_ids = await connection.scalars(
        MARK_RELEASES_DELIVERED,
        {**build_ownership_parameters(caller), "release_ids": release_ids, "now": now},
    )
    # The phone has ended these locks, but may upload their exact end times much later.
    await end_released_sessions(db_session, col(LockSession.id).in_(lock_session_ids.all()), now)
    await publish_live_locks_change(db_session, caller.organisation_id)
