import asyncio

from hushblock.audit.models import AuditEntry
from hushblock.events.topics import build_device_topic, build_live_locks_topic
from hushblock.releases.models import ReleaseCommand
from tests.events.helpers import capture_topics
from tests.releases.helpers import list_released_session_ids, release_lock_session
from tests.support.responses import get_error


async def test_release_becomes_pending_for_the_phone(admin_client, device_client, lock_session):
    await release_lock_session(admin_client, lock_session.id)

    assert await list_released_session_ids(device_client) == [lock_session.id]


async def test_release_notifies_the_phone_and_the_panel(admin_client, database_url, lock_session):
    async with capture_topics(database_url) as topics:
        await release_lock_session(admin_client, lock_session.id)

    assert topics == [
        build_device_topic(lock_session.member_id, lock_session.device_id),
        build_live_locks_topic(lock_session.organisation_id),
    ]


async def test_release_is_audited(admin_client, factory, admin, member, lock_session):
    await release_lock_session(admin_client, lock_session.id)

    entry = await factory.get_record(AuditEntry, action="lock_released")
    assert (entry.actor_id, entry.target_member_id) == (admin.id, member.id)


async def test_concurrent_releases_take_effect_once(admin_client, factory, lock_session):
    responses = await asyncio.gather(
        *(release_lock_session(admin_client, lock_session.id) for _ in range(5))
    )

    assert {response.status_code for response in responses} == {204}
    assert len(await factory.list_records(ReleaseCommand)) == 1
    assert len(await factory.list_records(AuditEntry)) == 1


async def test_ended_lock_cannot_be_released(admin_client, factory, device, block, clock):
    ended_lock_session = await factory.create_lock_session(device, block, ended_at=clock.now)

    response = await release_lock_session(admin_client, ended_lock_session.id)

    assert get_error(response) == (409, "lock_session_ended")


async def test_lock_of_another_organisation_is_not_found(other_admin_client, lock_session):
    response = await release_lock_session(other_admin_client, lock_session.id)

    assert response.status_code == 404


async def test_staff_release_a_lock_on_their_roster(
    staff_client, factory, organisation, staff, member, lock_session
):
    await factory.create_roster(organisation, emails=[member.email], staff=[staff])

    response = await release_lock_session(staff_client, lock_session.id)

    assert response.status_code == 204


async def test_staff_cannot_release_a_lock_on_another_roster(
    staff_client, factory, organisation, staff, member, lock_session
):
    await factory.create_roster(organisation, name="9A", staff=[staff])
    await factory.create_roster(organisation, name="9B", emails=[member.email])

    response = await release_lock_session(staff_client, lock_session.id)

    assert response.status_code == 404
