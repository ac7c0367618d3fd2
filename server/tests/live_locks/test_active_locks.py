import pytest

from tests.live_locks.helpers import get_live_locks, list_field_values
from tests.lock_sessions.helpers import add_minutes
from tests.releases.helpers import release_lock_session


async def test_row_describes_the_lock(admin_client, create_lock):
    lock_session = await create_lock("Leo")

    [item] = (await get_live_locks(admin_client))["items"]

    assert item == {
        "id": str(lock_session.id),
        "memberId": str(lock_session.member_id),
        "displayName": "Leo",
        "email": "leo@example.com",
        "status": "locked",
        "noSupportedPhone": False,
        "lastSeenAt": "2027-01-04T09:00:00Z",
        "lockSessionId": str(lock_session.id),
        "blockLabel": "Science Lab",
        "startedAt": "2027-01-04T08:20:00Z",
        "endsAt": "2027-01-04T09:20:00Z",
        "endedAt": None,
        "endMethod": None,
        "isLocked": True,
        "interrupted": False,
        "clockChanged": False,
        "noContact": False,
        "releaseSent": False,
    }


async def test_school_without_a_roster_lists_only_active_locks(admin_client, create_lock):
    await create_lock("Leo")
    await create_lock("Omar", ended_at=add_minutes(-5))

    page = await get_live_locks(admin_client)

    assert [item["displayName"] for item in page["items"]] == ["Leo"]
    assert page["summary"]["expectedCount"] is None


async def test_another_organisation_sees_nothing(other_admin_client, create_lock):
    await create_lock("Leo")

    assert await list_field_values(other_admin_client, "id") == []


@pytest.mark.parametrize(("minutes", "expected_status"), [(29, "locked"), (30, "no_contact")])
async def test_no_contact_starts_after_thirty_minutes(
    admin_client, create_lock, minutes, expected_status
):
    await create_lock("Leo", last_seen_at=add_minutes(-minutes))

    assert await list_field_values(admin_client, "status") == [expected_status]


async def test_released_lock_is_no_longer_releasable(admin_client, create_lock):
    lock_session = await create_lock("Leo", interrupted=True)

    await release_lock_session(admin_client, lock_session.id)

    page = await get_live_locks(admin_client)
    assert (page["items"][0]["status"], page["summary"]["releasableCount"]) == ("release_sent", 0)


async def test_member_with_two_locked_phones_has_two_rows_and_counts_once(
    admin_client, factory, member, block
):
    for _ in range(2):
        await factory.create_lock_session(await factory.create_device(member), block)

    page = await get_live_locks(admin_client)

    assert (page["total"], page["summary"]["lockedCount"]) == (2, 1)


async def test_block_filter_hides_other_blocks(
    admin_client, create_lock, factory, organisation, block
):
    await create_lock("Leo")
    await create_lock("Omar", lock_block=await factory.create_block(organisation))

    assert await list_field_values(admin_client, "displayName", blockId=block.id) == ["Leo"]


@pytest.mark.parametrize(("search", "expected_names"), [(" ZOE ", ["Zoë"]), ("%", []), ("_", [])])
async def test_search_matches_plain_text_in_any_case_or_accent(
    admin_client, create_lock, search, expected_names
):
    await create_lock("Leo")
    await create_lock("Zoë")

    assert await list_field_values(admin_client, "displayName", search=search) == expected_names


async def test_search_does_not_change_the_summary(admin_client, create_lock):
    await create_lock("Leo")
    await create_lock("Omar")

    page = await get_live_locks(admin_client, search="leo")

    assert (page["total"], page["summary"]["lockedCount"]) == (1, 2)


async def test_second_page_continues_in_name_order(admin_client, create_lock):
    for name in ["Omar", "ava", "Leo"]:
        await create_lock(name)

    assert await list_field_values(admin_client, "displayName", page=2, pageSize=2) == ["Omar"]
