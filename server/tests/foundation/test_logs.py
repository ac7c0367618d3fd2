import pytest

from tests.support.database import add_temporary_constraint
from tests.support.polling import wait_until
from tests.support.sign_in import EMAIL, PASSWORD, SignInPage, build_token_request


@pytest.fixture
async def server(start_server):
    return await start_server()


@pytest.fixture
def sign_in_page(server, create_client, inbox):
    return SignInPage(create_client(server=server), inbox)


async def test_request_log_holds_no_credential_or_email_address(server, sign_in_page, inbox):
    token_request = build_token_request(await sign_in_page.sign_up(password=PASSWORD))
    client = sign_in_page.client
    tokens = (await client.post("/auth/token", json=token_request)).json()
    await client.get("/admin/members", params={"search": EMAIL, **tokens})
    await client.get(f"/unknown/{EMAIL}")

    log = server.read_log()

    private_values = ["maya", PASSWORD, inbox.get_sign_in_code(EMAIL), *tokens.values()]
    assert "GET /unknown/[email]" in log
    assert [value for value in [*private_values, token_request["code"]] if value in log] == []


async def test_smtp_failure_is_logged_without_the_recipient(server, sign_in_page, inbox):
    inbox.smtp_reply = f"550 No mailbox {EMAIL}"

    await sign_in_page.submit_form("send-code", email=EMAIL)

    assert "SMTPDataError code=550" in server.read_log()
    assert "maya" not in server.read_log()


async def test_sql_error_is_logged_without_the_row(server, sign_in_page, database_url):
    # PostgreSQL's error for a check constraint quotes the whole row.
    with add_temporary_constraint(database_url, "account", "CHECK (false)"):
        await sign_in_page.sign_up(display_name="Maya Okafor")

    await wait_until(lambda: "constraint_name=test_only" in server.read_log())
    assert "maya" not in server.read_log().lower()
