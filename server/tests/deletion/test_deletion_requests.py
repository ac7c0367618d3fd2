from hushblock.deletion.models import DeletionRequest
from tests.support.responses import get_error

FIRST_RECEIPT = {"requestedAt": "2027-01-04T09:00:00Z", "status": "received"}


async def test_request_is_recorded_for_the_members_organisation(member_client, member, factory):
    await member_client.post("/deletion")

    deletion_request = await factory.get_record(DeletionRequest, member_id=member.id)
    assert deletion_request.organisation_id == member.organisation_id


async def test_account_without_a_membership_can_request_deletion(account_client):
    response = await account_client.post("/deletion")

    assert response.json() == FIRST_RECEIPT


async def test_repeated_request_returns_the_first_one(member_client, clock):
    await member_client.post("/deletion")
    clock.advance_time(minutes=1)

    response = await member_client.post("/deletion")

    assert response.json() == FIRST_RECEIPT


async def test_last_administrator_of_other_members_is_refused(admin_client, member):
    response = await admin_client.post("/deletion")

    assert get_error(response) == (409, "last_administrator")


async def test_administrator_awaiting_deletion_does_not_count_as_another(
    admin_client, create_member_client, factory, organisation, member
):
    second_admin = await factory.create_member(organisation, role="admin")
    second_admin_client = await create_member_client(second_admin)
    (await second_admin_client.post("/deletion")).raise_for_status()

    response = await admin_client.post("/deletion")

    assert get_error(response) == (409, "last_administrator")


async def test_removed_administrator_is_never_the_last_one(
    admin_client, removed_member_client, removed_member, factory, organisation
):
    await factory.update_record(removed_member, role="admin")
    (await admin_client.post("/deletion")).raise_for_status()
    await factory.create_member(organisation)

    response = await removed_member_client.post("/deletion")

    assert response.json() == FIRST_RECEIPT
