"""An administrator sees every member. Staff see those on the rosters assigned to them."""

from uuid import UUID

from sqlalchemy import Boolean, and_, bindparam, or_
from sqlmodel import col, select

from hushblock.auth.caller import Caller
from hushblock.members.models import Member, MemberRole
from hushblock.rosters.models import RosterEntry, RosterStaff

ASSIGNED_EMAILS = (
    select(RosterEntry.email)
    .join(RosterStaff, col(RosterStaff.roster_id) == RosterEntry.roster_id)
    .where(col(RosterStaff.member_id) == bindparam("caller_member_id"))
)
IS_MEMBER_VISIBLE = and_(
    col(Member.organisation_id) == bindparam("caller_organisation_id"),
    or_(bindparam("caller_is_admin", type_=Boolean), col(Member.email).in_(ASSIGNED_EMAILS)),
)


def build_visibility_parameters(caller: Caller) -> dict[str, UUID | bool]:
    return {
        "caller_organisation_id": caller.organisation_id,
        "caller_member_id": caller.member_id,
        "caller_is_admin": caller.role == MemberRole.ADMIN,
    }
