from datetime import datetime

from sqlalchemy import ARRAY, ColumnElement, Subquery, Text, func, literal, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.caller import Caller
from hushblock.blocks.models import Block
from hushblock.live_locks.rows import (
    select_roster_people,
    select_status_rows,
    select_visible_members,
)
from hushblock.live_locks.schemas import (
    LiveLockRow,
    LiveLocksPage,
    LiveLocksQuery,
    LiveLocksSummary,
    LiveLockStatus,
)
from hushblock.members.models import MemberRole
from hushblock.members.search import build_search_filter, fold_text
from hushblock.organisations.models import OrganisationType
from hushblock.organisations.service import get_organisation
from hushblock.rosters.access import get_roster
from hushblock.scoping import get_in_organisation

STATUS_ORDER = literal(list(LiveLockStatus), ARRAY(Text))
ATTENTION_STATUSES = [
    LiveLockStatus.INTERRUPTED,
    LiveLockStatus.CLOCK_CHANGED,
    LiveLockStatus.NO_CONTACT,
]


async def list_live_locks(
    db_session: AsyncSession, caller: Caller, query: LiveLocksQuery, now: datetime
) -> LiveLocksPage:
    organisation = await get_organisation(db_session, caller)
    lists_everyone = query.roster_id is not None or organisation.type == OrganisationType.FAMILY
    rows = select_status_rows(caller, await select_people(db_session, caller, query), now)

    conditions: list[ColumnElement[bool]] = [] if lists_everyone else [rows.c.is_locked]
    if query.block_id is not None:
        block = await get_in_organisation(db_session, caller, Block, query.block_id)
        conditions.append(rows.c.block_id.is_(None) | (rows.c.block_id == block.id))
    is_match = build_search_filter(rows.c.display_name, query.search)

    connection = await db_session.connection()
    person_count = func.count(rows.c.email.distinct())
    count_result = await connection.execute(
        select(
            person_count.filter(rows.c.is_locked).label("locked_count"),
            person_count.filter(rows.c.status.in_(ATTENTION_STATUSES)).label("attention_count"),
            person_count.filter(rows.c.status != LiveLockStatus.NO_SUPPORTED_PHONE).label(
                "expected_count"
            ),
            func.count().filter(rows.c.is_locked, ~rows.c.release_sent).label("releasable_count"),
            func.count().filter(is_match).label("total"),
        ).where(*conditions)
    )
    counts = count_result.one()
    summary = LiveLocksSummary.model_validate(counts)
    if not lists_everyone:
        summary.expected_count = None

    page_rows = await connection.execute(
        select(rows)
        .where(*conditions, is_match)
        .order_by(
            func.array_position(STATUS_ORDER, rows.c.status),
            fold_text(rows.c.display_name),
            rows.c.id,
        )
        .offset(query.offset)
        .limit(query.page_size)
    )
    items = [LiveLockRow.model_validate(row) for row in page_rows]
    if caller.role != MemberRole.ADMIN:
        for item in items:
            item.email = None
    return LiveLocksPage(summary=summary, items=items, total=counts.total)


async def select_people(
    db_session: AsyncSession, caller: Caller, query: LiveLocksQuery
) -> Subquery:
    if query.roster_id is None:
        return select_visible_members(caller)
    roster = await get_roster(db_session, caller, query.roster_id)
    return select_roster_people(caller, roster.id)
