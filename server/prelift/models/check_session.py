from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, Index
from sqlmodel import Field, SQLModel

from prelift.core.enums import AnswerValue, Language, SessionState
from prelift.models.base import ScopedRow, create_enum_type


class CheckSessionRow(ScopedRow, table=True):
    __tablename__ = "check_sessions"
    __table_args__ = (
        # Rejects another organisation's truck without a query on the upload path.
        ForeignKeyConstraint(["org_id", "truck_id"], ["trucks.org_id", "trucks.id"]),
        ForeignKeyConstraint(
            ["checklist_id", "version"],
            ["checklist_snapshots.checklist_id", "checklist_snapshots.version"],
        ),
        # Each combination of history filters has an index that ends in the pagination key.
        Index(None, "org_id", "finished_at", "id"),
        Index(None, "org_id", "state", "finished_at", "id"),
        Index(None, "truck_id", "finished_at", "id"),
        Index(None, "truck_id", "state", "finished_at", "id"),
        Index(None, "driver_id", "finished_at", "id"),
        Index(None, "driver_id", "state", "finished_at", "id"),
        Index(None, "truck_id", "driver_id", "finished_at", "id"),
        Index(None, "truck_id", "driver_id", "state", "finished_at", "id"),
    )

    truck_id: UUID
    driver_id: UUID = Field(foreign_key="users.id")
    # The manager who uploaded the check on the driver's behalf.
    sent_by_id: UUID | None = Field(default=None, foreign_key="users.id")
    checklist_id: UUID
    version: int
    language: Language = Field(sa_type=create_enum_type(Language))
    started_at: datetime
    finished_at: datetime
    received_at: datetime
    state: SessionState = Field(sa_type=create_enum_type(SessionState))
    unlock_confirmed: bool
    # Stored so that a history page reads no child table.
    answer_count: int
    defect_count: int
    photo_count: int


class AnswerRow(SQLModel, table=True):
    __tablename__ = "answers"

    session_id: UUID = Field(primary_key=True, foreign_key="check_sessions.id")
    # Names a question of the snapshot; the catalogue's question may be deleted.
    question_id: UUID = Field(primary_key=True)
    value: AnswerValue = Field(sa_type=create_enum_type(AnswerValue))
    answered_at: datetime
    note: str | None = None


class PhotoRow(SQLModel, table=True):
    __tablename__ = "defect_photos"

    id: UUID = Field(primary_key=True)
    session_id: UUID = Field(foreign_key="check_sessions.id", index=True)
    question_id: UUID
    sort_index: int
    note: str | None = None
    # None while the photo is declared and its file has not arrived.
    storage_key: str | None = None
