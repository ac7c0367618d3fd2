from datetime import datetime

import pytest


@pytest.fixture
def create_lock_session(factory, device, block):
    """Create a session from ISO 8601 times. Without `end`, it is active."""

    async def create_between(start, end=None, *, device=device, block=block, **overrides):
        return await factory.create_lock_session(
            device,
            block,
            started_at=datetime.fromisoformat(start),
            ended_at=datetime.fromisoformat(end) if end else None,
            **overrides,
        )

    return create_between
