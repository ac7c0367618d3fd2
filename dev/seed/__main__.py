"""Adds the sample school and family to an empty database: `python -m dev.seed TIMEZONE`."""

import asyncio
import sys
from datetime import UTC, datetime
from random import Random
from zoneinfo import ZoneInfo

from dev.seed.family import seed_family
from dev.seed.records import SeedContext
from dev.seed.school import seed_school
from sqlmodel import select

from hushblock.database import create_engine, create_session_factory
from hushblock.metadata import load_metadata
from hushblock.organisations.models import Organisation
from hushblock.settings import DatabaseSettings

RANDOM_SEED = 1


async def main(timezone: str) -> None:
    load_metadata()
    engine = create_engine(DatabaseSettings())
    async with create_session_factory(engine).begin() as db_session:
        existing_organisations = await db_session.exec(select(Organisation).limit(1))
        if existing_organisations.first() is None:
            context = SeedContext(
                db_session, datetime.now(UTC), ZoneInfo(timezone), Random(RANDOM_SEED)
            )
            await seed_school(context)
            await seed_family(context)
    await engine.dispose()


asyncio.run(main(sys.argv[1]))
