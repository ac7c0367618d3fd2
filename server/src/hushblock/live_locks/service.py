from datetime import datetime

from sqlalchemy import ARRAY, Text, func, literal, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.caller import Caller
from hushblock.blocks.models import Block
from hushblock.live_locks.rows import MEMBER_ROWS, ROSTER_ROWS
from hushblock.live_locks.schemas import (
    LiveLockRow,
    LiveLocksPage,
    LiveLocksQuery,
    LiveLocksSummary,
    LiveLockStatus,
)
from hushblock.live_locks.visibility import build_visibility_parameters
from hushblock.members.models import MemberRole
from hushblock.members.search import build_search_filter, fold_text
from hushblock.organisations.models import OrganisationType
from hushblock.organisations.service import get_organisation
from hushblock.rosters.access import get_roster
from hushblock.scoping import get_in_organisation
from hushblock.sql_types import AnySelect

STATUS_ORDER = literal(list(LiveLockStatus), ARRAY(Text))
ATTENTION_STATUSES = [
    LiveLockStatus.INTERRUPTED,
    LiveLockStatus.CLOCK_CHANGED,
    LiveLockStatus.NO_CONTACT,
]


async def list_live_locks(
    db_session: AsyncSession, caller: Caller, query: LiveLocksQuery, now: datetime
) -> LiveLocksPage:
    if query.roster_id is None:
        organisation = await get_organisation(db_session, caller)
        rows, lists_everyone = MEMBER_ROWS, organisation.type == OrganisationType.FAMILY
    else:
        await get_roster(db_session, caller, query.roster_id)
        rows, lists_everyone = ROSTER_ROWS, True

    listed_rows = select(rows) if lists_everyone else select(rows).where(rows.c.is_locked)
    if query.block_id is not None:
        block = await get_in_organisation(db_session, caller, Block, query.block_id)
        listed_rows = listed_rows.where(rows.c.block_id.is_(None) | (rows.c.block_id == block.id))

    parameters = {**build_visibility_parameters(caller), "roster_id": query.roster_id, "now": now}
    connection = await db_session.connection()
    counts = (await connection.execute(select_counts(listed_rows, query), parameters)).one()
    page_rows = await connection.execute(select_page(listed_rows, query), parameters)

    summary = LiveLocksSummary.model_validate(counts)
    if not lists_everyone:
        summary.expected_count = None
    items = [LiveLockRow.model_validate(row) for row in page_rows]
    if caller.role != MemberRole.ADMIN:
        for item in items:
            item.email = None
    return LiveLocksPage(summary=summary, items=items, total=counts.total)


def select_counts(listed_rows: AnySelect, query: LiveLocksQuery) -> AnySelect:
    # OFFSET 0 stops PostgreSQL from evaluating the status again for each aggregate.
    row = listed_rows.offset(0).subquery().c
    member_count = func.count(row.member_id.distinct())
    person_count = func.count(func.coalesce(row.member_id, row.id).distinct())
    is_expected = row.status != LiveLockStatus.NO_SUPPORTED_PHONE
    return select(
        member_count.filter(row.is_locked).label("locked_count"),
        member_count.filter(row.status.in_(ATTENTION_STATUSES)).label("attention_count"),
        person_count.filter(is_expected).label("expected_count"),
        func.count().filter(row.is_locked, ~row.release_sent).label("releasable_count"),
        func.count().filter(build_search_filter(row.display_name, query.search)).label("total"),
    )


def select_page(listed_rows: AnySelect, query: LiveLocksQuery) -> AnySelect:
    row = listed_rows.selected_columns
    return (
        listed_rows.where(build_search_filter(row.display_name, query.search))
        .order_by(
            func.array_position(STATUS_ORDER, row.status), fold_text(row.display_name), row.id
        )
        .offset(query.offset)
        .limit(query.page_size)
    )
