from datetime import datetime

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.audit.models import AuditAction
from hushblock.audit.schemas import AuditDetails
from hushblock.audit.service import record_audit_entry
from hushblock.auth.caller import Caller
from hushblock.errors import InvalidFieldsError
from hushblock.organisations.service import get_organisation
from hushblock.roster_imports.plan import ImportPlan, build_import_plan
from hushblock.roster_imports.roster_file import (
    RosterFile,
    get_missing_column_errors,
    parse_roster_file,
)
from hushblock.roster_imports.schemas import (
    ColumnMapping,
    RosterImportForm,
    RosterImportPreview,
    RosterImportSummary,
)
from hushblock.rosters.entries import insert_roster_entries
from hushblock.rosters.models import Roster, RosterEntry
from hushblock.rosters.service import get_roster_ids_by_key
from hushblock.scoping import is_in_organisation

MAX_SAMPLE_ROWS = 20
MAX_PROBLEM_ROWS = 1000


async def preview_roster_import(
    db_session: AsyncSession, caller: Caller, form: RosterImportForm
) -> RosterImportPreview:
    roster_file = await read_roster_file(form)
    table, rows = roster_file.table, roster_file.rows
    plan = await plan_import(db_session, caller, roster_file)
    return RosterImportPreview(
        columns=table.headings,
        mapping=roster_file.mapping,
        code_page=form.code_page if table.encoding == form.code_page else None,
        row_count=len(table.rows),
        summary=plan.summary if rows else None,
        sample_rows=[row for row in rows if not row.problem][:MAX_SAMPLE_ROWS],
        problem_rows=[row for row in rows if row.problem][:MAX_PROBLEM_ROWS],
    )


async def import_rosters(
    db_session: AsyncSession, caller: Caller, form: RosterImportForm, now: datetime
) -> RosterImportSummary:
    roster_file = await read_roster_file(form)
    if errors := get_missing_column_errors(roster_file.mapping):
        raise InvalidFieldsError(errors)

    # The lock keeps the plan valid until commit. It is taken after parsing to hold it briefly.
    await get_organisation(db_session, caller, for_update=True)
    plan = await plan_import(db_session, caller, roster_file)
    if not plan.new_entries:
        return plan.summary

    db_session.add_all(
        Roster(id=roster_id, organisation_id=caller.organisation_id, name=name)
        for roster_id, name in plan.new_roster_names.items()
    )
    await insert_roster_entries(db_session, caller, plan.new_entries)
    details = AuditDetails(
        new_roster_count=plan.summary.new_roster_count, new_entry_count=plan.summary.new_entry_count
    )
    record_audit_entry(db_session, caller, AuditAction.ROSTERS_IMPORTED, now, details=details)
    return plan.summary


async def read_roster_file(form: RosterImportForm) -> RosterFile:
    content = await form.file.read()
    mapping = ColumnMapping.model_validate(form)
    return await run_in_threadpool(parse_roster_file, content, form.code_page, mapping)


async def plan_import(
    db_session: AsyncSession, caller: Caller, roster_file: RosterFile
) -> ImportPlan:
    roster_ids = await get_roster_ids_by_key(db_session, caller)
    stored_rows = await db_session.exec(
        select(RosterEntry.roster_id, func.array_agg(col(RosterEntry.email)))
        .where(is_in_organisation(caller, RosterEntry))
        .group_by(col(RosterEntry.roster_id))
    )
    emails = dict(stored_rows.all())
    return await run_in_threadpool(build_import_plan, roster_file.rows, roster_ids, emails)
