from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlmodel import Field, col

from hushblock.fields import MAX_NAME_LENGTH
from hushblock.tables import OrganisationRecord, create_enum_type

MAX_EXEMPT_PACKAGE_LIMIT = 3


class MemberRole(StrEnum):
    MEMBER = "member"
    STAFF = "staff"
    ADMIN = "admin"


class Member(OrganisationRecord, table=True):
    __table_args__ = (
        UniqueConstraint("account_id", "organisation_id"),
        UniqueConstraint("organisation_id", "email"),
        Index(
            "uq_member_active_account_id",
            "account_id",
            unique=True,
            postgresql_where=text("removed_at IS NULL"),
        ),
        CheckConstraint(
            f"exempt_package_limit BETWEEN 0 AND {MAX_EXEMPT_PACKAGE_LIMIT}",
            name="exempt_package_limit_range",
        ),
    )

    # The subject of the member's access tokens.
    account_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE")
    # Copied from the account, where neither changes. Roster entries match on the email address.
    email: str
    display_name: str = Field(max_length=MAX_NAME_LENGTH)
    role: MemberRole = Field(default=MemberRole.MEMBER, sa_type=create_enum_type(MemberRole))
    exempt_package_limit: int = 0
    joined_at: datetime
    removed_at: datetime | None = None


IS_NOT_REMOVED = col(Member.removed_at).is_(None)
