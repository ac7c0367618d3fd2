from datetime import time
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, SmallInteger
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field

from hushblock.tables import OrganisationRecord


class Schedule(OrganisationRecord, table=True):
    """A weekly interval `[start_time, end_time)` in the organisation's timezone."""

    __table_args__ = (
        Index(None, "organisation_id"),
        CheckConstraint(
            "cardinality(weekdays) BETWEEN 1 AND 7 AND weekdays <@ '{1,2,3,4,5,6,7}'",
            name="weekdays_range",
        ),
        CheckConstraint("end_time > start_time", name="end_after_start"),
        CheckConstraint("end_time - start_time <= interval '12 hours'", name="max_duration"),
    )

    block_id: UUID = Field(foreign_key="block.id", ondelete="CASCADE", index=True)
    # 1 is Monday.
    weekdays: list[int] = Field(sa_type=ARRAY(SmallInteger))
    start_time: time
    end_time: time
