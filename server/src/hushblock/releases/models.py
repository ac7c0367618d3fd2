from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint
from sqlmodel import Field

from hushblock.tables import OrganisationRecord, Record


class BulkRelease(OrganisationRecord, table=True):
    """Releases every lock in its scope that started before `issued_at`, whenever it is uploaded.

    `block_id` and `roster_id` each narrow the scope. With neither, it is the whole organisation.
    """

    __tablename__ = "bulk_release"
    __table_args__ = (Index(None, "organisation_id", "issued_at"),)

    block_id: UUID | None = Field(default=None, foreign_key="block.id", ondelete="CASCADE")
    # Not a foreign key: deleting the roster must neither cancel the commands nor widen the scope.
    roster_id: UUID | None = None
    issued_by: UUID | None = Field(foreign_key="member.id", ondelete="SET NULL", index=True)
    issued_at: datetime


class ReleaseCommand(Record, table=True):
    """A session has at most one of its own, plus one for each bulk release that includes it."""

    __tablename__ = "release_command"
    __table_args__ = (
        UniqueConstraint("lock_session_id", "bulk_release_id", postgresql_nulls_not_distinct=True),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    lock_session_id: UUID = Field(foreign_key="lock_session.id", ondelete="CASCADE")
    bulk_release_id: UUID | None = Field(
        default=None, foreign_key="bulk_release.id", ondelete="CASCADE", index=True
    )
    issued_by: UUID | None = Field(foreign_key="member.id", ondelete="SET NULL", index=True)
    issued_at: datetime
    delivered_at: datetime | None = None
