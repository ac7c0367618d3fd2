import asyncio

from hushblock.events.broker import EventBroker


async def has_pending_event(subscription):
    """A zero timeout fires only if reading the next event would block."""
    try:
        async with asyncio.timeout(0):
            await anext(aiter(subscription))
    except TimeoutError:
        return False
    return True


async def test_event_reaches_only_its_own_topic():
    broker = EventBroker()
    with broker.open_subscription("a", 1) as first, broker.open_subscription("b", 1) as second:
        broker.notify_topic("a")

        assert await has_pending_event(first)
        assert not await has_pending_event(second)


async def test_unconsumed_events_merge_into_one():
    broker = EventBroker()
    with broker.open_subscription("a", 1) as subscription:
        broker.notify_topic("a")
        broker.notify_topic("a")

        assert await has_pending_event(subscription)
        assert not await has_pending_event(subscription)


async def test_subscription_beyond_the_limit_replaces_the_oldest():
    broker = EventBroker()
    with broker.open_subscription("a", 1) as oldest, broker.open_subscription("a", 1) as newest:
        broker.notify_topic("a")

        assert [event async for event in oldest] == []
        assert await has_pending_event(newest)


async def test_closed_subscription_receives_nothing():
    broker = EventBroker()
    with broker.open_subscription("a", 1) as subscription:
        pass

    broker.notify_all_topics()

    assert not await has_pending_event(subscription)
