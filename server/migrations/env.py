import asyncio
import logging

from alembic import context
from sqlalchemy import Connection

from hushblock.database import create_engine
from hushblock.metadata import load_metadata
from hushblock.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=load_metadata())
    with context.begin_transaction():
        context.run_migrations()


async def main() -> None:
    engine = create_engine(DatabaseSettings())
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


logging.basicConfig(format="%(message)s")
logging.getLogger("alembic.runtime.migration").setLevel(logging.INFO)
asyncio.run(main())
