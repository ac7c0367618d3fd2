import pytest

from hushblock.events.topics import build_live_locks_topic
from hushblock.lock_sessions.estimated_ends import close_overdue_sessions
from hushblock.lock_sessions.models import LockSession
from tests.events.helpers import capture_topics
from tests.lock_sessions.helpers import add_end, add_minutes, build_upload, sync_uploads
from tests.releases.helpers import list_pending_releases

DEADLINE = add_minutes(60)


@pytest.fixture
def run_job_at(run_job_function, clock):
    async def run_with_time(now):
        clock.now = now
        await run_job_function(close_overdue_sessions)

    return run_with_time


@pytest.fixture
async def upload(device_client, device, block):
    active_upload = build_upload(device, block, scheduledEndAt=DEADLINE)
    await sync_uploads(device_client, active_upload)
    return active_upload


@pytest.mark.parametrize(
    ("scheduled_end_at", "expected_end"),
    [
        (DEADLINE, (DEADLINE, "schedule")),
        (None, (add_minutes(720), "timeout")),
        (add_minutes(725), (add_minutes(720), "timeout")),
    ],
)
async def test_overdue_session_ends_at_its_deadline(
    run_job_at, factory, device, block, scheduled_end_at, expected_end
):
    await factory.create_lock_session(device, block, scheduled_end_at=scheduled_end_at)

    await run_job_at(add_minutes(800))

    lock_session = await factory.get_record(LockSession, is_end_estimated=True)
    assert (lock_session.ended_at, lock_session.end_reason) == expected_end


async def test_session_stays_active_before_its_deadline(run_job_at, factory, upload):
    await run_job_at(add_minutes(59))

    assert (await factory.get_record(LockSession)).ended_at is None


async def test_session_dated_in_the_future_closes_twelve_hours_after_its_upload(
    run_job_at, device_client, factory, device, block
):
    await sync_uploads(device_client, build_upload(device, block, startedAt="2035-01-01T09:00:00Z"))

    await run_job_at(add_minutes(720))

    assert (await factory.get_record(LockSession)).end_reason == "timeout"


async def test_closing_a_session_notifies_the_panel(run_job_at, database_url, organisation, upload):
    async with capture_topics(database_url) as topics:
        await run_job_at(DEADLINE)

    assert topics == [build_live_locks_topic(organisation.id)]


async def test_reported_end_replaces_the_estimate(run_job_at, device_client, factory, upload):
    await run_job_at(DEADLINE)

    await sync_uploads(device_client, add_end(upload, add_minutes(10)))

    lock_session = await factory.get_record(LockSession, is_end_estimated=False)
    assert (lock_session.ended_at, lock_session.end_reason) == (add_minutes(10), "tap")


async def test_active_upload_reopens_an_estimated_end(run_job_at, device_client, factory, upload):
    await run_job_at(DEADLINE)

    await sync_uploads(device_client, upload)

    assert (await factory.get_record(LockSession)).ended_at is None


@pytest.mark.parametrize(("job_minute", "expected_end"), [(94, None), (96, DEADLINE)])
async def test_poll_reopens_an_estimated_end_for_thirty_minutes(
    run_job_at, device_client, factory, upload, job_minute, expected_end
):
    await run_job_at(add_minutes(65))
    await list_pending_releases(device_client, activeSessionId=upload["id"])

    await run_job_at(add_minutes(job_minute))

    assert (await factory.get_record(LockSession)).ended_at == expected_end


async def test_poll_before_the_deadline_does_not_postpone_the_end(
    run_job_at, device_client, factory, upload, clock
):
    clock.now = add_minutes(59)
    await list_pending_releases(device_client, activeSessionId=upload["id"])

    await run_job_at(DEADLINE)

    assert (await factory.get_record(LockSession)).ended_at == DEADLINE


async def test_poll_does_not_reopen_a_reported_end(device_client, factory, upload):
    await sync_uploads(device_client, add_end(upload, add_minutes(10)))

    await list_pending_releases(device_client, activeSessionId=upload["id"])

    assert (await factory.get_record(LockSession)).ended_at == add_minutes(10)


async def test_poll_by_another_member_does_not_reopen(run_job_at, staff_client, factory, upload):
    await run_job_at(DEADLINE)

    await list_pending_releases(staff_client, activeSessionId=upload["id"])

    assert (await factory.get_record(LockSession)).ended_at == DEADLINE
