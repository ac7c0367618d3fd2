"""Writes CSV that a spreadsheet opens correctly."""

import asyncio
import csv
import io
from collections.abc import AsyncIterable, AsyncIterator, Iterable, Sequence
from datetime import datetime
from itertools import islice
from zoneinfo import ZoneInfo

from fastapi.responses import StreamingResponse

# Without it, Excel reads the file in the system's legacy encoding and corrupts accents.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
LOCAL_TIME_LENGTH = len("YYYY-MM-DD hh:mm:ss")
ROWS_PER_CHUNK = 1000

CsvRow = Sequence[str | int]


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


def create_csv_response(file_name: str, batches: AsyncIterable[Iterable[CsvRow]]) -> CsvResponse:
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return CsvResponse(encode_batches(batches), headers=headers)


async def encode_batches(batches: AsyncIterable[Iterable[CsvRow]]) -> AsyncIterator[str]:
    yield BYTE_ORDER_MARK
    async for batch in batches:
        rows = iter(batch)
        while chunk := list(islice(rows, ROWS_PER_CHUNK)):
            buffer = io.StringIO()
            csv.writer(buffer).writerows(chunk)
            yield buffer.getvalue()
            # Sending to a fast client never suspends, so let other requests run.
            await asyncio.sleep(0)


def format_text(text: str) -> str:
    """Keep a spreadsheet from evaluating a user's text as a formula."""
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text


def format_time(value: datetime | None, timezone: ZoneInfo) -> str:
    """Spreadsheets parse this format as a date, and one with a UTC offset as text."""
    if value is None:
        return ""
    # isoformat is several times faster than strftime.
    return value.astimezone(timezone).isoformat(" ")[:LOCAL_TIME_LENGTH]


def format_minutes(duration_seconds: float | None) -> str:
    return "" if duration_seconds is None else f"{duration_seconds / 60:.1f}"


def format_flag(value: bool) -> str:
    return "Yes" if value else "No"
