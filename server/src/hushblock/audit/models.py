from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from hushblock.tables import OrganisationRecord, create_enum_type


class AuditAction(StrEnum):
    LOCK_RELEASED = "lock_released"
    ALL_LOCKS_RELEASED = "all_locks_released"
    MEMBER_REMOVED = "member_removed"
    MEMBER_RESTORED = "member_restored"
    ROLE_CHANGED = "role_changed"
    EXEMPT_PACKAGE_LIMIT_CHANGED = "exempt_package_limit_changed"
    BLOCK_RETIRED = "block_retired"
    BLOCK_SECRET_ROTATED = "block_secret_rotated"
    ROSTERS_IMPORTED = "rosters_imported"
    SESSIONS_EXPORTED = "sessions_exported"
    MEMBER_TOTALS_EXPORTED = "member_totals_exported"


class AuditEntry(OrganisationRecord, table=True):
    """People are referenced by id only, so that deleting a member removes them from the log."""

    __tablename__ = "audit_entry"
    __table_args__ = (Index(None, "organisation_id", "created_at"),)

    action: AuditAction = Field(sa_type=create_enum_type(AuditAction))
    actor_id: UUID | None = Field(foreign_key="member.id", ondelete="SET NULL", index=True)
    target_member_id: UUID | None = Field(
        default=None, foreign_key="member.id", ondelete="CASCADE", index=True
    )
    # Must not hold a person's name, email address or id.
    details: dict[str, str | int | None] = Field(default_factory=dict, sa_type=JSONB)
    created_at: datetime
