from http import HTTPStatus

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.caller import Caller
from hushblock.auth.errors import MembershipRequiredError
from hushblock.auth.models import Account
from hushblock.blocks.models import Block
from hushblock.context import AppContext
from hushblock.database import has_rows
from hushblock.errors import ApiError
from hushblock.lock_sessions.models import IS_ACTIVE, LockSession
from hushblock.members.models import Member, MemberRole
from hushblock.memberships.schemas import Membership
from hushblock.memberships.service import add_member
from hushblock.organisations.creators import can_create_organisation
from hushblock.organisations.invite_codes import generate_invite_code
from hushblock.organisations.models import Organisation
from hushblock.organisations.schemas import (
    OrganisationCreate,
    OrganisationDetails,
    OrganisationUpdate,
    SetupProgress,
)
from hushblock.scoping import select_in_organisation


async def get_organisation(
    db_session: AsyncSession, caller: Caller, *, for_update: bool = False
) -> Organisation:
    """`for_update` serialises writers without blocking inserts that reference the organisation."""
    organisation = await db_session.get(
        Organisation,
        caller.organisation_id,
        with_for_update={"key_share": True} if for_update else None,
    )
    if organisation is None:
        raise MembershipRequiredError
    return organisation


async def get_organisation_details(db_session: AsyncSession, caller: Caller) -> OrganisationDetails:
    organisation = await get_organisation(db_session, caller)
    statement = select(
        select_in_organisation(caller, Block).exists(),
        select_in_organisation(caller, Member).where(Member.id != caller.member_id).exists(),
        select_in_organisation(caller, LockSession).exists(),
    )
    has_block, has_other_member, has_lock = (await db_session.exec(statement)).one()
    setup = SetupProgress(has_block=has_block, has_other_member=has_other_member, has_lock=has_lock)
    return OrganisationDetails(**organisation.model_dump(), setup=setup)


async def create_organisation(
    db_session: AsyncSession, context: AppContext, account: Account, values: OrganisationCreate
) -> Membership:
    if not can_create_organisation(context.settings, account):
        raise ApiError(
            HTTPStatus.FORBIDDEN,
            "organisation_creation_not_allowed",
            "This account can't create an organisation. Ask whoever runs this server.",
        )
    organisation = Organisation(**values.model_dump(), created_at=context.clock())
    db_session.add(organisation)
    await db_session.flush()
    return await add_member(db_session, account, organisation, MemberRole.ADMIN, context.clock())


async def update_organisation(
    db_session: AsyncSession, caller: Caller, changes: OrganisationUpdate
) -> None:
    organisation = await get_organisation(db_session, caller, for_update=True)
    organisation.sqlmodel_update(changes.model_dump(exclude_none=True))


async def regenerate_invite_code(db_session: AsyncSession, caller: Caller) -> None:
    organisation = await get_organisation(db_session, caller, for_update=True)
    organisation.invite_code = generate_invite_code()


async def delete_organisation(db_session: AsyncSession, caller: Caller) -> None:
    organisation = await get_organisation(db_session, caller, for_update=True)
    # The stronger row lock also waits for uploads in progress and blocks new ones.
    await db_session.refresh(organisation, with_for_update=True)
    if await has_rows(db_session, select_in_organisation(caller, LockSession).where(IS_ACTIVE)):
        raise ApiError(
            HTTPStatus.CONFLICT,
            "locks_active",
            "Some phones are still locked. Release them or wait for their locks to end first.",
        )
    await db_session.delete(organisation)
