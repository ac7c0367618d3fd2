import math
from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import case, col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.tokens import compute_hmac
from hushblock.context import AppContext
from hushblock.errors import ApiError
from hushblock.rate_limits.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta


class RateLimitedError(ApiError):
    def __init__(self, retry_after: timedelta) -> None:
        super().__init__(
            HTTPStatus.TOO_MANY_REQUESTS,
            "rate_limited",
            f"Too many attempts. Try again in {format_duration(retry_after)}.",
            headers={"Retry-After": str(math.ceil(retry_after.total_seconds()))},
        )


def format_duration(duration: timedelta) -> str:
    minutes = math.ceil(duration / timedelta(minutes=1))
    if minutes > 60:
        return f"{math.ceil(minutes / 60)} hours"
    return "a minute" if minutes == 1 else f"{minutes} minutes"


def hash_subject(context: AppContext, subject: str) -> str:
    return compute_hmac(context.settings, "rate_limit", subject)


async def consume_attempt(
    db_session: AsyncSession, context: AppContext, limit: RateLimit, subject: str
) -> None:
    """Count an attempt by `subject`, and raise `RateLimitedError` if it exceeds `limit`.

    Commits `db_session`, so that the count survives the rollback of a failed attempt. Call it
    before the request writes anything else.
    """
    now = context.clock()
    window_end = now + limit.window
    is_expired = col(RateLimitCounter.expires_at) <= now
    statement = (
        insert(RateLimitCounter)
        .values(
            subject_hash=hash_subject(context, subject),
            limit_name=limit.name,
            attempt_count=1,
            expires_at=window_end,
        )
        .on_conflict_do_update(
            index_elements=["subject_hash", "limit_name"],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(col(RateLimitCounter.attempt_count), col(RateLimitCounter.expires_at))
    )
    attempt_count, expires_at = (await db_session.exec(statement)).one()
    await db_session.commit()
    if attempt_count > limit.max_attempts:
        raise RateLimitedError(expires_at - now)


async def refund_attempt(
    db_session: AsyncSession, context: AppContext, limit: RateLimit, subject: str
) -> None:
    """Undo `consume_attempt` after a success. Counting first keeps parallel guesses limited."""
    await db_session.exec(
        update(RateLimitCounter)
        .filter_by(subject_hash=hash_subject(context, subject), limit_name=limit.name)
        .where(col(RateLimitCounter.attempt_count) > 0)
        .values(attempt_count=RateLimitCounter.attempt_count - 1)
    )


async def delete_counters(db_session: AsyncSession, context: AppContext, subject: str) -> None:
    subject_hash = hash_subject(context, subject)
    await db_session.exec(delete(RateLimitCounter).filter_by(subject_hash=subject_hash))
