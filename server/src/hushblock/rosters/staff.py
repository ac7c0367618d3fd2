from uuid import UUID

from sqlalchemy import delete
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.caller import Caller
from hushblock.errors import InvalidFieldsError
from hushblock.events.publisher import publish_live_locks_change
from hushblock.members.models import Member, MemberRole
from hushblock.rosters.models import RosterStaff
from hushblock.rosters.service import get_roster_for_update
from hushblock.scoping import get_all_in_organisation


async def set_roster_staff(
    db_session: AsyncSession, caller: Caller, roster_id: UUID, member_ids: set[UUID]
) -> None:
    roster = await get_roster_for_update(db_session, caller, roster_id)
    members = await get_all_in_organisation(db_session, caller, Member, member_ids)
    for member in members:
        validate_staff_member(member)

    await db_session.exec(delete(RosterStaff).where(col(RosterStaff.roster_id) == roster.id))
    db_session.add_all(RosterStaff(roster_id=roster.id, member_id=member.id) for member in members)
    await publish_live_locks_change(db_session, caller.organisation_id)


async def delete_staff_assignments(db_session: AsyncSession, member: Member) -> None:
    await db_session.exec(delete(RosterStaff).where(col(RosterStaff.member_id) == member.id))


def validate_staff_member(member: Member) -> None:
    if member.removed_at is not None:
        raise InvalidFieldsError({"memberIds": f"{member.display_name} has been removed."})
    if member.role == MemberRole.MEMBER:
        message = f"Give {member.display_name} the staff role first, under Members."
        raise InvalidFieldsError({"memberIds": message})
