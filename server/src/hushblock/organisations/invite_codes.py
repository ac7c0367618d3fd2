import re
import secrets

INVITE_CODE_LENGTH = 8
# I and O are valid in a code but never generated, because they are misread as 1 and 0.
INVITE_CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
SEPARATOR_PATTERN = re.compile(r"[^A-Z0-9]")


def generate_invite_code() -> str:
    return "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))


def normalise_invite_code(value: str) -> str:
    return SEPARATOR_PATTERN.sub("", value.upper())
