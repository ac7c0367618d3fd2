from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from hushblock.fields import Timestamp
from hushblock.lock_sessions.models import EndReason, ReadMethod
from hushblock.pagination import MAX_PAGE_SIZE
from hushblock.schemas import RequestSchema, ResponseSchema

MAX_SYNC_BATCH_SIZE = 100
DEFAULT_HISTORY_PAGE_SIZE = 50


class LockSessionUpload(RequestSchema):
    id: UUID
    device_id: UUID
    block_id: UUID
    started_at: Timestamp
    scheduled_end_at: Timestamp | None
    ended_at: Timestamp | None
    end_reason: EndReason | None
    start_method: ReadMethod
    end_method: ReadMethod | None
    interrupted: bool
    clock_changed: bool


class SyncRequest(RequestSchema):
    sessions: list[LockSessionUpload] = Field(min_length=1, max_length=MAX_SYNC_BATCH_SIZE)


class SyncStatus(StrEnum):
    """`rejected` is permanent. A `deferred` row is to be uploaded again."""

    ACCEPTED = "accepted"
    REJECTED = "rejected"
    DEFERRED = "deferred"


class SyncErrorCode(StrEnum):
    END_BEFORE_START = "end_before_start"
    END_INCOMPLETE = "end_incomplete"
    STARTED_AFTER_REMOVAL = "started_after_removal"
    BLOCK_NOT_FOUND = "block_not_found"
    SESSION_ID_CONFLICT = "session_id_conflict"
    DEVICE_NOT_REGISTERED = "device_not_registered"


class SyncResult(ResponseSchema):
    id: UUID
    status: SyncStatus
    code: SyncErrorCode | None


class SyncResponse(ResponseSchema):
    results: list[SyncResult] = Field(description="One result per uploaded row, in order.")
    removed: bool = Field(description="Whether the member was removed from the organisation.")


class HistoryQuery(RequestSchema):
    cursor: UUID | None = Field(default=None, description="The previous page's `nextCursor`.")
    limit: int = Field(default=DEFAULT_HISTORY_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class LockSessionPublic(ResponseSchema):
    id: UUID
    device_id: UUID
    block_id: UUID
    block_label: str
    started_at: datetime
    scheduled_end_at: datetime | None
    ended_at: datetime | None
    end_reason: EndReason | None
    start_method: ReadMethod
    end_method: ReadMethod | None
    interrupted: bool
    clock_changed: bool


class HistoryPage(ResponseSchema):
    items: list[LockSessionPublic]
    next_cursor: UUID | None
