from dataclasses import dataclass

from hushblock.errors import InvalidFieldsError
from hushblock.roster_imports.columns import detect_column_mapping, get_mapped_columns
from hushblock.roster_imports.csv_table import CsvTable, read_csv_table
from hushblock.roster_imports.rows import parse_rows
from hushblock.roster_imports.schemas import CodePage, ColumnMapping, RosterImportRow


@dataclass(frozen=True)
class RosterFile:
    table: CsvTable
    mapping: ColumnMapping
    # Empty if `mapping` lacks a required column.
    rows: list[RosterImportRow]


def parse_roster_file(content: bytes, code_page: CodePage, mapping: ColumnMapping) -> RosterFile:
    """An empty `mapping` is replaced by the detected one. CPU-bound: call it in a thread."""
    table = read_csv_table(content, code_page)
    if not get_mapped_columns(mapping):
        mapping = detect_column_mapping(table.headings)
    validate_column_indexes(mapping, len(table.headings))
    rows = [] if get_missing_column_errors(mapping) else parse_rows(table, mapping)
    return RosterFile(table, mapping, rows)


def validate_column_indexes(mapping: ColumnMapping, column_count: int) -> None:
    for field_name, column_index in mapping.model_dump(exclude_none=True).items():
        if column_index >= column_count:
            raise InvalidFieldsError({field_name: f"This file has only {column_count} columns."})


def get_missing_column_errors(mapping: ColumnMapping) -> dict[str, str]:
    errors = {}
    if mapping.email_column is None:
        errors["emailColumn"] = "Choose the column with the email addresses."
    if mapping.roster_column is None or mapping.roster_column == mapping.email_column:
        errors["rosterColumn"] = "Choose the column with the class or team."
    return errors
