from functools import partial

import asyncpg
from sqlalchemy import SelectBase, event
from sqlalchemy.engine import AdaptedConnection
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5

SessionFactory = async_sessionmaker[AsyncSession]


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    engine = create_async_engine(
        "postgresql+asyncpg://",
        # asyncpg parses the URL itself, so libpq parameters such as sslmode work.
        async_creator=partial(
            asyncpg.connect,
            settings.database_url,
            timeout=CONNECT_TIMEOUT_SECONDS,
            # JIT compilation pays off only for queries that run much longer than ours.
            server_settings={"jit": "off"},
        ),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkout", reject_closed_connection)
    return engine


def reject_closed_connection(connection: AdaptedConnection, *_: object) -> None:
    """Make the pool replace a connection that PostgreSQL has closed.

    asyncpg detects a closed socket by itself, so this needs no round trip, unlike `pool_pre_ping`.
    """
    if connection.driver_connection.is_closed():
        raise DisconnectionError("the pooled connection is closed")


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)


async def has_rows(db_session: AsyncSession, statement: SelectBase) -> bool:
    return (await db_session.exec(select(statement.exists()))).one()
