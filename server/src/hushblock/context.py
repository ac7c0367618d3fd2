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


def create_context(settings: Settings, clock: Clock) -> AppContext:
    engine = create_engine(settings)
    return AppContext(settings, clock, engine, create_session_factory(engine))
