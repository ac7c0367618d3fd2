from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from hushblock.blocks.models import MAX_DEFAULT_LOCK_MINUTES, MIN_DEFAULT_LOCK_MINUTES, BlockStatus
from hushblock.fields import Label
from hushblock.schedules.schemas import ScheduleInterval
from hushblock.schemas import RequestSchema, ResponseSchema

MAX_BLOCKS_PER_REQUEST = 200

LockMinutes = Annotated[int, Field(ge=MIN_DEFAULT_LOCK_MINUTES, le=MAX_DEFAULT_LOCK_MINUTES)]
# An NFC tag's UID is 4 to 10 bytes, which Android reports in hexadecimal.
TagUid = Annotated[str, StringConstraints(pattern=r"^([0-9A-Fa-f]{2}){4,10}$", to_upper=True)]


class BlocksCreate(RequestSchema):
    labels: list[Label] = Field(min_length=1, max_length=MAX_BLOCKS_PER_REQUEST)
    default_lock_minutes: LockMinutes | None = None


class BlockUpdate(RequestSchema):
    """An omitted field is unchanged. A null `defaultLockMinutes` clears it."""

    label: Label | None = None
    default_lock_minutes: LockMinutes | None = None


class BlockTagUpdate(RequestSchema):
    tag_uid: TagUid


class BlockPublic(ResponseSchema):
    id: UUID
    label: str
    status: BlockStatus
    payload: str
    tag_uid: str | None
    default_lock_minutes: int | None
    active_lock_count: int
    schedule_count: int
    created_at: datetime


class BlockList(ResponseSchema):
    items: list[BlockPublic]


class BlockCheck(ResponseSchema):
    block_id: UUID
    hmac8: str
    label: str
    default_lock_minutes: int | None
    schedules: list[ScheduleInterval]


class BlockChecks(ResponseSchema):
    blocks: list[BlockCheck]
