import pytest


@pytest.fixture
async def lock_session(factory, device, block):
    return await factory.create_lock_session(device, block)
