from uuid import uuid4

from hushblock.devices.models import Device

DEVICE_ID = uuid4()


async def register_device(client, **overrides):
    body = {"id": str(DEVICE_ID), "hasNfc": True, "platformVersion": "15"} | overrides
    response = await client.post("/devices", json=body)
    return response.raise_for_status().json()["deviceToken"]


async def test_device_token_can_fetch_releases(member_client, create_client):
    device_token = await register_device(member_client)

    response = await create_client(device_token).get("/releases/pending")

    assert response.status_code == 200


async def test_device_token_is_not_stored(member_client, factory):
    device_token = await register_device(member_client)

    device = await factory.get_record(Device)
    assert device_token not in device.model_dump_json()


async def test_registering_again_revokes_the_previous_token(member_client, create_client):
    previous_token = await register_device(member_client)

    await register_device(member_client)

    response = await create_client(previous_token).get("/releases/pending")
    assert response.status_code == 401


async def test_registering_again_updates_the_device(member_client, factory, clock):
    await register_device(member_client)
    clock.advance_time(days=1)

    await register_device(member_client, platformVersion="16")

    device = await factory.get_record(Device)
    assert (device.platform_version, device.last_seen_at) == ("16", clock.now)


async def test_another_member_using_the_same_device_id_revokes_nothing(
    member_client, staff_client, create_client
):
    device_token = await register_device(member_client)

    await register_device(staff_client)

    response = await create_client(device_token).get("/releases/pending")
    assert response.status_code == 200
