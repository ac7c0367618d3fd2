async def list_schedules(client, block):
    return (await client.get(f"/admin/blocks/{block.id}/schedules")).json()["items"]


async def list_intervals(client, block):
    return [
        (schedule["weekdays"], schedule["startTime"], schedule["endTime"])
        for schedule in await list_schedules(client, block)
    ]
