"""Every route, with a valid request and the expected outcome for each kind of caller.

A string such as "{block_id}" is replaced by that entry of the `record_ids` fixture.
"""

from dataclasses import dataclass
from types import SimpleNamespace

from tests.api.policies import (
    ACCOUNT,
    ADMIN,
    ADMIN_BY_ID,
    DEVICE,
    MEMBER,
    MEMBER_OR_DEVICE,
    OK,
    STAFF,
    STAFF_BY_ID,
)
from tests.lock_sessions.helpers import build_upload


@dataclass(frozen=True)
class RouteCase:
    route: str
    expected_outcomes: dict
    json: dict | None = None
    params: dict | None = None
    files: dict | None = None

    def __str__(self):
        return self.route


UPLOAD = build_upload(SimpleNamespace(id="{device_id}"), SimpleNamespace(id="{block_id}"))
REGISTRATION = {"id": "{device_id}", "hasNfc": True, "platformVersion": "15"}
INVITE = {"inviteCode": "{invite_code}"}
SCHEDULE = {"weekdays": [6], "startTime": "11:00", "endTime": "12:00"}
DATE_RANGE = {"startDate": "2027-01-01", "endDate": "2027-01-31"}
ROSTER_FILE = {"file": b"Email,Class\nava@example.com,10A"}
CREATION_REFUSALS = dict.fromkeys(
    ["member", "staff", "admin", "removed_member", "other_admin"],
    "403 organisation_creation_not_allowed",
)

# These ignore the caller's token. Some take another credential in their body.
PUBLIC_ROUTES = [
    "GET /",
    "GET /health",
    "GET /openapi.json",
    "POST /auth/token",
    "POST /auth/refresh",
    "POST /auth/sign-out",
    "GET /auth/sign-in",
    "GET /auth/sign-in/{step}",
    "POST /auth/sign-in/use-code",
    "POST /auth/sign-in/use-password",
    "POST /auth/sign-in/send-code",
    "POST /auth/sign-in/resend-code",
    "POST /auth/sign-in/reset-password",
    "POST /auth/sign-in/code",
    "POST /auth/sign-in/password",
    "POST /auth/sign-in/account",
    "POST /auth/sign-in/new-password",
]

ROUTE_CASES = [
    # Accounts
    RouteCase("GET /me", ACCOUNT),
    RouteCase("POST /auth/panel-sign-out", ACCOUNT),
    RouteCase("POST /deletion", ACCOUNT | {"admin": "409 last_administrator"}),
    RouteCase("POST /join/preview", ACCOUNT, INVITE),
    RouteCase(
        "POST /join",
        ACCOUNT | {"removed_member": "409 rejoin_not_allowed", "other_admin": "409 already_member"},
        INVITE,
    ),
    RouteCase(
        "POST /organisations",
        ACCOUNT | CREATION_REFUSALS,
        {"name": "Silva family", "type": "family", "timezone": "Europe/Lisbon"},
    ),
    # Phones
    RouteCase("POST /devices", MEMBER, REGISTRATION),
    RouteCase("GET /blocks/checks", MEMBER),
    RouteCase("GET /sessions", MEMBER),
    RouteCase(
        "POST /sessions/sync", MEMBER_OR_DEVICE | {"removed_member": OK}, {"sessions": [UPLOAD]}
    ),
    RouteCase(
        "GET /releases/pending",
        MEMBER_OR_DEVICE,
        params={"deviceId": "{device_id}", "activeSessionId": "{lock_session_id}"},
    ),
    RouteCase("POST /releases/acknowledge", MEMBER_OR_DEVICE, {"releaseIds": ["{release_id}"]}),
    RouteCase("GET /releases/stream", DEVICE),
    # Live locks
    RouteCase("GET /admin/live-locks", STAFF),
    RouteCase("GET /admin/live-locks", STAFF_BY_ID, params={"rosterId": "{roster_id}"}),
    RouteCase("GET /admin/live-locks", STAFF_BY_ID, params={"blockId": "{block_id}"}),
    RouteCase("GET /admin/live-locks/filters", STAFF),
    RouteCase("GET /admin/live-locks/stream", STAFF),
    RouteCase("POST /admin/sessions/{lock_session_id}/release", STAFF_BY_ID),
    RouteCase("POST /admin/bulk-releases", ADMIN, {}),
    RouteCase("POST /admin/bulk-releases", ADMIN_BY_ID, {"blockId": "{block_id}"}),
    RouteCase("POST /admin/bulk-releases", STAFF_BY_ID, {"rosterId": "{roster_id}"}),
    RouteCase("GET /admin/bulk-releases/{bulk_release_id}", STAFF_BY_ID),
    # Organisation
    RouteCase("GET /admin/organisation", ADMIN),
    RouteCase("PATCH /admin/organisation", ADMIN, {"name": "Lakeside School"}),
    RouteCase("DELETE /admin/organisation", ADMIN | {"admin": "409 locks_active"}),
    RouteCase("POST /admin/organisation/invite-code", ADMIN),
    # Blocks and schedules
    RouteCase("GET /admin/blocks", ADMIN),
    RouteCase("POST /admin/blocks", ADMIN, {"labels": ["Library"]}),
    RouteCase("PATCH /admin/blocks/{block_id}", ADMIN_BY_ID, {"label": "Library"}),
    RouteCase("POST /admin/blocks/{block_id}/retire", ADMIN_BY_ID),
    RouteCase("POST /admin/blocks/{block_id}/rotate-secret", ADMIN_BY_ID),
    RouteCase("PUT /admin/blocks/{block_id}/tag", ADMIN_BY_ID, {"tagUid": "04A1B2C3"}),
    RouteCase("GET /admin/blocks/{block_id}/schedules", ADMIN_BY_ID),
    RouteCase("POST /admin/blocks/{block_id}/schedules", ADMIN_BY_ID, SCHEDULE),
    RouteCase(
        "POST /admin/blocks/{block_id}/schedules/copy",
        ADMIN_BY_ID,
        {"targetBlockIds": ["{target_block_id}"]},
    ),
    RouteCase("PUT /admin/schedules/{schedule_id}", ADMIN_BY_ID, SCHEDULE),
    RouteCase("DELETE /admin/schedules/{schedule_id}", ADMIN_BY_ID),
    # Members
    RouteCase("GET /admin/members", ADMIN),
    RouteCase("PATCH /admin/members/{member_id}", ADMIN_BY_ID, {"role": "admin"}),
    RouteCase("POST /admin/members/{member_id}/remove", ADMIN_BY_ID),
    RouteCase("POST /admin/members/{member_id}/restore", ADMIN_BY_ID),
    RouteCase("GET /admin/deletion-requests", ADMIN),
    RouteCase(
        "PUT /admin/unsupported-phones",
        ADMIN_BY_ID,
        {"email": "{member_email}", "noSupportedPhone": True},
    ),
    # Rosters
    RouteCase("GET /admin/rosters", ADMIN),
    RouteCase("POST /admin/rosters", ADMIN, {"name": "10A"}),
    RouteCase("GET /admin/rosters/{roster_id}", ADMIN_BY_ID),
    RouteCase("PATCH /admin/rosters/{roster_id}", ADMIN_BY_ID, {"name": "10A"}),
    RouteCase("DELETE /admin/rosters/{roster_id}", ADMIN_BY_ID),
    RouteCase("PUT /admin/rosters/{roster_id}/staff", ADMIN_BY_ID, {"memberIds": ["{staff_id}"]}),
    RouteCase("GET /admin/rosters/{roster_id}/entries", ADMIN_BY_ID),
    RouteCase(
        "POST /admin/rosters/{roster_id}/entries",
        ADMIN_BY_ID,
        {"entries": [{"email": "ava@example.com"}]},
    ),
    RouteCase("DELETE /admin/roster-entries/{entry_id}", ADMIN_BY_ID),
    RouteCase("POST /admin/roster-imports/preview", ADMIN, files=ROSTER_FILE),
    RouteCase("POST /admin/roster-imports", ADMIN, files=ROSTER_FILE),
    # Reports
    RouteCase("GET /admin/dashboard", ADMIN, params=DATE_RANGE),
    RouteCase("GET /admin/sessions", ADMIN, params=DATE_RANGE),
    RouteCase("GET /admin/exports/sessions", ADMIN, params=DATE_RANGE),
    RouteCase("GET /admin/exports/member-totals", ADMIN, params=DATE_RANGE),
    RouteCase("GET /admin/audit-entries", ADMIN),
]
