"""A lock that the server first learns of after a bulk release."""

import asyncio

import pytest
from sqlalchemy import text

from hushblock.auth.caller import Caller
from hushblock.events.topics import build_device_topic
from hushblock.lock_sessions.schemas import LockSessionUpload
from hushblock.lock_sessions.sync import sync_lock_sessions
from hushblock.releases.models import ReleaseCommand
from tests.events.helpers import capture_topics
from tests.lock_sessions.helpers import add_minutes, build_upload, sync_uploads
from tests.releases.helpers import list_released_session_ids, release_all_locks
from tests.support.polling import wait_until

COUNT_BLOCKED_TRANSACTIONS = text(
    "SELECT count(*) FROM pg_locks "
    "WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


@pytest.fixture
def earlier_upload(device, block):
    return build_upload(device, block, startedAt=add_minutes(-10))


async def test_lock_started_before_the_release_is_released_once(
    admin_client, device_client, earlier_upload
):
    await release_all_locks(admin_client)

    await sync_uploads(device_client, earlier_upload)
    await sync_uploads(device_client, earlier_upload)

    assert await list_released_session_ids(device_client) == [earlier_upload["id"]]


async def test_phone_is_notified_after_its_late_upload(
    admin_client, device_client, database_url, device, earlier_upload
):
    await release_all_locks(admin_client)

    async with capture_topics(database_url) as topics:
        await sync_uploads(device_client, earlier_upload)

    assert build_device_topic(device.member_id, device.id) in topics


async def test_lock_started_after_the_release_stays(admin_client, device_client, device, block):
    await release_all_locks(admin_client)

    await sync_uploads(device_client, build_upload(device, block, startedAt=add_minutes(1)))

    assert await list_released_session_ids(device_client) == []


async def test_lock_outside_the_released_roster_stays(
    admin_client, device_client, factory, organisation, admin, earlier_upload
):
    roster = await factory.create_roster(organisation, emails=[admin.email])
    await release_all_locks(admin_client, rosterId=roster.id)

    await sync_uploads(device_client, earlier_upload)

    assert await list_released_session_ids(device_client) == []


async def test_lock_outside_the_released_block_stays(
    admin_client, device_client, factory, organisation, earlier_upload
):
    other_block = await factory.create_block(organisation, label="Gym")
    await release_all_locks(admin_client, blockId=other_block.id)

    await sync_uploads(device_client, earlier_upload)

    assert await list_released_session_ids(device_client) == []


async def test_lock_reopened_by_a_poll_is_released(
    admin_client, device_client, factory, device, block
):
    closed_lock_session = await factory.create_lock_session(
        device, block, started_at=add_minutes(-60), ended_at=add_minutes(-5), is_end_estimated=True
    )
    await release_all_locks(admin_client)

    released_ids = await list_released_session_ids(
        device_client, activeSessionId=closed_lock_session.id
    )

    assert released_ids == [closed_lock_session.id]


async def test_uploads_concurrent_with_the_release_are_all_released(
    admin_client, create_client, factory, organisation, block
):
    requests = []
    for _ in range(20):
        device = await factory.create_device(await factory.create_member(organisation))
        client = create_client(await factory.create_device_token(device))
        requests.append(
            sync_uploads(client, build_upload(device, block, startedAt=add_minutes(-1)))
        )
    requests.insert(10, release_all_locks(admin_client))

    await asyncio.gather(*requests)

    assert len(await factory.list_records(ReleaseCommand)) == 20


async def test_release_waits_for_an_uncommitted_upload(
    admin_client, device_client, context, member, earlier_upload
):
    caller = Caller(member.id, member.organisation_id, member.role, removed_at=None)
    uploads = [LockSessionUpload(**earlier_upload)]

    async with context.session_factory.begin() as db_session:
        await sync_lock_sessions(db_session, caller, uploads, context.clock())
        release_request = asyncio.create_task(release_all_locks(admin_client))
        await wait_until(lambda: db_session.scalar(COUNT_BLOCKED_TRANSACTIONS))
    await release_request

    assert await list_released_session_ids(device_client) == [earlier_upload["id"]]
