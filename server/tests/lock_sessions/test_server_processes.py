"""Uploads and jobs on real server processes."""

import asyncio
from datetime import timedelta

import httpx
import pytest

from hushblock.events.topics import build_live_locks_topic
from hushblock.lock_sessions.models import LockSession
from tests.events.helpers import capture_topics
from tests.lock_sessions.helpers import build_upload, post_uploads
from tests.support.database import terminate_connections
from tests.support.polling import wait_until

UPLOADER_COUNT = 4
UPLOADS_PER_PHASE = 20


async def restart_server(server, _database_url):
    await server.kill_process()
    await server.start_process()


async def drop_database_connections(_server, database_url):
    await terminate_connections(database_url)


async def try_upload(client, upload):
    try:
        return (await post_uploads(client, upload)).is_success
    except httpx.TransportError:
        return False


@pytest.mark.parametrize("inject_fault", [restart_server, drop_database_connections])
async def test_fault_loses_no_acknowledged_session(
    start_server, create_client, database_url, factory, device, block, clock, inject_fault
):
    server = await start_server()
    client = create_client(await factory.create_device_token(device), server=server)
    acknowledged_ids = []
    stopped = asyncio.Event()

    async def upload_with_retries():
        upload = build_upload(device, block, startedAt=clock.now)
        await wait_until(lambda: try_upload(client, upload))
        acknowledged_ids.append(upload["id"])

    async def upload_until_stopped():
        while not stopped.is_set():
            await upload_with_retries()

    async with asyncio.TaskGroup() as uploaders:
        for _ in range(UPLOADER_COUNT):
            uploaders.create_task(upload_until_stopped())
        await wait_until(lambda: len(acknowledged_ids) >= UPLOADS_PER_PHASE)
        await inject_fault(server, database_url)
        expected_count = len(acknowledged_ids) + UPLOADS_PER_PHASE
        await wait_until(lambda: len(acknowledged_ids) >= expected_count)
        stopped.set()

    stored_ids = [lock_session.id for lock_session in await factory.list_records(LockSession)]
    assert sorted(stored_ids) == sorted(acknowledged_ids)


async def test_two_workers_close_an_overdue_session_once(
    start_server, database_url, factory, device, block, clock
):
    await factory.create_lock_session(device, block, started_at=clock.now - timedelta(days=1))

    async with capture_topics(database_url) as topics:
        await asyncio.gather(start_server(), start_server())
        await wait_until(lambda: factory.list_records(LockSession, is_end_estimated=True))

    assert topics == [build_live_locks_topic(block.organisation_id)]
