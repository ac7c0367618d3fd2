"""Base classes and column helpers for table models."""

from enum import StrEnum
from uuid import UUID, uuid4

from pydantic.alias_generators import to_snake
from sqlalchemy import Enum
from sqlmodel import Field, SQLModel

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


class Record(SQLModel):
    """Base of every table. Importing it applies the naming convention before any is defined."""


class OrganisationRecord(Record):
    """A row that belongs to one organisation. Query it through `hushblock.scoping`."""

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    organisation_id: UUID = Field(foreign_key="organisation.id", ondelete="CASCADE")


def create_enum_type(enum_class: type[StrEnum], constraint_name: str | None = None) -> Enum:
    """Store values as text with a check constraint, which a migration can alter."""
    return Enum(
        enum_class,
        name=constraint_name or to_snake(enum_class.__name__),
        values_callable=lambda members: [member.value for member in members],
        native_enum=False,
        create_constraint=True,
        length=40,
    )
