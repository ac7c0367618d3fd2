import asyncio

from tests.releases.helpers import acknowledge_releases, list_pending_releases

PHONE_COUNT = 100


async def test_acknowledgements_do_not_overtake_waiting_polls(member_client):
    completed_requests = []

    async def poll_and_acknowledge():
        releases = await list_pending_releases(member_client)
        completed_requests.append("poll")
        await acknowledge_releases(member_client, releases)
        completed_requests.append("acknowledge")

    await asyncio.gather(*(poll_and_acknowledge() for _ in range(PHONE_COUNT)))

    # Admitted requests run concurrently, so only the start of the second half may be mixed.
    assert "poll" not in completed_requests[-PHONE_COUNT // 2 :]
