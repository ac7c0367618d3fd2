import asyncio
from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import Date, DateTime, Row, Select, column, func, select, true, values
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import col

from hushblock.auth.caller import Caller
from hushblock.blocks.models import Block
from hushblock.lock_sessions.models import IS_ACTIVE, LockSession
from hushblock.members.models import IS_NOT_REMOVED, Member
from hushblock.reports.period import Period
from hushblock.reports.schemas import BlockTotals, Dashboard, DayTotals, PeriodTotals
from hushblock.reports.totals import select_totals
from hushblock.scoping import is_in_organisation
from hushblock.sql_types import AnySelect


async def get_dashboard(
    engine: AsyncEngine, caller: Caller, period: Period, now: datetime
) -> Dashboard:
    """Four of these queries each scan a whole period, so they run on parallel connections."""
    [counts], [totals], [previous_totals], days, blocks = await asyncio.gather(
        fetch_rows(engine, select_current_counts(caller)),
        fetch_rows(engine, select_period_totals(caller, period, now)),
        fetch_rows(engine, select_period_totals(caller, period.get_previous_period(), now)),
        fetch_rows(engine, select_day_totals(caller, period, now)),
        fetch_rows(engine, select_block_totals(caller, period, now)),
    )
    return Dashboard(
        locked_now_count=counts.locked_now_count,
        member_count=counts.member_count,
        totals=PeriodTotals.model_validate(totals),
        previous_totals=PeriodTotals.model_validate(previous_totals),
        days=[DayTotals.model_validate(row) for row in days],
        blocks=[BlockTotals.model_validate(row) for row in blocks],
    )


async def fetch_rows(engine: AsyncEngine, statement: AnySelect) -> Sequence[Row[*tuple[Any, ...]]]:
    async with engine.connect() as connection:
        return (await connection.execute(statement)).all()


def select_current_counts(caller: Caller) -> Select[int, int]:
    locked_now_count = select(func.count(col(LockSession.device_id).distinct())).where(
        is_in_organisation(caller, LockSession), IS_ACTIVE
    )
    member_count = select(func.count()).where(is_in_organisation(caller, Member), IS_NOT_REMOVED)
    return select(locked_now_count.label("locked_now_count"), member_count.label("member_count"))


def select_period_totals(caller: Caller, period: Period, now: datetime) -> AnySelect:
    in_organisation = is_in_organisation(caller, LockSession)
    return select_totals(in_organisation, period.start_at, period.end_at, now)


def select_day_totals(caller: Caller, period: Period, now: datetime) -> AnySelect:
    days = values(
        column("date", Date),
        column("start_at", DateTime(timezone=True)),
        column("end_at", DateTime(timezone=True)),
        name="day",
    ).data([(day.start_date, day.start_at, day.end_at) for day in period.split_into_days()])
    in_organisation = is_in_organisation(caller, LockSession)
    totals = select_totals(in_organisation, days.c.start_at, days.c.end_at, now).lateral()
    return select(days.c.date, totals).join_from(days, totals, true()).order_by(days.c.date)


def select_block_totals(caller: Caller, period: Period, now: datetime) -> AnySelect:
    is_on_block = col(LockSession.block_id) == Block.id
    totals = select_totals(is_on_block, period.start_at, period.end_at, now).lateral()
    return (
        select(col(Block.id).label("block_id"), col(Block.label), totals)
        .join_from(Block, totals, totals.c.lock_count > 0)
        .where(is_in_organisation(caller, Block))
        .order_by(totals.c.locked_phone_count.desc(), col(Block.label))
    )
