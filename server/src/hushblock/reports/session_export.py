from collections.abc import AsyncIterator
from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import Row, select, tuple_
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import col

from hushblock.auth.caller import Caller
from hushblock.blocks.models import Block
from hushblock.lock_sessions.models import EndReason, LockSession, ReadMethod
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

BATCH_SIZE = 1000
METHOD_LABELS = {None: "", ReadMethod.NFC: "NFC", ReadMethod.QR: "QR"}
END_REASON_LABELS = {
    None: "",
    EndReason.TAP: "Tap",
    EndReason.SCHEDULE: "Schedule",
    EndReason.TIMEOUT: "12-hour limit",
    EndReason.REMOTE: "Released",
}


async def generate_session_batches(
    engine: AsyncEngine, caller: Caller, period: Period, now: datetime
) -> AsyncIterator[list[CsvRow]]:
    """Each batch is its own query, so a slow download holds no connection."""
    yield [build_header(period.timezone)]
    sort_columns = (col(LockSession.started_at), col(LockSession.id))
    first_batch = (
        select(
            *sort_columns,
            col(Member.display_name),
            col(Member.email),
            col(Block.label),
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
        .order_by(*sort_columns)
        .limit(BATCH_SIZE)
    )
    statement = first_batch
    while True:
        async with engine.connect() as connection:
            rows = (await connection.execute(statement)).all()
        yield [format_row(row, period.timezone) for row in rows]
        if len(rows) < BATCH_SIZE:
            return
        statement = first_batch.where(tuple_(*sort_columns) > (rows[-1].started_at, rows[-1].id))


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


def format_row(row: Row[*tuple[Any, ...]], timezone: ZoneInfo) -> CsvRow:
    duration_seconds = (row.ended_at - row.started_at).total_seconds() if row.ended_at else None
    return [
        format_text(row.display_name),
        format_text(row.email),
        format_text(row.label),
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
