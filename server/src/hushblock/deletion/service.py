from datetime import datetime
from http import HTTPStatus

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.models import Account, EmailVerification, SignInCode
from hushblock.context import AppContext
from hushblock.deletion.models import DeletionRequest
from hushblock.errors import ApiError
from hushblock.events.publisher import publish_live_locks_change
from hushblock.lock_sessions.models import LockSession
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
    """Delete everything about `account`, or return False if the deletion has to wait."""
    member = await find_latest_member(db_session, account)
    if member:
        # The row lock blocks role changes and uploads, so the checks hold until the commit.
        organisation = await db_session.get_one(
            Organisation, member.organisation_id, with_for_update=True
        )
        if await has_active_lock(db_session, member):
            return False
        if await is_required_administrator(db_session, member):
            return False
        if not await list_other_member_roles(db_session, member):
            await db_session.delete(organisation)
        await publish_live_locks_change(db_session, organisation.id)

    for model in MODELS_KEYED_BY_EMAIL:
        await db_session.exec(delete(model).filter_by(email=account.email))
    await delete_counters(db_session, context, account.email)
    await db_session.delete(account)
    await db_session.flush()
    return True


async def has_active_lock(db_session: AsyncSession, member: Member) -> bool:
    active_locks = select(LockSession).filter_by(member_id=member.id, ended_at=None)
    return (await db_session.exec(select(active_locks.exists()))).one()


async def is_required_administrator(db_session: AsyncSession, member: Member) -> bool:
    """Whether deleting `member` would leave other members with no administrator."""
    if member.role != MemberRole.ADMIN:
        return False
    other_roles = await list_other_member_roles(db_session, member)
    return bool(other_roles) and MemberRole.ADMIN not in other_roles


async def list_other_member_roles(db_session: AsyncSession, member: Member) -> set[MemberRole]:
    statement = select(col(Member.role)).where(
        Member.organisation_id == member.organisation_id,
        Member.id != member.id,
        col(Member.removed_at).is_(None),
    )
    return set(await db_session.exec(statement.distinct()))
