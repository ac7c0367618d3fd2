import pytest

from tests.schedules.helpers import list_intervals

SOURCE_INTERVALS = [([1], "09:00", "10:00"), ([2], "09:00", "10:00")]
TARGET_INTERVALS = [([7], "09:00", "10:00")]


async def copy_schedules(client, source, *targets):
    body = {"targetBlockIds": [str(target.id) for target in targets]}
    return await client.post(f"/admin/blocks/{source.id}/schedules/copy", json=body)


@pytest.fixture
async def source(factory, block):
    await factory.create_schedule(block, weekdays=[1])
    await factory.create_schedule(block, weekdays=[2])
    return block


@pytest.fixture
async def target(factory, organisation):
    block = await factory.create_block(organisation, label="Gym")
    await factory.create_schedule(block, weekdays=[7])
    return block


@pytest.fixture
async def empty_block(factory, organisation):
    return await factory.create_block(organisation, label="Art")


async def test_replaces_schedules_of_every_target(admin_client, source, target, empty_block):
    await copy_schedules(admin_client, source, target, empty_block)

    assert await list_intervals(admin_client, target) == SOURCE_INTERVALS
    assert await list_intervals(admin_client, empty_block) == SOURCE_INTERVALS


async def test_source_listed_as_target_keeps_its_schedules(admin_client, source, target):
    await copy_schedules(admin_client, source, source, target)

    assert await list_intervals(admin_client, source) == SOURCE_INTERVALS


async def test_empty_source_does_not_erase_target(admin_client, empty_block, target):
    response = await copy_schedules(admin_client, empty_block, target)

    assert response.json()["code"] == "no_schedules"
    assert await list_intervals(admin_client, target) == TARGET_INTERVALS


async def test_retired_target_refuses_whole_copy(
    admin_client, factory, source, target, empty_block
):
    await factory.update_record(empty_block, status="retired")

    response = await copy_schedules(admin_client, source, target, empty_block)

    assert response.json()["code"] == "block_retired"
    assert await list_intervals(admin_client, target) == TARGET_INTERVALS


async def test_target_in_other_organisation_is_not_found(
    admin_client, factory, other_organisation, source
):
    foreign_block = await factory.create_block(other_organisation)

    response = await copy_schedules(admin_client, source, foreign_block)

    assert response.status_code == 404
