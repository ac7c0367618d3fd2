"""Stores the sessions that phones upload. Any order and repetition gives the same rows."""

from datetime import datetime
from importlib.resources import files

from pydantic import TypeAdapter
from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.caller import Caller
from hushblock.events.topics import EVENT_CHANNEL, build_live_locks_topic
from hushblock.lock_sessions.estimated_ends import end_member_sessions
from hushblock.lock_sessions.models import MAX_LOCK_DURATION
from hushblock.lock_sessions.schemas import (
    LockSessionUpload,
    SyncErrorCode,
    SyncResponse,
    SyncResult,
    SyncStatus,
)
from hushblock.releases.bulk import apply_earlier_bulk_releases

UPSERT_LOCK_SESSIONS = text(files(__package__).joinpath("upsert_lock_sessions.sql").read_text())
UPLOADS_ADAPTER = TypeAdapter(list[LockSessionUpload])


async def sync_lock_sessions(
    db_session: AsyncSession, caller: Caller, uploads: list[LockSessionUpload], now: datetime
) -> SyncResponse:
    results = await upsert_lock_sessions(db_session, caller, uploads, now)
    if caller.removed_at is not None:
        await end_member_sessions(db_session, caller.member_id, caller.removed_at)
    elif any(upload.ended_at is None for upload in uploads):
        await apply_earlier_bulk_releases(db_session, caller)
    return SyncResponse(results=results, removed=caller.removed_at is not None)


async def upsert_lock_sessions(
    db_session: AsyncSession, caller: Caller, uploads: list[LockSessionUpload], now: datetime
) -> list[SyncResult]:
    connection = await db_session.connection()
    rows = await connection.execute(
        UPSERT_LOCK_SESSIONS,
        {
            "uploads": UPLOADS_ADAPTER.dump_json(uploads).decode(),
            "organisation_id": caller.organisation_id,
            "member_id": caller.member_id,
            "token_device_id": caller.device_id,
            "removed_at": caller.removed_at,
            "max_duration": MAX_LOCK_DURATION,
            "now": now,
            "event_channel": EVENT_CHANNEL,
            "live_locks_topic": build_live_locks_topic(caller.organisation_id),
        },
    )
    return [
        SyncResult(id=lock_session_id, status=get_sync_status(error_code), code=error_code)
        for lock_session_id, error_code in rows
    ]


def get_sync_status(error_code: str | None) -> SyncStatus:
    if error_code is None:
        return SyncStatus.ACCEPTED
    if error_code == SyncErrorCode.DEVICE_NOT_REGISTERED:
        return SyncStatus.DEFERRED
    return SyncStatus.REJECTED
