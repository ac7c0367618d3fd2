import pytest

from tests.live_locks.helpers import list_field_values


@pytest.fixture(autouse=True)
async def own_roster(create_lock, factory, organisation, staff):
    await create_lock("Leo")
    return await factory.create_roster(
        organisation, name="9A", emails=["leo@example.com"], staff=[staff]
    )


@pytest.fixture(autouse=True)
async def other_roster(create_lock, factory, organisation):
    await create_lock("Omar")
    return await factory.create_roster(organisation, name="9B", emails=["omar@example.com"])


async def list_option_names(client, kind):
    response = await client.get("/admin/live-locks/filters")
    return [option["name"] for option in response.json()[kind]]


async def test_staff_see_only_the_locks_of_their_rosters(staff_client):
    assert await list_field_values(staff_client, "displayName") == ["Leo"]


async def test_staff_cannot_open_another_roster(staff_client, other_roster):
    response = await staff_client.get("/admin/live-locks", params={"rosterId": other_roster.id})

    assert response.status_code == 404


async def test_staff_do_not_see_members_email_addresses(staff_client, own_roster):
    assert await list_field_values(staff_client, "email", rosterId=own_roster.id) == [None]


async def test_roster_options_are_the_staff_members_own(staff_client):
    assert await list_option_names(staff_client, "rosters") == ["9A"]


async def test_retired_block_is_an_option_only_while_it_has_a_lock(
    staff_client, factory, organisation, device
):
    await factory.create_block(organisation, label="Gym", status="retired")
    locked_block = await factory.create_block(organisation, label="Library", status="retired")
    await factory.create_lock_session(device, locked_block)

    assert await list_option_names(staff_client, "blocks") == ["Library", "Science Lab"]
