"""The rule that an organisation with members keeps an administrator."""

from http import HTTPStatus

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from hushblock.database import has_rows
from hushblock.deletion.models import DeletionRequest
from hushblock.errors import ApiError
from hushblock.members.models import IS_NOT_REMOVED, Member, MemberRole


class LastAdministratorError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.CONFLICT, "last_administrator", message)


async def is_last_administrator(db_session: AsyncSession, member: Member) -> bool:
    if member.role != MemberRole.ADMIN or member.removed_at is not None:
        return False
    administrators = select_remaining_members(member).where(Member.role == MemberRole.ADMIN)
    return not await has_rows(db_session, administrators)


async def is_required_administrator(db_session: AsyncSession, member: Member) -> bool:
    """Whether deleting `member` would leave other members with no administrator."""
    if not await is_last_administrator(db_session, member):
        return False
    return await has_rows(db_session, select_remaining_members(member))


def select_remaining_members(member: Member) -> SelectOfScalar[Member]:
    """Select the other members who have not requested their own deletion."""
    is_being_deleted = select(DeletionRequest).filter_by(account_id=Member.account_id).exists()
    return select_other_members(member).where(~is_being_deleted)


def select_other_members(member: Member) -> SelectOfScalar[Member]:
    return select(Member).where(
        Member.organisation_id == member.organisation_id, Member.id != member.id, IS_NOT_REMOVED
    )
