"""The one definition of each total, shared by the dashboard, the session list and the exports."""

from datetime import datetime

from sqlalchemy import BigInteger, ColumnElement, and_, cast, extract, func, or_, select
from sqlmodel import col

from hushblock.lock_sessions.models import MAX_LOCK_DURATION, LockSession
from hushblock.sql_types import AnySelect

TimeBound = datetime | ColumnElement[datetime]


def overlaps_interval(start_at: TimeBound, end_at: TimeBound, now: datetime) -> ColumnElement[bool]:
    started_at = col(LockSession.started_at)
    return and_(
        # The lower bound keeps the index scan independent of the length of the history.
        started_at > start_at - MAX_LOCK_DURATION,
        started_at < end_at,
        or_(started_at >= start_at, func.coalesce(LockSession.ended_at, now) > start_at),
    )


def select_totals(
    condition: ColumnElement[bool], start_at: TimeBound, end_at: TimeBound, now: datetime
) -> AnySelect:
    """Select the fields of `PeriodTotals` for the sessions that match `condition`.

    `condition` and the bounds may refer to an enclosing query, for use in a lateral join.
    """
    clipped_start = func.greatest(LockSession.started_at, start_at)
    # A phone whose clock is behind can report a lock as active after its hard end.
    active_until = func.least(now, col(LockSession.started_at) + MAX_LOCK_DURATION)
    clipped_end = func.least(func.coalesce(LockSession.ended_at, active_until), end_at)
    # An active lock can start after `now` when the phone's clock is ahead.
    clipped_duration = func.greatest(clipped_end, clipped_start) - clipped_start
    # Grouping by device first uses a hash aggregate, whereas count(DISTINCT) sorts every row.
    device = (
        select(
            func.count().label("lock_count"),
            func.sum(clipped_duration).label("clipped_duration"),
            func.count(col(LockSession.ended_at)).label("ended_count"),
            func.sum(col(LockSession.ended_at) - LockSession.started_at).label("ended_duration"),
        )
        .where(condition, overlaps_interval(start_at, end_at, now))
        .group_by(col(LockSession.device_id))
        .correlate_except(LockSession)
        .lateral()
    )
    total_seconds = extract("epoch", func.sum(device.c.clipped_duration))
    ended_seconds = extract("epoch", func.sum(device.c.ended_duration))
    average_seconds = ended_seconds / func.nullif(func.sum(device.c.ended_count), 0)
    return select(
        func.count().label("locked_phone_count"),
        cast(func.coalesce(func.sum(device.c.lock_count), 0), BigInteger).label("lock_count"),
        cast(func.coalesce(total_seconds, 0), BigInteger).label("total_duration_seconds"),
        cast(average_seconds, BigInteger).label("average_duration_seconds"),
    )
