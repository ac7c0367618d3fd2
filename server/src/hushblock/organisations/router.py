from http import HTTPStatus

from fastapi import APIRouter

from hushblock.auth.dependencies import AdminCaller, CurrentAccount
from hushblock.dependencies import Context, DbSession
from hushblock.memberships.schemas import Membership
from hushblock.organisations import service
from hushblock.organisations.schemas import (
    OrganisationCreate,
    OrganisationDetails,
    OrganisationUpdate,
)

router = APIRouter(tags=["organisations"])


@router.post("/organisations")
async def create_organisation(
    body: OrganisationCreate, account: CurrentAccount, db_session: DbSession, context: Context
) -> Membership:
    """Create an organisation with the caller as its administrator."""
    return await service.create_organisation(db_session, context, account, body)


@router.get("/admin/organisation")
async def get_organisation(caller: AdminCaller, db_session: DbSession) -> OrganisationDetails:
    return await service.get_organisation_details(db_session, caller)


@router.patch("/admin/organisation")
async def update_organisation(
    body: OrganisationUpdate, caller: AdminCaller, db_session: DbSession
) -> OrganisationDetails:
    await service.update_organisation(db_session, caller, body)
    return await service.get_organisation_details(db_session, caller)


@router.post("/admin/organisation/invite-code")
async def regenerate_invite_code(caller: AdminCaller, db_session: DbSession) -> OrganisationDetails:
    """Replace the invite code. The old one stops working, and members stay."""
    await service.regenerate_invite_code(db_session, caller)
    return await service.get_organisation_details(db_session, caller)


@router.delete("/admin/organisation", status_code=HTTPStatus.NO_CONTENT)
async def delete_organisation(caller: AdminCaller, db_session: DbSession) -> None:
    """Delete the organisation and its records. Accounts remain. Refused while a lock is active."""
    await service.delete_organisation(db_session, caller)
