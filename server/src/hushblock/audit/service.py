from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.audit.models import AuditAction, AuditEntry
from hushblock.audit.schemas import AuditDetails, AuditEntryPage, AuditEntryPublic
from hushblock.auth.caller import Caller
from hushblock.members.models import Member
from hushblock.pagination import PageQuery, count_rows
from hushblock.scoping import is_in_organisation, select_in_organisation


def record_audit_entry(
    db_session: AsyncSession,
    caller: Caller,
    action: AuditAction,
    now: datetime,
    *,
    target_member_id: UUID | None = None,
    details: AuditDetails | None = None,
) -> None:
    """Add the entry to the request's transaction, so that it is stored only with its action."""
    db_session.add(
        AuditEntry(
            organisation_id=caller.organisation_id,
            action=action,
            actor_id=caller.member_id,
            target_member_id=target_member_id,
            details=details.model_dump(mode="json", exclude_none=True) if details else {},
            created_at=now,
        )
    )


async def list_audit_entries(
    db_session: AsyncSession, caller: Caller, query: PageQuery
) -> AuditEntryPage:
    actor, target = aliased(Member), aliased(Member)
    rows = await db_session.exec(
        select(AuditEntry, actor.display_name, target.display_name)
        .outerjoin(actor, col(actor.id) == AuditEntry.actor_id)
        .outerjoin(target, col(target.id) == AuditEntry.target_member_id)
        .where(is_in_organisation(caller, AuditEntry))
        .order_by(col(AuditEntry.created_at).desc(), col(AuditEntry.id))
        .offset(query.offset)
        .limit(query.page_size)
    )
    items = [
        AuditEntryPublic(**entry.model_dump(), actor_name=actor_name, target_name=target_name)
        for entry, actor_name, target_name in rows
    ]
    total = await count_rows(db_session, select_in_organisation(caller, AuditEntry))
    return AuditEntryPage(items=items, total=total)
