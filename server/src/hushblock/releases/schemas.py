from datetime import datetime
from uuid import UUID

from pydantic import Field

from hushblock.schemas import RequestSchema, ResponseSchema

MAX_ACKNOWLEDGED_RELEASES = 100


class PendingReleasesQuery(RequestSchema):
    device_id: UUID | None = Field(default=None, description="Implied by a device token.")
    active_session_id: UUID | None = Field(
        default=None, description="The session whose lock the phone still holds."
    )


class PendingRelease(ResponseSchema):
    id: UUID
    session_id: UUID
    issued_at: datetime


class PendingReleases(ResponseSchema):
    releases: list[PendingRelease]


class ReleaseAcknowledgement(RequestSchema):
    release_ids: list[UUID] = Field(max_length=MAX_ACKNOWLEDGED_RELEASES)


class BulkReleaseCreate(RequestSchema):
    """Each field narrows the scope. With neither, it is the whole organisation."""

    roster_id: UUID | None = None
    block_id: UUID | None = None


class BulkReleaseProgress(ResponseSchema):
    id: UUID
    lock_count: int = Field(description="Grows when a lock in the scope is uploaded late.")
    ended_count: int = Field(description="How many of those locks have ended, for any reason.")
