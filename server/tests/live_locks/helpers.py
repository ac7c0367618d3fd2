async def get_live_locks(client, **params):
    return (await client.get("/admin/live-locks", params=params)).raise_for_status().json()


async def list_field_values(client, field, **params):
    return [item[field] for item in (await get_live_locks(client, **params))["items"]]
