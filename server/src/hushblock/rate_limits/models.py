from datetime import datetime

from sqlmodel import Field

from hushblock.tables import Record


class RateLimitCounter(Record, table=True):
    """The attempts of one subject in a fixed window that ends at `expires_at`."""

    __tablename__ = "rate_limit_counter"

    # An HMAC, so that no email or IP address is stored.
    subject_hash: str = Field(primary_key=True)
    limit_name: str = Field(primary_key=True)
    attempt_count: int
    expires_at: datetime
