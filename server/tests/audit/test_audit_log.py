import pytest

from hushblock.deletion.jobs import process_deletion_requests
from tests.members.helpers import remove_member, restore_member, update_member


async def list_entries(client, **params):
    return (await client.get("/admin/audit-entries", params=params)).json()["items"]


def get_action_and_details(entry):
    details = {name: value for name, value in entry["details"].items() if value is not None}
    return entry["action"], details


async def test_records_actor_target_and_time(admin_client, admin, member):
    await remove_member(admin_client, member)

    [entry] = await list_entries(admin_client)
    assert entry["actorName"] == admin.display_name
    assert entry["targetName"] == member.display_name
    assert entry["createdAt"] == "2027-01-04T09:00:00Z"


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ({"role": "staff"}, ("role_changed", {"previousRole": "member", "role": "staff"})),
        (
            {"exemptPackageLimit": 2},
            ("exempt_package_limit_changed", {"previousLimit": 0, "limit": 2}),
        ),
    ],
)
async def test_records_member_change(admin_client, member, body, expected):
    await update_member(admin_client, member, **body)

    [entry] = await list_entries(admin_client)
    assert get_action_and_details(entry) == expected


@pytest.mark.parametrize(
    ("suffix", "expected_action"),
    [("retire", "block_retired"), ("rotate-secret", "block_secret_rotated")],
)
async def test_records_block_change(admin_client, block, suffix, expected_action):
    await admin_client.post(f"/admin/blocks/{block.id}/{suffix}")

    [entry] = await list_entries(admin_client)
    assert get_action_and_details(entry) == (expected_action, {"blockLabel": block.label})


async def test_records_import(admin_client):
    content = b"Email,Class\nava@example.com,9B\nnoah@example.com,9B"

    await admin_client.post("/admin/roster-imports", files={"file": content})

    [entry] = await list_entries(admin_client)
    expected_details = {"newRosterCount": 1, "newEntryCount": 2}
    assert get_action_and_details(entry) == ("rosters_imported", expected_details)


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("POST", "/admin/blocks/{block.id}/retire", None),
        ("POST", "/admin/members/{member.id}/remove", None),
        ("PATCH", "/admin/members/{member.id}", {"role": "staff"}),
        ("PATCH", "/admin/members/{member.id}", {"exemptPackageLimit": 1}),
    ],
)
async def test_repeated_request_is_recorded_once(admin_client, block, member, method, path, body):
    url = path.format(block=block, member=member)

    for _ in range(2):
        (await admin_client.request(method, url, json=body)).raise_for_status()

    assert len(await list_entries(admin_client)) == 1


async def test_refused_request_is_not_recorded(admin_client, admin):
    await remove_member(admin_client, admin)

    assert await list_entries(admin_client) == []


@pytest.mark.parametrize(
    ("page", "expected_action"), [(1, "member_restored"), (2, "member_removed")]
)
async def test_pages_start_with_newest_entry(admin_client, member, clock, page, expected_action):
    await remove_member(admin_client, member)
    clock.advance_time(minutes=1)
    await restore_member(admin_client, member)

    [entry] = await list_entries(admin_client, page=page, pageSize=1)

    assert entry["action"] == expected_action


async def test_deletion_removes_entries_about_person(
    admin_client, member_client, member, run_job_function
):
    await update_member(admin_client, member, exemptPackageLimit=1)
    await member_client.post("/deletion")

    await run_job_function(process_deletion_requests)

    assert await list_entries(admin_client) == []


async def test_deletion_keeps_persons_actions_without_name(
    admin_client, create_member_client, factory, organisation, block, run_job_function
):
    actor_client = await create_member_client(
        await factory.create_member(organisation, role="admin")
    )
    await actor_client.post(f"/admin/blocks/{block.id}/retire")
    await actor_client.post("/deletion")

    await run_job_function(process_deletion_requests)

    [entry] = await list_entries(admin_client)
    assert (entry["action"], entry["actorName"]) == ("block_retired", None)
