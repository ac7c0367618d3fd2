from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKeyConstraint, Index, func, text
from sqlmodel import Field, col

from hushblock.tables import OrganisationRecord, create_enum_type

MAX_LOCK_DURATION = timedelta(hours=12)
# A locked phone polls every 5 minutes, or less often while Android dozes.
NO_CONTACT_TIMEOUT = timedelta(minutes=30)

# Including these in an index lets the dashboard use index-only scans.
DASHBOARD_COLUMNS = ["device_id", "ended_at"]


class EndReason(StrEnum):
    TAP = "tap"
    SCHEDULE = "schedule"
    TIMEOUT = "timeout"
    REMOTE = "remote"


class ReadMethod(StrEnum):
    NFC = "nfc"
    QR = "qr"


class LockSession(OrganisationRecord, table=True):
    """A lock on one device. It is active while `ended_at` is null."""

    __tablename__ = "lock_session"
    __table_args__ = (
        ForeignKeyConstraint(
            ["device_id", "member_id"], ["device.id", "device.member_id"], ondelete="CASCADE"
        ),
        Index(None, "organisation_id", "started_at", postgresql_include=DASHBOARD_COLUMNS),
        Index(None, "block_id", "started_at", postgresql_include=DASHBOARD_COLUMNS),
        Index(None, "member_id", "started_at"),
        Index(
            "ix_lock_session_active",
            "organisation_id",
            "member_id",
            postgresql_where=text("ended_at IS NULL"),
        ),
        CheckConstraint("hard_end_at = started_at + interval '12 hours'", name="hard_end"),
        CheckConstraint("scheduled_end_at >= started_at", name="scheduled_end_not_before_start"),
        CheckConstraint("ended_at BETWEEN started_at AND hard_end_at", name="end_within_limits"),
        CheckConstraint("(ended_at IS NULL) = (end_reason IS NULL)", name="end_has_reason"),
        CheckConstraint("ended_at IS NOT NULL OR NOT is_end_estimated", name="estimate_has_end"),
    )

    member_id: UUID
    device_id: UUID
    block_id: UUID = Field(foreign_key="block.id", ondelete="CASCADE")
    started_at: datetime
    scheduled_end_at: datetime | None = None
    hard_end_at: datetime
    ended_at: datetime | None = None
    end_reason: EndReason | None = Field(default=None, sa_type=create_enum_type(EndReason))
    # True when the server chose the end. Any later report from the phone replaces it.
    is_end_estimated: bool = False
    # The server's time of the latest report that the phone still holds the lock.
    reported_active_at: datetime | None = None
    start_method: ReadMethod = Field(sa_type=create_enum_type(ReadMethod, "start_method"))
    end_method: ReadMethod | None = Field(
        default=None, sa_type=create_enum_type(ReadMethod, "end_method")
    )
    interrupted: bool = False
    clock_changed: bool = False


IS_ACTIVE = col(LockSession.ended_at).is_(None)
# LEAST ignores a null scheduled_end_at.
DEADLINE = func.least(LockSession.scheduled_end_at, LockSession.hard_end_at)
