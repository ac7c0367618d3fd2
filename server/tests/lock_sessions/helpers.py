from datetime import timedelta
from uuid import uuid4

from pydantic_core import to_jsonable_python

from tests.support.clock import NOW


def add_minutes(minutes):
    return NOW + timedelta(minutes=minutes)


def build_upload(device, block, **overrides):
    defaults = {
        "id": uuid4(),
        "deviceId": device.id,
        "blockId": block.id,
        "startedAt": NOW,
        "scheduledEndAt": None,
        "endedAt": None,
        "endReason": None,
        "startMethod": "nfc",
        "endMethod": None,
        "interrupted": False,
        "clockChanged": False,
    }
    return defaults | overrides


def add_end(upload, ended_at, end_reason="tap"):
    end_method = "nfc" if end_reason == "tap" else None
    return upload | {"endedAt": ended_at, "endReason": end_reason, "endMethod": end_method}


async def post_uploads(client, *uploads):
    return await client.post("/sessions/sync", json={"sessions": to_jsonable_python(uploads)})


async def sync_uploads(client, *uploads):
    """Return each upload's `(status, code)`."""
    response = await post_uploads(client, *uploads)
    results = response.raise_for_status().json()["results"]
    return [(result["status"], result["code"]) for result in results]
