from collections import defaultdict
from uuid import UUID

from sqlalchemy import ColumnElement, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.caller import Caller
from hushblock.errors import NotFoundError
from hushblock.members.models import Member
from hushblock.rosters.models import Roster, RosterEntry, RosterStaff
from hushblock.rosters.schemas import RosterPublic, RosterStaffMember
from hushblock.scoping import is_in_organisation
from hushblock.sorting import get_natural_sort_key


async def list_rosters(
    db_session: AsyncSession, caller: Caller, *conditions: ColumnElement[bool]
) -> list[RosterPublic]:
    roster_entry_count = (
        select(func.count()).where(RosterEntry.roster_id == Roster.id).scalar_subquery()
    )
    statement = select(Roster, roster_entry_count).where(
        is_in_organisation(caller, Roster), *conditions
    )
    rows = (await db_session.exec(statement)).all()
    staff_by_roster_id = await load_staff(db_session, [roster.id for roster, _ in rows])
    rosters = [
        RosterPublic(
            id=roster.id,
            name=roster.name,
            entry_count=entry_count,
            staff=staff_by_roster_id[roster.id],
        )
        for roster, entry_count in rows
    ]
    return sorted(rosters, key=lambda roster: get_natural_sort_key(roster.name))


async def get_roster_details(
    db_session: AsyncSession, caller: Caller, roster_id: UUID
) -> RosterPublic:
    rosters = await list_rosters(db_session, caller, col(Roster.id) == roster_id)
    if not rosters:
        raise NotFoundError
    return rosters[0]


async def load_staff(
    db_session: AsyncSession, roster_ids: list[UUID]
) -> defaultdict[UUID, list[RosterStaffMember]]:
    rows = await db_session.exec(
        select(RosterStaff.roster_id, Member.id, Member.display_name)
        .join(Member)
        .where(col(RosterStaff.roster_id).in_(roster_ids))
        .order_by(Member.display_name)
    )
    staff_by_roster_id = defaultdict(list)
    for roster_id, member_id, display_name in rows:
        staff_member = RosterStaffMember(member_id=member_id, display_name=display_name)
        staff_by_roster_id[roster_id].append(staff_member)
    return staff_by_roster_id
