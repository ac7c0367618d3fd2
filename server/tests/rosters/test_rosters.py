import asyncio

import pytest

from hushblock.members.models import Member
from hushblock.rosters.models import Roster


async def create_roster(client, name):
    return await client.post("/admin/rosters", json={"name": name})


async def set_staff(client, roster, *members):
    body = {"memberIds": [str(member.id) for member in members]}
    return await client.put(f"/admin/rosters/{roster.id}/staff", json=body)


@pytest.fixture
async def roster(factory, organisation, member, staff):
    emails = [member.email, "noah@example.com"]
    return await factory.create_roster(organisation, name="9B", emails=emails, staff=[staff])


async def test_lists_roster_with_entry_count_and_staff(admin_client, roster, staff):
    response = await admin_client.get("/admin/rosters")

    assert response.json()["items"] == [
        {
            "id": str(roster.id),
            "name": "9B",
            "entryCount": 2,
            "staff": [{"memberId": str(staff.id), "displayName": staff.display_name}],
        }
    ]


async def test_sorts_numbers_in_names_by_value(admin_client):
    for name in ["10A", "9B", "9A"]:
        await create_roster(admin_client, name)

    response = await admin_client.get("/admin/rosters")

    assert [roster["name"] for roster in response.json()["items"]] == ["9A", "9B", "10A"]


@pytest.mark.parametrize(("name", "duplicate"), [("9B", " 9b"), ("İzmir", "izmir")])
async def test_refuses_duplicate_name(admin_client, name, duplicate):
    await create_roster(admin_client, name)

    response = await create_roster(admin_client, duplicate)

    assert list(response.json()["fields"]) == ["name"]


async def test_only_one_of_concurrent_creations_succeeds(admin_client):
    responses = await asyncio.gather(*(create_roster(admin_client, "9B") for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 422, 422]


@pytest.mark.parametrize("name", ["10B", "9b"])
async def test_renames_roster(admin_client, roster, name):
    await admin_client.patch(f"/admin/rosters/{roster.id}", json={"name": name})

    assert (await admin_client.get(f"/admin/rosters/{roster.id}")).json()["name"] == name


async def test_refuses_rename_to_existing_name(admin_client, roster):
    await create_roster(admin_client, "10B")

    response = await admin_client.patch(f"/admin/rosters/{roster.id}", json={"name": "10b"})

    assert list(response.json()["fields"]) == ["name"]


async def test_deleting_roster_keeps_its_members(admin_client, factory, roster, member):
    await admin_client.delete(f"/admin/rosters/{roster.id}")

    assert await factory.list_records(Roster) == []
    assert (await factory.get_record(Member, id=member.id)).removed_at is None


async def test_replaces_staff(admin_client, roster, admin):
    response = await set_staff(admin_client, roster, admin)

    assert [item["memberId"] for item in response.json()["staff"]] == [str(admin.id)]


async def test_refuses_staff_without_role(admin_client, roster, member):
    response = await set_staff(admin_client, roster, member)

    assert "staff role" in response.json()["fields"]["memberIds"]


async def test_refuses_removed_staff(admin_client, factory, roster, staff, clock):
    await factory.update_record(staff, removed_at=clock.now)

    response = await set_staff(admin_client, roster, staff)

    assert "removed" in response.json()["fields"]["memberIds"]


async def test_staff_of_other_organisation_is_not_found(admin_client, roster, other_admin):
    response = await set_staff(admin_client, roster, other_admin)

    assert response.status_code == 404
