import asyncio
from dataclasses import replace

import pytest

from tests.releases.helpers import acknowledge_releases, list_pending_releases

PHONE_COUNT = 100


@pytest.fixture(autouse=True)
def admit_one_request_at_a_time(app, context):
    """Requests then complete in their order of admission."""
    app.state.context = replace(context, phone_request_semaphore=asyncio.Semaphore(1))
    yield
    app.state.context = context


async def test_acknowledgements_do_not_overtake_waiting_polls(member_client):
    completed_requests = []

    async def poll_and_acknowledge():
        releases = await list_pending_releases(member_client)
        completed_requests.append("poll")
        await acknowledge_releases(member_client, releases)
        completed_requests.append("acknowledge")

    await asyncio.gather(*(poll_and_acknowledge() for _ in range(PHONE_COUNT)))

    assert completed_requests == ["poll"] * PHONE_COUNT + ["acknowledge"] * PHONE_COUNT
