from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field

from prelift.models.base import ScopedRow


class TruckRow(ScopedRow, table=True):
    """There is no locked_out column: prelift.trucks.lockout derives it from the open defects."""

    __tablename__ = "trucks"
    __table_args__ = (
        UniqueConstraint("org_id", "id"),
        Index(
            "uq_trucks_fleet_number",
            "org_id",
            text("lower(fleet_number)"),
            unique=True,
            postgresql_where=text("NOT deleted"),
        ),
        Index(
            "uq_trucks_nfc_module_id",
            "org_id",
            "nfc_module_id",
            unique=True,
            postgresql_where=text("NOT deleted"),
        ),
    )

    fleet_number: str
    model: str
    nfc_module_id: str
    checklist_id: UUID | None = Field(default=None, foreign_key="checklists.id", index=True)
    deleted: bool = False
