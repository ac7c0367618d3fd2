from collections.abc import Awaitable, Callable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from apscheduler.triggers.interval import IntervalTrigger
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.context import AppContext
from hushblock.jobs.models import JobRun

# Intervals are counted from here, so that all workers agree on their boundaries.
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


@dataclass(frozen=True)
class Job:
    """`function` runs in one transaction, once per `interval` across all workers."""

    function: Callable[[AsyncSession, AppContext], Awaitable[None]]
    interval: timedelta

    @property
    def name(self) -> str:
        return self.function.__name__


async def run_job(job: Job, context: AppContext) -> None:
    """Run `job`, unless another worker is running it or has run it in the current interval."""
    now = context.clock()
    interval_start = now - (now - EPOCH) % job.interval
    async with context.session_factory.begin() as db_session:
        lock_statement = select(func.pg_try_advisory_xact_lock(func.hashtext(job.name)))
        if not await db_session.scalar(lock_statement):
            return
        last_run = await db_session.get(JobRun, job.name)
        if last_run and last_run.started_at >= interval_start:
            return
        await job.function(db_session, context)
        await db_session.merge(JobRun(job_name=job.name, started_at=now))


@contextmanager
def schedule_jobs(jobs: Sequence[Job], context: AppContext) -> Iterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in jobs:
        scheduler.add_job(
            run_job,
            IntervalTrigger(seconds=job.interval.total_seconds()),
            args=(job, context),
            name=job.name,
            next_run_time=context.clock(),
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
