"""Reads a CSV file, as a spreadsheet saves it, into headings and rows of text."""

import csv
import io
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import islice
from typing import NamedTuple

import charset_normalizer
import clevercsv

from hushblock.roster_imports.errors import (
    FileTooLargeError,
    TableNotFoundError,
    UnreadableFileError,
)
from hushblock.roster_imports.schemas import MAX_COLUMNS, CodePage
from hushblock.roster_imports.table_start import find_table_start, has_email_address

MAX_FILE_MEGABYTES = 5
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_ROWS = 50_000
HEADER_SEARCH_ROWS = 50
DIALECT_SAMPLE_LENGTH = 16_000
DELIMITERS = [",", ";", "\t", "|"]


class CsvRow(NamedTuple):
    number: int
    cells: list[str]


@dataclass(frozen=True)
class CsvTable:
    headings: list[str]
    rows: list[CsvRow]
    encoding: str


def read_csv_table(content: bytes, code_page: CodePage) -> CsvTable:
    if len(content) > MAX_FILE_BYTES:
        raise FileTooLargeError(f"{MAX_FILE_MEGABYTES} MB")
    text, encoding = decode_content(content, code_page)
    if not text.strip():
        raise UnreadableFileError("This file is empty.")

    # Reading stops as soon as the table is known to exceed MAX_ROWS.
    rows = list(islice(read_rows(text), HEADER_SEARCH_ROWS + MAX_ROWS + 1))
    start_index = find_table_start([row.cells[:MAX_COLUMNS] for row in rows[:HEADER_SEARCH_ROWS]])
    rows = rows[start_index:]
    header_cells = [] if has_email_address(rows[0].cells) else rows.pop(0).cells
    if not rows:
        raise UnreadableFileError("This file has no rows below its headings.")
    if len(rows) > MAX_ROWS:
        raise FileTooLargeError(f"{MAX_ROWS:,} rows")
    return CsvTable(build_headings(header_cells, rows), rows, encoding)


def decode_content(content: bytes, code_page: CodePage) -> tuple[str, str]:
    """Return the text and the name of its encoding."""
    # A list of names is too little text to tell code pages apart, so only one is a candidate.
    # It also scores as noise, hence a threshold that accepts whatever decodes.
    match = charset_normalizer.from_bytes(
        content, cp_isolation=["utf_8", "utf_16", code_page], threshold=float("inf")
    ).best()
    if match is None or "\0" in str(match):
        raise UnreadableFileError(
            "This isn't a CSV file that we can read. In your spreadsheet, save it as “CSV UTF-8”."
        )
    return str(match), match.encoding


def read_rows(text: str) -> Iterator[CsvRow]:
    """Yield the rows that are not empty."""
    dialect = clevercsv.Detector().detect(text[:DIALECT_SAMPLE_LENGTH], DELIMITERS)
    if dialect is None or not dialect.delimiter:
        raise TableNotFoundError

    lines = io.StringIO(text, newline=None)
    # Without `strict`, an unclosed quote would silently absorb the rows that follow it.
    reader = csv.reader(lines, delimiter=dialect.delimiter, skipinitialspace=True, strict=True)
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, 1):
            if "".join(cells).strip():
                yield CsvRow(row_number, cells)
    except csv.Error as error:
        raise UnreadableFileError(
            f"Row {row_number + 1} can't be read. Check it for a stray quotation mark (\")."
        ) from error


def build_headings(header_cells: Sequence[str], rows: Sequence[CsvRow]) -> list[str]:
    cells = header_cells or [""] * max(len(row.cells) for row in rows)
    if len(cells) > MAX_COLUMNS:
        raise FileTooLargeError(f"{MAX_COLUMNS} columns")
    return [cell.strip() or f"Column {number}" for number, cell in enumerate(cells, 1)]
