"""Delivers events to the streams that are open in this worker."""

import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import contextmanager


class Subscription:
    """An async iterable of content-free events. Unconsumed events merge into one."""

    def __init__(self) -> None:
        self._has_event = asyncio.Event()
        self._is_closed = False

    def deliver_event(self) -> None:
        self._has_event.set()

    def stop_iteration(self) -> None:
        self._is_closed = True
        self._has_event.set()

    async def __aiter__(self) -> AsyncIterator[None]:
        while True:
            await self._has_event.wait()
            if self._is_closed:
                return
            self._has_event.clear()
            yield


class EventBroker:
    def __init__(self) -> None:
        self._subscriptions_by_topic: dict[str, list[Subscription]] = {}

    @contextmanager
    def open_subscription(self, topic: str, max_subscription_count: int) -> Iterator[Subscription]:
        """Subscribe to `topic`, ending its oldest subscriptions beyond `max_subscription_count`.

        The newest is kept, because the server cannot tell a live connection from one that a
        phone abandoned when it changed network.
        """
        subscription = Subscription()
        subscriptions = self._subscriptions_by_topic.setdefault(topic, [])
        subscriptions.append(subscription)
        for evicted_subscription in subscriptions[:-max_subscription_count]:
            evicted_subscription.stop_iteration()
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_topic[topic]

    def notify_topic(self, topic: str) -> None:
        for subscription in self._subscriptions_by_topic.get(topic, []):
            subscription.deliver_event()

    def notify_all_topics(self) -> None:
        for topic in self._subscriptions_by_topic:
            self.notify_topic(topic)
