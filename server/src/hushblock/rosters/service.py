"""Every roster write first locks the organisation, so none interleaves with an import."""

from http import HTTPStatus
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.caller import Caller
from hushblock.errors import ApiError, InvalidFieldsError
from hushblock.events.publisher import publish_live_locks_change
from hushblock.organisations.service import get_organisation
from hushblock.rosters.access import get_roster
from hushblock.rosters.models import MAX_ROSTERS, Roster
from hushblock.rosters.unsupported_phones import delete_orphaned_unsupported_phones
from hushblock.scoping import is_in_organisation


class DuplicateRosterNameError(InvalidFieldsError):
    def __init__(self, name: str) -> None:
        super().__init__({"name": f"“{name}” already exists. Choose another name."})


async def create_roster(db_session: AsyncSession, caller: Caller, name: str) -> Roster:
    await get_organisation(db_session, caller, for_update=True)
    roster_ids = await get_roster_ids_by_key(db_session, caller)
    validate_roster_count(len(roster_ids) + 1)
    if get_roster_key(name) in roster_ids:
        raise DuplicateRosterNameError(name)
    roster = Roster(organisation_id=caller.organisation_id, name=name)
    db_session.add(roster)
    return roster


async def rename_roster(
    db_session: AsyncSession, caller: Caller, roster_id: UUID, name: str
) -> None:
    roster = await get_roster_for_update(db_session, caller, roster_id)
    roster_ids = await get_roster_ids_by_key(db_session, caller)
    existing_id = roster_ids.get(get_roster_key(name))
    if existing_id is not None and existing_id != roster.id:
        raise DuplicateRosterNameError(name)
    roster.name = name


async def delete_roster(db_session: AsyncSession, caller: Caller, roster_id: UUID) -> None:
    await db_session.delete(await get_roster_for_update(db_session, caller, roster_id))
    await delete_orphaned_unsupported_phones(db_session, caller)
    await publish_live_locks_change(db_session, caller.organisation_id)


async def get_roster_for_update(
    db_session: AsyncSession, caller: Caller, roster_id: UUID
) -> Roster:
    await get_organisation(db_session, caller, for_update=True)
    return await get_roster(db_session, caller, roster_id)


async def get_roster_ids_by_key(db_session: AsyncSession, caller: Caller) -> dict[str, UUID]:
    statement = select(Roster.name, Roster.id).where(is_in_organisation(caller, Roster))
    return {get_roster_key(name): roster_id for name, roster_id in await db_session.exec(statement)}


def get_roster_key(name: str) -> str:
    """Two names with the same key denote the same roster."""
    # The unique index uses PostgreSQL's lower(), which maps İ to i. casefold() keeps its dot.
    return name.replace("İ", "i").casefold()


def validate_roster_count(roster_count: int) -> None:
    if roster_count > MAX_ROSTERS:
        raise ApiError(
            HTTPStatus.CONFLICT,
            "too_many_rosters",
            f"That would make {roster_count:,} classes or teams, and the most you can have is "
            f"{MAX_ROSTERS:,}.",
        )
