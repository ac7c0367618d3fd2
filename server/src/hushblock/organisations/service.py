from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.caller import Caller
from hushblock.auth.errors import MembershipRequiredError
from hushblock.organisations.models import Organisation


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
