from collections.abc import Sequence
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import delete, func, insert
from sqlalchemy import select as select_columns
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.caller import Caller
from hushblock.blocks.checks import invalidate_block_checks
from hushblock.blocks.models import Block
from hushblock.blocks.service import get_active_block, reject_retired_block
from hushblock.errors import ApiError
from hushblock.organisations.models import Organisation
from hushblock.organisations.service import get_organisation
from hushblock.schedules.models import Schedule
from hushblock.schedules.rules import validate_schedule
from hushblock.schedules.schemas import ScheduleInput, SchedulePublic
from hushblock.scoping import get_all_in_organisation, get_in_organisation, select_in_organisation
from hushblock.sql_types import AnySelect

MAX_SCHEDULES_PER_BLOCK = 100


async def list_schedules(
    db_session: AsyncSession, caller: Caller, block_id: UUID
) -> list[SchedulePublic]:
    organisation = await get_organisation(db_session, caller)
    block = await get_in_organisation(db_session, caller, Block, block_id)
    schedules = await load_block_schedules(db_session, caller, block.id)
    return [build_schedule_public(schedule, organisation) for schedule in schedules]


async def create_schedule(
    db_session: AsyncSession, caller: Caller, block_id: UUID, body: ScheduleInput
) -> SchedulePublic:
    organisation = await invalidate_block_checks(db_session, caller)
    block = await get_active_block(db_session, caller, block_id)
    other_schedules = await load_block_schedules(db_session, caller, block.id)
    if len(other_schedules) >= MAX_SCHEDULES_PER_BLOCK:
        raise ApiError(
            HTTPStatus.CONFLICT,
            "too_many_schedules",
            f"A block can have up to {MAX_SCHEDULES_PER_BLOCK} schedules. Delete one first.",
        )
    validate_schedule(body, other_schedules)

    schedule = Schedule(organisation_id=organisation.id, block_id=block.id, **body.model_dump())
    db_session.add(schedule)
    return build_schedule_public(schedule, organisation)


async def update_schedule(
    db_session: AsyncSession, caller: Caller, schedule_id: UUID, body: ScheduleInput
) -> SchedulePublic:
    organisation = await invalidate_block_checks(db_session, caller)
    schedule = await get_in_organisation(db_session, caller, Schedule, schedule_id)
    block = await get_active_block(db_session, caller, schedule.block_id)
    schedules = await load_block_schedules(db_session, caller, block.id)
    validate_schedule(body, [other for other in schedules if other.id != schedule.id])

    schedule.sqlmodel_update(body.model_dump())
    return build_schedule_public(schedule, organisation)


async def delete_schedule(db_session: AsyncSession, caller: Caller, schedule_id: UUID) -> None:
    await invalidate_block_checks(db_session, caller)
    await db_session.delete(await get_in_organisation(db_session, caller, Schedule, schedule_id))


async def copy_schedules(
    db_session: AsyncSession, caller: Caller, block_id: UUID, target_block_ids: Sequence[UUID]
) -> None:
    await invalidate_block_checks(db_session, caller)
    source = await get_in_organisation(db_session, caller, Block, block_id)
    if not await load_block_schedules(db_session, caller, source.id):
        raise ApiError(
            HTTPStatus.CONFLICT, "no_schedules", f"{source.label} has no schedules to copy."
        )
    target_ids = set(target_block_ids) - {source.id}
    for target in await get_all_in_organisation(db_session, caller, Block, target_ids):
        reject_retired_block(target)

    await db_session.exec(delete(Schedule).where(col(Schedule.block_id).in_(target_ids)))
    copies: AnySelect = (
        select_columns(
            func.gen_random_uuid().label("id"),
            col(Block.id).label("block_id"),
            col(Schedule.organisation_id),
            col(Schedule.weekdays),
            col(Schedule.start_time),
            col(Schedule.end_time),
        )
        .join_from(Schedule, Block, col(Block.id).in_(target_ids))
        .where(col(Schedule.block_id) == source.id)
    )
    await db_session.exec(insert(Schedule).from_select(copies.selected_columns.keys(), copies))


async def load_block_schedules(
    db_session: AsyncSession, caller: Caller, block_id: UUID
) -> Sequence[Schedule]:
    statement = (
        select_in_organisation(caller, Schedule)
        .where(Schedule.block_id == block_id)
        .order_by(col(Schedule.start_time), col(Schedule.weekdays))
    )
    return (await db_session.exec(statement)).all()


def build_schedule_public(schedule: Schedule, organisation: Organisation) -> SchedulePublic:
    return SchedulePublic(**schedule.model_dump(), timezone=organisation.timezone)
