from typing import Annotated

from fastapi import APIRouter, Query

from hushblock.auth.dependencies import AdminCaller
from hushblock.dependencies import Context, DbSession, Now
from hushblock.reports import dashboard, sessions
from hushblock.reports.csv_format import CsvResponse
from hushblock.reports.exports import MEMBER_TOTALS_EXPORT, SESSION_EXPORT, start_export
from hushblock.reports.period import get_period
from hushblock.reports.schemas import (
    Dashboard,
    DateRangeQuery,
    SessionReportPage,
    SessionReportQuery,
)

router = APIRouter(tags=["reports"])

DateRange = Annotated[DateRangeQuery, Query()]


@router.get("/admin/dashboard")
async def get_dashboard(
    db_session: DbSession, context: Context, caller: AdminCaller, query: DateRange, now: Now
) -> Dashboard:
    """A lock counts on each day that it overlaps, and its time is split between those days."""
    period = await get_period(db_session, caller, query)
    # Waiting for further connections while holding this one could deadlock the pool.
    await db_session.close()
    return await dashboard.get_dashboard(context.engine, caller, period, now)


@router.get("/admin/sessions")
async def list_lock_sessions(
    db_session: DbSession,
    caller: AdminCaller,
    query: Annotated[SessionReportQuery, Query()],
    now: Now,
) -> SessionReportPage:
    """List the sessions that overlap the range, newest first."""
    period = await get_period(db_session, caller, query)
    return await sessions.list_lock_sessions(db_session, caller, period, query, now)


@router.get("/admin/exports/sessions", response_class=CsvResponse)
async def export_lock_sessions(
    db_session: DbSession, context: Context, caller: AdminCaller, query: DateRange
) -> CsvResponse:
    """Download the sessions that overlap the range, oldest first."""
    return await start_export(db_session, context, caller, query, SESSION_EXPORT)


@router.get("/admin/exports/member-totals", response_class=CsvResponse)
async def export_member_totals(
    db_session: DbSession, context: Context, caller: AdminCaller, query: DateRange
) -> CsvResponse:
    """Download each member's lock count and time locked in the range."""
    return await start_export(db_session, context, caller, query, MEMBER_TOTALS_EXPORT)
