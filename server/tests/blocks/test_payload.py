from uuid import UUID

from hushblock.blocks.payload import build_block_payload

BLOCK_ID = UUID("6f1d2c3b-4a59-4e68-8f70-123456789abc")


def test_payload_ends_with_first_eight_digits_of_hmac_sha256():
    # From: printf %s "$BLOCK_ID" | openssl dgst -sha256 -hmac block-secret
    expected_check_value = "3132cd95"

    payload = build_block_payload(BLOCK_ID, "block-secret")

    assert payload == f"blk1:{BLOCK_ID}:{expected_check_value}"
