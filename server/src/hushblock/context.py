import asyncio
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine

from hushblock.clock import Clock
from hushblock.database import SessionFactory, create_engine, create_session_factory
from hushblock.settings import Settings


@dataclass(frozen=True)
class AppContext:
    """The resources that one worker's requests and jobs share. Stored as `app.state.context`."""

    settings: Settings
    clock: Clock
    engine: AsyncEngine
    session_factory: SessionFactory
    phone_request_semaphore: asyncio.Semaphore


def create_context(settings: Settings, clock: Clock) -> AppContext:
    engine = create_engine(settings)
    # The other half of the pool stays available to the panel during a burst of phone requests.
    phone_request_semaphore = asyncio.Semaphore(settings.database_pool_size // 2)
    return AppContext(
        settings, clock, engine, create_session_factory(engine), phone_request_semaphore
    )
