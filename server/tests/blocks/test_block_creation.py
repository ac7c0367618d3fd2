import asyncio

import pytest

from hushblock.blocks.models import MAX_ACTIVE_BLOCKS, Block


async def create_blocks(client, *labels, **values):
    return await client.post("/admin/blocks", json={"labels": labels, **values})


async def test_creates_one_block_for_each_label(admin_client):
    response = await create_blocks(admin_client, "Art", "Gym", defaultLockMinutes=45)

    assert response.status_code == 201
    blocks = [(block["label"], block["defaultLockMinutes"]) for block in response.json()["items"]]
    assert blocks == [("Art", 45), ("Gym", 45)]


async def test_trims_pasted_label(admin_client):
    response = await create_blocks(admin_client, "  Room \t 1\r")

    assert response.json()["items"][0]["label"] == "Room 1"


@pytest.mark.parametrize(
    ("body", "expected_field"),
    [
        ({"labels": []}, "labels"),
        ({"labels": ["Art", " "]}, "labels.1"),
        ({"labels": ["Art", "x" * 41]}, "labels.1"),
        ({"labels": ["Art", "ART"]}, "labels"),
        ({"labels": [f"Room {number}" for number in range(201)]}, "labels"),
        ({"labels": ["Art"], "defaultLockMinutes": 4}, "defaultLockMinutes"),
        ({"labels": ["Art"], "defaultLockMinutes": 721}, "defaultLockMinutes"),
    ],
)
async def test_invalid_request_creates_no_block(admin_client, factory, body, expected_field):
    response = await admin_client.post("/admin/blocks", json=body)

    assert list(response.json()["fields"]) == [expected_field]
    assert await factory.list_records(Block) == []


async def test_refuses_label_of_active_block(admin_client, block):
    response = await create_blocks(admin_client, block.label)

    assert block.label in response.json()["fields"]["labels"]


async def test_accepts_label_of_retired_block(admin_client, factory, organisation):
    await factory.create_block(organisation, label="Art", status="retired")

    response = await create_blocks(admin_client, "Art")

    assert response.status_code == 201


async def test_concurrent_requests_create_label_once(admin_client, factory):
    await asyncio.gather(*(create_blocks(admin_client, "Art") for _ in range(5)))

    assert len(await factory.list_records(Block)) == 1


async def test_refuses_block_over_limit(admin_client, factory, organisation, clock):
    await factory.save_records(
        *(
            Block(organisation_id=organisation.id, label=str(number), created_at=clock.now)
            for number in range(MAX_ACTIVE_BLOCKS)
        )
    )

    response = await create_blocks(admin_client, "Art")

    assert response.json()["code"] == "too_many_blocks"
