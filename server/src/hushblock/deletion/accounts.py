from sqlmodel import delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.models import Account, EmailVerification, SignInCode
from hushblock.context import AppContext
from hushblock.database import has_rows
from hushblock.devices.models import Device
from hushblock.events.publisher import publish_live_locks_change
from hushblock.lock_sessions.models import IS_ACTIVE, LockSession
from hushblock.members.administrators import is_required_administrator, select_other_members
from hushblock.memberships.service import find_latest_member
from hushblock.organisations.models import Organisation
from hushblock.rate_limits.service import delete_counters
from hushblock.rosters.models import RosterEntry, UnsupportedPhone

# These identify a person by email address, so no foreign key cascades to them.
MODELS_KEYED_BY_EMAIL = (RosterEntry, UnsupportedPhone, SignInCode, EmailVerification)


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
