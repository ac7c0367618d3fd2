from typing import Annotated

from fastapi import APIRouter, File

from hushblock.auth.dependencies import AdminCaller
from hushblock.dependencies import DbSession, Now
from hushblock.roster_imports import service
from hushblock.roster_imports.csv_table import MAX_FILE_BYTES
from hushblock.roster_imports.schemas import (
    RosterImportForm,
    RosterImportPreview,
    RosterImportSummary,
)

MULTIPART_OVERHEAD_BYTES = 64 * 1024
MAX_BODY_BYTES = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES

router = APIRouter(tags=["rosters"])


@router.post("/admin/roster-imports/preview", max_body_size=MAX_BODY_BYTES)
async def preview_roster_import(
    db_session: DbSession, caller: AdminCaller, form: Annotated[RosterImportForm, File()]
) -> RosterImportPreview:
    """Show what importing the CSV file would do. Nothing is stored."""
    return await service.preview_roster_import(db_session, caller, form)


@router.post("/admin/roster-imports", max_body_size=MAX_BODY_BYTES)
async def import_rosters(
    db_session: DbSession, caller: AdminCaller, form: Annotated[RosterImportForm, File()], now: Now
) -> RosterImportSummary:
    """Add the file's rosters and people in one transaction, skipping rows with a problem."""
    return await service.import_rosters(db_session, caller, form, now)
