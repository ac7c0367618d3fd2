import pytest

from hushblock.audit.models import AuditEntry
from hushblock.events.topics import build_device_topic
from hushblock.releases.models import ReleaseCommand
from tests.events.helpers import capture_topics
from tests.lock_sessions.helpers import add_minutes
from tests.releases.helpers import acknowledge_releases, list_pending_releases, release_all_locks
from tests.support.responses import get_error


@pytest.fixture
async def second_lock_session(factory, organisation):
    """Another member's lock on another block."""
    device = await factory.create_device(await factory.create_member(organisation))
    return await factory.create_lock_session(device, await factory.create_block(organisation))


async def get_released_ids(factory):
    return {command.lock_session_id for command in await factory.list_records(ReleaseCommand)}


async def get_progress(client, release_response):
    return await client.get(f"/admin/bulk-releases/{release_response.json()['id']}")


async def test_organisation_scope_releases_every_lock(
    admin_client, factory, lock_session, second_lock_session
):
    await release_all_locks(admin_client)

    assert await get_released_ids(factory) == {lock_session.id, second_lock_session.id}


async def test_block_scope_releases_only_that_block(
    admin_client, factory, block, lock_session, second_lock_session
):
    await release_all_locks(admin_client, blockId=block.id)

    assert await get_released_ids(factory) == {lock_session.id}


async def test_roster_scope_releases_only_that_roster(
    staff_client, factory, organisation, staff, member, lock_session, second_lock_session
):
    roster = await factory.create_roster(organisation, emails=[member.email], staff=[staff])

    await release_all_locks(staff_client, rosterId=roster.id)

    assert await get_released_ids(factory) == {lock_session.id}


async def test_release_stays_pending_after_its_roster_is_deleted(
    admin_client, factory, organisation, member, lock_session
):
    roster = await factory.create_roster(organisation, emails=[member.email])
    await release_all_locks(admin_client, rosterId=roster.id)

    (await admin_client.delete(f"/admin/rosters/{roster.id}")).raise_for_status()

    assert await get_released_ids(factory) == {lock_session.id}


async def test_other_organisations_stay_locked(other_admin_client, factory, lock_session):
    await release_all_locks(other_admin_client)

    assert await get_released_ids(factory) == set()


async def test_lock_from_a_phone_with_a_fast_clock_is_released(
    admin_client, factory, device, block
):
    future_lock_session = await factory.create_lock_session(
        device, block, started_at=add_minutes(90)
    )

    await release_all_locks(admin_client)

    assert await get_released_ids(factory) == {future_lock_session.id}


async def test_each_released_phone_is_notified(
    admin_client, database_url, lock_session, second_lock_session
):
    async with capture_topics(database_url) as topics:
        await release_all_locks(admin_client)

    assert build_device_topic(lock_session.member_id, lock_session.device_id) in topics
    assert (
        build_device_topic(second_lock_session.member_id, second_lock_session.device_id) in topics
    )


async def test_bulk_release_is_audited_with_its_scope(admin_client, factory, block, lock_session):
    await release_all_locks(admin_client, blockId=block.id)

    entry = await factory.get_record(AuditEntry, action="all_locks_released")
    assert entry.details == {"blockLabel": block.label, "lockCount": 1}


async def test_staff_cannot_release_without_a_roster(staff_client, block):
    response = await release_all_locks(staff_client, blockId=block.id)

    assert get_error(response) == (403, "role_required")


async def test_staff_cannot_release_another_roster(staff_client, factory, organisation):
    roster = await factory.create_roster(organisation)

    assert (await release_all_locks(staff_client, rosterId=roster.id)).status_code == 404


async def test_block_of_another_organisation_is_not_found(other_admin_client, block):
    assert (await release_all_locks(other_admin_client, blockId=block.id)).status_code == 404


async def test_progress_counts_the_locks_that_have_ended(
    admin_client, device_client, lock_session, second_lock_session
):
    release_response = await release_all_locks(admin_client)

    await acknowledge_releases(device_client, await list_pending_releases(device_client))

    progress = (await get_progress(admin_client, release_response)).json()
    assert (progress["endedCount"], progress["lockCount"]) == (1, 2)


async def test_overlapping_bulk_releases_each_track_the_lock(admin_client, lock_session):
    responses = [await release_all_locks(admin_client) for _ in range(2)]

    progresses = [(await get_progress(admin_client, response)).json() for response in responses]

    assert [progress["lockCount"] for progress in progresses] == [1, 1]


async def test_staff_cannot_read_the_progress_of_another_release(admin_client, staff_client):
    release_response = await release_all_locks(admin_client)

    assert (await get_progress(staff_client, release_response)).status_code == 404
