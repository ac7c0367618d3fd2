from typing import Annotated

from fastapi import Depends, Request

from hushblock.events.broker import EventBroker

# Shorter than the idle timeout of common proxies and mobile networks.
PING_INTERVAL_SECONDS = 25


async def get_event_broker(request: Request) -> EventBroker:
    event_broker: EventBroker = request.app.state.event_broker
    return event_broker


CurrentEventBroker = Annotated[EventBroker, Depends(get_event_broker)]
