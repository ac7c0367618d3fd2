"""Numbered pages for the panel's lists."""

from pydantic import Field
from sqlalchemy import func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.schemas import RequestSchema
from hushblock.sql_types import AnySelect

DEFAULT_PAGE_SIZE = 25
MAX_PAGE_SIZE = 200
MAX_PAGE_NUMBER = 100_000


class PageQuery(RequestSchema):
    page: int = Field(default=1, ge=1, le=MAX_PAGE_NUMBER)
    page_size: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)

    @property
    def offset(self) -> int:
        return (self.page - 1) * self.page_size


async def count_rows(db_session: AsyncSession, statement: AnySelect) -> int:
    count_statement = select(func.count()).select_from(statement.order_by(None).subquery())
    return (await db_session.exec(count_statement)).one()
