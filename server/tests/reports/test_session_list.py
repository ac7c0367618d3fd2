async def get_page(client, **params):
    date_range = {"startDate": "2027-01-02", "endDate": "2027-01-04"}
    response = await client.get("/admin/sessions", params=date_range | params)
    return response.raise_for_status().json()


async def test_row_names_the_member_and_the_block(admin_client, create_lock_session):
    await create_lock_session("2027-01-02T09:00Z", "2027-01-02T10:00Z")

    [item] = (await get_page(admin_client))["items"]

    assert (item["memberName"], item["blockLabel"]) == ("Maya Okafor", "Science Lab")


async def test_sessions_that_overlap_the_range_are_listed_newest_first(
    admin_client, create_lock_session
):
    await create_lock_session("2027-01-01T20:00Z", "2027-01-01T21:00Z")
    overnight = await create_lock_session("2027-01-01T22:00Z", "2027-01-02T06:00Z")
    active = await create_lock_session("2027-01-04T08:30Z")

    page = await get_page(admin_client)

    assert [item["id"] for item in page["items"]] == [str(active.id), str(overnight.id)]


async def test_second_page_holds_the_remaining_sessions(admin_client, create_lock_session):
    for day in (2, 3, 4):
        await create_lock_session(f"2027-01-0{day}T07:00Z", f"2027-01-0{day}T08:00Z")

    page = await get_page(admin_client, page=2, pageSize=2)

    assert [item["startedAt"] for item in page["items"]] == ["2027-01-02T07:00:00Z"]
    assert page["total"] == 3


async def test_another_organisations_sessions_are_not_listed(
    other_admin_client, create_lock_session
):
    await create_lock_session("2027-01-04T08:30Z")

    assert await get_page(other_admin_client) == {"items": [], "total": 0}
