from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hushblock.auth.dependencies import AdminCaller
from hushblock.dependencies import DbSession
from hushblock.pagination import PageQuery
from hushblock.rosters import entries, queries, service, staff, unsupported_phones
from hushblock.rosters.schemas import (
    RosterEntriesAdded,
    RosterEntriesCreate,
    RosterEntryPage,
    RosterInput,
    RosterList,
    RosterPublic,
    RosterStaffUpdate,
    UnsupportedPhoneUpdate,
)

router = APIRouter(tags=["rosters"])


@router.get("/admin/rosters")
async def list_rosters(db_session: DbSession, caller: AdminCaller) -> RosterList:
    return RosterList(items=await queries.list_rosters(db_session, caller))


@router.post("/admin/rosters", status_code=HTTPStatus.CREATED)
async def create_roster(
    db_session: DbSession, caller: AdminCaller, body: RosterInput
) -> RosterPublic:
    roster = await service.create_roster(db_session, caller, body.name)
    return await queries.get_roster_details(db_session, caller, roster.id)


@router.get("/admin/rosters/{roster_id}")
async def get_roster(db_session: DbSession, caller: AdminCaller, roster_id: UUID) -> RosterPublic:
    return await queries.get_roster_details(db_session, caller, roster_id)


@router.patch("/admin/rosters/{roster_id}")
async def rename_roster(
    db_session: DbSession, caller: AdminCaller, roster_id: UUID, body: RosterInput
) -> RosterPublic:
    await service.rename_roster(db_session, caller, roster_id, body.name)
    return await queries.get_roster_details(db_session, caller, roster_id)


@router.delete("/admin/rosters/{roster_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_roster(db_session: DbSession, caller: AdminCaller, roster_id: UUID) -> None:
    """Delete the roster. Its people stay members, and their locks continue."""
    await service.delete_roster(db_session, caller, roster_id)


@router.put("/admin/rosters/{roster_id}/staff")
async def set_roster_staff(
    db_session: DbSession, caller: AdminCaller, roster_id: UUID, body: RosterStaffUpdate
) -> RosterPublic:
    """Replace the roster's staff. Each must have the role `staff` or `admin`."""
    await staff.set_roster_staff(db_session, caller, roster_id, set(body.member_ids))
    return await queries.get_roster_details(db_session, caller, roster_id)


@router.get("/admin/rosters/{roster_id}/entries")
async def list_roster_entries(
    db_session: DbSession,
    caller: AdminCaller,
    roster_id: UUID,
    query: Annotated[PageQuery, Query()],
) -> RosterEntryPage:
    return await entries.list_roster_entries(db_session, caller, roster_id, query)


@router.post("/admin/rosters/{roster_id}/entries")
async def add_roster_entries(
    db_session: DbSession, caller: AdminCaller, roster_id: UUID, body: RosterEntriesCreate
) -> RosterEntriesAdded:
    """Add people by email address, joined or not. Anyone already on the roster is skipped."""
    added_count = await entries.add_roster_entries(db_session, caller, roster_id, body.entries)
    return RosterEntriesAdded(added_count=added_count)


@router.delete("/admin/roster-entries/{entry_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_roster_entry(db_session: DbSession, caller: AdminCaller, entry_id: UUID) -> None:
    await entries.delete_roster_entry(db_session, caller, entry_id)


@router.put("/admin/unsupported-phones", status_code=HTTPStatus.NO_CONTENT)
async def set_no_supported_phone(
    db_session: DbSession, caller: AdminCaller, body: UnsupportedPhoneUpdate
) -> None:
    """Exclude a member, or someone on a roster who has not joined, from the locked count."""
    await unsupported_phones.set_no_supported_phone(
        db_session, caller, body.email, body.no_supported_phone
    )
