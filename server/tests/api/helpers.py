from httpx import ASGITransport, AsyncClient
from pydantic_core import to_jsonable_python
from starlette.datastructures import Headers

from hushblock.metadata import load_metadata
from tests.api.policies import OK
from tests.support.application import BASE_URL

TABLES = load_metadata().sorted_tables


async def send_request(app, token, route_case, placeholders):
    method, path = route_case.route.split()
    transport = ASGITransport(end_event_streams_after_headers(app))
    async with AsyncClient(transport=transport, base_url=BASE_URL) as client:
        return await client.request(
            method,
            fill_placeholders(path, placeholders),
            headers={"Authorization": f"Bearer {token}"} if token else None,
            json=to_jsonable_python(fill_placeholders(route_case.json, placeholders)),
            params=fill_placeholders(route_case.params, placeholders),
            files=route_case.files,
        )


def fill_placeholders(value, placeholders):
    if isinstance(value, dict):
        return {key: fill_placeholders(item, placeholders) for key, item in value.items()}
    if isinstance(value, list):
        return [fill_placeholders(item, placeholders) for item in value]
    return value.format_map(placeholders) if isinstance(value, str) else value


def end_event_streams_after_headers(app):
    """ASGITransport waits for the end of the body, which an event stream never sends."""

    async def handle_request(scope, receive, send):
        is_ended = False

        async def send_until_ended(message):
            nonlocal is_ended
            if is_ended:
                return
            await send(message)
            content_type = Headers(raw=message.get("headers", [])).get("content-type", "")
            if content_type.startswith("text/event-stream"):
                is_ended = True
                await send({"type": "http.response.body"})

        await app(scope, receive, send_until_ended)

    return handle_request


def get_outcome(response):
    return OK if response.is_success else f"{response.status_code} {response.json()['code']}"


async def read_all_rows(context):
    async with context.engine.connect() as connection:
        return {
            f"{table.name} {row._asdict()}"
            for table in TABLES
            for row in await connection.execute(table.select())
        }
