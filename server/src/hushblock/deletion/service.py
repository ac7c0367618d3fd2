from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.caller import Caller
from hushblock.auth.models import Account
from hushblock.deletion.models import DeletionRequest
from hushblock.deletion.schemas import MemberDeletionRequest, MemberDeletionRequestPage
from hushblock.members.administrators import LastAdministratorError, is_required_administrator
from hushblock.members.models import Member
from hushblock.memberships.service import find_latest_member
from hushblock.pagination import PageQuery, count_rows


async def record_deletion_request(
    db_session: AsyncSession, account: Account, now: datetime
) -> DeletionRequest:
    member = await find_latest_member(db_session, account)
    if member and await is_required_administrator(db_session, member):
        raise LastAdministratorError(
            "You're your group's only administrator. "
            "Make someone else an administrator, or delete the group, first."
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


async def list_deletion_requests(
    db_session: AsyncSession, caller: Caller, query: PageQuery
) -> MemberDeletionRequestPage:
    statement = (
        select(DeletionRequest, Member.display_name)
        .outerjoin(Member, col(Member.id) == DeletionRequest.member_id)
        .where(DeletionRequest.organisation_id == caller.organisation_id)
        .order_by(col(DeletionRequest.requested_at).desc(), col(DeletionRequest.id))
    )
    rows = await db_session.exec(statement.offset(query.offset).limit(query.page_size))
    items = [
        MemberDeletionRequest(**request.model_dump(), display_name=display_name)
        for request, display_name in rows
    ]
    return MemberDeletionRequestPage(items=items, total=await count_rows(db_session, statement))
