import pytest

from hushblock.rosters.models import RosterStaff
from tests.members.helpers import remove_member, restore_member, update_member


async def test_role_change_applies_to_existing_token(admin_client, member_client, member):
    await update_member(admin_client, member, role="admin")

    assert (await member_client.get("/admin/members")).status_code == 200


async def test_exempt_package_limit_reaches_profile(admin_client, member_client, member):
    await update_member(admin_client, member, exemptPackageLimit=3)

    assert (await member_client.get("/me")).json()["membership"]["exemptPackageLimit"] == 3


async def test_exempt_package_limit_can_return_to_zero(admin_client, member):
    await update_member(admin_client, member, exemptPackageLimit=3)

    response = await update_member(admin_client, member, exemptPackageLimit=0)

    assert response.json()["exemptPackageLimit"] == 0


@pytest.mark.parametrize("limit", [-1, 4])
async def test_refuses_exempt_package_limit_out_of_range(admin_client, member, limit):
    response = await update_member(admin_client, member, exemptPackageLimit=limit)

    assert list(response.json()["fields"]) == ["exemptPackageLimit"]


@pytest.mark.parametrize("value", [True, False])
async def test_toggles_no_supported_phone(admin_client, member, value):
    await update_member(admin_client, member, noSupportedPhone=not value)

    response = await update_member(admin_client, member, noSupportedPhone=value)

    assert response.json()["noSupportedPhone"] is value


async def test_demotion_deletes_staff_assignments(admin_client, factory, organisation, staff):
    await factory.create_roster(organisation, staff=[staff])

    await update_member(admin_client, staff, role="member")

    assert await factory.list_records(RosterStaff) == []


async def test_removal_deletes_staff_assignments(admin_client, factory, organisation, staff):
    await factory.create_roster(organisation, staff=[staff])

    await remove_member(admin_client, staff)

    assert await factory.list_records(RosterStaff) == []


async def test_device_poll_reports_removal(admin_client, device_client, member):
    await remove_member(admin_client, member)

    assert (await device_client.get("/releases/pending")).json()["code"] == "member_removed"


async def test_restored_member_regains_access(admin_client, removed_member_client, removed_member):
    await restore_member(admin_client, removed_member)

    assert (await removed_member_client.get("/blocks/checks")).status_code == 200


async def test_cannot_restore_member_who_joined_another_organisation(
    admin_client, factory, organisation, other_organisation, account, clock
):
    member = await factory.create_member(organisation, account=account, removed_at=clock.now)
    await factory.create_member(other_organisation, account=account)

    response = await restore_member(admin_client, member)

    assert response.json()["code"] == "member_in_other_organisation"
