import pytest

from tests.support.responses import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    ("method", "path", "expected_error"),
    [("GET", "/unknown", (404, "not_found")), ("DELETE", "/me", (405, "method_not_allowed"))],
)
async def test_routing_error_has_a_code(anonymous_client, method, path, expected_error):
    response = await anonymous_client.request(method, path)

    assert get_error(response) == expected_error


@pytest.mark.parametrize(
    "content", [b"", b"{", b"[]", rb'{"name": "\ud800"}', rb'{"\ud800": 1}', b'{"name": NaN}']
)
async def test_malformed_body_fails_validation(admin_client, content):
    response = await admin_client.patch(
        "/admin/organisation", content=content, headers=JSON_HEADERS
    )

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize("field", ["inviteCode", "retention_months"])
async def test_unknown_field_is_refused_by_name(admin_client, field):
    response = await admin_client.patch("/admin/organisation", json={field: 1})

    assert list(response.json()["fields"]) == [field]


async def test_oversized_body_is_refused(account_client):
    response = await account_client.post("/join", json={"inviteCode": "A" * 300_000})

    assert get_error(response) == (413, "body_too_large")


async def test_endless_chunked_body_is_refused(account_client):
    async def generate_chunks():
        while True:
            yield b" " * 65_536

    response = await account_client.post("/join", content=generate_chunks(), headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")
