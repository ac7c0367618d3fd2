"""Keeps tokens, codes, secrets and email addresses out of the logs."""

import logging
import re
import traceback

QUERY_STRING_PATTERN = re.compile(r"\?\S+")
EMAIL_PATTERN = re.compile(r"(?<![^\s/])[^\s/]+(?:@|%40)[^\s/]*")
# Attributes of database, socket and SMTP errors that give the cause and never hold a value.
SAFE_ERROR_ATTRIBUTES = ("sqlstate", "constraint_name", "errno", "code")


def configure_logging() -> None:
    logging.basicConfig(format="%(levelname)s: %(name)s: %(message)s")
    for logger_name in ("root", "uvicorn", "uvicorn.access"):
        for handler in logging.getLogger(logger_name).handlers:
            handler.addFilter(redact_record)


def redact_record(record: logging.LogRecord) -> bool:
    # uvicorn's access formatter unpacks `args`, so they are redacted one by one.
    if not record.args:
        record.msg = redact_value(record.msg)
    elif isinstance(record.args, tuple):
        record.args = tuple(map(redact_value, record.args))
    if record.exc_info and record.exc_info[1]:
        record.exc_text = format_traceback(record.exc_info[1])
        record.exc_info = None
    return True


def redact_value(value: object) -> object:
    if isinstance(value, BaseException):
        return describe_error(value)
    if isinstance(value, str):
        return EMAIL_PATTERN.sub("[email]", QUERY_STRING_PATTERN.sub("", value))
    return value


def describe_error(error: BaseException) -> str:
    """Omit the message, in which PostgreSQL, Pydantic and SMTP servers quote their input."""
    attributes = [
        f"{name}={getattr(error, name)}"
        for name in SAFE_ERROR_ATTRIBUTES
        if getattr(error, name, None)
    ]
    return " ".join([type(error).__qualname__, *attributes])


def format_traceback(error: BaseException) -> str:
    frames = "".join(traceback.format_tb(error.__traceback__))
    causes = error.exceptions if isinstance(error, BaseExceptionGroup) else [error.__cause__]
    sections = [f"Traceback (most recent call last):\n{frames}{describe_error(error)}"]
    sections += [format_traceback(cause) for cause in causes if cause]
    return "\nCaused by: ".join(sections)
