from datetime import datetime
from secrets import token_urlsafe
from typing import Any
from uuid import UUID

from sqlalchemy import Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Field, SQLModel

from prelift.core.enums import ChecklistStatus, Intensity, Language
from prelift.models.base import ScopedRow, create_enum_type


class ChecklistRow(ScopedRow, table=True):
    """The manager's working copy. Drivers see only its snapshots."""

    __tablename__ = "checklists"
    __table_args__ = (Index(None, "org_id"),)

    name: str
    area: str
    intensity: Intensity = Field(sa_type=create_enum_type(Intensity))
    question_ids: list[UUID] = Field(sa_type=ARRAY(Uuid))
    status: ChecklistStatus = Field(
        default=ChecklistStatus.DRAFT, sa_type=create_enum_type(ChecklistStatus)
    )
    version: int = 0
    # 16 bytes encode to 22 characters.
    qr_token: str = Field(default_factory=lambda: token_urlsafe(16), unique=True)
    published_at: datetime | None = None


class SnapshotRow(SQLModel, table=True):
    """One published version. It is never updated or deleted."""

    __tablename__ = "checklist_snapshots"

    checklist_id: UUID = Field(primary_key=True, foreign_key="checklists.id")
    version: int = Field(primary_key=True)
    name: str
    area: str
    intensity: Intensity = Field(sa_type=create_enum_type(Intensity))
    languages: list[Language] = Field(sa_type=ARRAY(create_enum_type(Language)))
    # Serialised SnapshotQuestion objects, in the order in which they are asked.
    questions: list[dict[str, Any]] = Field(sa_type=JSONB)
    published_at: datetime
