"""Publishes events to every worker. PostgreSQL delivers them when the transaction commits."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Text, bindparam, func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.events.topics import EVENT_CHANNEL, build_live_locks_topic

_NOTIFY_TOPICS = select(
    func.pg_notify(EVENT_CHANNEL, func.unnest(bindparam("topics", type_=ARRAY(Text))))
)


async def publish_events(db_session: AsyncSession, topics: Sequence[str]) -> None:
    await db_session.exec(_NOTIFY_TOPICS, params={"topics": topics})


async def publish_live_locks_change(db_session: AsyncSession, organisation_id: UUID) -> None:
    await publish_events(db_session, [build_live_locks_topic(organisation_id)])
