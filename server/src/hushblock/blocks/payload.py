"""The text that a block's NFC tag and QR code carry: `blk1:<blockId>:<hmac8>`."""

import hmac
from uuid import UUID

PAYLOAD_PREFIX = "blk1"
CHECK_VALUE_LENGTH = 8


def compute_check_value(block_id: UUID, secret: str) -> str:
    digest = hmac.digest(secret.encode(), str(block_id).encode(), "sha256")
    return digest.hex()[:CHECK_VALUE_LENGTH]


def build_block_payload(block_id: UUID, secret: str) -> str:
    return f"{PAYLOAD_PREFIX}:{block_id}:{compute_check_value(block_id, secret)}"
