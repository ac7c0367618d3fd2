"""Event streams of real server processes."""

import asyncio
import time
from contextlib import AsyncExitStack
from uuid import uuid4

import pytest
from httpx import URL

from hushblock.live_locks.stream import MIN_EVENT_INTERVAL_SECONDS
from hushblock.releases.stream import MAX_STREAMS_PER_DEVICE
from tests.events.helpers import has_listener_connection, open_stream, read_event_name
from tests.lock_sessions.helpers import build_upload, sync_uploads
from tests.releases.helpers import list_pending_releases, release_lock_session
from tests.support.database import terminate_connections
from tests.support.polling import wait_until

PANEL_STREAM_PATH = "/admin/live-locks/stream"


@pytest.fixture
async def server(start_server, database_url):
    """A listener that connects sends an event to every open stream, so this waits for it."""
    application_name = uuid4().hex
    server_database_url = URL(database_url).copy_set_param("application_name", application_name)
    server = await start_server(DATABASE_URL=str(server_database_url), DATABASE_POOL_SIZE="2")
    await wait_until(lambda: has_listener_connection(database_url, application_name))
    return server


@pytest.fixture
async def phone_client(server, create_client, factory, device):
    return create_client(await factory.create_device_token(device), server=server)


async def test_release_on_one_worker_reaches_a_stream_on_another(
    phone_client, start_server, create_member_client, factory, admin, device, block
):
    second_worker_client = await create_member_client(admin, server=await start_server())
    lock_session = await factory.create_lock_session(device, block)

    async with open_stream(phone_client) as lines:
        await release_lock_session(second_worker_client, lock_session.id)

        assert await read_event_name(lines) == "release"


async def test_two_streams_do_not_exhaust_a_pool_of_two_connections(phone_client):
    async with open_stream(phone_client), open_stream(phone_client):
        assert await list_pending_releases(phone_client) == []


async def test_stream_beyond_the_device_limit_closes_the_oldest(phone_client):
    async with open_stream(phone_client) as oldest_lines, AsyncExitStack() as exit_stack:
        for _ in range(MAX_STREAMS_PER_DEVICE):
            await exit_stack.enter_async_context(open_stream(phone_client))

        assert await read_event_name(oldest_lines) is None


async def test_database_reconnect_makes_the_phone_refetch(phone_client, database_url):
    async with open_stream(phone_client) as lines:
        await terminate_connections(database_url)

        assert await read_event_name(lines) == "release"


async def test_stream_delivers_releases_after_a_database_reconnect(
    phone_client, admin_client, database_url, factory, device, block
):
    lock_session = await factory.create_lock_session(device, block)
    async with open_stream(phone_client) as lines:
        await terminate_connections(database_url)
        await read_event_name(lines)

        (await release_lock_session(admin_client, lock_session.id)).raise_for_status()

        assert await read_event_name(lines) == "release"


async def test_shutdown_closes_open_streams(server, phone_client):
    async with open_stream(phone_client) as lines:
        server.process.terminate()

        assert await read_event_name(lines) is None


async def test_uploads_reach_the_panel_at_most_once_a_second(
    server, create_member_client, member_client, admin, device, block
):
    panel_client = await create_member_client(admin, server=server)
    uploads = [build_upload(device, block) for _ in range(10)]
    connect_time = time.monotonic()
    async with open_stream(panel_client, PANEL_STREAM_PATH) as lines:
        await read_event_name(lines)

        await asyncio.gather(*(sync_uploads(member_client, upload) for upload in uploads))

        assert await read_event_name(lines) == "change"
        assert time.monotonic() - connect_time >= MIN_EVENT_INTERVAL_SECONDS
