from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from hushblock.lock_sessions.schemas import LockSessionPublic
from hushblock.pagination import PageQuery
from hushblock.schemas import RequestSchema, ResponseSchema

# Covers the default retention of 13 months.
MAX_RANGE_DAYS = 400

ReportDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2999, 12, 31))]


class DateRangeQuery(RequestSchema):
    """Both dates are inclusive, and are days in the organisation's timezone."""

    start_date: ReportDate
    end_date: ReportDate

    @field_validator("end_date")
    @classmethod
    def validate_end_date(cls, end_date: date, info: ValidationInfo) -> date:
        day_count = (end_date - info.data.get("start_date", end_date)).days + 1
        if day_count < 1:
            raise ValueError("Choose an end date on or after the start date.")
        if day_count > MAX_RANGE_DAYS:
            raise ValueError(f"Choose a range of at most {MAX_RANGE_DAYS} days.")
        return end_date


class SessionReportQuery(DateRangeQuery, PageQuery):
    pass


class LockTotals(ResponseSchema):
    locked_phone_count: int = Field(description="Distinct devices.")
    lock_count: int = Field(description="Locks that overlap the period.")
    total_duration_seconds: int = Field(description="Time locked within the period.")


class PeriodTotals(LockTotals):
    average_duration_seconds: int | None = Field(
        description="Mean whole duration of the locks that have ended. Null if none has."
    )


class DayTotals(LockTotals):
    date: date


class BlockTotals(LockTotals):
    block_id: UUID
    label: str


class Dashboard(ResponseSchema):
    locked_now_count: int
    member_count: int
    totals: PeriodTotals
    previous_totals: PeriodTotals = Field(description="The same number of days before the range.")
    days: list[DayTotals] = Field(description="Every day of the range, in order.")
    blocks: list[BlockTotals] = Field(description="Blocks that were used, most phones first.")


class SessionReportRow(LockSessionPublic):
    member_id: UUID
    member_name: str
    is_end_estimated: bool = Field(description="The phone has not confirmed the end yet.")


class SessionReportPage(ResponseSchema):
    items: list[SessionReportRow]
    total: int
