import asyncio
from contextlib import asynccontextmanager

import asyncpg
import psycopg

from hushblock.events.topics import EVENT_CHANNEL
from tests.support.polling import wait_until

EVENT_TIMEOUT_SECONDS = 15
SENTINEL_TOPIC = "sentinel"


@asynccontextmanager
async def capture_topics(database_url):
    """Yield a list that, on exit, holds every topic published within the block."""
    topics = []
    connection = await asyncpg.connect(database_url)
    try:
        await connection.add_listener(EVENT_CHANNEL, lambda *values: topics.append(values[-1]))
        yield topics
        # Notifications arrive in commit order, so the sentinel is the last one.
        await connection.execute("SELECT pg_notify($1, $2)", EVENT_CHANNEL, SENTINEL_TOPIC)
        await wait_until(lambda: SENTINEL_TOPIC in topics)
        topics.remove(SENTINEL_TOPIC)
    finally:
        await connection.close()


@asynccontextmanager
async def open_stream(client, path="/releases/stream"):
    """Yield the stream's lines. `client` needs a server process: ASGITransport does not stream."""
    async with client.stream("GET", path) as response:
        yield response.raise_for_status().aiter_lines()


async def read_event_name(lines):
    """Return the next event's name, or None if the server closes the stream."""
    async with asyncio.timeout(EVENT_TIMEOUT_SECONDS):
        async for line in lines:
            if line.startswith("event: "):
                return line.removeprefix("event: ")
    return None


def has_listener_connection(database_url, application_name):
    with psycopg.connect(database_url) as connection:
        rows = connection.execute(
            "SELECT pid FROM pg_stat_activity "
            "WHERE application_name = %s AND state = 'idle' AND starts_with(query, 'LISTEN')",
            [application_name],
        )
        return rows.rowcount > 0
