from urllib.parse import urlsplit

from hushblock.settings import Settings

BASE_CONTENT_SECURITY_POLICY = (
    "default-src 'self'; base-uri 'none'; object-src 'none'; frame-ancestors 'none'"
)
ONE_YEAR_SECONDS = 365 * 24 * 60 * 60


def build_security_headers(settings: Settings) -> dict[str, str]:
    # Browsers also apply form-action to the redirect that follows the sign-in form.
    form_targets = " ".join(["'self'", *map(get_policy_source, settings.app_redirect_uris)])
    headers = {
        "Cache-Control": "no-store",
        "Content-Security-Policy": f"{BASE_CONTENT_SECURITY_POLICY}; form-action {form_targets}",
        "Permissions-Policy": "camera=(), geolocation=(), microphone=()",
        "Referrer-Policy": "no-referrer",
        "X-Content-Type-Options": "nosniff",
        "X-Frame-Options": "DENY",
    }
    if settings.uses_https:
        headers["Strict-Transport-Security"] = f"max-age={ONE_YEAR_SECONDS}"
    return headers


def get_policy_source(uri: str) -> str:
    """Return the origin of a web address, or the scheme of an app link."""
    parts = urlsplit(uri)
    if parts.scheme in {"http", "https"}:
        return f"{parts.scheme}://{parts.netloc}"
    return f"{parts.scheme}:"
