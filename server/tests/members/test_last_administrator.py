import asyncio

import pytest

from hushblock.members.models import Member
from tests.members.helpers import remove_member, update_member


async def demote_member(client, member):
    return await update_member(client, member, role="staff")


pytestmark = pytest.mark.parametrize("revoke_admin", [remove_member, demote_member])


@pytest.fixture
async def second_admin(factory, organisation):
    return await factory.create_member(organisation, role="admin")


async def test_last_administrator_is_kept(admin_client, admin, staff, other_admin, revoke_admin):
    response = await revoke_admin(admin_client, admin)

    assert response.json()["code"] == "last_administrator"


async def test_one_of_two_administrators_can_leave(admin_client, admin, second_admin, revoke_admin):
    response = await revoke_admin(admin_client, admin)

    assert response.is_success


async def test_removed_administrator_does_not_count(
    admin_client, admin, second_admin, revoke_admin
):
    await remove_member(admin_client, second_admin)

    response = await revoke_admin(admin_client, admin)

    assert response.json()["code"] == "last_administrator"


async def test_administrator_awaiting_deletion_does_not_count(
    admin_client, create_member_client, admin, second_admin, revoke_admin
):
    second_client = await create_member_client(second_admin)
    await second_client.post("/deletion")

    response = await revoke_admin(admin_client, admin)

    assert response.json()["code"] == "last_administrator"


async def test_concurrent_requests_leave_one_administrator(
    create_member_client, factory, organisation, revoke_admin
):
    admins = [await factory.create_member(organisation, role="admin") for _ in range(5)]
    clients = [await create_member_client(admin) for admin in admins]

    await asyncio.gather(*map(revoke_admin, clients, admins))

    assert len(await factory.list_records(Member, role="admin", removed_at=None)) == 1
