"""Request dependencies. All are async, because FastAPI runs a synchronous one in a thread."""

import asyncio
from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.context import AppContext

QUEUE_TIMEOUT_SECONDS = 30


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_current_time(context: Context) -> datetime:
    return context.clock()


async def open_db_session(context: Context) -> AsyncIterator[AsyncSession]:
    """Commit when the route returns, and roll back when it raises."""
    async with context.session_factory() as db_session:
        yield db_session
        await db_session.commit()


async def queue_phone_request(context: Context) -> AsyncIterator[None]:
    """Admit requests in order of arrival, for routes that a whole school calls at once.

    The connection pool lets a new request overtake waiting ones, so after a bulk release some
    phones would get their command only after all the others had uploaded their ends.
    """
    async with asyncio.timeout(QUEUE_TIMEOUT_SECONDS):
        await context.phone_request_semaphore.acquire()
    try:
        yield
    finally:
        context.phone_request_semaphore.release()


PHONE_REQUEST_QUEUE = Depends(queue_phone_request, scope="function")

Now = Annotated[datetime, Depends(get_current_time)]

# The "function" scope commits before the response is sent. A success status therefore means that
# the data is stored, and a streaming response holds no connection.
DbSession = Annotated[AsyncSession, Depends(open_db_session, scope="function")]
