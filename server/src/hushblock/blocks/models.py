import secrets
from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, Index
from sqlmodel import Field

from hushblock.fields import MAX_LABEL_LENGTH
from hushblock.tables import OrganisationRecord, create_enum_type

MAX_ACTIVE_BLOCKS = 1000
MIN_DEFAULT_LOCK_MINUTES = 5
MAX_DEFAULT_LOCK_MINUTES = 720


class BlockStatus(StrEnum):
    ACTIVE = "active"
    RETIRED = "retired"


def generate_block_secret() -> str:
    return secrets.token_hex(32)


class Block(OrganisationRecord, table=True):
    __table_args__ = (
        Index(None, "organisation_id"),
        CheckConstraint("label <> ''", name="label_not_empty"),
        CheckConstraint(
            "default_lock_minutes "
            f"BETWEEN {MIN_DEFAULT_LOCK_MINUTES} AND {MAX_DEFAULT_LOCK_MINUTES}",
            name="default_lock_minutes_range",
        ),
    )

    label: str = Field(max_length=MAX_LABEL_LENGTH)
    tag_uid: str | None = None
    secret: str = Field(default_factory=generate_block_secret, repr=False)
    status: BlockStatus = Field(default=BlockStatus.ACTIVE, sa_type=create_enum_type(BlockStatus))
    default_lock_minutes: int | None = None
    created_at: datetime
