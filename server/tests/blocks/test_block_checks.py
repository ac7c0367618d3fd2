import pytest

SCHEDULE_BODY = {"weekdays": [6], "startTime": "11:00", "endTime": "12:00"}


async def get_etag(client):
    return (await client.get("/blocks/checks")).headers["ETag"]


async def revalidate_checks(client, etag):
    return await client.get("/blocks/checks", headers={"If-None-Match": etag})


async def test_lists_what_phone_needs_to_lock_offline(
    member_client, admin_client, factory, organisation
):
    block = await factory.create_block(organisation, label="Library", default_lock_minutes=45)
    await factory.create_schedule(block, weekdays=[1, 3])
    payload = (await admin_client.get("/admin/blocks")).json()["items"][0]["payload"]

    response = await member_client.get("/blocks/checks")

    assert response.json()["blocks"] == [
        {
            "blockId": str(block.id),
            "hmac8": payload.split(":")[2],
            "label": "Library",
            "defaultLockMinutes": 45,
            "schedules": [
                {
                    "weekdays": [1, 3],
                    "startTime": "09:00",
                    "endTime": "10:00",
                    "timezone": "Europe/London",
                }
            ],
        }
    ]


async def test_omits_retired_block(member_client, factory, organisation):
    await factory.create_block(organisation, status="retired")

    response = await member_client.get("/blocks/checks")

    assert response.json() == {"blocks": []}


@pytest.mark.parametrize("template", ["{}", "W/{}", '"other", {}'])
async def test_current_etag_gets_304(member_client, block, template):
    etag = await get_etag(member_client)

    response = await revalidate_checks(member_client, template.format(etag))

    assert (response.status_code, response.headers["ETag"]) == (304, etag)


async def test_304_reads_only_caller_and_organisation(member_client, block, count_queries):
    etag = await get_etag(member_client)

    assert await count_queries(revalidate_checks(member_client, etag)) == 2


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("POST", "/admin/blocks", {"labels": ["Gym"]}),
        ("PATCH", "/admin/blocks/{block.id}", {"label": "Gym"}),
        ("POST", "/admin/blocks/{block.id}/retire", None),
        ("POST", "/admin/blocks/{block.id}/rotate-secret", None),
        ("POST", "/admin/blocks/{block.id}/schedules", SCHEDULE_BODY),
        ("PUT", "/admin/schedules/{schedule.id}", SCHEDULE_BODY),
        ("DELETE", "/admin/schedules/{schedule.id}", None),
        ("PATCH", "/admin/organisation", {"timezone": "Europe/Paris"}),
    ],
)
async def test_change_invalidates_etag(
    member_client, admin_client, factory, block, method, path, body
):
    schedule = await factory.create_schedule(block)
    etag = await get_etag(member_client)

    await admin_client.request(method, path.format(block=block, schedule=schedule), json=body)

    assert (await revalidate_checks(member_client, etag)).status_code == 200


async def test_copying_schedules_invalidates_etag(
    member_client, admin_client, factory, organisation, block
):
    await factory.create_schedule(block)
    target = await factory.create_block(organisation, label="Gym")
    etag = await get_etag(member_client)

    await admin_client.post(
        f"/admin/blocks/{block.id}/schedules/copy", json={"targetBlockIds": [str(target.id)]}
    )

    assert (await revalidate_checks(member_client, etag)).status_code == 200
