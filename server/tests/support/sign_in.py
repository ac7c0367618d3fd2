import html
import re

import pytest
from httpx import URL

EMAIL = "maya@example.com"
PASSWORD = "correct horse battery"
REDIRECT_URI = "hushblock://sign-in"
# The example pair in RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
APP_QUERY = {
    "redirect_uri": REDIRECT_URI,
    "state": "state & more",
    "code_challenge": "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM",
    "code_challenge_method": "S256",
}


class SignInPage:
    """Submits the hosted page's forms, as a browser does."""

    def __init__(self, client, inbox, query=APP_QUERY):
        self.client = client
        self.inbox = inbox
        self.query = query

    async def submit_form(self, step, **form):
        return await self.client.post(f"/auth/sign-in/{step}", params=self.query, data=form)

    async def request_code(self, email=EMAIL):
        (await self.submit_form("send-code", email=email)).raise_for_status()
        return self.inbox.get_sign_in_code(email)

    async def submit_code(self, code, email=EMAIL, **form):
        return await self.submit_form("code", email=email, code=code, **form)

    async def submit_password(self, password, email=EMAIL):
        return await self.submit_form("password", email=email, password=password)

    async def sign_in_with_code(self, email=EMAIL, **form):
        return await self.submit_code(await self.request_code(email), email, **form)

    async def fetch_verification_token(self, email=EMAIL, **form):
        response = await self.sign_in_with_code(email, **form)
        return re.search(r'name="verification_token" value="(.+?)"', response.text).group(1)

    async def sign_up(self, email=EMAIL, display_name="Maya Okafor", password=""):
        token = await self.fetch_verification_token(email)
        return await self.submit_form(
            "account", verification_token=token, display_name=display_name, password=password
        )

    async def reset_password(self, password):
        token = await self.fetch_verification_token(is_password_reset=True)
        return await self.submit_form("new-password", verification_token=token, password=password)


def get_alert_text(response):
    markup = re.search(r'role="alert">(.*?)</p>', response.text, re.DOTALL).group(1)
    return html.unescape(re.sub(r"<.*?>", "", markup)).strip()


def get_redirect_parameters(response):
    return URL(response.headers["Location"]).params


def build_token_request(redirect_response):
    code = get_redirect_parameters(redirect_response)["code"]
    return {"code": code, "codeVerifier": CODE_VERIFIER, "redirectUri": REDIRECT_URI}


def build_wrong_code(code):
    return "000000" if code != "000000" else "111111"


@pytest.fixture
def sign_in_page(anonymous_client, inbox):
    return SignInPage(anonymous_client, inbox)
