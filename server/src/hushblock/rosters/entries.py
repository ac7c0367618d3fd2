from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Text, Uuid, func, literal
from sqlalchemy import select as select_columns
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.caller import Caller
from hushblock.events.publisher import publish_live_locks_change
from hushblock.members.models import Member
from hushblock.members.search import fold_text
from hushblock.organisations.service import get_organisation
from hushblock.pagination import PageQuery, count_rows
from hushblock.rosters.access import get_roster
from hushblock.rosters.models import RosterEntry
from hushblock.rosters.schemas import (
    RosterEntryInput,
    RosterEntryPage,
    RosterEntryPublic,
    RosterEntryStatus,
)
from hushblock.rosters.service import get_roster_for_update
from hushblock.rosters.unsupported_phones import (
    delete_orphaned_unsupported_phones,
    has_no_supported_phone,
)
from hushblock.scoping import get_in_organisation, is_in_organisation


class NewRosterEntry(NamedTuple):
    roster_id: UUID
    email: str
    display_name: str | None


async def list_roster_entries(
    db_session: AsyncSession, caller: Caller, roster_id: UUID, query: PageQuery
) -> RosterEntryPage:
    roster = await get_roster(db_session, caller, roster_id)
    is_same_person = is_in_organisation(caller, Member) & (col(Member.email) == RosterEntry.email)
    sort_name = func.coalesce(Member.display_name, RosterEntry.display_name, RosterEntry.email)
    statement = (
        select(RosterEntry, Member, has_no_supported_phone(caller, col(RosterEntry.email)))
        .outerjoin(Member, is_same_person)
        .where(RosterEntry.roster_id == roster.id)
        .order_by(fold_text(sort_name), RosterEntry.email)
    )
    rows = await db_session.exec(statement.offset(query.offset).limit(query.page_size))
    items = [
        RosterEntryPublic(
            id=entry.id,
            email=entry.email,
            display_name=member.display_name if member else entry.display_name,
            member_id=member.id if member else None,
            status=get_entry_status(member),
            no_supported_phone=no_supported_phone,
        )
        for entry, member, no_supported_phone in rows
    ]
    return RosterEntryPage(items=items, total=await count_rows(db_session, statement))


def get_entry_status(member: Member | None) -> RosterEntryStatus:
    if member is None:
        return RosterEntryStatus.NOT_JOINED
    return RosterEntryStatus.REMOVED if member.removed_at else RosterEntryStatus.JOINED


async def add_roster_entries(
    db_session: AsyncSession, caller: Caller, roster_id: UUID, entries: Sequence[RosterEntryInput]
) -> int:
    roster = await get_roster_for_update(db_session, caller, roster_id)
    new_entries = [NewRosterEntry(roster.id, entry.email, entry.display_name) for entry in entries]
    return await insert_roster_entries(db_session, caller, new_entries)


async def insert_roster_entries(
    db_session: AsyncSession, caller: Caller, entries: Sequence[NewRosterEntry]
) -> int:
    """Insert those of `entries` that do not exist, and return their number."""
    # One array for each column keeps this a single statement for any number of entries.
    rows = select_columns(
        func.gen_random_uuid(),
        literal(caller.organisation_id),
        func.unnest(literal([entry.roster_id for entry in entries], ARRAY(Uuid))),
        func.unnest(literal([entry.email for entry in entries], ARRAY(Text))),
        func.unnest(literal([entry.display_name for entry in entries], ARRAY(Text))),
    )
    result = await db_session.exec(
        insert(RosterEntry)
        .from_select(["id", "organisation_id", "roster_id", "email", "display_name"], rows)
        .on_conflict_do_nothing()
    )
    await publish_live_locks_change(db_session, caller.organisation_id)
    return result.rowcount


async def delete_roster_entry(db_session: AsyncSession, caller: Caller, entry_id: UUID) -> None:
    await get_organisation(db_session, caller, for_update=True)
    await db_session.delete(await get_in_organisation(db_session, caller, RosterEntry, entry_id))
    await delete_orphaned_unsupported_phones(db_session, caller)
    await publish_live_locks_change(db_session, caller.organisation_id)
