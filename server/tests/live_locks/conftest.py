import pytest

from tests.lock_sessions.helpers import add_minutes
from tests.support.clock import NOW


@pytest.fixture
def create_lock(factory, organisation, block):
    """Create the member `<name>@example.com`, locked for a lesson from 08:20 to 09:20."""

    async def create_for_name(name, *, lock_block=block, last_seen_at=NOW, **overrides):
        member = await factory.create_member(
            organisation, email=f"{name.lower()}@example.com", display_name=name
        )
        device = await factory.create_device(member, last_seen_at=last_seen_at)
        lesson = {"started_at": add_minutes(-40), "scheduled_end_at": add_minutes(20)}
        return await factory.create_lock_session(device, lock_block, **lesson | overrides)

    return create_for_name
