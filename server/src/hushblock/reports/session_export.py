from collections.abc import AsyncIterator, Iterable
from datetime import datetime
from itertools import pairwise
from typing import NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import col

from hushblock.auth.caller import Caller
from hushblock.blocks.models import Block
from hushblock.lock_sessions.models import MAX_LOCK_DURATION, EndReason, LockSession, ReadMethod
from hushblock.members.models import Member
from hushblock.reports.csv_format import (
    CsvRow,
    format_flag,
    format_minutes,
    format_text,
    format_time,
)
from hushblock.reports.period import Period
from hushblock.reports.totals import overlaps_interval
from hushblock.scoping import is_in_organisation

METHOD_LABELS = {None: "", ReadMethod.NFC: "NFC", ReadMethod.QR: "QR"}
END_REASON_LABELS = {
    None: "",
    EndReason.TAP: "Tap",
    EndReason.SCHEDULE: "Schedule",
    EndReason.TIMEOUT: "12-hour limit",
    EndReason.REMOTE: "Released",
}


class ExportedSession(NamedTuple):
    """Its fields are much faster to read than the attributes of a SQLAlchemy row."""

    display_name: str
    email: str
    block_label: str
    started_at: datetime
    ended_at: datetime | None
    end_reason: EndReason | None
    start_method: ReadMethod
    end_method: ReadMethod | None
    interrupted: bool
    clock_changed: bool
    is_end_estimated: bool


async def generate_session_batches(
    engine: AsyncEngine, caller: Caller, period: Period, now: datetime
) -> AsyncIterator[Iterable[CsvRow]]:
    """Query one day at a time, so that memory is bounded and a download holds no connection."""
    yield [build_header(period.timezone)]
    started_at = col(LockSession.started_at)
    statement = (
        select(
            col(Member.display_name),
            col(Member.email),
            col(Block.label),
            started_at,
            col(LockSession.ended_at),
            col(LockSession.end_reason),
            col(LockSession.start_method),
            col(LockSession.end_method),
            col(LockSession.interrupted),
            col(LockSession.clock_changed),
            col(LockSession.is_end_estimated),
        )
        .join_from(LockSession, Block)
        .join(Member, col(Member.id) == LockSession.member_id)
        .where(
            is_in_organisation(caller, LockSession),
            overlaps_interval(period.start_at, period.end_at, now),
        )
        .order_by(started_at, col(LockSession.id))
    )
    day_ends = [day.end_at for day in period.split_into_days()]
    for start_at, end_at in pairwise([period.start_at - MAX_LOCK_DURATION, *day_ends]):
        async with engine.connect() as connection:
            rows = await connection.execute(
                statement.where(started_at >= start_at, started_at < end_at)
            )
        yield (format_row(ExportedSession(*row), period.timezone) for row in rows)


def build_header(timezone: ZoneInfo) -> CsvRow:
    return [
        "Member",
        "Email",
        "Block",
        f"Started ({timezone})",
        f"Ended ({timezone})",
        "Duration (minutes)",
        "Ended by",
        "Locked with",
        "Unlocked with",
        "Interrupted",
        "Clock changed",
        "End estimated",
    ]


def format_row(row: ExportedSession, timezone: ZoneInfo) -> CsvRow:
    duration_seconds = (row.ended_at - row.started_at).total_seconds() if row.ended_at else None
    return [
        format_text(row.display_name),
        format_text(row.email),
        format_text(row.block_label),
        format_time(row.started_at, timezone),
        format_time(row.ended_at, timezone),
        format_minutes(duration_seconds),
        END_REASON_LABELS[row.end_reason],
        METHOD_LABELS[row.start_method],
        METHOD_LABELS[row.end_method],
        format_flag(row.interrupted),
        format_flag(row.clock_changed),
        format_flag(row.is_end_estimated),
    ]
