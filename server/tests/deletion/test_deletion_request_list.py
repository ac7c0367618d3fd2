from hushblock.deletion.jobs import process_deletion_requests


async def list_names_and_statuses(client):
    items = (await client.get("/admin/deletion-requests")).json()["items"]
    return [(item["displayName"], item["status"]) for item in items]


async def test_received_request_names_member(admin_client, member_client, member):
    await member_client.post("/deletion")

    assert await list_names_and_statuses(admin_client) == [(member.display_name, "received")]


async def test_done_request_is_anonymous(admin_client, member_client, run_job_function):
    await member_client.post("/deletion")

    await run_job_function(process_deletion_requests)

    assert await list_names_and_statuses(admin_client) == [(None, "done")]


async def test_omits_requests_of_other_organisation(other_admin_client, member_client):
    await member_client.post("/deletion")

    assert await list_names_and_statuses(other_admin_client) == []
