"""Ends that the server records until the phone reports what happened."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, case, func, or_, update
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.caller import Caller
from hushblock.context import AppContext
from hushblock.events.publisher import publish_events
from hushblock.events.topics import build_live_locks_topic
from hushblock.lock_sessions.models import (
    DEADLINE,
    IS_ACTIVE,
    MAX_LOCK_DURATION,
    NO_CONTACT_TIMEOUT,
    EndReason,
    LockSession,
)
from hushblock.lock_sessions.ownership import IS_OWNED_BY_CALLER, build_ownership_parameters

END_RELEASED_SESSIONS = (
    update(LockSession)
    .where(IS_ACTIVE)
    .values(
        # started_at is the phone's time, so released_at can fall outside the session.
        ended_at=func.greatest(
            LockSession.started_at, func.least(bindparam("released_at"), DEADLINE)
        ),
        end_reason=EndReason.REMOTE,
        is_end_estimated=True,
    )
)
# Matches no row for an active session before its deadline, so an ordinary poll writes nothing.
KEEP_SESSION_ACTIVE = (
    update(LockSession)
    .where(
        col(LockSession.id) == bindparam("lock_session_id"),
        IS_OWNED_BY_CALLER,
        or_(col(LockSession.is_end_estimated), IS_ACTIVE & (bindparam("now") >= DEADLINE)),
    )
    .values(
        ended_at=None, end_reason=None, is_end_estimated=False, reported_active_at=bindparam("now")
    )
)


async def close_overdue_sessions(db_session: AsyncSession, context: AppContext) -> None:
    """End sessions at their deadline, unless a recent report after it says they are active."""
    now = context.clock()
    reported_active_at = col(LockSession.reported_active_at)
    is_still_reported = reported_active_at >= func.greatest(DEADLINE, now - NO_CONTACT_TIMEOUT)
    is_past_deadline = (now >= DEADLINE) & is_still_reported.is_not(True)
    # A phone with a wrong date can upload a deadline that is years away.
    is_past_max_duration = reported_active_at <= now - MAX_LOCK_DURATION
    overdue_ids = (
        select(LockSession.id)
        .where(IS_ACTIVE, is_past_deadline | is_past_max_duration)
        # A row lock means that an upload or a poll is updating the session.
        .with_for_update(key_share=True, skip_locked=True)
    )
    end_reason = case(
        (col(LockSession.scheduled_end_at) <= LockSession.hard_end_at, EndReason.SCHEDULE),
        else_=EndReason.TIMEOUT,
    )
    result = await db_session.exec(
        update(LockSession)
        .where(col(LockSession.id).in_(overdue_ids))
        .values(ended_at=DEADLINE, end_reason=end_reason, is_end_estimated=True)
        .returning(col(LockSession.organisation_id))
    )
    await publish_events(db_session, set(map(build_live_locks_topic, result.scalars())))


async def end_member_sessions(
    db_session: AsyncSession, member_id: UUID, removed_at: datetime
) -> None:
    connection = await db_session.connection()
    await connection.execute(
        END_RELEASED_SESSIONS.where(col(LockSession.member_id) == member_id),
        {"released_at": removed_at},
    )


async def keep_session_active(
    db_session: AsyncSession, caller: Caller, lock_session_id: UUID, now: datetime
) -> bool:
    """Undo or postpone the session's estimated end. Return whether the row changed."""
    connection = await db_session.connection()
    result = await connection.execute(
        KEEP_SESSION_ACTIVE,
        {**build_ownership_parameters(caller), "lock_session_id": lock_session_id, "now": now},
    )
    return result.rowcount > 0
