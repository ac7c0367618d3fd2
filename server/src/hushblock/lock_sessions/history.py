from sqlalchemy import tuple_
from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.caller import Caller
from hushblock.blocks.models import Block
from hushblock.lock_sessions.models import IS_ACTIVE, LockSession
from hushblock.lock_sessions.schemas import HistoryPage, HistoryQuery, LockSessionPublic


async def list_own_lock_sessions(
    db_session: AsyncSession, caller: Caller, query: HistoryQuery
) -> HistoryPage:
    statement = (
        select(LockSession, Block.label)
        .join(Block)
        .where(LockSession.member_id == caller.member_id, ~IS_ACTIVE)
        .order_by(col(LockSession.started_at).desc(), col(LockSession.id).desc())
        # The extra row shows whether there is a next page.
        .limit(query.limit + 1)
    )
    if query.cursor is not None:
        cursor_session = aliased(LockSession)
        cursor_key = select(cursor_session.started_at, cursor_session.id).where(
            cursor_session.id == query.cursor, cursor_session.member_id == caller.member_id
        )
        sort_key = tuple_(col(LockSession.started_at), col(LockSession.id))
        statement = statement.where(sort_key < cursor_key.scalar_subquery())

    rows = (await db_session.exec(statement)).all()
    items = [
        LockSessionPublic(**lock_session.model_dump(), block_label=block_label)
        for lock_session, block_label in rows[: query.limit]
    ]
    has_next_page = len(rows) > query.limit
    return HistoryPage(items=items, next_cursor=items[-1].id if has_next_page else None)
