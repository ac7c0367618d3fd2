from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint
from sqlmodel import Field

from hushblock.tables import Record, create_enum_type


class DeletionStatus(StrEnum):
    RECEIVED = "received"
    DONE = "done"


class DeletionRequest(Record, table=True):
    __tablename__ = "deletion_request"
    __table_args__ = (
        CheckConstraint(
            "status <> 'done' OR (account_id IS NULL AND member_id IS NULL)",
            name="done_is_anonymous",
        ),
        CheckConstraint("(status = 'done') = (completed_at IS NOT NULL)", name="done_has_time"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    account_id: UUID | None = Field(foreign_key="account.id", ondelete="SET NULL", unique=True)
    # Both are null for an account that never joined an organisation.
    member_id: UUID | None = Field(foreign_key="member.id", ondelete="SET NULL", index=True)
    organisation_id: UUID | None = Field(
        foreign_key="organisation.id", ondelete="SET NULL", index=True
    )
    status: DeletionStatus = Field(
        default=DeletionStatus.RECEIVED, sa_type=create_enum_type(DeletionStatus)
    )
    requested_at: datetime
    completed_at: datetime | None = None
