"""Reads a CSV file, as a spreadsheet saves it, into headings and rows of text."""

import csv
import io
import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import islice
from typing import NamedTuple

import charset_normalizer

from hushblock.roster_imports.columns import detect_column_mapping, get_mapped_columns
from hushblock.roster_imports.errors import FileTooLargeError, UnreadableFileError
from hushblock.roster_imports.schemas import MAX_COLUMNS, CodePage

MAX_FILE_MEGABYTES = 5
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_ROWS = 50_000
HEADER_SEARCH_LINES = 50
HEADER_SAMPLE_LENGTH = 4000
# In order of preference. A comma is last because it also occurs in unquoted headings.
DELIMITERS = "\t;|,"
EMAIL_ADDRESS_MARKER = re.compile(r"\w@\w")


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

    lines = io.StringIO(text, newline=None).readlines()
    samples = [line[:HEADER_SAMPLE_LENGTH] for line in lines[:HEADER_SEARCH_LINES]]
    start_index = find_table_start(samples)
    delimiter = detect_delimiter(samples[start_index])
    # Two rows more than the limit: the header, and one to detect that the limit is exceeded.
    rows = list(islice(read_rows(lines, start_index, delimiter), MAX_ROWS + 2))

    has_header = rows and not EMAIL_ADDRESS_MARKER.search(samples[start_index])
    header_cells = rows.pop(0).cells if has_header else []
    if not rows:
        raise UnreadableFileError("This file has no rows below its headings.")
    if len(rows) > MAX_ROWS:
        raise FileTooLargeError(f"{MAX_ROWS:,} rows")
    return CsvTable(build_headings(header_cells or [""] * len(rows[0].cells)), rows, encoding)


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


def find_table_start(lines: Sequence[str]) -> int:
    """Return the index of the header, or of the first row if there is none, skipping any title."""
    cells_by_line = [
        [cell for cell in re.split(f"[{DELIMITERS}]", line) if cell.strip()] for line in lines
    ]
    for index, cells in enumerate(cells_by_line):
        if len(get_mapped_columns(detect_column_mapping(cells))) >= 2:
            return index

    # The headings are unknown or absent. A header is at least as wide as the row below it.
    for index, cells in enumerate(cells_by_line):
        if len(cells) >= 2 and EMAIL_ADDRESS_MARKER.search(lines[index]):
            return next(i for i, other in enumerate(cells_by_line) if len(other) >= len(cells))
    raise UnreadableFileError(
        "We couldn't find the table in this file. It needs a column of email addresses and a "
        "column of class or team names, separated by commas, semicolons or tabs."
    )


def detect_delimiter(line: str) -> str:
    """`line` must contain one of `DELIMITERS`."""
    sniffer = csv.Sniffer()
    sniffer.preferred = list(DELIMITERS)
    # The sniffer's patterns for quoted text take polynomial time, so it is shown no quotes.
    return sniffer.sniff(re.sub("[\"']", "", line), DELIMITERS).delimiter


def read_rows(lines: Sequence[str], start_index: int, delimiter: str) -> Iterator[CsvRow]:
    """Yield the rows that are not empty."""
    # Without `strict`, an unclosed quote would silently absorb the rows that follow it.
    reader = csv.reader(
        lines[start_index:], delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = start_index
    try:
        for row_number, cells in enumerate(reader, start_index + 1):
            if any(cell.strip() for cell in cells):
                yield CsvRow(row_number, cells)
    except csv.Error as error:
        raise UnreadableFileError(
            f"Row {row_number + 1} can't be read. Check it for a stray quotation mark (\")."
        ) from error


def build_headings(header_cells: Sequence[str]) -> list[str]:
    if len(header_cells) > MAX_COLUMNS:
        raise FileTooLargeError(f"{MAX_COLUMNS} columns")
    return [cell.strip() or f"Column {number}" for number, cell in enumerate(header_cells, 1)]
