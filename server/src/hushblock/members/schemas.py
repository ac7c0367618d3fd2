from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from hushblock.members.models import MAX_EXEMPT_PACKAGE_LIMIT, MemberRole
from hushblock.members.search import SearchText
from hushblock.pagination import PageQuery
from hushblock.schemas import RequestSchema, ResponseSchema


class MemberStatus(StrEnum):
    ACTIVE = "active"
    REMOVED = "removed"


class MemberQuery(PageQuery):
    search: SearchText = ""
    role: MemberRole | None = None
    status: MemberStatus = MemberStatus.ACTIVE


class MemberUpdate(RequestSchema):
    """An omitted field is unchanged."""

    role: MemberRole | None = None
    exempt_package_limit: int | None = Field(default=None, ge=0, le=MAX_EXEMPT_PACKAGE_LIMIT)
    no_supported_phone: bool | None = None


class MemberDevice(ResponseSchema):
    has_nfc: bool
    platform_version: str
    last_seen_at: datetime


class MemberPublic(ResponseSchema):
    id: UUID
    display_name: str
    email: str
    role: MemberRole
    exempt_package_limit: int
    no_supported_phone: bool
    is_locked: bool
    device: MemberDevice | None = Field(description="The device that was in contact last.")
    joined_at: datetime
    removed_at: datetime | None


class MemberPage(ResponseSchema):
    items: list[MemberPublic]
    total: int
