async def list_blocks(client):
    return (await client.get("/admin/blocks")).json()["items"]


async def test_sorts_numbers_in_labels_by_value(admin_client, factory, organisation):
    for label in ["Room 10", "room 2", "7B"]:
        await factory.create_block(organisation, label=label)

    blocks = await list_blocks(admin_client)

    assert [block["label"] for block in blocks] == ["7B", "room 2", "Room 10"]


async def test_lists_retired_blocks_last(admin_client, factory, organisation):
    await factory.create_block(organisation, label="Art", status="retired")
    await factory.create_block(organisation, label="Gym")

    blocks = await list_blocks(admin_client)

    assert [block["label"] for block in blocks] == ["Gym", "Art"]


async def test_counts_only_active_locks(admin_client, factory, block, device, clock):
    await factory.create_lock_session(device, block)
    await factory.create_lock_session(device, block, ended_at=clock.now)

    [listed_block] = await list_blocks(admin_client)

    assert listed_block["activeLockCount"] == 1


async def test_counts_schedules_of_each_block(admin_client, factory, organisation):
    await factory.create_schedule(await factory.create_block(organisation, label="Art"))
    await factory.create_block(organisation, label="Gym")

    blocks = await list_blocks(admin_client)

    assert [block["scheduleCount"] for block in blocks] == [1, 0]


async def test_omits_secret(admin_client, block):
    response = await admin_client.get("/admin/blocks")

    assert str(block.id) in response.text
    assert block.secret not in response.text
