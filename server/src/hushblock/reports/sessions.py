from datetime import datetime

from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.caller import Caller
from hushblock.blocks.models import Block
from hushblock.lock_sessions.models import LockSession
from hushblock.members.models import Member
from hushblock.pagination import PageQuery, count_rows
from hushblock.reports.period import Period
from hushblock.reports.schemas import SessionReportPage, SessionReportRow
from hushblock.reports.totals import overlaps_interval
from hushblock.scoping import select_in_organisation


async def list_lock_sessions(
    db_session: AsyncSession, caller: Caller, period: Period, query: PageQuery, now: datetime
) -> SessionReportPage:
    statement = (
        select_in_organisation(caller, LockSession)
        .where(overlaps_interval(period.start_at, period.end_at, now))
        .order_by(col(LockSession.started_at).desc(), col(LockSession.id))
    )
    # Paging before the joins avoids joining the rows that the offset skips.
    page = aliased(LockSession, statement.offset(query.offset).limit(query.page_size).subquery())
    rows = await db_session.exec(
        select(page, Member.display_name, Block.label)
        .join(Member, col(Member.id) == page.member_id)
        .join(Block, col(Block.id) == page.block_id)
        .order_by(col(page.started_at).desc(), col(page.id))
    )
    items = [
        SessionReportRow(**lock_session.model_dump(), member_name=name, block_label=block_label)
        for lock_session, name, block_label in rows
    ]
    return SessionReportPage(items=items, total=await count_rows(db_session, statement))
