from fastapi import APIRouter

from hushblock.auth.dependencies import CurrentAccount
from hushblock.dependencies import Context, DbSession
from hushblock.members.models import MemberRole
from hushblock.memberships import service
from hushblock.memberships.schemas import InvitePreview, JoinRequest, Membership, Profile

router = APIRouter(tags=["memberships"])


@router.get("/me")
async def get_profile(account: CurrentAccount, db_session: DbSession, context: Context) -> Profile:
    """Describe the signed-in account, with or without a membership."""
    return await service.get_profile(db_session, context.settings, account)


@router.post("/join/preview")
async def preview_invite(
    body: JoinRequest, account: CurrentAccount, db_session: DbSession, context: Context
) -> InvitePreview:
    """Name the organisation of an invite code, without joining it."""
    organisation = await service.resolve_invite_code(db_session, context, account, body.invite_code)
    return InvitePreview(organisation_name=organisation.name, organisation_type=organisation.type)


@router.post("/join")
async def join_organisation(
    body: JoinRequest, account: CurrentAccount, db_session: DbSession, context: Context
) -> Membership:
    """Join the organisation of an invite code. Idempotent."""
    organisation = await service.resolve_invite_code(db_session, context, account, body.invite_code)
    return await service.add_member(
        db_session, account, organisation, MemberRole.MEMBER, context.clock()
    )
