from collections.abc import Iterable
from uuid import UUID

from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.caller import Caller
from hushblock.blocks.models import Block, BlockStatus
from hushblock.live_locks.schemas import FilterOption, LiveLockFilters
from hushblock.lock_sessions.models import IS_ACTIVE, LockSession
from hushblock.rosters.access import can_access_roster
from hushblock.rosters.models import Roster
from hushblock.scoping import is_in_organisation
from hushblock.sorting import get_natural_sort_key


async def list_live_lock_filters(db_session: AsyncSession, caller: Caller) -> LiveLockFilters:
    rosters = await db_session.exec(select(Roster.id, Roster.name).where(can_access_roster(caller)))
    locked_block_ids = select(LockSession.block_id).where(
        is_in_organisation(caller, LockSession), IS_ACTIVE
    )
    blocks = await db_session.exec(
        select(Block.id, Block.label).where(
            is_in_organisation(caller, Block),
            or_(Block.status == BlockStatus.ACTIVE, col(Block.id).in_(locked_block_ids)),
        )
    )
    return LiveLockFilters(rosters=build_options(rosters), blocks=build_options(blocks))


def build_options(rows: Iterable[tuple[UUID, str]]) -> list[FilterOption]:
    options = [FilterOption(id=record_id, name=name) for record_id, name in rows]
    return sorted(options, key=lambda option: get_natural_sort_key(option.name))
