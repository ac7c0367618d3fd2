"""Locates the table among the first rows of a CSV file, which may begin with a title."""

import re
from collections.abc import Sequence

from hushblock.roster_imports.columns import detect_column_mapping, get_mapped_columns
from hushblock.roster_imports.errors import TableNotFoundError

MIN_RECOGNISED_HEADINGS = 2
EMAIL_ADDRESS_MARKER = re.compile(r"\w@\w")


def find_table_start(rows: Sequence[list[str]]) -> int:
    """Return the index of the header or, if there is none, of the first data row."""
    for index, cells in enumerate(rows):
        if len(get_mapped_columns(detect_column_mapping(cells))) >= MIN_RECOGNISED_HEADINGS:
            return index

    # The headings are unknown or absent. A header fills at least as many cells as a data row.
    data_rows = [cells for cells in rows if len(cells) > 1 and has_email_address(cells)]
    if not data_rows:
        raise TableNotFoundError
    min_count = count_filled_cells(data_rows[0])
    return next(index for index, cells in enumerate(rows) if count_filled_cells(cells) >= min_count)


def has_email_address(cells: Sequence[str]) -> bool:
    return any(EMAIL_ADDRESS_MARKER.search(cell) for cell in cells)


def count_filled_cells(cells: Sequence[str]) -> int:
    return sum(1 for cell in cells if cell.strip())
