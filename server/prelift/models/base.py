from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Enum
from sqlmodel import Field, SQLModel

# Services recognise a violated constraint by its name.
SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
}


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store the enum's values as text, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=20,
        values_callable=lambda members: [member.value for member in members],
    )


class ScopedRow(SQLModel):
    """A row that belongs to one organisation."""

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisations.id")
