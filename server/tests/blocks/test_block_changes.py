import pytest

from hushblock.blocks.payload import build_block_payload

TAG_UID = "04A1B2C3D4E580"


@pytest.fixture
async def block(factory, organisation):
    return await factory.create_block(organisation, default_lock_minutes=45, tag_uid=TAG_UID)


@pytest.fixture
def block_url(block):
    return f"/admin/blocks/{block.id}"


async def test_relabelling_keeps_default_lock_minutes(admin_client, block_url):
    response = await admin_client.patch(block_url, json={"label": "Library"})

    assert response.json()["label"] == "Library"
    assert response.json()["defaultLockMinutes"] == 45


async def test_null_clears_default_lock_minutes(admin_client, block_url):
    response = await admin_client.patch(block_url, json={"defaultLockMinutes": None})

    assert response.json()["defaultLockMinutes"] is None


async def test_block_can_change_case_of_its_own_label(admin_client, block, block_url):
    response = await admin_client.patch(block_url, json={"label": block.label.upper()})

    assert response.json()["label"] == block.label.upper()


async def test_refuses_label_of_another_block(admin_client, factory, organisation, block_url):
    await factory.create_block(organisation, label="Library")

    response = await admin_client.patch(block_url, json={"label": "library"})

    assert list(response.json()["fields"]) == ["label"]


async def test_retiring_leaves_locks_active(admin_client, factory, device, block, block_url):
    await factory.create_lock_session(device, block)

    response = await admin_client.post(f"{block_url}/retire")

    assert response.json()["status"] == "retired"
    assert response.json()["activeLockCount"] == 1


async def test_rotating_secret_changes_payload(admin_client, block, block_url):
    response = await admin_client.post(f"{block_url}/rotate-secret")

    assert response.json()["payload"] != build_block_payload(block.id, block.secret)


async def test_rotating_secret_marks_tag_as_unwritten(admin_client, block_url):
    response = await admin_client.post(f"{block_url}/rotate-secret")

    assert response.json()["tagUid"] is None


async def test_saves_latest_tag_uid_in_upper_case(admin_client, block_url):
    response = await admin_client.put(f"{block_url}/tag", json={"tagUid": "0a0b0c0d"})

    assert response.json()["tagUid"] == "0A0B0C0D"


@pytest.mark.parametrize("tag_uid", ["", "04A1B2C", "not hexadecimal", "00" * 11])
async def test_refuses_malformed_tag_uid(admin_client, block_url, tag_uid):
    response = await admin_client.put(f"{block_url}/tag", json={"tagUid": tag_uid})

    assert list(response.json()["fields"]) == ["tagUid"]


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [
        ("PATCH", "", {"label": "Library"}),
        ("POST", "/rotate-secret", None),
        ("PUT", "/tag", {"tagUid": TAG_UID}),
        ("POST", "/schedules", {"weekdays": [1], "startTime": "09:00", "endTime": "10:00"}),
    ],
)
async def test_retired_block_cannot_be_changed(admin_client, block_url, method, suffix, body):
    await admin_client.post(f"{block_url}/retire")

    response = await admin_client.request(method, block_url + suffix, json=body)

    assert response.json()["code"] == "block_retired"
