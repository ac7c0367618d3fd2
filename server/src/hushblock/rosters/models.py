from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlmodel import Field

from hushblock.fields import MAX_LABEL_LENGTH, MAX_NAME_LENGTH
from hushblock.tables import OrganisationRecord, Record

MAX_ROSTERS = 5000


class Roster(OrganisationRecord, table=True):
    """A class in a school, or a team in a company."""

    __table_args__ = (
        Index("uq_roster_name", "organisation_id", text("lower(name)"), unique=True),
        CheckConstraint("name <> ''", name="name_not_empty"),
    )

    name: str = Field(max_length=MAX_LABEL_LENGTH)


class RosterEntry(OrganisationRecord, table=True):
    """A person on a roster: the member with the same `email`, or someone who has not joined."""

    __tablename__ = "roster_entry"
    __table_args__ = (
        UniqueConstraint("roster_id", "email"),
        Index(None, "email", "organisation_id"),
    )

    roster_id: UUID = Field(foreign_key="roster.id", ondelete="CASCADE")
    email: str
    # Shown until the person joins.
    display_name: str | None = Field(default=None, max_length=MAX_NAME_LENGTH)


class RosterStaff(Record, table=True):
    """Lets a staff member see and release the locks of one roster."""

    __tablename__ = "roster_staff"

    roster_id: UUID = Field(primary_key=True, foreign_key="roster.id", ondelete="CASCADE")
    member_id: UUID = Field(
        primary_key=True, foreign_key="member.id", ondelete="CASCADE", index=True
    )


class UnsupportedPhone(OrganisationRecord, table=True):
    """Marks a person, joined or not, as "No supported phone" on all of their rosters."""

    __tablename__ = "unsupported_phone"
    __table_args__ = (UniqueConstraint("organisation_id", "email"),)

    email: str
