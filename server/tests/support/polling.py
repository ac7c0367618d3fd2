import asyncio
import inspect

POLL_INTERVAL_SECONDS = 0.02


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
