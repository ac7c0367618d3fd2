"""Publishes events to every worker. PostgreSQL delivers them when the transaction commits."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Text, bindparam, func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.events.topics import EVENT_CHANNEL, build_device_topic, build_live_locks_topic

NOTIFY_TOPICS = select(
    func.pg_notify(EVENT_CHANNEL, func.unnest(bindparam("topics", type_=ARRAY(Text))))
)


async def publish_events(db_session: AsyncSession, topics: Iterable[str]) -> None:
    await db_session.exec(NOTIFY_TOPICS, params={"topics": list(topics)})


async def publish_live_locks_change(db_session: AsyncSession, organisation_id: UUID) -> None:
    await publish_events(db_session, [build_live_locks_topic(organisation_id)])


async def publish_releases(
    db_session: AsyncSession, organisation_id: UUID, device_keys: Iterable[Sequence[UUID]]
) -> None:
    """Notify the organisation's panels and each `(member_id, device_id)` in `device_keys`."""
    device_topics = [build_device_topic(*device_key) for device_key in device_keys]
    await publish_events(db_session, [*device_topics, build_live_locks_topic(organisation_id)])
