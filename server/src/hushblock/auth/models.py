from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint
from sqlmodel import Field

from hushblock.fields import MAX_NAME_LENGTH
from hushblock.tables import Record


class Account(Record, table=True):
    __table_args__ = (CheckConstraint("display_name <> ''", name="display_name_not_empty"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    display_name: str = Field(max_length=MAX_NAME_LENGTH)
    password_hash: str | None = None
    created_at: datetime


class AuthSession(Record, table=True):
    """One sign-in on a phone or in the panel. Deleting it revokes its tokens at once."""

    __tablename__ = "auth_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    account_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", index=True)
    # Both hashes are null for the panel, whose cookie is never refreshed.
    refresh_token_hash: str | None = Field(default=None, unique=True)
    previous_refresh_token_hash: str | None = Field(default=None, unique=True)
    expires_at: datetime


class SignInCode(Record, table=True):
    """The latest 6-digit code that was sent to an email address."""

    __tablename__ = "sign_in_code"

    email: str = Field(primary_key=True)
    code_hash: str
    attempt_count: int = 0
    expires_at: datetime


class EmailVerification(Record, table=True):
    """Proof of a correct `SignInCode`, redeemed to create an account or to set a password."""

    __tablename__ = "email_verification"

    token_hash: str = Field(primary_key=True)
    email: str
    expires_at: datetime


class AuthorizationCode(Record, table=True):
    """The one-time code that the app exchanges for tokens with PKCE."""

    __tablename__ = "authorization_code"

    code_hash: str = Field(primary_key=True)
    account_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE")
    code_challenge: str
    redirect_uri: str
    expires_at: datetime
