"""The list that a phone caches in order to recognise blocks without the network."""

from collections import defaultdict
from uuid import UUID, uuid4

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.caller import Caller
from hushblock.blocks.models import Block, BlockStatus
from hushblock.blocks.payload import compute_check_value
from hushblock.blocks.schemas import BlockCheck, BlockChecks
from hushblock.organisations.models import Organisation
from hushblock.organisations.service import get_organisation
from hushblock.schedules.models import Schedule
from hushblock.schedules.schemas import ScheduleInterval
from hushblock.scoping import select_in_organisation


def build_block_checks_etag(organisation: Organisation) -> str:
    return f'"{organisation.block_checks_revision.hex}:{organisation.timezone}"'


async def invalidate_block_checks(db_session: AsyncSession, caller: Caller) -> Organisation:
    """Change the ETag. Call this before reading anything that a block or schedule write checks.

    It locks the organisation's row until commit, so those writes run one at a time and their
    checks for duplicate labels and overlapping schedules cannot race.
    """
    organisation = await get_organisation(db_session, caller, for_update=True)
    organisation.block_checks_revision = uuid4()
    return organisation


async def get_block_checks(db_session: AsyncSession, caller: Caller, timezone: str) -> BlockChecks:
    schedules = await db_session.exec(
        select_in_organisation(caller, Schedule).order_by(col(Schedule.start_time))
    )
    intervals_by_block_id: dict[UUID, list[ScheduleInterval]] = defaultdict(list)
    for schedule in schedules:
        interval = ScheduleInterval(**schedule.model_dump(), timezone=timezone)
        intervals_by_block_id[schedule.block_id].append(interval)

    blocks = await db_session.exec(
        select_in_organisation(caller, Block)
        .where(Block.status == BlockStatus.ACTIVE)
        .order_by(Block.label)
    )
    return BlockChecks(
        blocks=[
            BlockCheck(
                block_id=block.id,
                hmac8=compute_check_value(block.id, block.secret),
                label=block.label,
                default_lock_minutes=block.default_lock_minutes,
                schedules=intervals_by_block_id[block.id],
            )
            for block in blocks
        ]
    )
