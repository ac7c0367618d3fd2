from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from hushblock.lock_sessions.models import ReadMethod
from hushblock.members.search import SearchText
from hushblock.pagination import PageQuery
from hushblock.schemas import ResponseSchema


class LiveLockStatus(StrEnum):
    """Declared in the order of the list: those who need attention come first."""

    INTERRUPTED = "interrupted"
    CLOCK_CHANGED = "clock_changed"
    NO_CONTACT = "no_contact"
    UNLOCKED_EARLY = "unlocked_early"
    NOT_LOCKED = "not_locked"
    NOT_JOINED = "not_joined"
    RELEASE_SENT = "release_sent"
    LOCKED = "locked"
    NO_SUPPORTED_PHONE = "no_supported_phone"


class LiveLocksQuery(PageQuery):
    roster_id: UUID | None = None
    block_id: UUID | None = Field(default=None, description="Hides the locks on other blocks.")
    search: SearchText = ""


class LiveLockRow(ResponseSchema):
    """One lock, or one person without a lock, for whom the session's fields are null or false."""

    id: UUID = Field(description="Unique within the list, and stable between requests.")
    member_id: UUID | None
    display_name: str
    email: str | None = Field(description="Null for staff.")
    status: LiveLockStatus
    no_supported_phone: bool
    last_seen_at: datetime | None
    lock_session_id: UUID | None
    block_label: str | None
    started_at: datetime | None
    ends_at: datetime | None
    ended_at: datetime | None
    end_method: ReadMethod | None
    is_locked: bool
    interrupted: bool
    clock_changed: bool
    no_contact: bool
    release_sent: bool


class LiveLocksSummary(ResponseSchema):
    """Covers every page and ignores `search`."""

    locked_count: int = Field(description="People with an active lock.")
    attention_count: int = Field(description="Locked people whose lock needs attention.")
    expected_count: int | None = Field(
        description="People who could be locked. Null when only active locks are listed."
    )
    releasable_count: int = Field(description="Active locks to which no release has been sent.")


class LiveLocksPage(ResponseSchema):
    summary: LiveLocksSummary
    items: list[LiveLockRow]
    total: int


class FilterOption(ResponseSchema):
    id: UUID
    name: str


class LiveLockFilters(ResponseSchema):
    rosters: list[FilterOption]
    blocks: list[FilterOption]
