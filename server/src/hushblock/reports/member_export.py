from collections.abc import AsyncIterator
from datetime import datetime

from sqlalchemy import select, true
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import col

from hushblock.auth.caller import Caller
from hushblock.lock_sessions.models import LockSession
from hushblock.members.models import IS_NOT_REMOVED, Member
from hushblock.members.search import fold_text
from hushblock.reports.csv_format import CsvRow, format_minutes, format_text
from hushblock.reports.period import Period
from hushblock.reports.totals import select_totals
from hushblock.scoping import is_in_organisation

HEADER = ["Member", "Email", "Locks", "Total (minutes)", "Average (minutes)"]


async def generate_member_batches(
    engine: AsyncEngine, caller: Caller, period: Period, now: datetime
) -> AsyncIterator[list[CsvRow]]:
    """Yield one row for each current member, and for each removed one who locked in `period`."""
    yield [HEADER]
    is_member_session = col(LockSession.member_id) == Member.id
    totals = select_totals(is_member_session, period.start_at, period.end_at, now).lateral()
    async with engine.connect() as connection:
        rows = await connection.execute(
            select(col(Member.display_name), col(Member.email), totals)
            .join_from(Member, totals, true())
            .where(
                is_in_organisation(caller, Member),
                IS_NOT_REMOVED | (totals.c.lock_count > 0),
            )
            .order_by(fold_text(col(Member.display_name)), col(Member.email))
        )
    yield [
        [
            format_text(row.display_name),
            format_text(row.email),
            row.lock_count,
            format_minutes(row.total_duration_seconds),
            format_minutes(row.average_duration_seconds),
        ]
        for row in rows
    ]
