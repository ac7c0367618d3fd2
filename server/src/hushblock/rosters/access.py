"""An administrator can access every roster of the organisation, and staff only their own."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.caller import Caller
from hushblock.errors import NotFoundError
from hushblock.members.models import MemberRole
from hushblock.rosters.models import Roster, RosterStaff
from hushblock.scoping import is_in_organisation


def can_access_roster(caller: Caller) -> ColumnElement[bool]:
    if caller.role == MemberRole.ADMIN:
        return is_in_organisation(caller, Roster)
    assigned_ids = select(RosterStaff.roster_id).where(RosterStaff.member_id == caller.member_id)
    return is_in_organisation(caller, Roster) & col(Roster.id).in_(assigned_ids)


async def get_roster(db_session: AsyncSession, caller: Caller, roster_id: UUID) -> Roster:
    """Raise `NotFoundError` unless `caller` can access `roster_id`."""
    statement = select(Roster).where(Roster.id == roster_id, can_access_roster(caller))
    roster = (await db_session.exec(statement)).one_or_none()
    if roster is None:
        raise NotFoundError
    return roster
