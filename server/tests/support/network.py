import asyncio
import inspect
import socket

LOOPBACK_HOST = "127.0.0.1"
POLL_INTERVAL_SECONDS = 0.02


def find_free_port():
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return listener.getsockname()[1]


async def wait_until(predicate, timeout_seconds=30):
    """Poll a synchronous or asynchronous `predicate` for a change made by another process."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            result = predicate()
            if inspect.isawaitable(result):
                result = await result
            if result:
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
