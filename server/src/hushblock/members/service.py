from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.audit.models import AuditAction
from hushblock.audit.schemas import AuditDetails
from hushblock.audit.service import record_audit_entry
from hushblock.auth.caller import Caller
from hushblock.errors import ApiError
from hushblock.events.publisher import publish_live_locks_change
from hushblock.members.administrators import LastAdministratorError, is_last_administrator
from hushblock.members.models import Member, MemberRole
from hushblock.members.schemas import MemberUpdate
from hushblock.organisations.service import get_organisation
from hushblock.releases.service import release_removed_member
from hushblock.rosters.staff import delete_staff_assignments
from hushblock.rosters.unsupported_phones import set_no_supported_phone
from hushblock.scoping import get_in_organisation


async def update_member(
    db_session: AsyncSession, caller: Caller, member_id: UUID, body: MemberUpdate, now: datetime
) -> Member:
    member = await get_member_for_update(db_session, caller, member_id)
    if body.role is not None:
        await change_role(db_session, caller, member, body.role, now)
    if body.exempt_package_limit is not None:
        change_exempt_package_limit(db_session, caller, member, body.exempt_package_limit, now)
    if body.no_supported_phone is not None:
        await set_no_supported_phone(db_session, caller, member.email, body.no_supported_phone)
    return member


async def remove_member(
    db_session: AsyncSession, caller: Caller, member_id: UUID, now: datetime
) -> None:
    member = await get_member_for_update(db_session, caller, member_id)
    if member.removed_at is not None:
        return
    await reject_last_administrator(db_session, member)
    member.removed_at = now
    await delete_staff_assignments(db_session, member)
    await release_removed_member(db_session, member)
    record_audit_entry(
        db_session, caller, AuditAction.MEMBER_REMOVED, now, target_member_id=member.id
    )


async def restore_member(
    db_session: AsyncSession, caller: Caller, member_id: UUID, now: datetime
) -> None:
    member = await get_member_for_update(db_session, caller, member_id)
    if member.removed_at is None:
        return
    member.removed_at = None
    try:
        await db_session.flush()
    except IntegrityError as error:
        # A unique index allows an account one active membership.
        raise ApiError(
            HTTPStatus.CONFLICT,
            "member_in_other_organisation",
            "This person has joined another group since, so they can't be restored.",
        ) from error
    await publish_live_locks_change(db_session, caller.organisation_id)
    record_audit_entry(
        db_session, caller, AuditAction.MEMBER_RESTORED, now, target_member_id=member.id
    )


async def get_member_for_update(
    db_session: AsyncSession, caller: Caller, member_id: UUID
) -> Member:
    """Lock the organisation, so that two administrators cannot remove each other at once."""
    await get_organisation(db_session, caller, for_update=True)
    return await get_in_organisation(db_session, caller, Member, member_id, for_update=True)


async def change_role(
    db_session: AsyncSession, caller: Caller, member: Member, role: MemberRole, now: datetime
) -> None:
    if role == member.role:
        return
    await reject_last_administrator(db_session, member)
    if role == MemberRole.MEMBER:
        await delete_staff_assignments(db_session, member)
    record_audit_entry(
        db_session,
        caller,
        AuditAction.ROLE_CHANGED,
        now,
        target_member_id=member.id,
        details=AuditDetails(previous_role=member.role, role=role),
    )
    member.role = role


def change_exempt_package_limit(
    db_session: AsyncSession, caller: Caller, member: Member, limit: int, now: datetime
) -> None:
    if limit == member.exempt_package_limit:
        return
    record_audit_entry(
        db_session,
        caller,
        AuditAction.EXEMPT_PACKAGE_LIMIT_CHANGED,
        now,
        target_member_id=member.id,
        details=AuditDetails(previous_limit=member.exempt_package_limit, limit=limit),
    )
    member.exempt_package_limit = limit


async def reject_last_administrator(db_session: AsyncSession, member: Member) -> None:
    if await is_last_administrator(db_session, member):
        raise LastAdministratorError(
            f"{member.display_name} is the only administrator. "
            "Make someone else an administrator first."
        )
