from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.models import Account, AuthorizationCode, AuthSession, EmailVerification
from hushblock.auth.tokens import generate_token, hash_token
from hushblock.context import AppContext
from hushblock.errors import InvalidFieldsError
from hushblock.rate_limits.service import RateLimit, consume_attempt, refund_attempt
from hushblock.sign_in.errors import VerificationExpiredError
from hushblock.sign_in.forms import NewAccountFields, PasswordFields
from hushblock.sign_in.passwords import hash_password, verify_password

VERIFICATION_LIFETIME = timedelta(minutes=30)
PASSWORD_LIMIT = RateLimit("password", max_attempts=10, window=timedelta(minutes=15))


async def find_account(db_session: AsyncSession, email: str) -> Account | None:
    return (await db_session.exec(select(Account).where(Account.email == email))).one_or_none()


async def authenticate_with_password(
    db_session: AsyncSession, context: AppContext, fields: PasswordFields
) -> Account:
    account = await find_account(db_session, fields.email)
    await consume_attempt(db_session, context, PASSWORD_LIMIT, fields.email)
    is_correct = await verify_password(fields.password, account.password_hash if account else None)
    if account is None or not is_correct:
        raise InvalidFieldsError({"password": "That email address and password don't match."})
    await refund_attempt(db_session, context, PASSWORD_LIMIT, fields.email)
    return account


async def create_account(
    db_session: AsyncSession, verification_token: str, fields: NewAccountFields, now: datetime
) -> Account:
    password_hash = await hash_password(fields.password) if fields.password else None
    email = await redeem_verification_token(db_session, verification_token, now)
    new_account = Account(
        email=email, display_name=fields.display_name, password_hash=password_hash, created_at=now
    )
    # The same person may have finished first in another tab.
    await db_session.exec(insert(Account).values(new_account.model_dump()).on_conflict_do_nothing())
    return (await db_session.exec(select(Account).filter_by(email=email))).one()


async def reset_password(
    db_session: AsyncSession, verification_token: str, password: str, now: datetime
) -> Account:
    """Also deletes the account's auth sessions, in case someone else knew the old password.

    Device tokens stay valid, so that a locked phone can still be released.
    """
    password_hash = await hash_password(password)
    email = await redeem_verification_token(db_session, verification_token, now)
    account = await find_account(db_session, email)
    if account is None:
        raise VerificationExpiredError
    account.password_hash = password_hash
    for model in (AuthSession, AuthorizationCode):
        await db_session.exec(delete(model).filter_by(account_id=account.id))
    return account


def issue_verification_token(db_session: AsyncSession, email: str, now: datetime) -> str:
    token = generate_token()
    expires_at = now + VERIFICATION_LIFETIME
    db_session.add(
        EmailVerification(token_hash=hash_token(token), email=email, expires_at=expires_at)
    )
    return token


async def redeem_verification_token(db_session: AsyncSession, token: str, now: datetime) -> str:
    """Delete the verification and return its email address."""
    verification = await db_session.get(EmailVerification, hash_token(token), with_for_update=True)
    if verification is None or verification.expires_at <= now:
        raise VerificationExpiredError
    await db_session.delete(verification)
    return verification.email
