import asyncio
from datetime import timedelta

import pytest

from hushblock.deletion.models import DeletionRequest
from hushblock.jobs.models import JobRun
from hushblock.jobs.registry import ALL_JOBS
from hushblock.jobs.runner import Job, run_job
from tests.support.polling import wait_until

INTERVAL = timedelta(minutes=1)


@pytest.fixture
def run_times():
    return []


@pytest.fixture
def job(run_times):
    async def record_run_time(_db_session, context):
        run_times.append(context.clock())

    return Job(record_run_time, INTERVAL)


async def test_job_runs_once_when_workers_start_it_together(job, context, run_times):
    await asyncio.gather(*(run_job(job, context) for _ in range(4)))

    assert len(run_times) == 1


@pytest.mark.parametrize(("elapsed_seconds", "expected_run_count"), [(59, 1), (60, 2)])
async def test_job_runs_once_per_interval(
    job, context, run_times, clock, elapsed_seconds, expected_run_count
):
    await run_job(job, context)
    clock.advance_time(seconds=elapsed_seconds)

    await run_job(job, context)

    assert len(run_times) == expected_run_count


async def test_failed_job_is_not_recorded_as_run(context, factory):
    async def raise_error(_db_session, _context):
        raise RuntimeError("job failed")

    with pytest.raises(RuntimeError, match="job failed"):
        await run_job(Job(raise_error, INTERVAL), context)

    assert await factory.list_records(JobRun) == []


async def test_two_server_processes_confirm_a_deletion_once(
    start_server, account_client, account, factory, inbox
):
    async def have_all_jobs_run():
        return len(await factory.list_records(JobRun)) == len(ALL_JOBS)

    await account_client.post("/deletion")

    await asyncio.gather(start_server(), start_server())
    await wait_until(have_all_jobs_run)

    assert (await factory.get_record(DeletionRequest)).status == "done"
    assert len(inbox.list_messages(account.email)) == 1
