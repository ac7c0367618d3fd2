from tests.lock_sessions.helpers import add_minutes


async def get_history(client, **params):
    return (await client.get("/sessions", params=params)).raise_for_status().json()


async def create_ended_sessions(factory, device, block, start_minutes):
    return [
        await factory.create_lock_session(
            device, block, started_at=add_minutes(minute), ended_at=add_minutes(minute + 5)
        )
        for minute in start_minutes
    ]


async def test_history_is_newest_first(member_client, factory, device, block):
    older, newer = await create_ended_sessions(factory, device, block, [-60, -30])

    page = await get_history(member_client)

    assert [item["id"] for item in page["items"]] == [str(newer.id), str(older.id)]


async def test_history_omits_the_active_session(member_client, factory, device, block):
    await factory.create_lock_session(device, block)

    assert (await get_history(member_client))["items"] == []


async def test_history_omits_other_members_sessions(admin_client, factory, device, block):
    await create_ended_sessions(factory, device, block, [-60])

    assert (await get_history(admin_client))["items"] == []


async def test_pages_list_sessions_with_equal_start_times_once(
    member_client, factory, device, block
):
    lock_sessions = await create_ended_sessions(factory, device, block, [-60, -30, -30, -30])

    first_page = await get_history(member_client, limit=2)
    second_page = await get_history(member_client, limit=2, cursor=first_page["nextCursor"])

    listed_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert sorted(listed_ids) == sorted(str(lock_session.id) for lock_session in lock_sessions)


async def test_full_last_page_has_no_cursor(member_client, factory, device, block):
    await create_ended_sessions(factory, device, block, [-60, -30])

    assert (await get_history(member_client, limit=2))["nextCursor"] is None
