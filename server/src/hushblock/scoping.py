"""Restricts queries to the caller's organisation."""

from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from hushblock.auth.caller import Caller
from hushblock.errors import NotFoundError
from hushblock.tables import OrganisationRecord

RecordT = TypeVar("RecordT", bound=OrganisationRecord)


def is_in_organisation(caller: Caller, model: type[OrganisationRecord]) -> ColumnElement[bool]:
    return col(model.organisation_id) == caller.organisation_id


def select_in_organisation(caller: Caller, model: type[RecordT]) -> SelectOfScalar[RecordT]:
    return select(model).where(is_in_organisation(caller, model))


async def get_in_organisation(
    db_session: AsyncSession,
    caller: Caller,
    model: type[RecordT],
    record_id: UUID,
    *,
    for_update: bool = False,
) -> RecordT:
    """Raise `NotFoundError` if `record_id` is unknown or belongs to another organisation."""
    statement = select_in_organisation(caller, model).where(model.id == record_id)
    if for_update:
        statement = statement.with_for_update(key_share=True)
    record = (await db_session.exec(statement)).one_or_none()
    if record is None:
        raise NotFoundError
    return record


async def get_all_in_organisation(
    db_session: AsyncSession, caller: Caller, model: type[RecordT], record_ids: set[UUID]
) -> Sequence[RecordT]:
    """Raise `NotFoundError` if any of `record_ids` is unknown or in another organisation."""
    statement = select_in_organisation(caller, model).where(col(model.id).in_(record_ids))
    records = (await db_session.exec(statement)).all()
    if len(records) != len(record_ids):
        raise NotFoundError
    return records
