"""Emailed sign-in codes. Nothing here reads `Account`, so nothing reveals whether one exists."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.models import SignInCode
from hushblock.auth.tokens import compute_hmac
from hushblock.context import AppContext
from hushblock.errors import InvalidFieldsError
from hushblock.mail.service import MailDeliveryError, send_mail
from hushblock.rate_limits.service import RateLimit, consume_attempt, refund_attempt
from hushblock.sign_in.errors import MailUnavailableError
from hushblock.sign_in.forms import CODE_LENGTH

CODE_LIFETIME_MINUTES = 10
MAX_CODE_ATTEMPTS = 5
# Only unused codes count. The daily limit allows 100 guesses a day at one email address.
CODE_MAIL_LIMITS = (
    RateLimit("code_mail", max_attempts=5, window=timedelta(minutes=15)),
    RateLimit("code_mail_daily", max_attempts=20, window=timedelta(days=1)),
)


def hash_code(context: AppContext, email: str, code: str) -> str:
    return compute_hmac(context.settings, "sign_in_code", f"{email}:{code}")


async def send_code(db_session: AsyncSession, context: AppContext, email: str) -> None:
    for limit in CODE_MAIL_LIMITS:
        await consume_attempt(db_session, context, limit, email)
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    # Sending comes before storing, so that slow SMTP holds no database connection and a failure
    # leaves the previous code valid.
    try:
        await send_mail(
            context.settings,
            email,
            f"{code} is your Hushblock sign-in code",
            "sign_in_code",
            code=code,
            lifetime_minutes=CODE_LIFETIME_MINUTES,
        )
    except MailDeliveryError as error:
        await refund_code_mail(db_session, context, email)
        raise MailUnavailableError from error

    values = {
        "code_hash": hash_code(context, email, code),
        "attempt_count": 0,
        "expires_at": context.clock() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await db_session.exec(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=["email"], set_=values)
    )


async def redeem_code(db_session: AsyncSession, context: AppContext, email: str, code: str) -> None:
    """Raises `InvalidFieldsError`. The caller must still commit, to count the failed attempt."""
    stored_code = await db_session.get(SignInCode, email, with_for_update=True)
    if stored_code is None or stored_code.expires_at <= context.clock():
        raise InvalidFieldsError({"code": "That code has expired. Send a new one."})

    stored_code.attempt_count += 1
    is_correct = hmac.compare_digest(stored_code.code_hash, hash_code(context, email, code))
    if is_correct and stored_code.attempt_count <= MAX_CODE_ATTEMPTS:
        await db_session.delete(stored_code)
        await refund_code_mail(db_session, context, email)
        return
    if stored_code.attempt_count >= MAX_CODE_ATTEMPTS:
        raise InvalidFieldsError({"code": "Too many wrong codes. Send a new one."})
    raise InvalidFieldsError({"code": "That code isn't right. Check the newest email."})


async def refund_code_mail(db_session: AsyncSession, context: AppContext, email: str) -> None:
    for limit in CODE_MAIL_LIMITS:
        await refund_attempt(db_session, context, limit, email)
