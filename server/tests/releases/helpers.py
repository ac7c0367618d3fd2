from uuid import UUID

from pydantic_core import to_jsonable_python


async def release_lock_session(client, lock_session_id):
    return await client.post(f"/admin/sessions/{lock_session_id}/release")


async def release_all_locks(client, **scope):
    return await client.post("/admin/bulk-releases", json=to_jsonable_python(scope))


async def list_pending_releases(client, **params):
    response = await client.get("/releases/pending", params=params)
    return response.raise_for_status().json()["releases"]


async def list_released_session_ids(client, **params):
    return [UUID(release["sessionId"]) for release in await list_pending_releases(client, **params)]


async def acknowledge_releases(client, releases):
    body = {"releaseIds": [release["id"] for release in releases]}
    (await client.post("/releases/acknowledge", json=body)).raise_for_status()
