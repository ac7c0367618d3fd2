from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.caller import Caller
from hushblock.blocks.models import Block, BlockStatus
from hushblock.blocks.payload import build_block_payload
from hushblock.blocks.schemas import BlockPublic
from hushblock.lock_sessions.models import IS_ACTIVE, LockSession
from hushblock.schedules.models import Schedule
from hushblock.scoping import is_in_organisation
from hushblock.sorting import get_natural_sort_key


async def list_blocks(
    db_session: AsyncSession, caller: Caller, block_ids: Sequence[UUID] | None = None
) -> list[BlockPublic]:
    active_locks = (
        select(LockSession.block_id, func.count().label("lock_count"))
        .where(is_in_organisation(caller, LockSession), IS_ACTIVE)
        .group_by(col(LockSession.block_id))
        .subquery()
    )
    block_schedule_count = (
        select(func.count()).where(Schedule.block_id == Block.id).scalar_subquery()
    )
    statement = (
        select(Block, func.coalesce(active_locks.c.lock_count, 0), block_schedule_count)
        .outerjoin(active_locks, active_locks.c.block_id == Block.id)
        .where(is_in_organisation(caller, Block))
    )
    if block_ids is not None:
        statement = statement.where(col(Block.id).in_(block_ids))

    blocks = [
        BlockPublic(
            **block.model_dump(exclude={"secret"}),
            payload=build_block_payload(block.id, block.secret),
            active_lock_count=active_lock_count,
            schedule_count=schedule_count,
        )
        for block, active_lock_count, schedule_count in await db_session.exec(statement)
    ]
    return sorted(
        blocks,
        key=lambda block: (block.status == BlockStatus.RETIRED, get_natural_sort_key(block.label)),
    )


async def get_block(db_session: AsyncSession, caller: Caller, block_id: UUID) -> BlockPublic:
    [block] = await list_blocks(db_session, caller, [block_id])
    return block
