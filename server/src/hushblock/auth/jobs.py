from datetime import timedelta

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.models import AuthorizationCode, AuthSession, EmailVerification, SignInCode
from hushblock.context import AppContext
from hushblock.jobs.runner import Job
from hushblock.rate_limits.models import RateLimitCounter


async def delete_expired_records(db_session: AsyncSession, context: AppContext) -> None:
    for model in (SignInCode, EmailVerification, AuthorizationCode, AuthSession, RateLimitCounter):
        await db_session.exec(delete(model).where(col(model.expires_at) <= context.clock()))


JOBS = [Job(delete_expired_records, timedelta(minutes=10))]
