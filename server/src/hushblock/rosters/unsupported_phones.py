from uuid import uuid4

from sqlalchemy import ColumnElement, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.sql.expression import SQLColumnExpression
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.caller import Caller
from hushblock.errors import NotFoundError
from hushblock.events.publisher import publish_live_locks_change
from hushblock.members.models import Member
from hushblock.rosters.models import RosterEntry, UnsupportedPhone
from hushblock.scoping import is_in_organisation, select_in_organisation


def has_no_supported_phone(caller: Caller, email: SQLColumnExpression[str]) -> ColumnElement[bool]:
    return email.in_(
        select(UnsupportedPhone.email).where(is_in_organisation(caller, UnsupportedPhone))
    )


def is_known_email(caller: Caller, email: SQLColumnExpression[str] | str) -> ColumnElement[bool]:
    members = select_in_organisation(caller, Member).where(Member.email == email)
    entries = select_in_organisation(caller, RosterEntry).where(RosterEntry.email == email)
    return members.exists() | entries.exists()


async def set_no_supported_phone(
    db_session: AsyncSession, caller: Caller, email: str, no_supported_phone: bool
) -> None:
    if not await db_session.scalar(select(is_known_email(caller, email))):
        raise NotFoundError
    if no_supported_phone:
        await db_session.exec(
            insert(UnsupportedPhone)
            .values(id=uuid4(), organisation_id=caller.organisation_id, email=email)
            .on_conflict_do_nothing()
        )
    else:
        await db_session.exec(
            delete(UnsupportedPhone).where(
                is_in_organisation(caller, UnsupportedPhone), col(UnsupportedPhone.email) == email
            )
        )
    await publish_live_locks_change(db_session, caller.organisation_id)


async def delete_orphaned_unsupported_phones(db_session: AsyncSession, caller: Caller) -> None:
    """Keep no email address of someone who is neither a member nor on a roster."""
    await db_session.exec(
        delete(UnsupportedPhone).where(
            is_in_organisation(caller, UnsupportedPhone),
            ~is_known_email(caller, col(UnsupportedPhone.email)),
        )
    )
