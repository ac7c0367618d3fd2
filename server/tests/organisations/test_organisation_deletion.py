from hushblock.blocks.models import Block
from tests.support.personal_data import create_records_about_member, find_tables_containing
from tests.support.responses import get_error


async def test_deletion_leaves_no_record_of_the_organisation(
    admin_client, member_client, context, factory, organisation, member, admin
):
    await create_records_about_member(factory, organisation, member, admin)
    await member_client.post("/deletion")

    response = await admin_client.delete("/admin/organisation")

    assert response.status_code == 204
    assert await find_tables_containing(context, [organisation.id, member.id, admin.id]) == set()


async def test_deletion_keeps_members_signed_in_without_a_membership(admin_client, member_client):
    await admin_client.delete("/admin/organisation")

    assert (await member_client.get("/me")).json()["membership"] is None


async def test_deletion_is_refused_while_a_lock_is_active(admin_client, factory, device, block):
    await factory.create_lock_session(device, block)

    response = await admin_client.delete("/admin/organisation")

    assert get_error(response) == (409, "locks_active")


async def test_deletion_is_independent_of_other_organisations(
    other_admin_client, factory, device, block
):
    await factory.create_lock_session(device, block)

    response = await other_admin_client.delete("/admin/organisation")

    assert response.status_code == 204
    assert (await factory.get_record(Block)).id == block.id
