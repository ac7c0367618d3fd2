async def list_members(client, **params):
    return (await client.get("/admin/members", params=params)).json()["items"]


async def list_member_names(client, **params):
    return [member["displayName"] for member in await list_members(client, **params)]


async def update_member(client, member, **body):
    return await client.patch(f"/admin/members/{member.id}", json=body)


async def remove_member(client, member):
    return await client.post(f"/admin/members/{member.id}/remove")


async def restore_member(client, member):
    return await client.post(f"/admin/members/{member.id}/restore")
