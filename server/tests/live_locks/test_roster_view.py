import pytest

from hushblock.rosters.models import UnsupportedPhone
from tests.live_locks.helpers import get_live_locks, list_field_values
from tests.lock_sessions.helpers import add_minutes
from tests.releases.helpers import release_lock_session

EARLY_UNLOCK = {
    "started_at": add_minutes(-40),
    "scheduled_end_at": add_minutes(20),
    "ended_at": add_minutes(-30),
}


@pytest.fixture
async def mixed_roster(admin_client, create_lock, factory, organisation):
    """One person in each status. Their names sort in the reverse of the attention order."""
    await create_lock("I", interrupted=True)
    await create_lock("H", clock_changed=True)
    await create_lock("G", last_seen_at=add_minutes(-35))
    await create_lock("F", **EARLY_UNLOCK)
    await factory.create_member(organisation, email="e@example.com", display_name="E")
    await release_lock_session(admin_client, (await create_lock("C")).id)
    await create_lock("B")
    await factory.create_record(
        UnsupportedPhone, organisation_id=organisation.id, email="a@example.com"
    )
    emails = [f"{name}@example.com" for name in "abcdefghi"]
    return await factory.create_roster(organisation, emails=emails)


@pytest.fixture
async def roster(factory, organisation, member):
    return await factory.create_roster(organisation, emails=[member.email])


async def test_people_who_need_attention_come_first(admin_client, mixed_roster):
    assert await list_field_values(admin_client, "status", rosterId=mixed_roster.id) == [
        "interrupted",
        "clock_changed",
        "no_contact",
        "unlocked_early",
        "not_locked",
        "not_joined",
        "release_sent",
        "locked",
        "no_supported_phone",
    ]


async def test_summary_leaves_out_people_with_no_supported_phone(admin_client, mixed_roster):
    page = await get_live_locks(admin_client, rosterId=mixed_roster.id)

    assert page["summary"] == {
        "lockedCount": 5,
        "attentionCount": 3,
        "expectedCount": 8,
        "releasableCount": 4,
    }


async def test_roster_omits_locked_members_who_are_not_on_it(admin_client, create_lock, roster):
    await create_lock("Leo")

    names = await list_field_values(admin_client, "displayName", rosterId=roster.id)

    assert names == ["Maya Okafor"]


async def test_roster_omits_a_removed_member(admin_client, factory, member, roster, clock):
    await factory.update_record(member, removed_at=clock.now)

    assert await list_field_values(admin_client, "id", rosterId=roster.id) == []


async def test_early_unlock_shows_its_method(admin_client, factory, device, block, roster):
    await factory.create_lock_session(device, block, end_method="qr", **EARLY_UNLOCK)

    [item] = (await get_live_locks(admin_client, rosterId=roster.id))["items"]

    assert (item["status"], item["endMethod"]) == ("unlocked_early", "qr")


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"scheduled_end_at": add_minutes(-1)}, id="schedule has ended"),
        pytest.param({"scheduled_end_at": None}, id="no schedule"),
        pytest.param({"end_reason": "remote"}, id="released"),
    ],
)
async def test_other_ends_are_not_early_unlocks(
    admin_client, factory, device, block, roster, overrides
):
    await factory.create_lock_session(device, block, **EARLY_UNLOCK | overrides)

    assert await list_field_values(admin_client, "status", rosterId=roster.id) == ["not_locked"]


async def test_locking_again_clears_an_early_unlock(admin_client, factory, device, block, roster):
    await factory.create_lock_session(device, block, **EARLY_UNLOCK)

    await factory.create_lock_session(device, block)

    assert await list_field_values(admin_client, "status", rosterId=roster.id) == ["locked"]


async def test_unlocked_member_shows_their_latest_contact(admin_client, factory, member, roster):
    await factory.create_device(member, last_seen_at=add_minutes(-600))
    await factory.create_device(member, last_seen_at=add_minutes(-60))

    contacts = await list_field_values(admin_client, "lastSeenAt", rosterId=roster.id)

    assert contacts == ["2027-01-04T08:00:00Z"]


async def test_family_lists_all_of_its_members(admin_client, create_lock, factory, organisation):
    await factory.update_record(organisation, type="family")
    await create_lock("Leo")

    page = await get_live_locks(admin_client)

    assert [item["status"] for item in page["items"]] == ["not_locked", "locked"]
    assert page["summary"]["expectedCount"] == 2
