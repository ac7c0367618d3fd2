from sqlalchemy import ColumnElement, true
from sqlmodel import col, select

from hushblock.auth.caller import Caller
from hushblock.members.models import Member, MemberRole
from hushblock.rosters.models import RosterEntry, RosterStaff


def is_member_visible(caller: Caller) -> ColumnElement[bool]:
    """An administrator sees every member. Staff see those on the rosters assigned to them."""
    if caller.role == MemberRole.ADMIN:
        return true()
    return col(Member.email).in_(
        select(RosterEntry.email)
        .join(RosterStaff, col(RosterStaff.roster_id) == RosterEntry.roster_id)
        .where(RosterStaff.member_id == caller.member_id)
    )
