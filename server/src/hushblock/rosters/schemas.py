from enum import StrEnum
from uuid import UUID

from pydantic import Field

from hushblock.fields import Email, Label, Name
from hushblock.schemas import RequestSchema, ResponseSchema

MAX_ENTRIES_PER_REQUEST = 500
MAX_STAFF_PER_ROSTER = 50


class RosterInput(RequestSchema):
    name: Label


class RosterStaffUpdate(RequestSchema):
    member_ids: list[UUID] = Field(max_length=MAX_STAFF_PER_ROSTER)


class RosterEntryInput(RequestSchema):
    email: Email
    display_name: Name | None = None


class RosterEntriesCreate(RequestSchema):
    entries: list[RosterEntryInput] = Field(min_length=1, max_length=MAX_ENTRIES_PER_REQUEST)


class UnsupportedPhoneUpdate(RequestSchema):
    email: Email
    no_supported_phone: bool


class RosterStaffMember(ResponseSchema):
    member_id: UUID
    display_name: str


class RosterPublic(ResponseSchema):
    id: UUID
    name: str
    entry_count: int
    staff: list[RosterStaffMember]


class RosterList(ResponseSchema):
    items: list[RosterPublic]


class RosterEntryStatus(StrEnum):
    JOINED = "joined"
    NOT_JOINED = "not_joined"
    REMOVED = "removed"


class RosterEntryPublic(ResponseSchema):
    id: UUID
    email: str
    display_name: str | None
    member_id: UUID | None
    status: RosterEntryStatus
    no_supported_phone: bool


class RosterEntryPage(ResponseSchema):
    items: list[RosterEntryPublic]
    total: int


class RosterEntriesAdded(ResponseSchema):
    added_count: int
