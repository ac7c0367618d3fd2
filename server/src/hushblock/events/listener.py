"""Feeds a worker's event broker from one dedicated LISTEN connection."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import asyncpg

from hushblock.events.broker import EventBroker
from hushblock.events.topics import EVENT_CHANNEL

CONNECTION_TIMEOUT_SECONDS = 5
HEALTH_CHECK_INTERVAL_SECONDS = 15
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


@asynccontextmanager
async def run_event_broker(database_url: str) -> AsyncIterator[EventBroker]:
    broker = EventBroker()
    listener_task = asyncio.create_task(listen_with_reconnect(database_url, broker))
    try:
        yield broker
    finally:
        listener_task.cancel()
        await asyncio.wait([listener_task])


async def listen_with_reconnect(database_url: str, broker: EventBroker) -> None:
    while True:
        try:
            await listen_until_disconnected(database_url, broker)
        # No failure may end this task: every stream in the worker would stay silent.
        except Exception as error:
            logger.warning("Event listener is reconnecting after %r", error)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def listen_until_disconnected(database_url: str, broker: EventBroker) -> None:
    connection = await asyncpg.connect(
        database_url, timeout=CONNECTION_TIMEOUT_SECONDS, command_timeout=CONNECTION_TIMEOUT_SECONDS
    )
    disconnected = asyncio.Event()
    connection.add_termination_listener(lambda _connection: disconnected.set())
    try:
        await connection.add_listener(
            EVENT_CHANNEL,
            lambda _connection, _process_id, _channel, topic: broker.notify_topic(str(topic)),
        )
        # PostgreSQL does not replay the notifications sent while there was no listener.
        broker.notify_all_topics()
        while True:
            with suppress(TimeoutError):
                await asyncio.wait_for(disconnected.wait(), HEALTH_CHECK_INTERVAL_SECONDS)
            # Raises on a closed connection, and also detects a half-open one.
            await connection.execute("SELECT 1")
    finally:
        connection.terminate()
