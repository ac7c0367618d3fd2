from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from hushblock.fields import MAX_LABEL_LENGTH
from hushblock.tables import Record


class Device(Record, table=True):
    """One installation as one member uses it. Two accounts on one phone are two rows."""

    id: UUID = Field(primary_key=True)
    member_id: UUID = Field(
        primary_key=True, foreign_key="member.id", ondelete="CASCADE", index=True
    )
    has_nfc: bool
    platform_version: str = Field(max_length=MAX_LABEL_LENGTH)
    # Null after sign-out.
    token_hash: str | None = Field(default=None, unique=True)
    last_seen_at: datetime
