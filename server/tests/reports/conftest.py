from datetime import datetime

import pytest


@pytest.fixture
def create_session(factory, device, block):
    """Create a session from ISO 8601 times. Without `end`, it is active."""

    async def create_between(start, end=None, *, device=device, block=block, **overrides):
        return await factory.create_lock_session(
            device,
            block,
            started_at=datetime.fromisoformat(start),
            ended_at=end and datetime.fromisoformat(end),
            **overrides,
        )

    return create_between
