from datetime import datetime, timedelta
from http import HTTPStatus

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.caller import LATEST_MEMBERSHIP_FIRST
from hushblock.auth.models import Account
from hushblock.context import AppContext
from hushblock.deletion.models import DeletionRequest
from hushblock.errors import ApiError
from hushblock.events.publisher import publish_live_locks_change
from hushblock.members.models import Member, MemberRole
from hushblock.memberships.schemas import AccountSummary, Membership, Profile, RemovedMembership
from hushblock.organisations.creators import can_create_organisation
from hushblock.organisations.models import Organisation
from hushblock.organisations.schemas import OrganisationSummary
from hushblock.rate_limits.service import RateLimit, consume_attempt, refund_attempt
from hushblock.settings import Settings

INVITE_CODE_LIMIT = RateLimit("invite_code", max_attempts=10, window=timedelta(minutes=15))


async def get_profile(db_session: AsyncSession, settings: Settings, account: Account) -> Profile:
    profile = Profile(
        account=AccountSummary.model_validate(account),
        can_create_organisation=can_create_organisation(settings, account),
        deletion_requested_at=await db_session.scalar(
            select(DeletionRequest.requested_at).where(DeletionRequest.account_id == account.id)
        ),
    )
    member = await find_latest_member(db_session, account)
    if member is None:
        return profile
    organisation = await db_session.get_one(Organisation, member.organisation_id)
    if member.removed_at is None:
        profile.membership = build_membership(member, organisation)
    else:
        profile.removed_membership = RemovedMembership(
            member_id=member.id, organisation_name=organisation.name
        )
    return profile


async def find_latest_member(db_session: AsyncSession, account: Account) -> Member | None:
    statement = select(Member).where(Member.account_id == account.id)
    return (await db_session.exec(statement.order_by(LATEST_MEMBERSHIP_FIRST))).first()


async def resolve_invite_code(
    db_session: AsyncSession, context: AppContext, account: Account, invite_code: str
) -> Organisation:
    await consume_attempt(db_session, context, INVITE_CODE_LIMIT, account.email)
    statement = select(Organisation).where(Organisation.invite_code == invite_code)
    organisation = (await db_session.exec(statement)).one_or_none()
    if organisation is None:
        raise ApiError(HTTPStatus.NOT_FOUND, "invite_code_not_found", "Code not recognised")
    await refund_attempt(db_session, context, INVITE_CODE_LIMIT, account.email)
    return organisation


async def add_member(
    db_session: AsyncSession,
    account: Account,
    organisation: Organisation,
    role: MemberRole,
    now: datetime,
) -> Membership:
    """Idempotent. The unique indexes on `Member` decide between concurrent requests."""
    new_member = Member(
        organisation_id=organisation.id,
        account_id=account.id,
        email=account.email,
        display_name=account.display_name,
        role=role,
        joined_at=now,
    )
    await db_session.exec(insert(Member).values(new_member.model_dump()).on_conflict_do_nothing())

    statement = select(Member).filter_by(account_id=account.id, organisation_id=organisation.id)
    member = (await db_session.exec(statement)).one_or_none()
    if member is None:
        raise ApiError(HTTPStatus.CONFLICT, "already_member", "You're already in another group.")
    if member.removed_at is not None:
        raise ApiError(
            HTTPStatus.CONFLICT,
            "rejoin_not_allowed",
            "You were removed from this group. Ask its administrator to restore you.",
        )
    await publish_live_locks_change(db_session, organisation.id)
    return build_membership(member, organisation)


def build_membership(member: Member, organisation: Organisation) -> Membership:
    return Membership(
        member_id=member.id,
        role=member.role,
        exempt_package_limit=member.exempt_package_limit,
        organisation=OrganisationSummary.model_validate(organisation),
    )
