"""The outcome that each kind of caller gets from each kind of route."""

OK = "2xx"
INVALID_TOKEN = "401 invalid_token"
NO_MEMBERSHIP = "403 membership_required"
REMOVED = "403 member_removed"
WRONG_ROLE = "403 role_required"
NOT_FOUND = "404 not_found"

ACCOUNT = {
    "anonymous": INVALID_TOKEN,
    "account_without_membership": OK,
    "member": OK,
    "staff": OK,
    "admin": OK,
    "removed_member": OK,
    "device": INVALID_TOKEN,
    "other_admin": OK,
}
CALLER_NAMES = list(ACCOUNT)

MEMBER = ACCOUNT | {"account_without_membership": NO_MEMBERSHIP, "removed_member": REMOVED}
STAFF = MEMBER | {"member": WRONG_ROLE}
ADMIN = STAFF | {"staff": WRONG_ROLE}
MEMBER_OR_DEVICE = MEMBER | {"device": OK}
DEVICE = dict.fromkeys(CALLER_NAMES, INVALID_TOKEN) | {"device": OK}

# For a request that names a record by its id.
STAFF_BY_ID = STAFF | {"other_admin": NOT_FOUND}
ADMIN_BY_ID = ADMIN | {"other_admin": NOT_FOUND}
