from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, col

from prelift.core.enums import DefectStatus
from prelift.models.base import ScopedRow

_OPEN = text("resolved_at IS NULL")
_RESOLVED = text("resolved_at IS NOT NULL")


class DefectRow(ScopedRow, table=True):
    __tablename__ = "defects"
    __table_args__ = (
        UniqueConstraint("session_id", "question_id"),
        ForeignKeyConstraint(
            ["session_id", "question_id"], ["answers.session_id", "answers.question_id"]
        ),
        Index(None, "org_id", "locks_out", "reported_at", "id", postgresql_where=_OPEN),
        Index(None, "truck_id", "question_id", postgresql_where=_OPEN),
        Index(None, "org_id", "resolved_at", "id", postgresql_where=_RESOLVED),
        Index(None, "truck_id", "resolved_at", "id", postgresql_where=_RESOLVED),
    )

    truck_id: UUID = Field(foreign_key="trucks.id")
    driver_id: UUID = Field(foreign_key="users.id")
    session_id: UUID
    question_id: UUID
    # Copied from the snapshot's question, so that lists need not load snapshots.
    category: str
    texts: dict[str, str] = Field(sa_type=JSONB)
    locks_out: bool
    reported_at: datetime
    resolved_at: datetime | None = None
    resolved_by_id: UUID | None = Field(default=None, foreign_key="users.id")
    resolved_note: str | None = None

    @property
    def status(self) -> DefectStatus:
        return DefectStatus.RESOLVED if self.resolved_at else DefectStatus.OPEN


# Has no bound parameter, so prepared statements can use the partial indexes.
IS_OPEN_DEFECT = col(DefectRow.resolved_at).is_(None)
