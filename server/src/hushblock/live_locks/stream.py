import asyncio
from collections.abc import AsyncIterator
from uuid import UUID

from sse_starlette import ServerSentEvent

from hushblock.events.broker import EventBroker
from hushblock.events.topics import build_live_locks_topic

MAX_STREAMS_PER_ORGANISATION = 1000
MIN_EVENT_INTERVAL_SECONDS = 1


async def generate_change_events(
    broker: EventBroker, organisation_id: UUID
) -> AsyncIterator[ServerSentEvent]:
    topic = build_live_locks_topic(organisation_id)
    with broker.open_subscription(topic, MAX_STREAMS_PER_ORGANISATION) as subscription:
        # The first event covers whatever changed while the panel was disconnected.
        subscription.deliver_event()
        async for _ in subscription:
            yield ServerSentEvent(event="change", data="{}")
            await asyncio.sleep(MIN_EVENT_INTERVAL_SECONDS)


def create_ping_event() -> ServerSentEvent:
    """A named event, because a browser's EventSource does not expose comments."""
    return ServerSentEvent(event="ping", data="{}")
