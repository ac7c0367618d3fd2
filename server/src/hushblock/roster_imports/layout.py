"""Locates the table among the first lines of a CSV file."""

import csv
import re
from collections.abc import Sequence
from dataclasses import dataclass

from hushblock.roster_imports.columns import detect_column_mapping, get_mapped_columns
from hushblock.roster_imports.errors import UnreadableFileError

MIN_RECOGNISED_HEADINGS = 2
HEADER_SEARCH_LINES = 50
HEADER_SAMPLE_LENGTH = 4000
# In order of preference. A comma is last because it also occurs in unquoted headings.
DELIMITERS = "\t;|,"
ANY_DELIMITER = re.compile(f"[{DELIMITERS}]")
EMAIL_ADDRESS_MARKER = re.compile(r"\w@\w")


@dataclass(frozen=True)
class TableLayout:
    start_index: int
    delimiter: str
    has_header: bool


def detect_table_layout(lines: Sequence[str]) -> TableLayout:
    samples = [line[:HEADER_SAMPLE_LENGTH] for line in lines[:HEADER_SEARCH_LINES]]
    start_index = find_table_start(samples)
    return TableLayout(
        start_index=start_index,
        delimiter=detect_delimiter(samples[start_index]),
        has_header=not EMAIL_ADDRESS_MARKER.search(samples[start_index]),
    )


def find_table_start(lines: Sequence[str]) -> int:
    """Return the index of the header, or of the first row if there is none, skipping any title."""
    for index, line in enumerate(lines):
        mapping = detect_column_mapping(ANY_DELIMITER.split(line))
        if len(get_mapped_columns(mapping)) >= MIN_RECOGNISED_HEADINGS:
            return index

    # The headings are unknown or absent. A header fills at least as many cells as a row does.
    for row_line in lines:
        if EMAIL_ADDRESS_MARKER.search(row_line) and ANY_DELIMITER.search(row_line):
            delimiter = detect_delimiter(row_line)
            row_width = count_filled_cells(row_line, delimiter)
            widths = [count_filled_cells(line, delimiter) for line in lines]
            return next(index for index, width in enumerate(widths) if width >= row_width)

    raise UnreadableFileError(
        "We couldn't find the table in this file. It needs a column of email addresses and a "
        "column of class or team names, separated by commas, semicolons or tabs."
    )


def count_filled_cells(line: str, delimiter: str) -> int:
    return sum(1 for cell in line.split(delimiter) if cell.strip())


def detect_delimiter(line: str) -> str:
    """`line` must contain one of `DELIMITERS`."""
    sniffer = csv.Sniffer()
    sniffer.preferred = list(DELIMITERS)
    # The sniffer's patterns for quoted text take polynomial time, so it is shown no quotes.
    return sniffer.sniff(re.sub("[\"']", "", line), DELIMITERS).delimiter
