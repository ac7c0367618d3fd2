from datetime import datetime
from uuid import UUID

from hushblock.deletion.models import DeletionStatus
from hushblock.schemas import ResponseSchema


class DeletionReceipt(ResponseSchema):
    requested_at: datetime
    status: DeletionStatus


class MemberDeletionRequest(ResponseSchema):
    """`displayName` is null once the request is done."""

    id: UUID
    display_name: str | None
    status: DeletionStatus
    requested_at: datetime
    completed_at: datetime | None


class MemberDeletionRequestPage(ResponseSchema):
    items: list[MemberDeletionRequest]
    total: int
