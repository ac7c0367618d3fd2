"""Field types that request schemas share. Users see the error messages beside the field."""

import re
import unicodedata
from datetime import UTC, datetime
from typing import Annotated
from zoneinfo import available_timezones

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, AwareDatetime, BeforeValidator, Field

MAX_EMAIL_LENGTH = 254
MAX_LABEL_LENGTH = 40
MAX_NAME_LENGTH = 80
MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(3000, 1, 1, tzinfo=UTC)

# Control characters, which include NUL, and unpaired surrogates.
FORBIDDEN_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f\ud800-\udfff]")
IANA_TIMEZONES = available_timezones() - {"Factory", "localtime"}


def normalise_text(value: object) -> object:
    """Trim, collapse whitespace and compose accents. Other types are left to fail validation."""
    if not isinstance(value, str):
        return value
    text = unicodedata.normalize("NFC", " ".join(value.split()))
    if FORBIDDEN_CHARACTER_PATTERN.search(text):
        raise ValueError("Remove the hidden control characters from this text.")
    return text


def normalise_email(value: str) -> str:
    try:
        return validate_email(value.strip(), check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise ValueError("Enter an email address like name@example.com.") from error


def validate_timezone(value: str) -> str:
    if value not in IANA_TIMEZONES:
        raise ValueError("Choose a timezone like Europe/London.")
    return value


def normalise_timestamp(value: datetime) -> datetime:
    """Convert to UTC, within bounds that keep date arithmetic from overflowing."""
    if not MIN_TIMESTAMP <= value < MAX_TIMESTAMP:
        raise ValueError(f"Use a year from {MIN_TIMESTAMP.year} to {MAX_TIMESTAMP.year - 1}.")
    return value.astimezone(UTC)


# List this last in `Annotated`, so that length limits apply to the normalised text.
NormalisedText = BeforeValidator(normalise_text)

Label = Annotated[str, Field(min_length=1, max_length=MAX_LABEL_LENGTH), NormalisedText]
Name = Annotated[str, Field(min_length=1, max_length=MAX_NAME_LENGTH), NormalisedText]
Email = Annotated[
    str,
    Field(max_length=MAX_EMAIL_LENGTH, json_schema_extra={"format": "email"}),
    AfterValidator(normalise_email),
]
Timezone = Annotated[str, Field(examples=["Europe/London"]), AfterValidator(validate_timezone)]
Timestamp = Annotated[AwareDatetime, AfterValidator(normalise_timestamp)]
