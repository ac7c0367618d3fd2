from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from hushblock.auth.dependencies import AdminCaller
from hushblock.dependencies import DbSession
from hushblock.schedules import service
from hushblock.schedules.schemas import ScheduleInput, ScheduleList, SchedulePublic, SchedulesCopy

router = APIRouter(tags=["schedules"])


@router.get("/admin/blocks/{block_id}/schedules")
async def list_schedules(
    db_session: DbSession, caller: AdminCaller, block_id: UUID
) -> ScheduleList:
    return ScheduleList(items=await service.list_schedules(db_session, caller, block_id))


@router.post("/admin/blocks/{block_id}/schedules", status_code=HTTPStatus.CREATED)
async def create_schedule(
    db_session: DbSession, caller: AdminCaller, block_id: UUID, body: ScheduleInput
) -> SchedulePublic:
    return await service.create_schedule(db_session, caller, block_id, body)


@router.post("/admin/blocks/{block_id}/schedules/copy", status_code=HTTPStatus.NO_CONTENT)
async def copy_schedules(
    db_session: DbSession, caller: AdminCaller, block_id: UUID, body: SchedulesCopy
) -> None:
    """Replace the schedules of each target block with copies of this block's."""
    await service.copy_schedules(db_session, caller, block_id, body.target_block_ids)


@router.put("/admin/schedules/{schedule_id}")
async def update_schedule(
    db_session: DbSession, caller: AdminCaller, schedule_id: UUID, body: ScheduleInput
) -> SchedulePublic:
    """A lock that has already started keeps its deadline."""
    return await service.update_schedule(db_session, caller, schedule_id, body)


@router.delete("/admin/schedules/{schedule_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_schedule(db_session: DbSession, caller: AdminCaller, schedule_id: UUID) -> None:
    await service.delete_schedule(db_session, caller, schedule_id)
