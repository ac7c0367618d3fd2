from dataclasses import dataclass, replace
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.caller import Caller
from hushblock.organisations.service import get_organisation
from hushblock.reports.schemas import DateRangeQuery

ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class Period:
    """The days from `start_date` to `end_date` inclusive: the times `[start_at, end_at)`."""

    start_date: date
    end_date: date
    timezone: ZoneInfo

    @property
    def start_at(self) -> datetime:
        return datetime.combine(self.start_date, time(), self.timezone).astimezone(UTC)

    @property
    def end_at(self) -> datetime:
        return datetime.combine(self.end_date + ONE_DAY, time(), self.timezone).astimezone(UTC)

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1

    def get_previous_period(self) -> "Period":
        offset = self.day_count * ONE_DAY
        return replace(self, start_date=self.start_date - offset, end_date=self.end_date - offset)

    def split_into_days(self) -> list["Period"]:
        dates = (self.start_date + index * ONE_DAY for index in range(self.day_count))
        return [Period(day, day, self.timezone) for day in dates]


async def get_period(db_session: AsyncSession, caller: Caller, query: DateRangeQuery) -> Period:
    organisation = await get_organisation(db_session, caller)
    return Period(query.start_date, query.end_date, ZoneInfo(organisation.timezone))
