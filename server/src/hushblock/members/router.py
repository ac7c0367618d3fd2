from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hushblock.auth.dependencies import AdminCaller
from hushblock.dependencies import DbSession, Now
from hushblock.members import queries, service
from hushblock.members.schemas import MemberPage, MemberPublic, MemberQuery, MemberUpdate

router = APIRouter(tags=["members"])


@router.get("/admin/members")
async def list_members(
    db_session: DbSession, caller: AdminCaller, query: Annotated[MemberQuery, Query()]
) -> MemberPage:
    """List members by name. `search` matches names and email addresses, ignoring accents."""
    return await queries.list_members(db_session, caller, query)


@router.patch("/admin/members/{member_id}")
async def update_member(
    db_session: DbSession, caller: AdminCaller, member_id: UUID, body: MemberUpdate, now: Now
) -> MemberPublic:
    member = await service.update_member(db_session, caller, member_id, body, now)
    [details] = await queries.load_member_details(db_session, caller, [member])
    return details


@router.post("/admin/members/{member_id}/remove", status_code=HTTPStatus.NO_CONTENT)
async def remove_member(
    db_session: DbSession, caller: AdminCaller, member_id: UUID, now: Now
) -> None:
    """End the member's locks and stop them from rejoining. Their past sessions are kept."""
    await service.remove_member(db_session, caller, member_id, now)


@router.post("/admin/members/{member_id}/restore", status_code=HTTPStatus.NO_CONTENT)
async def restore_member(
    db_session: DbSession, caller: AdminCaller, member_id: UUID, now: Now
) -> None:
    await service.restore_member(db_session, caller, member_id, now)
