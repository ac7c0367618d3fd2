from http import HTTPStatus
from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from hushblock.dependencies import DbSession
from hushblock.errors import ErrorResponse
from hushblock.schemas import ResponseSchema

router = APIRouter(tags=["health"])


class Health(ResponseSchema):
    status: Literal["ok"] = "ok"


@router.get("/health", responses={HTTPStatus.SERVICE_UNAVAILABLE.value: {"model": ErrorResponse}})
async def get_health(db_session: DbSession) -> Health:
    """Succeeds when this worker can query the database."""
    await db_session.exec(select(1))
    return Health()
