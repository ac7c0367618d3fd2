from datetime import timedelta

import pytest

from tests.members.helpers import list_member_names, list_members


async def test_sorts_by_name_ignoring_case_and_accents(admin_client, factory, organisation):
    for name in ["Zara", "Émile", "ben"]:
        await factory.create_member(organisation, display_name=name)

    assert await list_member_names(admin_client, role="member") == ["ben", "Émile", "Zara"]


async def test_page_has_total_of_all_pages(admin_client, member, staff):
    page = (await admin_client.get("/admin/members?page=2&pageSize=2")).json()

    assert [item["displayName"] for item in page["items"]] == [staff.display_name]
    assert page["total"] == 3


@pytest.mark.parametrize("search", ["zoe", "ZOË", " muller  zo ", "z.m@school"])
async def test_search_finds_member(admin_client, factory, organisation, search):
    await factory.create_member(organisation, display_name="Zoë Müller", email="z.m@school.example")

    assert await list_member_names(admin_client, search=search) == ["Zoë Müller"]


@pytest.mark.parametrize("search", ["%", "_", "\\", "'"])
async def test_search_treats_sql_characters_as_text(admin_client, factory, organisation, search):
    await factory.create_member(organisation, display_name=f"A{search}B")

    assert await list_member_names(admin_client, search=search) == [f"A{search}B"]


async def test_omits_removed_members_by_default(admin_client, admin, removed_member):
    assert await list_member_names(admin_client) == [admin.display_name]


async def test_filters_by_removed_status(admin_client, removed_member):
    assert await list_member_names(admin_client, status="removed") == [removed_member.display_name]


async def test_shows_device_with_latest_contact(admin_client, factory, member, clock):
    await factory.create_device(member, platform_version="16", has_nfc=False)
    await factory.create_device(member, last_seen_at=clock.now - timedelta(days=1))

    [listed_member] = await list_members(admin_client, role="member")

    assert listed_member["device"] == {
        "hasNfc": False,
        "platformVersion": "16",
        "lastSeenAt": "2027-01-04T09:00:00Z",
    }


async def test_shows_who_is_locked(admin_client, factory, device, block):
    await factory.create_lock_session(device, block)

    members = await list_members(admin_client)

    assert {item["role"]: item["isLocked"] for item in members} == {"admin": False, "member": True}


async def test_query_count_does_not_grow_with_members(
    admin_client, factory, organisation, count_queries
):
    expected_count = await count_queries(list_members(admin_client))

    for _ in range(5):
        await factory.create_device(await factory.create_member(organisation))

    assert await count_queries(list_members(admin_client)) == expected_count
