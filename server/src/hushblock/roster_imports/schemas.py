from enum import StrEnum
from typing import Annotated

from fastapi import UploadFile
from pydantic import Field

from hushblock.schemas import RequestSchema, ResponseSchema

MAX_COLUMNS = 200

ColumnIndex = Annotated[int, Field(ge=0, lt=MAX_COLUMNS)]


class CodePage(StrEnum):
    """The encoding of a file that is neither UTF-8 nor UTF-16."""

    WESTERN = "cp1252"
    CENTRAL_EUROPEAN = "cp1250"
    CYRILLIC = "cp1251"
    GREEK = "cp1253"
    TURKISH = "cp1254"
    HEBREW = "cp1255"
    ARABIC = "cp1256"
    BALTIC = "cp1257"
    MACINTOSH = "mac_roman"


class RosterImportForm(RequestSchema):
    """Columns are zero-based indexes. If none is given, they are detected from the header."""

    file: UploadFile
    code_page: CodePage = CodePage.WESTERN
    email_column: ColumnIndex | None = None
    roster_column: ColumnIndex | None = None
    name_column: ColumnIndex | None = None
    last_name_column: ColumnIndex | None = None


class ColumnMapping(ResponseSchema):
    """`nameColumn` holds the full name, or the first name if `lastNameColumn` is set."""

    email_column: int | None = None
    roster_column: int | None = None
    name_column: int | None = None
    last_name_column: int | None = None


class RosterImportRow(ResponseSchema):
    row_number: int = Field(description="As a spreadsheet shows it, counting from 1.")
    email: str
    roster_name: str
    display_name: str
    problem: str | None = Field(description="Why the row is skipped.")


class RosterImportSummary(ResponseSchema):
    """Each row is counted once, as a new entry, as unchanged or as a problem."""

    new_roster_count: int
    new_entry_count: int
    unchanged_count: int
    problem_count: int


class RosterImportPreview(ResponseSchema):
    """Until the email and roster columns are mapped, `summary` is null and no row is listed."""

    columns: list[str]
    mapping: ColumnMapping
    code_page: CodePage | None = Field(description="Null if the file is Unicode.")
    row_count: int
    summary: RosterImportSummary | None
    sample_rows: list[RosterImportRow]
    problem_rows: list[RosterImportRow]
