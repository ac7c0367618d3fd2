"""Sends requests that Schemathesis generates from openapi.json, valid and invalid, to every route.

For a long run, set HYPOTHESIS_MAX_EXAMPLES to the number of random requests for each route.
"""

import os
import re

import pytest
import schemathesis
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from pydantic.alias_generators import to_snake

from hushblock.app import create_app
from tests.support.application import BASE_URL, CREATOR_EMAIL
from tests.support.database import SERVER_DIRECTORY

ENABLED_CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]
CONFIG = {
    "seed": 1,
    "generation": {
        "max-examples": int(os.environ.get("HYPOTHESIS_MAX_EXAMPLES", 10)),
        "with-security-parameters": False,
        "database": "none",
    },
    "checks": {"enabled": False} | {name: {"enabled": True} for name in ENABLED_CHECKS},
}
# Three quarters of the UUIDs. The others stay unknown to the server.
REPLACED_UUID = re.compile(r"[0-9ab][0-9a-f]{7}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")

# The event streams take no input and never end.
schema = schemathesis.openapi.from_path(
    SERVER_DIRECTORY / "openapi.json", config=schemathesis.Config.from_dict(CONFIG)
).exclude(path_regex="/stream$")


@pytest.fixture(scope="module")
def schemathesis_app(settings, clock):
    """Schemathesis runs an app on its own event loop, so it cannot share `app`'s connections."""
    return create_app(settings, clock, jobs=[])


@pytest.fixture
async def admin_token(factory, admin):
    return await factory.create_access_token(admin.account_id)


@pytest.fixture
async def creator_token(factory):
    account = await factory.create_account(CREATOR_EMAIL)
    return await factory.create_access_token(account.id)


def substitute_record_ids(value, record_ids, field_name=""):
    """Replace generated ids with stored ones, so that a request gets further than a 404."""
    if isinstance(value, dict):
        return {key: substitute_record_ids(item, record_ids, key) for key, item in value.items()}
    if isinstance(value, list):
        item_name = field_name.removesuffix("s")
        return [substitute_record_ids(item, record_ids, item_name) for item in value]
    if isinstance(value, str) and REPLACED_UUID.fullmatch(value):
        return record_ids.get(to_snake(field_name), value)
    return value


@schema.parametrize()
# The requests to one route share its records, so that later ones meet the state of earlier ones.
@hypothesis_settings(deadline=None, suppress_health_check=list(HealthCheck))
def test_response_conforms_to_schema(
    case, schemathesis_app, record_ids, admin_token, creator_token
):
    token = creator_token if case.path == "/organisations" else admin_token
    case.path_parameters = substitute_record_ids(case.path_parameters, record_ids)
    case.query = substitute_record_ids(case.query, record_ids)
    case.body = substitute_record_ids(case.body, record_ids)

    case.call_and_validate(
        app=schemathesis_app, base_url=BASE_URL, headers={"Authorization": f"Bearer {token}"}
    )
