from datetime import datetime
from http import HTTPStatus

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from hushblock.auth.models import Account, EmailVerification, SignInCode
from hushblock.context import AppContext
from hushblock.database import has_rows
from hushblock.deletion.models import DeletionRequest
from hushblock.devices.models import Device
from hushblock.errors import ApiError
from hushblock.events.publisher import publish_live_locks_change
from hushblock.lock_sessions.models import IS_ACTIVE, LockSession
from hushblock.members.models import Member, MemberRole
from hushblock.memberships.service import find_latest_member
from hushblock.organisations.models import Organisation
from hushblock.rate_limits.service import delete_counters
from hushblock.rosters.models import RosterEntry, UnsupportedPhone

# These identify a person by email address, so no foreign key cascades to them.
MODELS_KEYED_BY_EMAIL = (RosterEntry, UnsupportedPhone, SignInCode, EmailVerification)


async def record_deletion_request(
    db_session: AsyncSession, account: Account, now: datetime
) -> DeletionRequest:
    member = await find_latest_member(db_session, account)
    if member and await is_required_administrator(db_session, member):
        raise ApiError(
            HTTPStatus.CONFLICT,
            "last_administrator",
            "You're your group's only administrator. "
            "Make someone else an administrator, or delete the group, first.",
        )
    new_request = DeletionRequest(
        account_id=account.id,
        member_id=member.id if member else None,
        organisation_id=member.organisation_id if member else None,
        requested_at=now,
    )
    await db_session.exec(
        insert(DeletionRequest).values(new_request.model_dump()).on_conflict_do_nothing()
    )
    return (await db_session.exec(select(DeletionRequest).filter_by(account_id=account.id))).one()


async def try_delete_account(
    db_session: AsyncSession, context: AppContext, account: Account
) -> bool:
    """Delete everything about `account`, or return False if the deletion has to wait.

    An organisation is deleted with its last member, because nobody could manage it afterwards.
    """
    member = await find_latest_member(db_session, account)
    if member:
        # These row locks block role changes and this member's uploads until the commit.
        organisation = await db_session.get_one(
            Organisation, member.organisation_id, with_for_update={"key_share": True}
        )
        await db_session.exec(select(Device.id).filter_by(member_id=member.id).with_for_update())

        active_locks = select(LockSession).where(LockSession.member_id == member.id, IS_ACTIVE)
        if await has_rows(db_session, active_locks):
            return False
        if await is_required_administrator(db_session, member):
            return False
        if not await has_rows(db_session, select_other_members(member)):
            await db_session.delete(organisation)
        await publish_live_locks_change(db_session, organisation.id)

    for model in MODELS_KEYED_BY_EMAIL:
        await db_session.exec(delete(model).filter_by(email=account.email))
    await delete_counters(db_session, context, account.email)
    await db_session.delete(account)
    await db_session.flush()
    return True


async def is_required_administrator(db_session: AsyncSession, member: Member) -> bool:
    """Whether deleting `member` would leave members with no administrator."""
    if member.role != MemberRole.ADMIN or await has_other_administrator(db_session, member):
        return False
    return await has_rows(db_session, select_remaining_members(member))


async def has_other_administrator(db_session: AsyncSession, member: Member) -> bool:
    administrators = select_remaining_members(member).where(Member.role == MemberRole.ADMIN)
    return await has_rows(db_session, administrators)


def select_remaining_members(member: Member) -> SelectOfScalar[Member]:
    """Select the other members who have not requested their own deletion."""
    is_being_deleted = select(DeletionRequest).filter_by(account_id=Member.account_id).exists()
    return select_other_members(member).where(~is_being_deleted)


def select_other_members(member: Member) -> SelectOfScalar[Member]:
    return select(Member).where(
        Member.organisation_id == member.organisation_id,
        Member.id != member.id,
        col(Member.removed_at).is_(None),
    )
