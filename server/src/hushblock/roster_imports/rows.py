"""Converts the rows of a table to people on rosters, with a problem for each invalid row."""

from collections.abc import Callable
from functools import cache

from hushblock.fields import (
    MAX_EMAIL_LENGTH,
    MAX_LABEL_LENGTH,
    MAX_NAME_LENGTH,
    normalise_email,
    normalise_text,
)
from hushblock.roster_imports.csv_table import CsvRow, CsvTable
from hushblock.roster_imports.schemas import ColumnMapping, RosterImportRow


def parse_rows(table: CsvTable, mapping: ColumnMapping) -> list[RosterImportRow]:
    # Email validation is the slowest step, and an address recurs once for each of its rosters.
    email_parser = cache(parse_email)
    return [parse_row(row, mapping, len(table.headings), email_parser) for row in table.rows]


def parse_row(
    row: CsvRow, mapping: ColumnMapping, column_count: int, email_parser: Callable[[str], str]
) -> RosterImportRow:
    email = get_cell(row, mapping.email_column)
    roster_name = get_cell(row, mapping.roster_column)
    name = f"{get_cell(row, mapping.name_column)} {get_cell(row, mapping.last_name_column)}".strip()
    problem = None
    try:
        validate_cell_count(row, column_count)
        email = email_parser(email)
        roster_name = parse_roster_name(roster_name)
        name = parse_text(name, "name", MAX_NAME_LENGTH)
    except ValueError as error:
        problem = str(error)
    return RosterImportRow(
        row_number=row.number,
        email=email,
        roster_name=roster_name,
        display_name=name,
        problem=problem,
    )


def get_cell(row: CsvRow, column_index: int | None) -> str:
    if column_index is None or column_index >= len(row.cells):
        return ""
    # One character over the longest valid value bounds the work and still fails validation.
    return row.cells[column_index].strip()[: MAX_EMAIL_LENGTH + 1]


def validate_cell_count(row: CsvRow, column_count: int) -> None:
    """An unquoted delimiter moves the later cells of its row into the wrong columns."""
    if any(cell.strip() for cell in row.cells[column_count:]):
        raise ValueError("This row has more cells than the headings. Check for an extra comma.")


def parse_email(cell: str) -> str:
    if not cell:
        raise ValueError("The email address is missing.")
    try:
        return normalise_email(cell)
    except ValueError as error:
        raise ValueError("This isn't an email address like name@example.com.") from error


def parse_roster_name(cell: str) -> str:
    if not cell:
        raise ValueError("The class or team is missing.")
    return parse_text(cell, "class or team", MAX_LABEL_LENGTH)


def parse_text(cell: str, description: str, max_length: int) -> str:
    text = str(normalise_text(cell))
    if len(text) > max_length:
        raise ValueError(f"The {description} is longer than {max_length} characters.")
    return text
