from collections.abc import Sequence

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.caller import Caller
from hushblock.devices.models import Device
from hushblock.lock_sessions.models import IS_ACTIVE, LockSession
from hushblock.members.models import IS_NOT_REMOVED, Member
from hushblock.members.schemas import (
    MemberDevice,
    MemberPage,
    MemberPublic,
    MemberQuery,
    MemberStatus,
)
from hushblock.members.search import build_search_filter, fold_text
from hushblock.pagination import count_rows
from hushblock.rosters.unsupported_phones import has_no_supported_phone
from hushblock.scoping import is_in_organisation, select_in_organisation


async def list_members(db_session: AsyncSession, caller: Caller, query: MemberQuery) -> MemberPage:
    statement = (
        select_in_organisation(caller, Member)
        .where(IS_NOT_REMOVED if query.status == MemberStatus.ACTIVE else ~IS_NOT_REMOVED)
        .where(build_search_filter(col(Member.display_name) + " " + Member.email, query.search))
        .order_by(fold_text(col(Member.display_name)), Member.email)
    )
    if query.role is not None:
        statement = statement.where(Member.role == query.role)

    members = await db_session.exec(statement.offset(query.offset).limit(query.page_size))
    return MemberPage(
        items=await load_member_details(db_session, caller, members.all()),
        total=await count_rows(db_session, statement),
    )


async def load_member_details(
    db_session: AsyncSession, caller: Caller, members: Sequence[Member]
) -> list[MemberPublic]:
    """Add the device and state of each of `members` in one query, keeping their order."""
    locked_member_ids = select(LockSession.member_id).where(
        is_in_organisation(caller, LockSession), IS_ACTIVE
    )
    rows = await db_session.exec(
        select(
            Member,
            Device,
            col(Member.id).in_(locked_member_ids),
            has_no_supported_phone(caller, col(Member.email)),
        )
        .outerjoin(Device)
        .where(col(Member.id).in_([member.id for member in members]))
        .order_by(col(Device.last_seen_at))
    )
    # A member has one row for each device. The row with the latest contact overwrites the others.
    details_by_id = {
        member.id: MemberPublic(
            **member.model_dump(),
            device=MemberDevice.model_validate(device) if device else None,
            is_locked=is_locked,
            no_supported_phone=no_supported_phone,
        )
        for member, device, is_locked, no_supported_phone in rows
    }
    return [details_by_id[member.id] for member in members if member.id in details_by_id]
