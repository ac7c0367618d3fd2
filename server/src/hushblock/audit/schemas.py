from datetime import date, datetime
from uuid import UUID

from hushblock.audit.models import AuditAction
from hushblock.members.models import MemberRole
from hushblock.schemas import ResponseSchema


class AuditDetails(ResponseSchema):
    """Each action sets the fields that apply to it. None of them identifies a person."""

    block_label: str | None = None
    roster_name: str | None = None
    lock_count: int | None = None
    previous_role: MemberRole | None = None
    role: MemberRole | None = None
    previous_limit: int | None = None
    limit: int | None = None
    new_roster_count: int | None = None
    new_entry_count: int | None = None
    start_date: date | None = None
    end_date: date | None = None


class AuditEntryPublic(ResponseSchema):
    """`actorName` is null once that person's data has been deleted."""

    id: UUID
    action: AuditAction
    actor_name: str | None
    target_name: str | None
    details: AuditDetails
    created_at: datetime


class AuditEntryPage(ResponseSchema):
    items: list[AuditEntryPublic]
    total: int
