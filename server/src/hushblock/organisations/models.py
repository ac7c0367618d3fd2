from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint
from sqlmodel import Field

from hushblock.fields import MAX_NAME_LENGTH
from hushblock.organisations.invite_codes import generate_invite_code
from hushblock.tables import Record, create_enum_type

DEFAULT_RETENTION_MONTHS = 13
MAX_RETENTION_MONTHS = 120


class OrganisationType(StrEnum):
    SCHOOL = "school"
    COMPANY = "company"
    FAMILY = "family"


class Organisation(Record, table=True):
    __table_args__ = (
        CheckConstraint("name <> ''", name="name_not_empty"),
        CheckConstraint("invite_code ~ '^[A-Z2-9]{8}$'", name="invite_code_format"),
        CheckConstraint(
            f"retention_months BETWEEN 1 AND {MAX_RETENTION_MONTHS}", name="retention_months_range"
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str = Field(max_length=MAX_NAME_LENGTH)
    type: OrganisationType = Field(sa_type=create_enum_type(OrganisationType))
    timezone: str
    invite_code: str = Field(default_factory=generate_invite_code, unique=True)
    retention_months: int = DEFAULT_RETENTION_MONTHS
    # Part of the block checks' ETag. Replaced when a block or a schedule changes.
    block_checks_revision: UUID = Field(default_factory=uuid4)
    created_at: datetime
