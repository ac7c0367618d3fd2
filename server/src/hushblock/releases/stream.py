from collections.abc import AsyncIterator

from sse_starlette import ServerSentEvent

from hushblock.auth.caller import Caller
from hushblock.events.broker import EventBroker
from hushblock.events.topics import build_device_topic

MAX_STREAMS_PER_DEVICE = 2


async def generate_release_events(
    broker: EventBroker, caller: Caller
) -> AsyncIterator[ServerSentEvent]:
    if caller.device_id is None:
        raise ValueError("caller.device_id must be set")
    topic = build_device_topic(caller.member_id, caller.device_id)
    with broker.open_subscription(topic, MAX_STREAMS_PER_DEVICE) as subscription:
        # Some proxies withhold the response headers until the body starts.
        yield ServerSentEvent(comment="connected")
        async for _ in subscription:
            yield ServerSentEvent(event="release", data="{}")
