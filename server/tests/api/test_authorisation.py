import pytest
from fastapi.routing import iter_route_contexts

from tests.api.helpers import get_outcome, read_all_rows, send_request
from tests.api.policies import CALLER_NAMES, OK
from tests.api.route_table import PUBLIC_ROUTES, ROUTE_CASES, RouteCase
from tests.support.application import CREATOR_EMAIL

ALLOWED_CALLS = [
    (route_case, caller_name)
    for route_case in ROUTE_CASES
    for caller_name in CALLER_NAMES
    if route_case.expected_outcomes[caller_name] == OK
]
OTHER_ADMIN_CASES = [route_case for route_case, name in ALLOWED_CALLS if name == "other_admin"]


@pytest.fixture
async def tokens(factory, member, staff, admin, removed_member, device, other_admin):
    account = await factory.create_account(CREATOR_EMAIL)
    return {
        "anonymous": None,
        "account_without_membership": await factory.create_access_token(account.id),
        "member": await factory.create_access_token(member.account_id),
        "staff": await factory.create_access_token(staff.account_id),
        "admin": await factory.create_access_token(admin.account_id),
        "removed_member": await factory.create_access_token(removed_member.account_id),
        "device": await factory.create_device_token(device),
        "other_admin": await factory.create_access_token(other_admin.account_id),
    }


@pytest.fixture
def private_values(records, record_ids):
    """Values that occur only in the data of `organisation`."""
    return record_ids | {
        "invite_code": records.organisation.invite_code,
        "member_email": records.member.email,
        "member_name": records.member.display_name,
        "block_label": records.block.label,
        "roster_name": records.roster.name,
    }


@pytest.fixture
def call_route(app, tokens, private_values):
    def call_as(route_case, caller_name):
        return send_request(app, tokens[caller_name], route_case, private_values | {"step": "code"})

    return call_as


def test_every_route_has_a_row(app):
    routes = {
        f"{method} {route.path}"
        for route in iter_route_contexts(app.routes)
        for method in route.methods or ()
        if method != "HEAD"
    }

    assert routes == {*PUBLIC_ROUTES, *(route_case.route for route_case in ROUTE_CASES)}


@pytest.mark.parametrize(("route_case", "caller_name"), ALLOWED_CALLS, ids=str)
async def test_allowed_caller_succeeds(call_route, route_case, caller_name):
    response = await call_route(route_case, caller_name)

    assert get_outcome(response) == OK


@pytest.mark.parametrize("route_case", ROUTE_CASES, ids=str)
async def test_other_callers_are_refused(call_route, route_case):
    expected = {
        name: outcome for name, outcome in route_case.expected_outcomes.items() if outcome != OK
    }

    outcomes = {name: get_outcome(await call_route(route_case, name)) for name in expected}

    assert outcomes == expected


@pytest.mark.parametrize("route", PUBLIC_ROUTES)
async def test_public_route_ignores_caller(call_route, route):
    responses = [await call_route(RouteCase(route, {}), name) for name in CALLER_NAMES]

    [status_code] = {response.status_code for response in responses}
    assert status_code not in {401, 403}


@pytest.mark.parametrize("route_case", OTHER_ADMIN_CASES, ids=str)
async def test_other_organisation_reads_no_data(call_route, private_values, route_case):
    response = await call_route(route_case, "other_admin")

    assert [name for name, value in private_values.items() if value in response.text] == []


@pytest.mark.parametrize("route_case", OTHER_ADMIN_CASES, ids=str)
async def test_other_organisation_changes_no_data(
    call_route, context, clock, record_ids, route_case
):
    rows = await read_all_rows(context)
    expected_rows = {row for row in rows if any(value in row for value in record_ids.values())}
    clock.advance_time(minutes=1)

    await call_route(route_case, "other_admin")

    assert expected_rows <= await read_all_rows(context)
